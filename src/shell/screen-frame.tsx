import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, type ReactNode, Suspense, use } from 'react';

import { ErrorBoundary } from '@/features/recovery/error-boundary';
import { useAppNavigation } from '@/parts/routes';
import { InTabsContext } from '@/parts/screen';
import { DataScope } from '@/store/use-data';

/** Wraps each screen: its code loads on first use, it fails alone, and it stops following the data while hidden. */
export function ScreenFrame({ children }: { children: ReactNode }): ReactElement {
  const navigation = useAppNavigation();
  const isTab = use(InTabsContext);
  return (
    <DataScope live={useIsFocused()}>
      <ErrorBoundary onBack={isTab ? undefined : navigation.goBack}>
        <Suspense>{children}</Suspense>
      </ErrorBoundary>
    </DataScope>
  );
}
