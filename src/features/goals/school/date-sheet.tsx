import { type ReactElement, useState } from 'react';
import { type Control, useForm, useWatch } from 'react-hook-form';

import { rowById } from '@/domain/data/table';
import { type Day, readDay } from '@/domain/day';
import { isProblem } from '@/domain/problem';
import { conflictsWith } from '@/domain/season/conflicts';
import { eventOf } from '@/domain/season/events';
import { inDateOrder, isSitting } from '@/domain/season/when';
import { readDate, removeDate, saveDate, type TypedDate } from '@/domain/targets/dates';
import { DATE_KINDS, type TargetDate } from '@/domain/targets/schema';
import { useT } from '@/i18n';
import { newId } from '@/platform/ids';
import { commit, commitOrTell } from '@/store/commit';
import { useMinute } from '@/store/use-clock';
import { useData } from '@/store/use-data';
import { FormChips, FormText } from '@/ui/form/fields';
import { FormSheet } from '@/ui/form/form-sheet';
import { Row } from '@/ui/layout';

import { ConflictNotes } from '../conflict-notes';
import { useSittingsAhead } from '../use-season';
import { SeasonDayField } from './season-day-field';

function TypedConflicts({
  control,
  targetId,
}: {
  control: Control<TypedDate>;
  targetId: string;
}): ReactElement | null {
  const events = useSittingsAhead(useMinute());
  const target = useData((data) => rowById(data.targetSchools, targetId));
  const typed = useWatch({ control }) as TypedDate;
  // While a time is half typed, the day alone still tells.
  const date = [typed, { ...typed, time: '', endTime: '' }]
    .map((values) => readDate('typed', values))
    .find((read): read is TargetDate => !isProblem(read));
  return date && target ? <ConflictNotes conflicts={conflictsWith(eventOf(date, target), events)} /> : null;
}

function WhenFields({
  control,
  latest,
}: {
  control: Control<TypedDate>;
  latest: Day | undefined;
}): ReactElement {
  const t = useT();
  const [kind, start, end] = useWatch({ control, name: ['kind', 'date', 'endDate'] });
  const near = readDay(start) ?? latest;
  const clock = { control, grow: true, savesOnEnter: true, inputMode: 'numeric' } as const;
  return (
    <>
      <SeasonDayField name="date" label={t('goals.dates.date')} near={near} />
      {(!isSitting({ kind }) || end !== '') && (
        <SeasonDayField name="endDate" label={t('goals.dates.endDate')} near={near} />
      )}
      <Row wrap>
        <FormText
          {...clock}
          name="time"
          label={t('goals.dates.time')}
          placeholder={t('goals.dates.timeHint', { time: '1000' })}
        />
        <FormText
          {...clock}
          name="endTime"
          label={t('goals.dates.endTime')}
          placeholder={t('goals.dates.timeHint', { time: '1700' })}
        />
      </Row>
    </>
  );
}

interface Props {
  targetId: string;
  /** Absent for a new one. */
  date?: TargetDate;
  onClose: () => void;
}

export function DateSheet({ targetId, date, onClose }: Props): ReactElement {
  const t = useT();
  const [id] = useState(() => date?.id ?? newId());
  const latest = useData((data) => inDateOrder(rowById(data.targetSchools, targetId)?.dates ?? []).at(-1));
  const nextKind = latest ? (DATE_KINDS[DATE_KINDS.indexOf(latest.kind) + 1] ?? latest.kind) : 'apply';
  const form = useForm<TypedDate>({
    defaultValues: {
      kind: date?.kind ?? nextKind,
      label: date?.label ?? '',
      date: date?.date ?? '',
      endDate: date?.endDate ?? '',
      time: date?.time ?? '',
      endTime: date?.endTime ?? '',
    },
  });
  const { control } = form;

  return (
    <FormSheet
      title={t(date ? 'goals.dates.editTitle' : 'goals.dates.add')}
      form={form}
      onClose={onClose}
      onSave={(typed) =>
        commit(
          saveDate(targetId, id, typed),
          date ? t('common.saved') : t('goals.dates.added', { kind: t(`goals.dates.kinds.${typed.kind}`) }),
        )
      }
      onDelete={date && (() => commitOrTell(removeDate(targetId, id), t('common.deleted')) && onClose())}
    >
      <FormChips
        hideLabel
        control={control}
        name="kind"
        label={t('goals.dates.kind')}
        hint={t('goals.dates.koreaTime')}
        options={DATE_KINDS.map((value) => ({ value, label: t(`goals.dates.kinds.${value}`) }))}
      />
      <WhenFields control={control} latest={latest?.date} />
      <TypedConflicts control={control} targetId={targetId} />
      <FormText
        control={control}
        name="label"
        label={t('goals.dates.label')}
        placeholder={t('goals.dates.labelHint')}
      />
    </FormSheet>
  );
}
