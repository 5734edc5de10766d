import type { ReactElement } from 'react';
import { Pressable, type ViewProps } from 'react-native';

export interface PressAreaProps extends ViewProps {
  onPress: () => void;
  disabled?: boolean;
}

const PRESSED = { opacity: 0.6 };

/** Takes a tap or a key, and dims while it is held. */
export function PressArea({ onPress, style, ...props }: PressAreaProps): ReactElement {
  return (
    <Pressable onPress={() => onPress()} style={({ pressed }) => [style, pressed && PRESSED]} {...props} />
  );
}
