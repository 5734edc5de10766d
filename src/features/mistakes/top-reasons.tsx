import { memo, type ReactElement } from 'react';

import { rowById } from '@/domain/data/table';
import type { Tallies } from '@/domain/mistakes/tally';
import { useT } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { useTextScale } from '@/platform/text-scale';
import { useData } from '@/store/use-data';
import { Row } from '@/ui/layout';
import { Highlight } from '@/ui/marks';
import { Text } from '@/ui/text';
import { radius, space, themedStyles } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

import { useReasonName } from './use-names';

const CARDS = 3;
/** Room for a long English word. On the smallest phones the third card takes a line of its own. */
const CARD_WIDTH = 100;

interface Props {
  tallies: Tallies;
  selectedId: string | null;
  onPress: (filter: { reasonId: string }) => void;
}

export const TopReasons = memo(function TopReasons({ tallies, selectedId, onPress }: Props): ReactElement {
  const t = useT();
  const formats = useFormats();
  const styles = useStyles();
  const nameOf = useReasonName();
  const reasons = useData((data) => data.mistakeReasons);
  // Larger text moves cards onto further lines instead of squeezing them.
  const flexBasis = CARD_WIDTH * useTextScale();

  return (
    <Row wrap style={styles.cards}>
      {tallies
        .ranked()
        .slice(0, CARDS)
        .map(({ id, count }, index) => {
          const reason = rowById(reasons, id);
          const label = reason && nameOf(reason);
          const rank = index + 1;
          return (
            <Touchable
              key={id}
              aria-label={t('mistakes.top.card', { rank, label, mistakes: t('mistakes.count', { count }) })}
              accessibilityHint={t('mistakes.top.hint')}
              onPress={() => onPress({ reasonId: id })}
              style={[styles.card, { flexBasis }, id === selectedId && styles.selected]}
            >
              <Text variant="caption" tone="muted">
                {t('mistakes.top.rank', { rank })}
              </Text>
              <Text variant="label" style={styles.label}>
                {label}
              </Text>
              <Row wrap gap="xs" style={styles.count}>
                {rank === 1 ? (
                  <Highlight variant="title">{formats.number(count)}</Highlight>
                ) : (
                  <Text variant="title">{formats.number(count)}</Text>
                )}
                <Text variant="caption" tone="muted" style={styles.unit}>
                  {t('mistakes.top.times', { count })}
                </Text>
              </Row>
            </Touchable>
          );
        })}
    </Row>
  );
});

const useStyles = themedStyles((colours) => ({
  cards: { alignItems: 'stretch' },
  card: {
    flexGrow: 1,
    paddingVertical: space.md,
    paddingHorizontal: 10,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colours.line,
    backgroundColor: colours.surface,
  },
  selected: { borderColor: colours.ink },
  label: { flexGrow: 1, paddingBottom: space.xs },
  count: { alignItems: 'flex-end' },
  unit: { paddingBottom: space.xs },
}));
