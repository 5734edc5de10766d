import { memo, type ReactElement, use } from 'react';
import { useWindowDimensions } from 'react-native';

import { type Day, type Month } from '@/domain/day';
import { minutesOnDay } from '@/domain/time/totals';
import { useT } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { useAppNavigation } from '@/parts/routes';
import { useTextScale } from '@/platform/text-scale';
import { View } from '@/platform/view';
import { useToday } from '@/store/use-clock';
import { useData, useSetting } from '@/store/use-data';
import { Card, Row, Section } from '@/ui/layout';
import { MonthGrid, weekStyles } from '@/ui/month-grid';
import { Text } from '@/ui/text';
import { radius, SchemeContext, space, themedStyles, TOUCH_TARGET, useColours } from '@/ui/theme';
import { translucent } from '@/ui/theme/translucent';
import { Touchable } from '@/ui/touchable';

/** The deepest shade stands for the daily goal, or for this much without one. */
const FULL_DAY_MINUTES = 9 * 60;
// In the dark, no text can be read on the shades between these last two.
const OPACITIES = { light: [0.2, 0.42, 0.68, 1], dark: [0.12, 0.25, 0.4, 1] };
const DEEPEST = 3;
/** The window width, over the text scale, from which "12.5" fits in a seventh of the card. */
const FIGURES_FIT = 280;

interface TileProps {
  day: Day;
  minutes: number;
  isToday: boolean;
  deepest: boolean;
  backgroundColor: string;
  withFigure: boolean;
}

function DayTile({ day, minutes, isToday, deepest, backgroundColor, withFigure }: TileProps): ReactElement {
  const formats = useFormats();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const ink = deepest ? 'onAccent' : 'ink';
  return (
    <Touchable
      aria-label={`${formats.fullDay(day)}: ${formats.duration(minutes)}`}
      aria-current={isToday ? 'date' : undefined}
      onPress={() => navigation.navigate('timer', isToday ? undefined : { day })}
      style={[weekStyles.day, styles.tile, minutes > 0 && { backgroundColor }, isToday && styles.today]}
    >
      <Text
        variant="caption"
        tone={minutes > 0 ? ink : 'muted'}
        maxFontSizeMultiplier={1.6}
        style={styles.date}
      >
        {Number(day.slice(8))}
      </Text>
      {withFigure && minutes > 0 && (
        <Text variant="label" tone={ink} centred style={styles.hours}>
          {formats.number(minutes / 60, 1)}
        </Text>
      )}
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
  const dayStartHour = useSetting('dayStartHour');
  const sessions = useData((data) => data.studySessions);
  const { accent } = useColours();
  const shades = OPACITIES[use(SchemeContext)].map((opacity) => translucent(accent, opacity));
  const roomy = useWindowDimensions().width / useTextScale() >= FIGURES_FIT;

  const tile = (day: Day, index: number): ReactElement => {
    const minutes = minutesOnDay(sessions, day, dayStartHour);
    const level = Math.min(DEEPEST, Math.floor((DEEPEST * minutes) / fullDay));
    return (
      <DayTile
        key={index}
        day={day}
        minutes={minutes}
        isToday={day === today}
        deepest={level === DEEPEST}
        backgroundColor={shades[level] ?? accent}
        withFigure={roomy}
      />
    );
  };

  return (
    <Section title={formats.month(month)} caption={t('timer.views.calendarHint')}>
      <Card gap="sm" style={styles.card}>
        <MonthGrid month={month} renderDay={tile} />
        <Row aria-hidden gap="xs" style={styles.legend}>
          {shades.map((backgroundColor) => (
            <View key={backgroundColor} style={[styles.key, { backgroundColor }]} />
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
  // As wide as its week, on the smallest phones too.
  card: {
    alignSelf: 'center',
    width: '100%',
    minWidth: 7 * TOUCH_TARGET + 7,
    paddingVertical: space.sm,
    paddingHorizontal: 2,
  },
  // The border is the gap between tiles.
  tile: {
    minHeight: 48,
    justifyContent: 'flex-start',
    borderWidth: 1.5,
    borderRadius: radius.cell + 2,
    borderColor: colours.surface,
    backgroundColor: colours.ground,
  },
  today: { borderColor: colours.ink },
  date: { fontSize: 11, lineHeight: 17, paddingLeft: 3 },
  hours: { fontSize: 13 },
  legend: { justifyContent: 'flex-end', paddingHorizontal: space.md },
  key: { width: 14, height: 14, borderRadius: radius.cell },
}));
