import type { ReactElement } from 'react';

import { DueNext } from '@/features/goals/due-next';
import { PaymentReminder } from '@/features/goals/payment-reminder';
import { ResolvePrompt } from '@/features/mistakes/resolve-prompt';
import { BackupReminder } from '@/features/settings/backup-reminder';
import { DaySummary } from '@/features/timer/day-summary';
import { TodayScreen } from '@/features/today/today-screen';

export function TodayPage(): ReactElement {
  return (
    <TodayScreen
      renderSummary={(day) => <DaySummary day={day} />}
      due={
        <>
          <DueNext pressing />
          <PaymentReminder />
        </>
      }
      prompts={
        <>
          <DueNext pressing={false} />
          <ResolvePrompt />
          <BackupReminder />
        </>
      }
    />
  );
}
