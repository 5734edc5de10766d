import { memo, type ReactElement, use } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Day, daysOfMonth, type Month, weekday } from '@/domain/day';
import { settingsOf } from '@/domain/settings/settings';
import { minutesOnDay } from '@/domain/time/totals';
import { useT } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { useAppNavigation } from '@/parts/routes';
import { useToday } from '@/store/use-clock';
import { useData, useSetting } from '@/store/use-data';
import { Card, Row, Section } from '@/ui/layout';
import { Text } from '@/ui/text';
import { radius, SchemeContext, space, themedStyles } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

/** The deepest shade stands for the daily goal, or for this much without one. */
const FULL_DAY_MINUTES = 9 * 60;
// In the dark, no text can be read on the shades between these last two.
const OPACITIES = { light: [0.2, 0.42, 0.68, 1], dark: [0.12, 0.25, 0.4, 1] };
const DEEPEST = 3;

function Shade({ level }: { level: number }): ReactElement {
  return (
    <View
      style={[StyleSheet.absoluteFill, useStyles().shade, { opacity: OPACITIES[use(SchemeContext)][level] }]}
    />
  );
}

function DayTile({ day, isToday, fullDay }: { day: Day; isToday: boolean; fullDay: number }): ReactElement {
  const formats = useFormats();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const minutes = useData((data) => minutesOnDay(data.studySessions, day, settingsOf(data).dayStartHour));
  const level = Math.min(DEEPEST, Math.floor((DEEPEST * minutes) / fullDay));
  const ink = level === DEEPEST ? 'onAccent' : 'ink';

  return (
    <Touchable
      aria-label={`${formats.fullDay(day)}: ${formats.duration(minutes)}`}
      aria-current={isToday ? 'date' : undefined}
      onPress={() => navigation.navigate('timer', isToday ? undefined : { day })}
      style={styles.column}
    >
      <View style={styles.tile}>
        {minutes > 0 && <Shade level={level} />}
        {isToday && <View style={[StyleSheet.absoluteFill, styles.today]} />}
        <Text
          variant="caption"
          tone={minutes > 0 ? ink : 'muted'}
          maxFontSizeMultiplier={1.4}
          style={styles.date}
        >
          {Number(day.slice(8))}
        </Text>
        <Text variant="label" tone={ink} centred maxFontSizeMultiplier={1.2} style={styles.hours}>
          {minutes > 0 && formats.number(minutes / 60, 1)}
        </Text>
      </View>
    </Touchable>
  );
}

/** A month's days, each shaded by its hours and leading to its grid. */
export const HeatMap = memo(function HeatMap({ month }: { month: Month }): ReactElement {
  const t = useT();
  const formats = useFormats();
  const styles = useStyles();
  const today = useToday();
  const fullDay = useSetting('dailyGoalMinutes') ?? FULL_DAY_MINUTES;

  return (
    <Section title={formats.month(month)} caption={t('timer.views.calendarHint')}>
      <Card gap="sm" style={styles.card}>
        <View style={styles.grid}>
          {Array.from({ length: 7 }, (_, index) => (
            <Text
              key={index}
              aria-hidden
              variant="caption"
              tone="muted"
              centred
              maxFontSizeMultiplier={1.2}
              style={styles.column}
            >
              {formats.weekday(index)}
            </Text>
          ))}
          {Array.from({ length: weekday(`${month}-01`) }, (_, index) => (
            <View key={index} style={styles.column} />
          ))}
          {daysOfMonth(month).map((day) => (
            <DayTile key={day} day={day} isToday={day === today} fullDay={fullDay} />
          ))}
        </View>
        <Row aria-hidden gap="xs" style={styles.legend}>
          {OPACITIES.light.map((_, level) => (
            <View key={level} style={styles.key}>
              <Shade level={level} />
            </View>
          ))}
          <Text variant="caption" tone="muted">
            {t('timer.views.atLeast', { duration: formats.duration(fullDay) })}
          </Text>
        </Row>
      </Card>
    </Section>
  );
});

const useStyles = themedStyles((colours) => ({
  card: { padding: space.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  column: { width: '14.28%', minWidth: 0, padding: 1.5 },
  tile: {
    flexGrow: 1,
    minHeight: 44,
    paddingVertical: 2,
    borderRadius: radius.cell,
    backgroundColor: colours.ground,
  },
  shade: { borderRadius: radius.cell, backgroundColor: colours.accent },
  today: { borderRadius: radius.cell, borderWidth: 1.5, borderColor: colours.ink },
  date: { fontSize: 11, lineHeight: 15, paddingLeft: space.xs },
  hours: { fontSize: 13 },
  legend: { justifyContent: 'flex-end', paddingHorizontal: space.xs },
  key: { width: 14, height: 14 },
}));
