import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import type { Change } from '@/domain/data/change';
import type { Problem } from '@/domain/problem';
import {
  addRoutine,
  deleteRoutine,
  editRoutine,
  EVERY_DAY,
  type RoutineFields,
} from '@/domain/tasks/routines';
import type { Routine } from '@/domain/tasks/schema';
import { useT } from '@/i18n';
import { newId } from '@/platform/ids';
import { commit } from '@/store/commit';
import { useToday } from '@/store/use-clock';
import { FormControl, FormText } from '@/ui/form/fields';
import { FormSheet } from '@/ui/form/form-sheet';

import { AreaPicker } from './area-picker';
import { WeekdayPicker } from './weekday-picker';

interface Props {
  /** Null for a new one. */
  routine: Routine | null;
  /** After a save or a deletion. */
  onChanged?: () => void;
  onClose: () => void;
}

export function RoutineSheet({ routine, onChanged, onClose }: Props): ReactElement {
  const t = useT();
  const today = useToday();
  const form = useForm<RoutineFields>({
    defaultValues: {
      title: routine?.title ?? '',
      subArea: routine?.subArea ?? '',
      weekdays: [...(routine?.weekdays ?? EVERY_DAY)],
    },
  });
  const { control } = form;

  const finish = (change: Change, notice: string): Problem | null => {
    const problem = commit(change, notice);
    if (!problem) onChanged?.();
    return problem;
  };

  return (
    <FormSheet
      title={t(routine ? 'today.routines.edit' : 'today.routines.add')}
      form={form}
      onSave={(fields) =>
        finish(routine ? editRoutine(routine, fields) : addRoutine(newId(), fields), t('common.saved'))
      }
      onClose={onClose}
      onDelete={
        routine ? () => finish(deleteRoutine(routine), t('today.routines.deleted')) ?? onClose() : undefined
      }
    >
      <FormText
        control={control}
        name="title"
        savesOnEnter
        label={t('today.taskTitle')}
        autoFocus={!routine}
      />
      <FormControl control={control} name="subArea" label={t('today.area')}>
        {(value, onChange) => <AreaPicker day={today} value={value} onChange={onChange} />}
      </FormControl>
      <FormControl
        control={control}
        name="weekdays"
        label={t('today.routines.weekdays')}
        hint={routine ? t('today.routines.fromToday') : undefined}
      >
        {(value, onChange) => <WeekdayPicker value={value} onChange={onChange} />}
      </FormControl>
    </FormSheet>
  );
}
