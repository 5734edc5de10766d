import type { ReactElement } from 'react';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import { ErrorBoundary } from '@/features/recovery/error-boundary';
import { NotSavedBanner } from '@/features/recovery/not-saved-banner';
import { NoticeBar } from '@/parts/notice-bar';
import { dismissNotice } from '@/store/notice';
import { SheetNoticeContext } from '@/ui/sheet';
import { useColours } from '@/ui/theme';

import { Appearance } from './appearance';
import { Banners } from './banners';
import { Navigation } from './navigation';
import { StartGate } from './start-gate';

const sheetNotices = { bar: <NoticeBar />, clear: dismissNotice };

function Frame(): ReactElement {
  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={{ flex: 1, backgroundColor: useColours().ground }}>
      <NotSavedBanner />
      <ErrorBoundary>
        <StartGate>
          <Banners />
          <Navigation />
        </StartGate>
      </ErrorBoundary>
    </SafeAreaView>
  );
}

export function App(): ReactElement {
  return (
    <SafeAreaProvider>
      <Appearance>
        <SheetNoticeContext value={sheetNotices}>
          <Frame />
        </SheetNoticeContext>
      </Appearance>
    </SafeAreaProvider>
  );
}
