import './quick-tap.web';

import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';

import type { PressAreaProps } from './press-area';
import { View } from './view';

// public/index.html styles the press.
const MARKED = { 'data-press-area': '' };

/** The browser tracks the press itself. Pressable would redraw on each hover, focus, press and release. */
export function PressArea({ onPress, disabled, onKeyDown, ...props }: PressAreaProps): ReactElement {
  const answerKey: ViewProps['onKeyDown'] = (event) => {
    onKeyDown?.(event);
    // A real button turns these keys into a click. A checkbox, radio or tab is only a div.
    if (props.role === 'button' || disabled || ![' ', 'Enter'].includes(event.nativeEvent.key)) return;
    event.preventDefault();
    onPress();
  };

  return (
    <View
      {...MARKED}
      tabIndex={disabled ? -1 : 0}
      aria-disabled={disabled}
      onClick={(event) => {
        event.stopPropagation();
        if (!disabled) onPress();
      }}
      onKeyDown={answerKey}
      {...props}
    />
  );
}
