import { scaleLinear } from 'd3-scale';
import { type ReactElement, useState } from 'react';
import { Path, Rect } from 'react-native-svg';

import { useT } from '@/i18n';

import { Text } from '../text';
import { radius, useColours } from '../theme';
import { useLegible } from '../theme/legible';
import { dotsPath, LABEL_HEIGHT, labelsThatFit, labelWidth } from './axis';
import { AxisFrame } from './axis-frame';
import { useWidth } from './use-width';

/** All values are percents. */
export interface Bar {
  /** Its name on the axis, which no other bar has. */
  readonly tick: string;
  /** Null leaves its place empty. */
  readonly value: number | null;
  /** Further values, drawn as rings in line with the bar. */
  readonly marks: readonly number[];
  /** A level to compare it with, drawn across the bar. */
  readonly level: number | null;
  /** All of the above in words. */
  readonly description: string;
}

const HEIGHT = 156;
// Values stand in a row under the bars, where no ring or level can cover them.
const BOTTOM = HEIGHT - 2 * LABEL_HEIGHT - 8;
const VALUE_ROW = BOTTOM + 4 + LABEL_HEIGHT / 2;
const RING = 9;
const WIDEST_BAR = 28;
const y = scaleLinear([0, 100], [BOTTOM, LABEL_HEIGHT / 2]);
const TICKS = [0, 50, 100].map((value) => ({ text: `${value}%`, y: y(value) }));
const LEFT = labelWidth('100%') + 4;

function barPath(x: number, width: number, value: number): string {
  const top = Math.min(y(value), BOTTOM - 2);
  const r = Math.min(radius.cell, width / 2, BOTTOM - top);
  return `M${x - width / 2},${BOTTOM}V${top + r}q0,${-r} ${r},${-r}h${width - 2 * r}q${r},0 ${r},${r}V${BOTTOM}z`;
}

/** Cut and not rounded, so that only full marks read 100. */
function digitsThatFit(value: number, room: number): string | undefined {
  return [10, 1]
    .map((parts) => String(Math.floor(value * parts + 1e-9) / parts))
    .find((digits) => labelWidth(digits) <= room);
}

/** The picked bar, at first the last, is spelled out under it. */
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
  const colours = useColours();
  const shade = useLegible()(colour);
  const [width, onLayout] = useWidth();
  const [pickedTick, setPickedTick] = useState<string>();

  const slot = (width - LEFT) / bars.length;
  const barWidth = Math.min(WIDEST_BAR, slot * 0.56);
  const bandWidth = Math.min(slot, barWidth + 14);
  const centreOf = (index: number): number => LEFT + slot * (index + 0.5);
  const drawn = bars.flatMap((bar, index) =>
    bar.value === null ? [] : [{ ...bar, value: bar.value, x: centreOf(index) }],
  );
  const picked = drawn.find(({ tick }) => tick === pickedTick) ?? drawn.at(-1);
  const levels = drawn
    .map(({ x, level }) => (level === null ? '' : `M${x - bandWidth / 2 + 2},${y(level)}h${bandWidth - 4}`))
    .join('');
  const rings = dotsPath(drawn.flatMap(({ x, marks }) => marks.map((mark) => ({ x, y: y(mark) }))));
  const valueLabels = drawn.flatMap(({ x, value }) => {
    const text = digitsThatFit(value, slot);
    if (text === undefined) return [];
    return { text, left: x - labelWidth(text) / 2, width: labelWidth(text), middle: VALUE_ROW, strong: true };
  });
  const tickLabels = labelsThatFit(
    bars.map(({ tick }) => tick),
    centreOf,
    [0, width],
  );

  return (
    <>
      <AxisFrame
        name={label}
        values={bars.map(({ tick, value, description }) =>
          value === null ? `${tick}: ${t('common.chart.noData')}` : description,
        )}
        width={width}
        height={HEIGHT}
        onLayout={onLayout}
        axis={{ left: LEFT, right: width, ticks: TICKS }}
        labels={[
          ...valueLabels,
          ...tickLabels.map((tick) => ({ ...tick, middle: VALUE_ROW + LABEL_HEIGHT + 2 })),
        ]}
        picker={
          picked && {
            stops: drawn.map(({ x }) => x),
            index: drawn.indexOf(picked),
            valueText: picked.description,
            onChange: (index) => setPickedTick(drawn[index]?.tick),
          }
        }
      >
        {picked && (
          <Rect
            x={picked.x - bandWidth / 2}
            y={0}
            width={bandWidth}
            height={VALUE_ROW + LABEL_HEIGHT / 2 + 1}
            rx={radius.cell}
            fill={colours.accentSoft}
          />
        )}
        <Path d={drawn.map(({ x, value }) => barPath(x, barWidth, value)).join('')} fill={shade} />
        {levels !== '' && (
          <>
            <Path d={levels} stroke={colours.surface} strokeWidth={4} />
            <Path d={levels} stroke={colours.ink} strokeWidth={2} />
          </>
        )}
        {rings !== '' && (
          <>
            <Path d={rings} stroke={shade} strokeWidth={RING} strokeLinecap="round" />
            <Path d={rings} stroke={colours.surface} strokeWidth={RING - 4} strokeLinecap="round" />
          </>
        )}
      </AxisFrame>
      <Text variant="caption">{picked?.description}</Text>
    </>
  );
}
