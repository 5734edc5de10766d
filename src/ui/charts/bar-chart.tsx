import { scaleLinear } from 'd3-scale';
import { Fragment, type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { useT } from '@/i18n';

import { Column } from '../layout';
import { Text } from '../text';
import { radius, themedStyles } from '../theme';
import { useLegible } from '../theme/legible';
import { LABEL_HEIGHT, labelsThatFit, labelWidth } from './axis';
import { ChartLabel, ValueAxis } from './axis-marks';
import { Scrubber } from './axis-scrubber';
import { useWidth } from './use-width';

/** All values are percents. */
export interface Bar {
  /** Its name on the axis, which no other bar has. */
  readonly tick: string;
  /** Null leaves its place empty. */
  readonly value: number | null;
  /** Further values, drawn as rings beside the bar. */
  readonly marks: readonly number[];
  /** A level to compare it with, drawn across the bar. */
  readonly level: number | null;
  /** All of the above in words. */
  readonly description: string;
}

const HEIGHT = 150;
const BOTTOM = HEIGHT - 22;
const RING = 8;
const WIDEST_BAR = 28;
const y = scaleLinear([0, 100], [BOTTOM, LABEL_HEIGHT + 2]);
const TICKS = [0, 50, 100].map((value) => ({ text: `${value}%`, y: y(value) }));
const LEFT = labelWidth('100%') + 4;

export function BarChart({
  label,
  bars,
  colour,
}: {
  label: string;
  bars: readonly Bar[];
  colour: string;
}): ReactElement {
  const t = useT();
  const styles = useStyles();
  const shade = useLegible()(colour);
  const [width, onLayout] = useWidth();
  const [pickedTick, setPickedTick] = useState<string>();

  const slot = (width - LEFT) / bars.length;
  const barWidth = Math.min(WIDEST_BAR, slot * 0.56);
  // Wide enough to show on both sides of a value that stands on it.
  const levelWidth = Math.min(slot, barWidth + 18);
  const centreOf = (index: number): number => LEFT + slot * (index + 0.5) - RING / 2;
  const drawn = bars.flatMap((bar, index) =>
    bar.value === null ? [] : [{ ...bar, value: bar.value, x: centreOf(index) }],
  );
  const picked = drawn.find(({ tick }) => tick === pickedTick) ?? drawn.at(-1);
  const spelledOut = bars.map(({ tick, value, description }) =>
    value === null ? `${tick}: ${t('exams.chart.noData')}` : description,
  );

  return (
    <Column gap="xs">
      <View onLayout={onLayout}>
        <View accessible role="img" aria-label={`${label}. ${spelledOut.join('; ')}`} style={styles.plot}>
          {picked && (
            <View style={[styles.picked, { left: picked.x - barWidth / 2 - 4, width: barWidth + 8 }]} />
          )}
          <ValueAxis ticks={TICKS} left={LEFT} right={width} />
          {drawn.map(({ tick, value, marks, level, x }) => {
            // Cut and not rounded, so that only full marks read 100.
            const text = [10, 1]
              .map((parts) => String(Math.floor(value * parts + 1e-9) / parts))
              .find((digits) => labelWidth(digits) <= slot);
            return (
              <Fragment key={tick}>
                <View
                  style={[
                    styles.bar,
                    {
                      left: x - barWidth / 2,
                      width: barWidth,
                      height: Math.max(2, BOTTOM - y(value)),
                      backgroundColor: shade,
                    },
                  ]}
                />
                {level !== null && (
                  <View
                    style={[styles.level, { left: x - levelWidth / 2, width: levelWidth, top: y(level) - 2 }]}
                  />
                )}
                {text !== undefined && (
                  <ChartLabel
                    text={text}
                    tone="ink"
                    left={x - labelWidth(text) / 2}
                    width={labelWidth(text)}
                    middle={y(value) - LABEL_HEIGHT / 2}
                    ground={tick === picked?.tick ? 'accentSoft' : 'surface'}
                  />
                )}
                {marks.map((mark, index) => (
                  <View
                    key={index}
                    style={[
                      styles.ring,
                      { left: x + barWidth / 2 + 1, top: y(mark) - RING / 2, borderColor: shade },
                    ]}
                  />
                ))}
              </Fragment>
            );
          })}
          {labelsThatFit(
            bars.map(({ tick }) => tick),
            centreOf,
            [0, width],
          ).map((tick) => (
            <ChartLabel key={tick.text} {...tick} middle={BOTTOM + 12} />
          ))}
        </View>
        {picked && (
          <Scrubber
            label={label}
            stops={drawn.map(({ x }) => x)}
            selected={drawn.indexOf(picked)}
            valueText={picked.description}
            onSelect={(stop) => setPickedTick(drawn[stop]?.tick)}
          />
        )}
      </View>
      <Text variant="caption" tone="muted">
        {picked?.description}
      </Text>
    </Column>
  );
}

const useStyles = themedStyles((colours) => ({
  plot: { height: HEIGHT },
  picked: {
    position: 'absolute',
    top: 0,
    height: BOTTOM,
    borderRadius: radius.cell,
    backgroundColor: colours.accentSoft,
  },
  bar: {
    position: 'absolute',
    bottom: HEIGHT - BOTTOM,
    borderTopLeftRadius: radius.cell,
    borderTopRightRadius: radius.cell,
  },
  level: {
    position: 'absolute',
    height: 4,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colours.surface,
    backgroundColor: colours.ink,
  },
  ring: {
    position: 'absolute',
    width: RING,
    height: RING,
    borderRadius: RING / 2,
    borderWidth: 2,
    backgroundColor: colours.surface,
  },
}));
