import { memo, type ReactElement, useState } from 'react';

import { rowById } from '@/domain/data/table';
import { BLOCK_MINUTES } from '@/domain/time/schema';
import { chooseSubject, currentSubject, earnedBlocks, timerOf } from '@/domain/time/timer';
import { useT } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { SubjectPicker } from '@/parts/subject-picker';
import { commitOrTell } from '@/store/commit';
import { plannerStore } from '@/store/planner';
import { useData } from '@/store/use-data';
import { Button } from '@/ui/button';
import { Sheet } from '@/ui/sheet';

import { useStop } from './use-stop';

/** Picks the timer's subject. Once a block is earned, a pick may mean a new session or a correction, so it asks. */
export const TimerSubject = memo(function TimerSubject(): ReactElement {
  const t = useT();
  const formats = useFormats();
  const [stop, question] = useStop();
  const subject = useData(currentSubject);
  const [pick, setPick] = useState<{ id: string; blocks: number } | null>(null);
  const next = useData((data) => rowById(data.subjects, pick?.id ?? null));

  const choose = (id: string): void => {
    if (id === subject?.id) return;
    const timer = timerOf(plannerStore.getState().data);
    const blocks = timer ? earnedBlocks(timer, Date.now()) : 0;
    if (blocks > 0) setPick({ id, blocks });
    else commitOrTell(chooseSubject(id));
  };

  return (
    <>
      <SubjectPicker value={subject?.id ?? null} onChange={choose} />
      {pick && next && subject && (
        <Sheet title={t('timer.switch.title', { subject: next.name })} onClose={() => setPick(null)}>
          <Button
            kind="primary"
            label={t('timer.switch.split', {
              subject: subject.name,
              duration: formats.duration(pick.blocks * BLOCK_MINUTES),
            })}
            onPress={() => {
              setPick(null);
              stop(next.id);
            }}
          />
          <Button
            label={t('timer.switch.relabel', { subject: next.name })}
            onPress={() => {
              setPick(null);
              commitOrTell(chooseSubject(next.id), t('timer.switch.relabelled', { subject: next.name }));
            }}
          />
        </Sheet>
      )}
      {question}
    </>
  );
});
