import { scaleLinear } from 'd3-scale';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { weekday } from '@/domain/day';
import type { Period, PeriodUnit } from '@/domain/time/periods';
import { minutesIn, studiedBetween } from '@/domain/time/totals';
import { useT } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { useData, useSetting } from '@/store/use-data';
import { Text } from '@/ui/text';
import { radius, space, themedStyles } from '@/ui/theme';
import { useLegible } from '@/ui/theme/legible';
import { Touchable } from '@/ui/touchable';

import { periodName } from './period-name';
import { useSubjectMinutes } from './use-subject-minutes';

const PLOT_HEIGHT = 140;
// Room above the tallest bar for its figure.
const HEADROOM = 24;
const MAX_LABEL_SCALE = 1.2;

interface BarProps {
  part: Period;
  label: string;
  heightOf: (minutes: number) => number;
  selected: boolean;
  onPress: () => void;
}

function Bar({ part, label, heightOf, selected, onPress }: BarProps): ReactElement {
  const formats = useFormats();
  const styles = useStyles();
  const legible = useLegible();
  const stack = useSubjectMinutes(part);
  const total = stack.reduce((sum, { minutes }) => sum + minutes, 0);
  const subjects = stack.map(({ subject, minutes }) => `${subject.name} ${formats.duration(minutes)}`);

  return (
    <Touchable
      aria-label={[`${periodName(part, formats)}: ${formats.duration(total)}`, ...subjects].join(', ')}
      aria-current={selected}
      onPress={onPress}
      style={[styles.column, selected && styles.selected]}
    >
      <View style={styles.plot}>
        {total > 0 && (
          <Text
            variant="label"
            maxFontSizeMultiplier={MAX_LABEL_SCALE}
            style={[styles.small, !selected && styles.figure]}
          >
            {formats.number(total / 60, 1)}
          </Text>
        )}
        <View style={[styles.bar, { height: heightOf(total) }]}>
          {stack.map(({ subject, minutes }) => (
            <View key={subject.id} style={{ flex: minutes, backgroundColor: legible(subject.colour) }} />
          ))}
        </View>
      </View>
      <Text
        variant="caption"
        tone={selected ? 'ink' : 'muted'}
        centred
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
        style={[styles.small, styles.name]}
      >
        {label}
      </Text>
    </Touchable>
  );
}

interface Props {
  parts: readonly Period[];
  unit: PeriodUnit;
  selected: Period | undefined;
  onSelect: (part: Period | undefined) => void;
}

/** Hours stacked by subject, one bar for each day of a week or week of a month. */
export function HoursChart({ parts, unit, selected, onSelect }: Props): ReactElement {
  const t = useT();
  const formats = useFormats();
  const styles = useStyles();
  const dayStartHour = useSetting('dayStartHour');
  const most = useData((data) =>
    Math.max(
      ...parts.map(({ from, to }) => minutesIn(studiedBetween(data.studySessions, from, to, dayStartHour))),
    ),
  );
  const scale = scaleLinear([0, Math.max(2, most / 60)], [0, PLOT_HEIGHT]);
  const labelOf = ({ from, to }: Period): string =>
    unit === 'week'
      ? formats.weekday(weekday(from))
      : [...new Set([from, to])].map((day) => Number(day.slice(8))).join('–');
  const ticks = scale.ticks(3).filter(Number.isInteger);

  return (
    <View style={styles.chart}>
      {ticks.map((hours) => (
        <View key={hours} aria-hidden style={[styles.tick, { top: HEADROOM + PLOT_HEIGHT - scale(hours) }]}>
          <Text
            variant="caption"
            tone="muted"
            maxFontSizeMultiplier={MAX_LABEL_SCALE}
            style={[styles.small, styles.tickLabel]}
          >
            {hours}
          </Text>
          <View style={styles.gridline} />
        </View>
      ))}
      <View role="group" aria-label={t(`timer.views.chart.${unit}`)} style={styles.columns}>
        {parts.map((part) => {
          const isSelected = part.from === selected?.from;
          return (
            <Bar
              key={part.from}
              part={part}
              label={labelOf(part)}
              heightOf={(minutes) => scale(minutes / 60)}
              selected={isSelected}
              onPress={() => onSelect(isSelected ? undefined : part)}
            />
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  chart: { marginLeft: -space.xs },
  columns: { flexDirection: 'row', marginLeft: 22 },
  column: { flex: 1, minWidth: 0, justifyContent: 'flex-start', borderRadius: radius.control },
  selected: { backgroundColor: colours.accentSoft },
  plot: { height: HEADROOM + PLOT_HEIGHT, alignItems: 'center', justifyContent: 'flex-end', gap: 2 },
  bar: {
    width: '62%',
    maxWidth: 36,
    flexDirection: 'column-reverse',
    gap: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radius.cell,
    borderTopRightRadius: radius.cell,
  },
  small: { fontSize: 12, lineHeight: 16 },
  figure: { backgroundColor: colours.surface },
  name: { fontSize: 11, paddingVertical: space.xs },
  tick: { position: 'absolute', left: 0, right: 0 },
  tickLabel: { position: 'absolute', top: -8 },
  gridline: { height: 1, marginLeft: 22, backgroundColor: colours.line },
}));
