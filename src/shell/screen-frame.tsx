import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, type ReactNode, use } from 'react';

import { ErrorBoundary } from '@/features/recovery/error-boundary';
import { useAppNavigation } from '@/parts/routes';
import { InTabsContext } from '@/parts/screen';
import { Backstage } from '@/platform/backstage';
import { DataScope } from '@/store/use-data';

/** Wraps each screen: it fails alone, and it stops being drawn and following the data while hidden. */
export function ScreenFrame({ children }: { children: ReactNode }): ReactElement {
  const navigation = useAppNavigation();
  const isTab = use(InTabsContext);
  const focused = useIsFocused();
  return (
    <DataScope live={focused}>
      <Backstage hidden={!focused}>
        <ErrorBoundary onBack={isTab ? undefined : navigation.goBack}>{children}</ErrorBoundary>
      </Backstage>
    </DataScope>
  );
}
