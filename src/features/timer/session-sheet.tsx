import type { ReactElement } from 'react';
import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';

import type { Day } from '@/domain/day';
import { isProblem, type Problem } from '@/domain/problem';
import { cellsOf } from '@/domain/time/cells';
import { enterSession, readSpan, type TypedTimes, typedTimesOf } from '@/domain/time/entry';
import type { StudySession } from '@/domain/time/schema';
import { deleteSession } from '@/domain/time/sessions';
import { currentSubject } from '@/domain/time/timer';
import { useT } from '@/i18n';
import { NodePicker } from '@/parts/node-picker';
import { SubjectPicker } from '@/parts/subject-picker';
import { commit, commitOrTell } from '@/store/commit';
import { useData, useSetting } from '@/store/use-data';
import { Disclosure } from '@/ui/disclosure';
import { FormControl, FormDate, FormText } from '@/ui/form/fields';
import { FormSheet } from '@/ui/form/form-sheet';
import { Column, Row } from '@/ui/layout';

import { recordOn, useFillNotice } from './actions';
import { SpanPreview } from './span-preview';
import { TimeField } from './time-field';

interface Values extends TypedTimes {
  subjectId: string | null;
  nodeId: string | null;
  note: string;
}

/** Watches the times apart from the form, so that a keystroke redraws only the preview. */
function LivePreview({ form: { control, setValue } }: { form: UseFormReturn<Values> }): ReactElement {
  const [date, start, end] = useWatch({ control, name: ['date', 'start', 'end'] });
  return (
    <SpanPreview
      typed={{ date, start, end }}
      onDate={(day) => setValue('date', day, { shouldDirty: true })}
    />
  );
}

interface Props {
  day: Day;
  session?: StudySession;
  onClose: () => void;
}

export function SessionSheet({ day, session, onClose }: Props): ReactElement {
  const t = useT();
  const dayStartHour = useSetting('dayStartHour');
  const lastSubject = useData(currentSubject);
  const fillNotice = useFillNotice();
  const form = useForm<Values>({
    defaultValues: {
      ...(session ? typedTimesOf(session, dayStartHour) : { date: day, start: '', end: '' }),
      subjectId: session?.subjectId ?? lastSubject?.id ?? null,
      nodeId: session?.nodeId ?? null,
      note: session?.note ?? '',
    },
  });
  const { control } = form;
  const subjectId = useWatch({ control, name: 'subjectId' });
  const hasTopics = useData((data) => subjectId !== null && data.progressNodes.has(subjectId));

  const save = ({ nodeId, note, ...values }: Values): Problem | null => {
    const span = readSpan(values, dayStartHour);
    if (isProblem(span)) return span;
    return commit(
      recordOn(values.subjectId, (id) => enterSession(span, { subjectId: id, nodeId, note }, session)),
      fillNotice(cellsOf(span), session?.id),
    );
  };
  const remove = (id: string): void => {
    commitOrTell(deleteSession(id), t('common.deleted'));
    onClose();
  };

  return (
    <FormSheet
      title={t(session ? 'timer.sessions.edit' : 'timer.sessions.enter')}
      form={form}
      onSave={save}
      onDelete={session && (() => remove(session.id))}
      onClose={onClose}
    >
      <FormControl control={control} name="subjectId" label={t('common.subject')}>
        {(value, onChange) => (
          <SubjectPicker
            value={value}
            onChange={(id) => {
              if (id !== value) form.setValue('nodeId', null);
              onChange(id);
            }}
          />
        )}
      </FormControl>
      <Column gap="xs">
        <Row gap="md" wrap>
          {(['start', 'end'] as const).map((name) => (
            <TimeField key={name} grow control={control} name={name} label={t(`timer.sessions.${name}`)} />
          ))}
        </Row>
        <LivePreview form={form} />
      </Column>
      <FormDate control={control} name="date" label={t('timer.sessions.date')} />
      <Disclosure label={t('timer.sessions.details')} startOpen={session !== undefined}>
        {subjectId !== null && hasTopics && (
          <FormControl control={control} name="nodeId" label={t('timer.sessions.topic')}>
            {(value, onChange) => <NodePicker subjectId={subjectId} value={value} onChange={onChange} />}
          </FormControl>
        )}
        <FormText multiline control={control} name="note" label={t('timer.sessions.note')} />
      </Disclosure>
    </FormSheet>
  );
}
