import type { ReactElement, ReactNode } from 'react';
import { type LayoutChangeEvent, StyleSheet } from 'react-native';

import { useT } from '@/i18n';
import { View } from '@/platform/view';

import { Scrubber } from '../scrubber';
import { type Axis, ChartLabel, type LabelProps, ValueAxis } from './axis-marks';

interface Props {
  name: string;
  /** The text alternative: each value in words. */
  values: readonly string[];
  width: number;
  height: number;
  onLayout: (event: LayoutChangeEvent) => void;
  axis: Axis;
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
  const room = <View style={{ height }} />;
  return (
    <View onLayout={onLayout}>
      <View
        accessible
        role="img"
        aria-label={`${name}. ${values.join('; ')}`}
        style={StyleSheet.absoluteFill}
      >
        <ValueAxis {...axis} size={{ width, height }}>
          {children}
        </ValueAxis>
        {/* Keyed by place, so that another page of the chart reuses them. */}
        {labels.map((label, index) => (
          <ChartLabel key={index} {...label} />
        ))}
      </View>
      {picker ? (
        <Scrubber label={t('common.chart.values', { name })} {...picker}>
          {room}
        </Scrubber>
      ) : (
        room
      )}
    </View>
  );
}
