import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';

import { dueNext, isImminent, type SeasonEvent } from '@/domain/season/events';
import { useT } from '@/i18n';
import { useAppNavigation } from '@/parts/routes';
import { useMinute } from '@/store/use-clock';
import { Icon } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { Swatch } from '@/ui/marks';
import { Text } from '@/ui/text';
import { Touchable } from '@/ui/touchable';

import { CountdownText } from './countdown-text';
import { useDateWords } from './use-date-words';
import { useSeasonEvents } from './use-season';
import { useTargetName } from './use-target-name';

function DueLine({ event, now }: { event: SeasonEvent; now: number }): ReactElement {
  const t = useT();
  const navigation = useAppNavigation();
  const { target } = event;
  const imminent = isImminent(event, now);
  return (
    <Touchable onPress={() => navigation.navigate(imminent ? 'examEve' : 'school', { targetId: target.id })}>
      <Row>
        <Swatch colour={target.themeColor} size={10} />
        <Column gap="none" grow>
          <Text variant="label" numberOfLines={2}>
            {useTargetName()(target)} · {useDateWords().due(event, now).name}
          </Text>
          {imminent && (
            <Text variant="caption" tone="muted">
              {t('goals.eve.open')}
            </Text>
          )}
        </Column>
        <CountdownText dated={event} now={now} />
        <Icon glyph={ChevronRight} size={16} tone="muted" />
      </Row>
    </Touchable>
  );
}

/** Today's lines for the next exam and the next deadline. From the day before, an exam opens its own page. */
export function DueNext(): ReactElement | null {
  const now = useMinute();
  const due = dueNext(useSeasonEvents(), now);
  if (due.length === 0) return null;
  return (
    <Column gap="none">
      {due.map((event) => (
        <DueLine key={event.key} event={event} now={now} />
      ))}
    </Column>
  );
}
