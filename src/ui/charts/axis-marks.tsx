import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Text } from '../text';
import { useColours } from '../theme';
import { LABEL_HEIGHT, LABEL_SIZE, type PlacedLabel } from './axis';

export interface LabelProps extends PlacedLabel {
  /** The height of the middle of the text. */
  readonly middle: number;
  readonly align?: 'left' | 'center' | 'right';
  readonly strong?: boolean;
}

/** It keeps its size, so that labels stay apart. The value beside the chart follows the reader's text size. */
export const ChartLabel = memo(function ChartLabel({
  text,
  left,
  width,
  middle,
  align = 'center',
  strong,
}: LabelProps) {
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={1}
      tone={strong ? 'ink' : 'muted'}
      style={[
        styles.label,
        strong && styles.strong,
        { left, width, top: middle - LABEL_HEIGHT / 2, textAlign: align },
      ]}
    >
      {text}
    </Text>
  );
});

export interface Axis {
  ticks: readonly { readonly text: string; readonly y: number }[];
  left: number;
  right: number;
}

interface Props extends Axis {
  /** Of the drawing, where it reaches past the rules. */
  size?: { width: number; height: number };
  /** SVG marks to draw over the rules. */
  children?: ReactNode;
}

/** Rules across the plot, each with its value on the left. */
export function ValueAxis({ ticks, left, right, size, children }: Props): ReactElement {
  const colours = useColours();
  const { width, height } = size ?? { width: right, height: Math.max(0, ...ticks.map(({ y }) => y)) + 2 };
  return (
    <>
      <Svg width={width} height={height} style={styles.drawing}>
        <Path
          d={ticks.map(({ y }) => `M${left},${Math.round(y) + 0.5}H${right}`).join('')}
          stroke={colours.line}
        />
        {children}
      </Svg>
      {ticks.map(({ text, y }, index) => (
        <ChartLabel key={index} text={text} left={0} width={left - 4} middle={y} align="right" />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  drawing: { position: 'absolute' },
  label: { position: 'absolute', fontSize: LABEL_SIZE, lineHeight: LABEL_HEIGHT },
  strong: { fontWeight: '600' },
});
