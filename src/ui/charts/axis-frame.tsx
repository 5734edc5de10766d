import { memo, type ReactElement, type ReactNode } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useT } from '@/i18n';

import { Scrubber } from '../scrubber';
import { Text } from '../text';
import { useColours } from '../theme';
import { LABEL_HEIGHT, LABEL_SIZE, type PlacedLabel } from './axis';

interface LabelProps extends PlacedLabel {
  /** The height of the middle of the text. */
  readonly middle: number;
  readonly align?: 'left' | 'center' | 'right';
  readonly strong?: boolean;
}

/** It keeps its size, so that labels stay apart. The value beside the chart follows the reader's text size. */
const Label = memo(function Label({ text, left, width, middle, align = 'center', strong }: LabelProps) {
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

interface Props {
  name: string;
  /** The text alternative: each value in words. */
  values: readonly string[];
  width: number;
  height: number;
  onLayout: (event: LayoutChangeEvent) => void;
  /** Rules run across the plot, each with its value on the left. */
  axis: { left: number; right: number; ticks: readonly { readonly text: string; readonly y: number }[] };
  labels: readonly LabelProps[];
  /** The marks that a finger, a key or a screen reader can pick, if there are any. */
  picker:
    { stops: number[]; index: number; valueText: string; onChange: (index: number) => void } | undefined;
  /** The marks, as SVG. */
  children: ReactNode;
}

/** What every chart with axes has around its marks. */
export function AxisFrame({
  name,
  values,
  width,
  height,
  onLayout,
  axis,
  labels,
  picker,
  children,
}: Props): ReactElement {
  const t = useT();
  const colours = useColours();
  const { left, right, ticks } = axis;
  const room = <View style={{ height }} />;
  return (
    <View onLayout={onLayout}>
      <View
        accessible
        role="img"
        aria-label={`${name}. ${values.join('; ')}`}
        style={StyleSheet.absoluteFill}
      >
        <Svg width={width} height={height} style={styles.drawing}>
          <Path
            d={ticks.map(({ y }) => `M${left},${Math.round(y) + 0.5}H${right}`).join('')}
            stroke={colours.line}
          />
          {children}
        </Svg>
        {/* Keyed by place, so that another page of the chart reuses them. */}
        {ticks.map(({ text, y }, index) => (
          <Label key={index} text={text} left={0} width={left - 4} middle={y} align="right" />
        ))}
        {labels.map((label, index) => (
          <Label key={index} {...label} />
        ))}
      </View>
      {picker ? (
        <Scrubber label={t('exams.chart.values', { name })} {...picker}>
          {room}
        </Scrubber>
      ) : (
        room
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  drawing: { position: 'absolute' },
  label: { position: 'absolute', fontSize: LABEL_SIZE, lineHeight: LABEL_HEIGHT },
  strong: { fontWeight: '600' },
});
