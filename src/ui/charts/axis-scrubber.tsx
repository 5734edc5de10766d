import { least } from 'd3-array';
import type { ReactElement } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';

import { useT } from '@/i18n';

import { onKeys } from '../keys';

interface Props {
  /** The name of the chart that it lies over. */
  label: string;
  /** The horizontal position of each mark. */
  stops: readonly number[];
  selected: number;
  valueText: string;
  onSelect: (stop: number) => void;
}

/** Picks a chart's nearest mark by touch, and steps through its marks by arrow key or screen reader. */
export function Scrubber({ label, stops, selected, valueText, onSelect }: Props): ReactElement {
  const t = useT();
  const step = (by: number): void => onSelect(Math.max(0, Math.min(stops.length - 1, selected + by)));
  const touch = ({ nativeEvent: { locationX } }: GestureResponderEvent): void => {
    const nearest = least(stops, (x) => Math.abs(x - locationX));
    if (nearest !== undefined) onSelect(stops.indexOf(nearest));
  };

  return (
    <View
      accessible
      role="slider"
      tabIndex={0}
      aria-label={t('exams.chart.values', { name: label })}
      aria-valuemin={0}
      aria-valuemax={stops.length - 1}
      aria-valuenow={selected}
      aria-valuetext={valueText}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) => step(nativeEvent.actionName === 'increment' ? 1 : -1)}
      {...onKeys({
        ArrowLeft: () => step(-1),
        ArrowRight: () => step(1),
        Home: () => step(-Infinity),
        End: () => step(Infinity),
      })}
      onStartShouldSetResponder={() => true}
      onResponderGrant={touch}
      onResponderMove={touch}
      style={StyleSheet.absoluteFill}
    />
  );
}
