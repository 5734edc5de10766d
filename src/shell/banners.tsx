import type { ReactElement } from 'react';

import { SampleBanner } from '@/features/help/sample-banner';
import { UpdateBanner } from '@/features/updates/update-banner';
import { View } from '@/platform/view';

/** Lasting messages above every screen. */
export function Banners(): ReactElement {
  return (
    <View role="banner">
      <SampleBanner />
      <UpdateBanner />
    </View>
  );
}
