import type { ReactElement, ReactNode } from 'react';

import { useT } from '@/i18n';
import { Screen } from '@/parts/screen';

interface Props {
  /** Sections of settings that belong to other features. */
  preferences: ReactNode;
  /** Further ways to take records out, shown after the backup. */
  exports: ReactNode;
}

export function SettingsScreen({ preferences, exports }: Props): ReactElement {
  return (
    <Screen title={useT()('settings.title')}>
      {preferences}
      {exports}
    </Screen>
  );
}
