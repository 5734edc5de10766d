import type { ReactElement } from 'react';

import { PressArea, type PressAreaProps } from '@/platform/press-area';

import { themedStyles, TOUCH_TARGET } from './theme';

export type TouchableProps = PressAreaProps;

/** The base of all that can be tapped: large enough for a thumb, and it shows the press. */
export function Touchable({ role = 'button', style, ...props }: TouchableProps): ReactElement {
  const styles = useStyles();
  return (
    <PressArea role={role} style={[styles.target, style, props.disabled && styles.disabled]} {...props} />
  );
}

const useStyles = themedStyles(() => ({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center' },
  disabled: { opacity: 0.4 },
}));
