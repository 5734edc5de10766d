import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Circle, Path } from 'react-native-svg';

import { joined } from '@/domain/joined';
import { useT } from '@/i18n';

import { Column, Row } from '../layout';
import { Text } from '../text';
import { useColours } from '../theme';
import { useLegible } from '../theme/legible';
import { dotsPath } from './axis';
import { AxisFrame } from './axis-frame';
import { layOutLine, LEADER_WIDTH, type LineData } from './line-layout';
import { useWidth } from './use-width';

const DASH = 4;
const DASH_STEP = 7;

/** Dashes across the plot, then a solid stroke to the label. Drawn dash by dash, so that one path holds both. */
function levelPath(left: number, right: number, y: number, labelY: number): string {
  const dashes = `m${DASH_STEP - DASH},0h${DASH}`.repeat(Math.max(0, Math.floor((right - left) / DASH_STEP)));
  return `M${left},${y}${dashes}H${right}L${right + LEADER_WIDTH - 2},${labelY}`;
}

interface Props extends LineData {
  /** What the values are. It opens the text alternative. */
  label: string;
  colour?: string;
}

/** A line over even periods, with real gaps. The picked point, at first the last, is spelled out above it. */
export function LineChart({ label, colour, ...data }: Props): ReactElement {
  const t = useT();
  const colours = useColours();
  const legible = useLegible();
  const [width, onLayout] = useWidth();
  const [pickedLabel, setPickedLabel] = useState<string>();

  const { format, points, guides = [] } = data;
  const { height, plot, path, dots, dotRadius, valueTicks, periodTicks, levels } = layOutLine(data, width);
  const picked = dots.find(({ point }) => point.label === pickedLabel) ?? dots.at(-1);
  const stroke = colour === undefined ? colours.ink : legible(colour);
  const noData = t('common.chart.noData');
  const gutter = plot.right + LEADER_WIDTH;

  return (
    <Column gap="xs">
      {picked && (
        <Row style={styles.readout}>
          <Text variant="heading" style={styles.value}>
            {format(picked.value)}
          </Text>
          <Text variant="caption" tone="muted">
            {joined([picked.point.label, picked.point.detail])}
          </Text>
        </Row>
      )}
      <AxisFrame
        name={label}
        values={[...points, ...guides].map(
          (item) => `${item.label}: ${item.value === null ? noData : format(item.value)}`,
        )}
        width={width}
        height={height}
        onLayout={onLayout}
        axis={{ left: plot.left, right: plot.right, ticks: valueTicks }}
        labels={[
          ...levels.map(({ label: text, labelY }) => ({
            text,
            left: gutter,
            width: width - gutter,
            middle: labelY,
            align: 'left' as const,
            strong: true,
          })),
          ...periodTicks.map((tick) => ({ ...tick, middle: plot.bottom + 16 })),
        ]}
        picker={
          picked && {
            stops: dots.map(({ x }) => x),
            index: dots.indexOf(picked),
            valueText: `${picked.point.label}: ${format(picked.value)}`,
            onChange: (index) => setPickedLabel(dots[index]?.point.label),
          }
        }
      >
        {levels.map(({ y, labelY, colour: own }, index) => (
          <Path
            key={index}
            d={levelPath(plot.left, plot.right, y, labelY)}
            fill="none"
            stroke={legible(own)}
            strokeWidth={1.25}
          />
        ))}
        <Path d={path} fill="none" stroke={stroke} strokeWidth={2} strokeLinejoin="round" />
        <Path d={dotsPath(dots)} stroke={stroke} strokeWidth={2 * dotRadius} strokeLinecap="round" />
        {picked && (
          <Circle cx={picked.x} cy={picked.y} r={5.5} fill={colours.accent} stroke={stroke} strokeWidth={2} />
        )}
      </AxisFrame>
    </Column>
  );
}

const styles = StyleSheet.create({
  // Room for two lines, so that the chart stays under the finger when a longer name is picked.
  readout: { minHeight: 36 },
  value: { flexShrink: 0 },
});
