import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';

import { dueNext } from '@/domain/season/due-next';
import { isImminent, type SeasonEvent } from '@/domain/season/events';
import { useT } from '@/i18n';
import { useAppNavigation } from '@/parts/routes';
import { useMinute } from '@/store/use-clock';
import { Icon } from '@/ui/icon';
import { Column, RuledList } from '@/ui/layout';
import { Swatch } from '@/ui/marks';
import { Text } from '@/ui/text';
import { space, themedStyles } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

import { CountdownText } from './countdown-text';
import { useDateWords } from './use-date-words';
import { useSeasonEvents } from './use-season';
import { useTargetName } from './use-target-name';

const SWATCH = 10;

function DueLine({ event, now }: { event: SeasonEvent; now: number }): ReactElement {
  const t = useT();
  const words = useDateWords();
  const navigation = useAppNavigation();
  const { target } = event;
  const imminent = isImminent(event, now);
  const note = imminent ? t('goals.eve.open') : words.untimed(event, now);
  return (
    <Touchable
      onPress={() => navigation.navigate(imminent ? 'examEve' : 'school', { targetId: target.id })}
      style={useStyles().line}
    >
      <Swatch colour={target.themeColor} size={SWATCH} />
      <Column gap="none" grow>
        <Text variant="label">{`${useTargetName()(target)} · ${words.dueName(event, now)}`}</Text>
        {note !== null && (
          <Text variant="caption" tone="muted">
            {note}
          </Text>
        )}
      </Column>
      <CountdownText dated={event} now={now} />
      <Icon glyph={ChevronRight} size={16} tone="muted" />
    </Touchable>
  );
}

/**
 * Today's lines for the next exam and the next deadline. From the day before, an exam opens its own page.
 * Only the pressing ones stand above the tasks.
 */
export function DueNext({ pressing }: { pressing: boolean }): ReactElement | null {
  const t = useT();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const now = useMinute();
  const due = dueNext(useSeasonEvents(), now);
  const lines = due[pressing ? 'pressing' : 'later'].map((event) => (
    <DueLine key={event.key} event={event} now={now} />
  ));
  if (lines.length === 0) return null;
  if (!pressing) return <RuledList>{lines}</RuledList>;
  return (
    <Column gap="none">
      {lines}
      {due.moreToday > 0 && (
        <Touchable onPress={() => navigation.navigate('tabs', { screen: 'goals' })} style={styles.more}>
          <Text variant="label" tone="bad">
            {t('goals.season.moreToday', { count: due.moreToday })}
          </Text>
        </Touchable>
      )}
    </Column>
  );
}

const useStyles = themedStyles(() => ({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingVertical: space.xs },
  more: { paddingLeft: SWATCH + space.sm },
}));
