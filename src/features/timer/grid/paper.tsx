import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { CELLS_PER_HOUR } from '@/domain/time/cells';
import { BLOCK_MINUTES } from '@/domain/time/schema';
import { GRID_ROWS } from '@/domain/time/strokes';
import { View } from '@/platform/view';
import { Text } from '@/ui/text';
import { radius, space, themedStyles, useColours } from '@/ui/theme';

const upTo = (count: number): number[] => Array.from({ length: count }, (_, index) => index);
const rules = (positions: number[], draw: (position: number) => string): string =>
  positions.slice(1).map(draw).join('');
const hourRule = (row: number): string => `M0 ${row}H${CELLS_PER_HOUR}`;

const FINE_RULES =
  rules(upTo(GRID_ROWS), hourRule) + rules(upTo(CELLS_PER_HOUR), (column) => `M${column} 0V${GRID_ROWS}`);
const QUARTER_RULES = rules([0, 6, 12, 18], hourRule);

/** All 144 cells are two paths, which stretch to any size without being measured. */
const Ruling = memo(function Ruling() {
  const { line, outline } = useColours();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${CELLS_PER_HOUR} ${GRID_ROWS}`}
        preserveAspectRatio="none"
        style={StyleSheet.absoluteFill}
      >
        <Path d={FINE_RULES} stroke={line} strokeWidth={1} vectorEffect="non-scaling-stroke" />
        <Path
          d={QUARTER_RULES}
          stroke={outline}
          strokeOpacity={0.5}
          strokeWidth={1}
          vectorEffect="non-scaling-stroke"
        />
      </Svg>
    </View>
  );
});

interface HoursProps {
  firstHour: number;
  /** The row of the present hour. It is below zero on a day to come, and past the last on an earlier day. */
  currentRow: number;
  rowHeight: number;
}

/** The hour labels give the grid its height, so it grows with large text. */
const Hours = memo(function Hours({ firstHour, currentRow, rowHeight }: HoursProps) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.hours, { minHeight: GRID_ROWS * rowHeight }]}>
      {upTo(GRID_ROWS).map((row) => (
        <Text
          key={row}
          variant="caption"
          tone={row === currentRow ? 'onAccent' : 'muted'}
          style={[styles.small, row === currentRow && styles.current]}
        >
          {String((firstHour + row) % GRID_ROWS).padStart(2, '0')}
        </Text>
      ))}
    </View>
  );
});

/** The minute at which each column ends. */
export const MinuteScale = memo(function MinuteScale(): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.page}>
      <Text variant="caption" style={[styles.small, styles.spacer]}>
        00
      </Text>
      {upTo(CELLS_PER_HOUR).map((column) => (
        <Text key={column} variant="caption" tone="muted" style={[styles.small, styles.minute]}>
          {(column + 1) * BLOCK_MINUTES}
        </Text>
      ))}
    </View>
  );
});

/** The ruled page of a paper 10-minute planner: 24 rows of 6, shaded where still to come. Its children lie over them. */
export function Paper({ children, ...hours }: HoursProps & { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const firstRowAhead = Math.max(0, hours.currentRow + 1);
  return (
    <View style={styles.page}>
      <Hours {...hours} />
      <View style={styles.cells}>
        {firstRowAhead < GRID_ROWS && (
          <View style={[styles.ahead, { top: `${(100 * firstRowAhead) / GRID_ROWS}%` }]} />
        )}
        <Ruling />
        {children}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  page: { flexDirection: 'row' },
  hours: { marginRight: space.xs, justifyContent: 'space-around' },
  small: { fontSize: 11, lineHeight: 15, paddingHorizontal: 3 },
  current: { borderRadius: radius.cell, overflow: 'hidden', backgroundColor: colours.accent },
  spacer: { marginRight: space.xs, opacity: 0 },
  minute: { flex: 1, textAlign: 'right' },
  ahead: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    borderRadius: radius.cell,
    backgroundColor: colours.ground,
  },
  cells: {
    flex: 1,
    borderWidth: 1,
    borderColor: colours.outline,
    borderRadius: radius.cell,
    backgroundColor: colours.surface,
  },
}));
