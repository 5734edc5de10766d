import { setBackgroundColorAsync } from 'expo-system-ui';

export interface DocumentLook {
  readonly language: string;
  readonly scheme: 'light' | 'dark';
  readonly background: string;
}

/** Tells the window behind the app how the app looks. */
export function describeDocument({ background }: DocumentLook): void {
  void setBackgroundColorAsync(background);
}
