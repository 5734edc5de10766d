import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SampleBanner } from '@/features/help/sample-banner';
import { UpdateBanner } from '@/features/updates/update-banner';

/** Lasting messages above every screen. */
export function Banners(): ReactElement {
  return (
    <View role="banner">
      <SampleBanner />
      <UpdateBanner />
    </View>
  );
}
