import { type ReactElement, type ReactNode, useRef } from 'react';
import type { GestureResponderEvent, ViewStyle } from 'react-native';

import { View } from '@/platform/view';

import { onKeys } from './keys';

// Leaves vertical drags to the page on the web. Phones ignore it.
const SIDEWAYS = { touchAction: 'pan-y', userSelect: 'none' } as ViewStyle;
const DRAWING: ViewStyle = { pointerEvents: 'none' };

interface Props {
  label: string;
  /** Where each stop is, in points from the left edge, in order. */
  stops: readonly number[];
  index: number;
  /** What the current stop holds, for screen readers. */
  valueText: string;
  onChange: (index: number) => void;
  children: ReactNode;
}

/** Makes a drawing a slider: a finger picks the nearest stop, and keys and screen readers step through them. */
export function Scrubber({ label, stops, index, valueText, onChange, children }: Props): ReactElement {
  const leftEdge = useRef(0);
  const last = stops.length - 1;
  const step = (by: number) => (): void => onChange(Math.max(0, Math.min(last, index + by)));

  const follow = ({ nativeEvent }: GestureResponderEvent): void => {
    const distances = stops.map((x) => Math.abs(x - (nativeEvent.pageX - leftEdge.current)));
    onChange(distances.indexOf(Math.min(...distances)));
  };

  return (
    <View
      accessible
      role="slider"
      tabIndex={0}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={last}
      aria-valuenow={index}
      aria-valuetext={valueText}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) => step(nativeEvent.actionName === 'increment' ? 1 : -1)()}
      {...onKeys({
        ArrowRight: step(1),
        ArrowUp: step(1),
        ArrowLeft: step(-1),
        ArrowDown: step(-1),
        Home: step(-last),
        End: step(last),
      })}
      onStartShouldSetResponder={() => true}
      onResponderGrant={(event) => {
        // Android measures locationX against whatever is under the finger, so it is trusted only here.
        leftEdge.current = event.nativeEvent.pageX - event.nativeEvent.locationX;
        follow(event);
      }}
      onResponderMove={follow}
      style={SIDEWAYS}
    >
      <View aria-hidden style={DRAWING}>
        {children}
      </View>
    </View>
  );
}
