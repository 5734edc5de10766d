import type { ReactElement } from 'react';

import { TrackSettings } from '@/features/exams/track-settings';
import { CatalogueSettings } from '@/features/goals/catalogue-settings';
import { SettingsScreen } from '@/features/settings/settings-screen';
import { CsvExports } from '@/features/sheets/csv-exports';
import { TimeSettings } from '@/features/timer/time-settings';

export default function SettingsPage(): ReactElement {
  return (
    <SettingsScreen
      preferences={
        <>
          <TimeSettings />
          <TrackSettings />
          <CatalogueSettings />
        </>
      }
      exports={<CsvExports />}
    />
  );
}
