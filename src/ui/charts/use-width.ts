import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

// The inside of a card on a common phone, so that the first frame is already close.
const LIKELY_WIDTH = 324;

export function useWidth(): [width: number, onLayout: (event: LayoutChangeEvent) => void] {
  const [width, setWidth] = useState(LIKELY_WIDTH);
  // A hidden screen measures zero on the web.
  return [width, ({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)];
}
