import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, type ReactNode, Suspense } from 'react';

import { DataScope } from '@/store/use-data';

/** Wraps each screen: its code loads on first use, and it stops following the data while hidden. */
export function ScreenFrame({ children }: { children: ReactNode }): ReactElement {
  return (
    <DataScope live={useIsFocused()}>
      <Suspense>{children}</Suspense>
    </DataScope>
  );
}
