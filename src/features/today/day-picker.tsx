import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactElement, useState } from 'react';

import { addDays, type Day, dayRange, weekday, weekStart } from '@/domain/day';
import { wasStudied } from '@/domain/tasks/studied';
import { useT } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { View } from '@/platform/view';
import { useData } from '@/store/use-data';
import { IconButton } from '@/ui/button';
import { Chip } from '@/ui/chips';
import { Icon } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { WEEKDAY_SCALE, weekStyles } from '@/ui/month-grid';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { radius, space, themedStyles } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

import { StudyCalendar } from './study-calendar';
import { StudiedMark } from './studied-mark';

interface Props {
  day: Day;
  today: Day;
  onPick: (day: Day) => void;
}

function WeekDay({ day, today, selected, onPick }: Props & { selected: boolean }): ReactElement {
  const t = useT();
  const formats = useFormats();
  const styles = useStyles();
  const studied = useData((data) => wasStudied(data, day));
  return (
    <Touchable
      aria-label={studied ? t('today.studiedDay', { day: formats.day(day) }) : formats.day(day)}
      aria-current={selected ? 'date' : undefined}
      onPress={() => onPick(day)}
      style={[weekStyles.day, styles.day, day === today && styles.today, selected && styles.selected]}
    >
      <Text variant="caption" tone={selected ? 'ink' : 'muted'} maxFontSizeMultiplier={WEEKDAY_SCALE}>
        {formats.weekday(weekday(day))}
      </Text>
      <Text variant="label" tone={selected ? 'ink' : 'muted'} maxFontSizeMultiplier={1.6}>
        {Number(day.slice(8))}
      </Text>
      <StudiedMark studied={studied} />
    </Touchable>
  );
}

/** The selected date, which opens the calendar, over its week. */
export function DayPicker({ day, today, onPick }: Props): ReactElement {
  const t = useT();
  const formats = useFormats();
  const styles = useStyles();
  const [picking, setPicking] = useState(false);
  const monday = weekStart(day);
  const date = day.slice(0, 4) === today.slice(0, 4) ? formats.day(day) : formats.fullDay(day);

  return (
    <Column gap="none">
      <Row gap="none" style={styles.heading}>
        <Row wrap grow gap="xs">
          <Touchable
            aria-label={t('today.pickDay', { day: date })}
            onPress={() => setPicking(true)}
            style={styles.date}
          >
            <Text variant="strong">{date}</Text>
            <Icon glyph={ChevronDown} size={18} tone="muted" />
          </Touchable>
          {day !== today && <Chip label={t('common.today')} onPress={() => onPick(today)} />}
        </Row>
        <IconButton
          label={t('today.previousWeek')}
          icon={ChevronLeft}
          tone="muted"
          onPress={() => onPick(addDays(day, -7))}
        />
        <IconButton
          label={t('today.nextWeek')}
          icon={ChevronRight}
          tone="muted"
          onPress={() => onPick(addDays(day, 7))}
        />
      </Row>
      <View style={weekStyles.week}>
        {dayRange(monday, addDays(monday, 6)).map((other) => (
          <WeekDay key={weekday(other)} day={other} today={today} selected={other === day} onPick={onPick} />
        ))}
      </View>
      {picking && (
        <Sheet title={t('common.pickDate')} onClose={() => setPicking(false)}>
          <StudyCalendar
            day={day}
            today={today}
            onPick={(picked) => {
              onPick(picked);
              setPicking(false);
            }}
          />
        </Sheet>
      )}
    </Column>
  );
}

const useStyles = themedStyles((colours) => ({
  heading: { marginTop: -space.md, marginRight: -space.md },
  date: { flexDirection: 'row', alignItems: 'center', gap: 2, maxWidth: '100%', paddingRight: space.xs },
  day: {
    alignItems: 'center',
    paddingTop: 2,
    paddingBottom: space.xs,
    borderRadius: radius.control,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  today: { backgroundColor: colours.sunken },
  selected: { borderColor: colours.ink, backgroundColor: colours.surface },
}));
