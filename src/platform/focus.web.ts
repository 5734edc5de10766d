import type { HostInstance } from 'react-native';

import type * as native from './focus';

function within(container: HostInstance | null, selector: string): HTMLElement[] {
  return [...((container as unknown as HTMLElement | null)?.querySelectorAll<HTMLElement>(selector) ?? [])];
}

export const isTypingIn: typeof native.isTypingIn = (container) =>
  within(container, 'input:focus, textarea:focus').length > 0;

export const rememberFocus: typeof native.rememberFocus = (container) => {
  const controls = (): HTMLElement[] => within(container, '[role][tabindex]');
  const place = controls().findIndex((control) => control === document.activeElement);
  return () => controls()[place]?.focus({ preventScroll: true });
};
