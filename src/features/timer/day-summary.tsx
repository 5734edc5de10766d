import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';

import type { Day } from '@/domain/day';
import { currentSubject, timerOf } from '@/domain/time/timer';
import { minutesIn } from '@/domain/time/totals';
import { useT } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { useAppNavigation } from '@/parts/routes';
import { useTextScale } from '@/platform/text-scale';
import { useToday } from '@/store/use-clock';
import { useData } from '@/store/use-data';
import { Button } from '@/ui/button';
import { Icon } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { Highlight, Swatch } from '@/ui/marks';
import { Text } from '@/ui/text';
import { themedStyles } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

import { start } from './actions';
import { EarnedTime } from './earned-time';
import { GoalMeter } from './goal-meter';
import { useStudied } from './use-studied';

const SUBJECT_WIDTH = 80;

export function DaySummary({ day }: { day: Day }): ReactElement {
  const t = useT();
  const formats = useFormats();
  const styles = useStyles();
  const textScale = useTextScale();
  const navigation = useAppNavigation();
  const isToday = useToday() === day;
  const minutes = minutesIn(useStudied(day));
  const subject = useData(currentSubject);
  const idle = useData((data) => timerOf(data) === undefined);
  const label = t(isToday ? 'timer.studiedToday' : 'timer.studied');
  const total = formats.duration(minutes);

  return (
    <Column gap="xs">
      <Row wrap>
        <Touchable
          aria-label={`${label} ${total}. ${t('timer.openTimer')}`}
          // Without a day, the timer screen follows today across midnight.
          onPress={() => navigation.navigate('timer', isToday ? undefined : { day })}
          style={styles.total}
        >
          <Row gap="none">
            <Text variant="caption" tone="muted">
              {label}
            </Text>
            <Icon glyph={ChevronRight} size={14} tone="muted" />
          </Row>
          <Highlight variant="title">{total}</Highlight>
        </Touchable>
        {isToday && !idle && <EarnedTime />}
        {isToday && idle && (
          <Row gap="md">
            {subject && (
              <Row gap="xs" style={{ maxWidth: SUBJECT_WIDTH * textScale }}>
                <Swatch colour={subject.colour} size={10} />
                <Text variant="caption" tone="muted" numberOfLines={1}>
                  {subject.name}
                </Text>
              </Row>
            )}
            <Button small kind="primary" icon={Play} label={t('timer.start')} onPress={start} />
          </Row>
        )}
      </Row>
      <GoalMeter minutes={minutes} />
    </Column>
  );
}

const useStyles = themedStyles(() => ({
  total: { flexGrow: 1, flexShrink: 1 },
}));
