import { type ReactElement, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { wallDay, wallTime } from '@/domain/instant';
import { isProblem, type Problem } from '@/domain/problem';
import { doubtfulRuns, endedAt, runMinutes, timeInto } from '@/domain/time/forgotten';
import { DAY_MINUTES, type Run, type Timer } from '@/domain/time/schema';
import { stopTimer } from '@/domain/time/timer';
import { useT } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { commitOrTell } from '@/store/commit';
import { ChipGroup, type Option } from '@/ui/chips';
import { FormSheet } from '@/ui/form/form-sheet';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/text';

import { useStopAndSave } from './actions';
import { TimeField } from './time-field';

const SUGGESTED_MINUTES = [60, 120, 180, 240];

interface Props {
  timer: Timer;
  nextSubjectId?: string;
  onClose: () => void;
}

export default function ForgottenSheet({ timer, nextSubjectId, onClose }: Props): ReactElement {
  const t = useT();
  const formats = useFormats();
  const stopAndSave = useStopAndSave();
  const [askedAt] = useState(() => Date.now());
  const doubtful = doubtfulRuns(timer, askedAt);
  const form = useForm({ defaultValues: { ends: doubtful.map(() => '') } });
  const typed = useWatch({ control: form.control, name: 'ends' });

  const suggestions = (run: Run): Option<string>[] => {
    const whole = runMinutes(run, askedAt);
    return [...SUGGESTED_MINUTES.filter((minutes) => minutes < whole), whole]
      .filter((minutes) => minutes < DAY_MINUTES)
      .map((minutes) => ({
        value: timeInto(run, minutes),
        label: t(minutes === whole ? 'timer.forgotten.whole' : 'timer.forgotten.after', {
          duration: formats.duration(minutes),
          time: timeInto(run, minutes),
        }),
      }));
  };

  const save = ({ ends }: { ends: string[] }): Problem | null => {
    const runs: Run[] = [];
    for (const run of timer.runs) {
      const index = doubtful.indexOf(run);
      const ended = index < 0 ? run : endedAt(run, ends[index] ?? '', askedAt, `ends.${index}`);
      if (isProblem(ended)) return ended;
      runs.push(ended);
    }
    stopAndSave({ ...timer, runs }, nextSubjectId);
    return null;
  };

  const discard = (): void => {
    commitOrTell(stopTimer([]), t('timer.discarded'));
    onClose();
  };

  return (
    <FormSheet
      title={t('timer.forgotten.title')}
      form={form}
      onSave={save}
      onDelete={discard}
      onClose={onClose}
    >
      {doubtful.map((run, index) => (
        <Column key={run.start}>
          <Text>
            {t('timer.forgotten.stretch', {
              duration: formats.duration(runMinutes(run, askedAt)),
              day: formats.day(wallDay(run.start)),
              time: wallTime(run.start),
            })}
          </Text>
          <ChipGroup
            label={t('timer.forgotten.suggestions')}
            options={suggestions(run)}
            value={typed[index]}
            onChange={(time) => {
              form.setValue(`ends.${index}`, time);
              form.clearErrors();
            }}
          />
          <TimeField control={form.control} name={`ends.${index}`} label={t('timer.forgotten.stoppedAt')} />
        </Column>
      ))}
    </FormSheet>
  );
}
