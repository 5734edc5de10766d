import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import type { TextInputInstance } from 'react-native';

import { type Day, monthOf } from '@/domain/day';
import { useT } from '@/i18n';
import { Screen } from '@/parts/screen';
import { useToday } from '@/store/use-clock';
import { AfterPaint } from '@/ui/after-paint';
import { Card, Column } from '@/ui/layout';
import { useIsWide } from '@/ui/theme';

import { Composer } from './composer';
import { DayPicker } from './day-picker';
import { StudyCalendar } from './study-calendar';
import { TaskBoard } from './task-board';
import { TaskTools } from './task-tools';
import { useReveal } from './use-reveal';

interface Props {
  /** The day's study total and the way to the timer. */
  renderSummary: (day: Day) => ReactNode;
  /** What cannot wait. Shown on today only, above the tasks. */
  due: ReactNode;
  /** Quiet prompts from other features. Shown on today only, after the tasks. */
  prompts: ReactNode;
}

export function TodayScreen({ renderSummary, due, prompts }: Props): ReactElement {
  const t = useT();
  const wide = useIsWide();
  const today = useToday();
  // Null follows today as it rolls over.
  const [picked, setPicked] = useState<Day | null>(null);
  const day = picked ?? today;
  const isToday = day === today;
  const input = useRef<TextInputInstance>(null);
  const reveal = useReveal();

  const pick = (next: Day): void => setPicked(next === today ? null : next);
  const standing = (
    <Column gap="xs">
      {renderSummary(day)}
      {isToday && due}
    </Column>
  );

  return (
    <Screen
      title={t('today.title')}
      scrollRef={reveal.scrollRef}
      aside={
        wide && (
          <Column>
            {standing}
            {isToday && prompts}
            <Card>
              <StudyCalendar key={monthOf(day)} day={day} today={today} onPick={pick} />
            </Card>
          </Column>
        )
      }
      footer={<Composer day={day} inputRef={input} onAdded={reveal.revealNext} />}
    >
      <Column>
        <DayPicker day={day} today={today} onPick={pick} />
        {!wide && standing}
        <TaskBoard day={day} onAdd={() => input.current?.focus()} reveal={reveal} />
        <AfterPaint>
          <TaskTools day={day} today={today} />
          {!wide && isToday && prompts}
        </AfterPaint>
      </Column>
    </Screen>
  );
}
