import AppWindow from 'lucide-react-native/icons/app-window';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import type { ReactElement } from 'react';

import { useT } from '@/i18n';
import { startPlanner, type StartState } from '@/store/start';
import { Button } from '@/ui/button';

import { MessagePage } from './message-page';
import { RawExportButton } from './raw-export-button';
import { RecoveryOptions } from './recovery-options';

/** Stands in for the app while the student's data cannot be opened. */
export default function BlockedScreen({
  state,
}: {
  state: Exclude<StartState, 'loading' | 'ready'>;
}): ReactElement {
  const t = useT();
  const texts = {
    title: t(`settings.blocked.${state}.title`),
    message: t(`settings.blocked.${state}.message`),
  };
  if (state === 'otherTab') return <MessagePage icon={AppWindow} {...texts} />;
  return (
    <MessagePage icon={HardDrive} {...texts}>
      {state === 'damaged' && <RecoveryOptions />}
      {state === 'newer' && <RawExportButton />}
      {state === 'unavailable' && (
        <Button kind="primary" label={t('settings.tryAgain')} onPress={() => void startPlanner()} />
      )}
    </MessagePage>
  );
}
