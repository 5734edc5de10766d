import { type ReactElement, useEffect, useState } from 'react';
import { type Control, useForm, useWatch } from 'react-hook-form';

import { inSequence } from '@/domain/data/change';
import { readDay } from '@/domain/day';
import { deleteExam } from '@/domain/exams/changes';
import { saveScore } from '@/domain/exams/entry';
import { attemptNumber, attemptsAt } from '@/domain/exams/papers';
import { isAhead } from '@/domain/exams/records';
import type { ExamRecord } from '@/domain/exams/schema';
import { readNumber } from '@/domain/numbers';
import type { Problem } from '@/domain/problem';
import { changeSettings } from '@/domain/settings/settings';
import { useT } from '@/i18n';
import { SchoolPicker } from '@/parts/school-picker';
import { newId } from '@/platform/ids';
import { commit, commitOrTell } from '@/store/commit';
import { useToday } from '@/store/use-clock';
import { useData } from '@/store/use-data';
import { useStudentProfile } from '@/store/use-fits';

import { Disclosure } from '@/ui/disclosure';
import { FormCheck, FormControl, FormDate, FormNumber, FormText } from '@/ui/form/fields';
import { FormSheet } from '@/ui/form/form-sheet';
import { Column, Row } from '@/ui/layout';
import { Segmented } from '@/ui/segmented';

import { useKindOptions } from '../shown-kind';
import { ProfileChips } from '../track-settings';
import {
  examsLike,
  readEntry,
  type ScoreStart,
  type ScoreValues,
  startingValues,
  usualMax,
} from './score-values';
import { SubjectFields } from './subject-fields';

function PaperFields({ control, exam }: { control: Control<ScoreValues>; exam?: ExamRecord }): ReactElement {
  const t = useT();
  const records = useData((data) => data.examRecords);
  const [schoolId, typedYear, typedDate] = useWatch({ control, name: ['schoolId', 'year', 'date'] });
  const [year, date] = [readNumber(typedYear), readDay(typedDate)];
  const attempt =
    schoolId && year && date ? attemptNumber(attemptsAt(records, schoolId, year), date, exam) : null;
  return (
    <>
      <FormControl control={control} name="schoolId" label={t('exams.picker.school')}>
        {(value, onChange) => <SchoolPicker value={value} onChange={onChange} />}
      </FormControl>
      <Row wrap>
        <FormNumber
          grow
          control={control}
          name="year"
          inputMode="numeric"
          label={t('exams.form.year')}
          hint={attempt === null ? undefined : t('exams.papers.attempt', { attempt })}
        />
        <FormNumber
          grow
          control={control}
          name="minutes"
          inputMode="numeric"
          label={t('exams.form.minutes')}
        />
      </Row>
    </>
  );
}

/** A percentile is the first thing that needs the student's track and stream, so they are asked here. */
function PercentileFields({ control }: { control: Control<ScoreValues> }): ReactElement {
  const t = useT();
  const { track, stream } = useStudentProfile();
  const typed = useWatch({ control, name: 'percentile', compute: (text: string) => text !== '' });
  return (
    <>
      <FormNumber
        control={control}
        savesOnEnter
        name="percentile"
        label={t('exams.form.percentile')}
        hint={t('exams.form.percentileHint')}
      />
      {typed && !(track && stream) && (
        <FormControl
          hideLabel
          control={control}
          name="profile"
          label={t('exams.profile.title')}
          hint={t('exams.profile.why')}
        >
          {(value, onChange) => <ProfileChips value={value} onChange={onChange} />}
        </FormControl>
      )}
    </>
  );
}

function ExamDate({ control, label }: { control: Control<ScoreValues>; label: string }): ReactElement {
  const t = useT();
  const today = useToday();
  const date = readDay(useWatch({ control, name: 'date' }));
  const hint = date !== null && isAhead(date, today) ? t('exams.form.dateAhead') : undefined;
  return <FormDate control={control} name="date" label={label} hint={hint} />;
}

interface Props {
  start: ScoreStart;
  /** The score to edit. */
  exam?: ExamRecord;

  onClose: () => void;
}

export function ScoreForm({ start, exam, onClose }: Props): ReactElement {
  const t = useT();
  const kinds = useKindOptions();
  const today = useToday();
  const data = useData((all) => all);
  const [{ defaultValues, bySubject }] = useState(() => ({
    defaultValues: startingValues(data, start, exam, today),
    bySubject: Object.keys((exam ?? examsLike(data, start)[0])?.subjectScores ?? {}).length > 0,
  }));
  const form = useForm({ defaultValues });
  const { control } = form;
  const [kind, schoolId] = useWatch({ control, name: ['kind', 'schoolId'] });

  // Until something is typed, the maximum follows the kind of exam and its school.
  const expectedMax = usualMax(data, { kind, schoolId: (kind === 'past' && schoolId) || undefined });
  useEffect(() => {
    const { score, maxScore } = form.getValues();
    if (exam || score !== '' || maxScore === expectedMax || form.getFieldState('maxScore').isDirty) return;
    form.resetField('maxScore', { defaultValue: expectedMax });
  }, [exam, expectedMax, form]);

  const save = (values: ScoreValues): Problem | null => {
    const answered = form.getFieldState('profile').isDirty ? [changeSettings(values.profile)] : [];
    return commit(
      inSequence(saveScore(exam?.id ?? newId(), readEntry(values)), ...answered),
      t('exams.form.saved'),
    );
  };

  return (
    <FormSheet
      title={t(exam ? 'exams.editScore' : 'exams.addScore')}
      form={form}
      onSave={save}
      onClose={onClose}
      onDelete={exam && (() => commitOrTell(deleteExam(exam.id), t('exams.form.deleted')) && onClose())}
    >
      <FormControl hideLabel control={control} name="kind" label={t('exams.form.kind')}>
        {(value, onChange) => (
          <Segmented label={t('exams.form.kind')} options={kinds} value={value} onChange={onChange} />
        )}
      </FormControl>
      {kind === 'past' && <PaperFields control={control} exam={exam} />}
      <Column gap="none">
        <Row wrap>
          <FormNumber grow control={control} savesOnEnter name="score" label={t('exams.form.score')} />
          <FormNumber grow control={control} name="maxScore" label={t('exams.form.max')} />
        </Row>
        <Disclosure label={t('exams.form.bySubject')} startOpen={start.bySubject ?? bySubject}>
          <SubjectFields form={form} />
        </Disclosure>
      </Column>
      {kind === 'mock' && <PercentileFields control={control} />}
      <ExamDate control={control} label={t(`exams.form.date.${kind}`)} />
      <Disclosure startOpen={Boolean(exam?.name || exam?.leftOutOfFit)}>
        <FormText control={control} name="name" label={t('exams.form.name')} />
        {kind === 'mock' && (
          <FormNumber control={control} name="minutes" inputMode="numeric" label={t('exams.form.minutes')} />
        )}
        <FormCheck
          control={control}
          name="leftOutOfFit"
          label={t('exams.form.leaveOut')}
          hint={t('exams.form.leaveOutHint')}
        />
      </Disclosure>
    </FormSheet>
  );
}
