import { scaleLinear } from 'd3-scale';
import type { ReactElement } from 'react';

import { weekday } from '@/domain/day';
import type { Period, PeriodUnit } from '@/domain/time/periods';
import { minutesIn, studiedBetween } from '@/domain/time/totals';
import { useT } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { View } from '@/platform/view';
import { useData, useSetting } from '@/store/use-data';
import { LABEL_HEIGHT, LABEL_SIZE, labelWidth } from '@/ui/charts/axis';
import { ValueAxis } from '@/ui/charts/axis-marks';
import { useWidth } from '@/ui/charts/use-width';
import { Text } from '@/ui/text';
import { radius, space, themedStyles } from '@/ui/theme';
import { useLegible } from '@/ui/theme/legible';
import { Touchable } from '@/ui/touchable';

import { periodName } from './period-name';
import { useSubjectMinutes } from './use-subject-minutes';

const PLOT_HEIGHT = 140;
// Room above the tallest bar for its figure.
const HEADROOM = 24;
const AXIS_WIDTH = 26;

interface BarProps {
  part: Period;
  label: string;
  heightOf: (minutes: number) => number;
  /** The column's width. A figure that is wider is left out, and a tap gives it under the chart. */
  room: number;
  selected: boolean;
  onPress: () => void;
}

function Bar({ part, label, heightOf, room, selected, onPress }: BarProps): ReactElement {
  const formats = useFormats();
  const styles = useStyles();
  const legible = useLegible();
  const stack = useSubjectMinutes(part);
  const total = stack.reduce((sum, { minutes }) => sum + minutes, 0);
  const figure = formats.number(total / 60, 1);
  const subjects = stack.map(({ subject, minutes }) => `${subject.name} ${formats.duration(minutes)}`);

  return (
    <Touchable
      aria-label={[`${periodName(part, formats)}: ${formats.duration(total)}`, ...subjects].join(', ')}
      aria-current={selected}
      onPress={onPress}
      style={[styles.column, selected && styles.selected]}
    >
      <View style={styles.plot}>
        {total > 0 && labelWidth(figure) <= room && (
          <Text variant="label" allowFontScaling={false} style={[styles.small, !selected && styles.figure]}>
            {figure}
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
        allowFontScaling={false}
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
  const [width, onLayout] = useWidth();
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
  const ticks = scale
    .ticks(3)
    .filter(Number.isInteger)
    .map((hours) => ({ text: String(hours), y: HEADROOM + PLOT_HEIGHT - scale(hours) }));

  return (
    <View style={styles.chart} onLayout={onLayout}>
      <View aria-hidden>
        <ValueAxis ticks={ticks} left={AXIS_WIDTH} right={width} />
      </View>
      <View role="group" aria-label={t(`timer.views.chart.${unit}`)} style={styles.columns}>
        {parts.map((part, index) => {
          const isSelected = part.from === selected?.from;
          return (
            <Bar
              key={index}
              part={part}
              label={labelOf(part)}
              heightOf={(minutes) => scale(minutes / 60)}
              room={(width - AXIS_WIDTH) / parts.length}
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
  columns: { flexDirection: 'row', marginLeft: AXIS_WIDTH },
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
  small: { fontSize: LABEL_SIZE, lineHeight: LABEL_HEIGHT },
  figure: { backgroundColor: colours.surface },
  name: { paddingVertical: space.xs },
}));
