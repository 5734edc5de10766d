import { createContext, use } from 'react';
import {
  type ImageStyle,
  StyleSheet,
  type TextStyle,
  useWindowDimensions,
  type ViewStyle,
} from 'react-native';

import { useTextScale } from '@/platform/text-scale';

import { COLOURS, type Colours, type Scheme } from './tokens';

export { BAR_TEXT_SCALE, type Colours, radius, space, TOUCH_TARGET, typography } from './tokens';

const WIDE_WINDOW = 900;
const LARGE_TEXT = 1.3;

export const SchemeContext = createContext<Scheme>('light');

export function useColours(): Colours {
  return COLOURS[use(SchemeContext)];
}

let schemeInUse: Scheme | undefined;

/** Code that loads later builds its styles at once, since on the web a new rule restyles the whole page. */
export function prepareStylesFor(scheme: Scheme): void {
  schemeInUse = scheme;
}

/** Builds a style sheet once for each scheme, and gives the hook that picks between them. */
export function themedStyles<Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  build: (colours: Colours, scheme: Scheme) => Styles,
): () => Styles {
  const sheets: Partial<Record<Scheme, Styles>> = {};
  const sheetFor = (scheme: Scheme): Styles =>
    (sheets[scheme] ??= StyleSheet.create(build(COLOURS[scheme], scheme)) as Styles);
  if (schemeInUse) sheetFor(schemeInUse);
  return function useStyles() {
    return sheetFor(use(SchemeContext));
  };
}

export function useIsWide(): boolean {
  return useWindowDimensions().width >= WIDE_WINDOW;
}

/** Past this size, what stood side by side on a phone has to stand one above the other. */
export function useIsLargeText(): boolean {
  return useTextScale() > LARGE_TEXT;
}
