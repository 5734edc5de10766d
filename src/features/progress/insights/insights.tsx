import type { ReactElement } from 'react';

import { Column } from '@/ui/layout';

import { FocusSection } from './focus-section';
import { PaceSection } from './pace-section';

export default function Insights(): ReactElement {
  return (
    <Column gap="xl">
      <PaceSection />
      <FocusSection />
    </Column>
  );
}
