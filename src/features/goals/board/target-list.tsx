import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';

import { upcoming } from '@/domain/season/events';
import { isPast } from '@/domain/season/when';
import type { TargetSchool } from '@/domain/targets/schema';
import { useT } from '@/i18n';
import { FitBadge } from '@/parts/fit-badge';
import { useAppNavigation } from '@/parts/routes';
import { useTargetFits } from '@/store/use-fits';
import { useSchoolIdentity } from '@/store/use-school-identity';
import { Icon } from '@/ui/icon';
import { Column, Row, RuledList, Section } from '@/ui/layout';
import { Badge, Swatch } from '@/ui/marks';
import { Text } from '@/ui/text';
import { space, themedStyles } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

import { StatusBadge } from '../targets/status-badge';
import { useTargetLine } from '../targets/use-target-line';
import { joined, useDateWords } from '../use-date-words';
import type { BoardProps } from './season-overview';

export function TargetList({ targets, events, now }: BoardProps): ReactElement {
  const t = useT();
  const styles = useStyles();
  const words = useDateWords();
  const identify = useSchoolIdentity();
  const fits = useTargetFits();
  const lineOf = useTargetLine();
  const navigation = useAppNavigation();

  const row = (target: TargetSchool): ReactElement => {
    const own = events.filter((event) => event.target.id === target.id);
    const [next] = upcoming(own, now);
    const overdue = own.filter((event) => event.kind === 'checklist' && isPast(event, now)).length;
    const fit = fits.get(target.id)?.headline?.label;
    const standing = next
      ? `${words.due(next, now).name} · ${words.countdown(next, now)}`
      : t(target.dates.length > 0 ? 'goals.nothingAhead' : 'goals.noDates');
    return (
      <Touchable key={target.id} onPress={() => navigation.navigate('school', { targetId: target.id })}>
        <Row gap="md" style={styles.row}>
          <Swatch colour={target.themeColor} size={16} />
          <Column gap="none" grow>
            <Row wrap gap="none" style={styles.name}>
              <Text variant="strong">{identify(target).name}</Text>
              {target.status !== 'interested' && <StatusBadge target={target} />}
              {fit && <FitBadge label={fit} />}
              {overdue > 0 && <Badge status="bad" label={t('goals.season.overdue', { count: overdue })} />}
            </Row>
            <Text variant="caption" tone="muted">
              {joined([lineOf(target), standing], '\n')}
            </Text>
          </Column>
          <Icon glyph={ChevronRight} size={18} tone="muted" />
        </Row>
      </Touchable>
    );
  };

  return (
    <Section title={t('goals.schools')}>
      <RuledList>{targets.map(row)}</RuledList>
    </Section>
  );
}

const useStyles = themedStyles(() => ({
  row: { paddingVertical: space.md },
  name: { columnGap: 6, rowGap: 2 },
}));
