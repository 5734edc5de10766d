import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Repeat from 'lucide-react-native/icons/repeat';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';

import { type Day, readDay } from '@/domain/day';
import { Problem } from '@/domain/problem';
import { deleteTask, editTask, postponedDay } from '@/domain/tasks/changes';
import { activeRoutines, repeatTask } from '@/domain/tasks/routines';
import type { Task } from '@/domain/tasks/schema';
import { linkedLeaf } from '@/domain/tasks/syllabus';
import { useT } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { problemText } from '@/i18n/problem-text';
import { commit, commitOrTell } from '@/store/commit';
import { useToday } from '@/store/use-clock';
import { useData } from '@/store/use-data';
import { Button } from '@/ui/button';
import { Callout } from '@/ui/callout';
import { Disclosure } from '@/ui/disclosure';
import { FormControl, FormDate, FormText } from '@/ui/form/fields';
import { FormSheet } from '@/ui/form/form-sheet';

import { AreaPicker } from './area-picker';
import { RoutineSheet } from './routine-sheet';
import { WeekdayPicker } from './weekday-picker';

interface Values {
  title: string;
  subArea: string;
  date: string;
  weekdays: number[];
}

export function TaskSheet({ task, onClose }: { task: Task; onClose: () => void }): ReactElement {
  const t = useT();
  const formats = useFormats();
  const today = useToday();
  const routine = useData((data) => activeRoutines(data).find(({ id }) => id === task.routineId));
  const leaf = useData((data) => linkedLeaf(data, task));
  const [editingRoutine, setEditingRoutine] = useState(false);
  const form = useForm<Values>({
    defaultValues: { title: task.title, subArea: task.subArea, date: task.date, weekdays: [] },
  });
  const { control } = form;

  const save = ({ title, subArea, weekdays }: Values, date: Day | null): Problem | null => {
    if (date === null) return new Problem('badDate', 'date');
    const fields = { title, subArea, date };
    return commit(
      weekdays.length > 0 ? repeatTask(task, { ...fields, weekdays }) : editTask(task, fields),
      date === task.date ? t('common.saved') : t('today.movedTo', { day: formats.shortDay(date) }),
    );
  };
  const postpone = (): void => {
    const problem = save(form.getValues(), postponedDay(task, today));
    if (problem) form.setError('title', { message: problemText(problem) });
    else onClose();
  };

  return (
    <FormSheet
      title={t('today.editTask')}
      form={form}
      onSave={(values) => save(values, readDay(values.date))}
      onClose={onClose}
      onDelete={() => commitOrTell(deleteTask(task), t('today.taskDeleted')) && onClose()}
    >
      <FormText
        control={control}
        name="title"
        savesOnEnter
        label={t('today.taskTitle')}
        hint={leaf && t('today.linkedTo', { name: leaf.title })}
      />
      {!task.done && (
        <Button
          small
          icon={ArrowRight}
          label={t(task.date > today ? 'today.moveToNextDay' : 'today.moveToTomorrow')}
          onPress={postpone}
        />
      )}
      <FormControl control={control} name="subArea" label={t('today.area')}>
        {(value, onChange) => <AreaPicker day={task.date} value={value} onChange={onChange} />}
      </FormControl>
      <FormDate control={control} name="date" label={t('today.date')} />
      {task.routineId === null && (
        <Disclosure label={t('today.routines.repeat')}>
          <FormControl hideLabel control={control} name="weekdays" label={t('today.routines.weekdays')}>
            {(value, onChange) => <WeekdayPicker value={value} onChange={onChange} />}
          </FormControl>
        </Disclosure>
      )}
      {routine && (
        <Callout text={t('today.routines.thisDayOnly')}>
          <Button
            small
            kind="quiet"
            icon={Repeat}
            label={t('today.routines.edit')}
            onPress={() => setEditingRoutine(true)}
          />
        </Callout>
      )}
      {editingRoutine && routine && (
        <RoutineSheet routine={routine} onChanged={onClose} onClose={() => setEditingRoutine(false)} />
      )}
    </FormSheet>
  );
}
