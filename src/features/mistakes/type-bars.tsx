import { memo, type ReactElement, useMemo, useState } from 'react';

import { rowById } from '@/domain/data/table';
import type { Filter } from '@/domain/mistakes/filter';
import { byPart, type Summary } from '@/domain/mistakes/tally';
import { pathOf } from '@/domain/progress/tree';
import { useT } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { useData } from '@/store/use-data';
import { Meter } from '@/ui/charts/meter';
import { Card, Column, Row, Section } from '@/ui/layout';
import { Segmented } from '@/ui/segmented';
import { Text } from '@/ui/text';
import { space, themedStyles } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { usePaged } from '@/ui/use-paged';

const BARS_AT_FIRST = 5;
const LEVELS = ['part', 'type'] as const;

interface Props {
  summary: Summary;
  /** The name of the period that the summary covers. */
  period: string;
  onPress: (filter: Pick<Filter, 'nodeId' | 'nodeAlone'>) => void;
}

/** The bars lie flat, so that each has room for its name and count. */
export const TypeBars = memo(function TypeBars({ summary, period, onPress }: Props): ReactElement {
  const t = useT();
  const formats = useFormats();
  const styles = useStyles();
  const nodes = useData((data) => data.progressNodes);
  const subjects = useData((data) => data.subjects);
  const [level, setLevel] = useState<(typeof LEVELS)[number]>('part');

  const bars = useMemo(
    () => (level === 'part' ? byPart(summary.types, nodes) : summary.types).ranked(),
    [level, summary, nodes],
  );
  const [shown, more] = usePaged(bars, BARS_AT_FIRST);
  const untyped = bars.reduce((rest, { count }) => rest - count, summary.total);
  const [longest] = bars;

  if (!longest) {
    return (
      <Section title={t('mistakes.bars.title')}>
        <Text tone="muted">{t('mistakes.bars.none')}</Text>
      </Section>
    );
  }
  return (
    <Section title={t('mistakes.bars.title')} caption={t('mistakes.bars.axis', { period })}>
      <Card gap="sm">
        <Segmented
          label={t('mistakes.bars.groupBy')}
          options={LEVELS.map((value) => ({ value, label: t(`mistakes.bars.${value}`) }))}
          value={level}
          onChange={setLevel}
        />
        <Column gap="none">
          {shown.map(({ id, count }) => {
            const path = pathOf(nodes, id);
            const node = path.at(-1);
            const subject = rowById(subjects, node?.subjectId ?? null);
            const within = path.at(-2)?.title ?? subject?.name;
            const mistakes = t('mistakes.count', { count });
            return (
              <Touchable
                key={id}
                aria-label={t('mistakes.bars.bar', { label: node?.title, within, mistakes })}
                accessibilityHint={t('mistakes.top.hint')}
                onPress={() => onPress({ nodeId: id, nodeAlone: level === 'type' })}
                style={styles.bar}
              >
                <Row spread>
                  <Text variant="label">
                    {node?.title}
                    <Text variant="caption" tone="muted" style={styles.within}>{`  ${within}`}</Text>
                  </Text>
                  <Text variant="label" style={styles.count}>
                    {formats.number(count)}
                  </Text>
                </Row>
                <Meter share={count / longest.count} colour={subject?.colour} height={10} />
              </Touchable>
            );
          })}
        </Column>
        {untyped > 0 && (
          <Text variant="caption" tone="muted">
            {t('mistakes.bars.untyped', { total: untyped })}
          </Text>
        )}
        {more}
      </Card>
    </Section>
  );
});

const useStyles = themedStyles(() => ({
  bar: { gap: space.xs, paddingVertical: 6 },
  within: { fontWeight: '400' },
  count: { flexShrink: 0 },
}));
