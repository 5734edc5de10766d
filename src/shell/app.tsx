import type { ReactElement } from 'react';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import { NoticeBar } from '@/parts/notice-bar';
import { dismissNotice } from '@/store/notice';
import { SheetNoticeContext } from '@/ui/sheet';
import { useColours } from '@/ui/theme';

import { Appearance } from './appearance';
import { Navigation } from './navigation';

const sheetNotices = { bar: <NoticeBar />, clear: dismissNotice };

function Frame(): ReactElement {
  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={{ flex: 1, backgroundColor: useColours().ground }}>
      <Navigation />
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
