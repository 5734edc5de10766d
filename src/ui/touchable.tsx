import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type ViewProps } from 'react-native';

import { onKeys } from './keys';
import { themedStyles, TOUCH_TARGET } from './theme';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress: () => void;
  style?: ViewProps['style'];
  children?: ReactNode;
}

/** The base of all that can be tapped: large enough for a thumb, and it shows the press. */
export function Touchable({ role = 'button', style, onPress, ...props }: TouchableProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      role={role}
      onPress={() => onPress()}
      // On the web, Space presses only buttons; checkboxes, radios and tabs need it too.
      {...(role !== 'button' && onKeys({ ' ': onPress }))}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const useStyles = themedStyles(() => ({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
}));
