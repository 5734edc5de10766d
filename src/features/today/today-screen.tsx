import type { ReactElement, ReactNode } from 'react';

import type { Day } from '@/domain/day';
import { useT } from '@/i18n';
import { Screen } from '@/parts/screen';
import { useToday } from '@/store/use-clock';

interface Props {
  /** The day's study total and the way to the timer. */
  renderSummary: (day: Day) => ReactNode;
  /** What is due soonest. Shown on today only, above the tasks. */
  due: ReactNode;
  /** Quiet prompts from other features. Shown on today only, after the tasks. */
  prompts: ReactNode;
}

export function TodayScreen({ renderSummary, due, prompts }: Props): ReactElement {
  const today = useToday();
  return (
    <Screen title={useT()('today.title')}>
      {renderSummary(today)}
      {due}
      {prompts}
    </Screen>
  );
}
