import { memo, type ReactElement } from 'react';

import type { FitLabel } from '@/domain/fit/z-score';
import { type SeasonEvent, upcoming } from '@/domain/season/events';
import { isUndecided, missingStep } from '@/domain/season/standing';
import { isPast } from '@/domain/season/when';
import type { TargetSchool } from '@/domain/targets/schema';
import { joined } from '@/domain/joined';
import { useT } from '@/i18n';
import { FitBadge } from '@/parts/fit-badge';
import { useAppNavigation } from '@/parts/routes';
import { useTargetIdentity } from '@/store/use-school-identity';
import { usePainted } from '@/ui/after-paint';
import { Column, Row, RuledList, Section } from '@/ui/layout';
import { Badge, Swatch } from '@/ui/marks';
import { Text } from '@/ui/text';
import { space, themedStyles } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { usePaged } from '@/ui/use-paged';

import { CountdownText } from '../countdown-text';
import { StatusBadge } from '../targets/status-badge';
import { useTargetLine } from '../targets/use-target-line';
import { useDateWords } from '../use-date-words';
import type { BoardProps } from './board-props';

const FIRST_SCREENFUL = 5;

interface RowProps {
  target: TargetSchool;
  next: SeasonEvent | undefined;
  overdue: number;
  fit: FitLabel | undefined;
  now: number;
}

const TargetRow = memo(function TargetRow({ target, next, overdue, fit, now }: RowProps): ReactElement {
  const t = useT();
  const styles = useStyles();
  const words = useDateWords();
  const navigation = useAppNavigation();
  const missing = missingStep(target, now);
  const standing = next
    ? words.dueName(next, now)
    : !missing && t(target.dates.length > 0 ? 'goals.nothingAhead' : 'goals.noDates');
  const detail = joined([useTargetLine()(target), standing], '\n');
  return (
    <Touchable onPress={() => navigation.navigate('school', { targetId: target.id })} style={styles.row}>
      <Swatch colour={target.themeColor} />
      <Column gap="none" grow>
        <Row wrap gap="none" style={styles.name}>
          <Text variant="strong" style={styles.title}>
            {useTargetIdentity(target).name}
          </Text>
          {target.status !== 'interested' && <StatusBadge target={target} />}
          {fit && isUndecided(target) && <FitBadge label={fit} />}
          {overdue > 0 && <Badge status="bad" label={t('goals.season.overdue', { count: overdue })} />}
        </Row>
        {detail !== '' && (
          <Text variant="caption" tone="muted">
            {detail}
          </Text>
        )}
        {missing && (
          <Text variant="caption" tone="caution">
            {t(`goals.season.missing.${missing}`)}
          </Text>
        )}
      </Column>
      {next && <CountdownText dated={next} now={now} />}
    </Touchable>
  );
});

export function TargetList({ targets, events, fits, now }: BoardProps): ReactElement {
  const t = useT();
  const [shown, more] = usePaged(targets);
  const painted = usePainted();

  const row = (target: TargetSchool): ReactElement => {
    const own = events.filter((event) => event.target.id === target.id);
    return (
      <TargetRow
        key={target.id}
        target={target}
        next={upcoming(own, now)[0]}
        overdue={own.filter((event) => event.kind === 'checklist' && isPast(event, now)).length}
        fit={fits.get(target.id)?.headline?.label}
        now={now}
      />
    );
  };

  return (
    <Section title={t('goals.schools')}>
      <RuledList>
        {(painted ? shown : shown.slice(0, FIRST_SCREENFUL)).map(row)}
        {painted && more}
      </RuledList>
    </Section>
  );
}

const useStyles = themedStyles(() => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.md },
  title: { maxWidth: '100%' },
  name: { columnGap: 6, rowGap: 2 },
}));
