import type * as native from './above-keyboard';
import { View } from './view';

const FILL = { flex: 1 };

/** The page's viewport setting makes the browser do it. */
export const AboveKeyboard: typeof native.AboveKeyboard = ({ style, children }) => (
  <View style={[FILL, style]}>{children}</View>
);
