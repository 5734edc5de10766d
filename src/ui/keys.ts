import type { ViewProps } from 'react-native';

interface KeyEvent {
  readonly nativeEvent: { readonly key: string };
  preventDefault(): void;
}

/** Props that answer keys on a focused view, by `KeyboardEvent.key`. */
export function onKeys(
  handlers: Readonly<Record<string, (() => void) | undefined>>,
): Pick<ViewProps, 'onKeyDown'> {
  return {
    onKeyDown: (event: KeyEvent) => {
      const handler = handlers[event.nativeEvent.key];
      if (!handler) return;
      event.preventDefault();
      handler();
    },
  };
}
