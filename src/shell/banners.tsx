import type { ReactElement } from 'react';

import { SampleBanner } from '@/features/help/sample-banner';
import { UpdateBanner } from '@/features/updates/update-banner';
import { Column } from '@/ui/layout';
import { space } from '@/ui/theme';

/** Lasting messages above every screen. */
export function Banners(): ReactElement {
  return (
    <Column role="banner" gap="none">
      <SampleBanner />
      <Column style={{ paddingHorizontal: space.lg }}>
        <UpdateBanner />
      </Column>
    </Column>
  );
}
