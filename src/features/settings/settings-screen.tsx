import type { ReactElement, ReactNode } from 'react';

import { useT } from '@/i18n';
import { Screen } from '@/parts/screen';
import { useIsSample } from '@/store/planner';
import { Callout } from '@/ui/callout';

import { BackupSection } from './backup-section';
import { EraseSection } from './erase-section';
import { LookSection } from './look-section';

interface Props {
  /** Sections of settings that belong to other features. */
  preferences: ReactNode;
  /** Further ways to take records out. */
  exports: ReactNode;
}

export function SettingsScreen({ preferences, exports }: Props): ReactElement {
  const t = useT();
  const isSample = useIsSample();
  return (
    <Screen
      title={t('settings.title')}
      aside={
        <>
          <LookSection />
          {!isSample && exports}
          {!isSample && <EraseSection />}
        </>
      }
    >
      {isSample ? <Callout text={t('settings.inSample')} /> : <BackupSection />}
      {preferences}
    </Screen>
  );
}
