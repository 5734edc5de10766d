import { type ReactElement, useState } from 'react';

import { useT } from '@/i18n';
import { type Update, useUpdate } from '@/platform/updates';
import { ownData } from '@/store/planner';
import { save, useSaveFailed } from '@/store/saving';
import { Confirm } from '@/ui/confirm';
import { Strip } from '@/ui/strip';

async function applyOnceSaved(update: Update): Promise<void> {
  await save(ownData());
  if (!useSaveFailed.getState()) update.apply();
}

/** Offers a new version of the web app. Applying it restarts the page, so it waits for unsaved changes. */
export function UpdateBanner(): ReactElement | null {
  const t = useT();
  const update = useUpdate();
  const saveFailed = useSaveFailed();
  const [step, setStep] = useState<'offered' | 'confirming' | 'postponed'>('offered');
  if (!update || saveFailed || step === 'postponed') return null;

  const apply = (): void => {
    setStep('offered');
    void applyOnceSaved(update);
  };

  return (
    <>
      <Strip
        text={t('updates.ready')}
        actions={[
          { label: t('updates.later'), onPress: () => setStep('postponed') },
          {
            label: t('updates.update'),
            onPress: () => (update.wouldLoseTyping() ? setStep('confirming') : apply()),
          },
        ]}
      />
      {step === 'confirming' && (
        <Confirm
          title={t('common.discardTitle')}
          confirmLabel={t('common.discard')}
          cancelLabel={t('common.keepEditing')}
          onConfirm={apply}
          onCancel={() => setStep('offered')}
        />
      )}
    </>
  );
}
