import { usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';

import { useT } from '@/i18n';
import { useAppNavigation } from '@/parts/routes';
import { useAskBeforeUnload, useBackCloses } from '@/platform/leaving';
import { Confirm } from '@/ui/confirm';
import { useAnySheetOpen } from '@/ui/sheet-stack';

interface LeaveGuard {
  /** Closes the screen without asking. */
  leave(): void;
  readonly question: ReactElement | false;
}

/** Every way back (arrow, swipe, Android's and the browser's Back) takes one step back, and asks before work is lost. */
export function useLeaveGuard(unsaved: boolean, stepBack: (() => void) | null): LeaveGuard {
  const t = useT();
  const navigation = useAppNavigation();
  const [asking, setAsking] = useState(false);
  const [leaving, setLeaving] = useState(false);

  const guarded = (unsaved || stepBack !== null) && !leaving;
  const covered = useAnySheetOpen(guarded);
  const onBack = stepBack ?? ((): void => setAsking(true));

  usePreventRemove(guarded, onBack);
  // The router would undo the browser's Back by itself, but the question's sheet would take that for another Back.
  useBackCloses(guarded && !covered, onBack);
  useAskBeforeUnload(unsaved && !leaving);
  useEffect(() => {
    if (leaving) navigation.goBack();
  }, [leaving, navigation]);

  const leave = (): void => setLeaving(true);
  return {
    leave,
    question: asking && !leaving && (
      <Confirm
        title={t('review.discardTitle')}
        message={t('review.discardMessage')}
        confirmLabel={t('common.discard')}
        cancelLabel={t('common.keepEditing')}
        onConfirm={leave}
        onCancel={() => setAsking(false)}
      />
    ),
  };
}
