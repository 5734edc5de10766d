import { useCallback, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import type { Change } from '@/domain/data/change';
import { reasonNamed } from '@/domain/mistakes/reasons';
import { isProblem, type Problem } from '@/domain/problem';
import type { Mark } from '@/domain/review/marking';
import { onPaper, type Question, toggleMark } from '@/domain/review/questions';
import { type Paper, saveReview } from '@/domain/review/save-review';
import { useT } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { useParams } from '@/parts/routes';
import { commit } from '@/store/commit';
import { plannerStore } from '@/store/planner';
import { useToday } from '@/store/use-clock';
import { useData } from '@/store/use-data';
import { useSchoolIdentity } from '@/store/use-school-identity';

import { type PaperValues, readPaper, startingValues } from './paper-values';

export interface Review {
  readonly form: UseFormReturn<PaperValues>;
  readonly paper: Paper;
  readonly questions: readonly Question[];
  readonly started: boolean;
  /** Call it only once the paper has passed `checkPaper`. */
  paperName(): string;
  toggle(number: number, mark: Mark): void;
  change(question: Question): void;
  checkPaper(): Problem | null;
  save(): Problem | null;
}

function withoutEffect(change: Change): Change {
  return (data, context) => {
    const outcome = change(data, context);
    return isProblem(outcome) ? outcome : data;
  };
}

/** A review that is being filled in. Nothing is stored until `save`. */
export function useReview(): Review {
  const t = useT();
  const formats = useFormats();
  const today = useToday();
  const identify = useSchoolIdentity();
  const reasons = useData((data) => data.mistakeReasons);
  const kind = useParams<'paperReview'>()?.kind;
  const [defaultValues] = useState(() => startingValues(plannerStore.getState().data, today, kind));
  const form = useForm({ defaultValues });
  const [marked, setMarked] = useState<readonly Question[]>([]);

  const paper = readPaper(form.getValues());
  // A lucky guess is its own reason, unless the student gives another.
  const label = t('review.marks.guessed');
  const luckyId = useData((data) => reasonNamed(data, null, label)?.id);
  const questions = onPaper(reasons, paper, marked).map((question) =>
    question.mark === 'guessed' && !question.reason
      ? { ...question, reason: luckyId === undefined ? { label } : { id: luckyId } }
      : question,
  );

  const paperName = (): string =>
    paper.kind === 'past'
      ? t('review.pastPaper', { school: identify(paper.schoolId ?? '').shortName, year: paper.year })
      : paper.name?.trim() || t('review.unnamedMock', { day: formats.shortDay(paper.date ?? today) });
  const sourceOf = (question: number): string =>
    t('mistakes.sourceWithQuestion', { source: paperName(), question });

  return {
    form,
    paper,
    questions,
    started: form.formState.isDirty || marked.length > 0,
    paperName,
    toggle: useCallback((number, mark) => setMarked((all) => toggleMark(all, number, mark)), []),
    change: (question) =>
      setMarked(marked.map((other) => (other.number === question.number ? question : other))),
    checkPaper: () => commit(withoutEffect(saveReview(readPaper(form.getValues()), [], sourceOf))),
    save: () =>
      commit(
        saveReview(paper, questions, sourceOf),
        questions.length > 0 ? t('review.saved', { count: questions.length }) : t('review.savedScore'),
      ),
  };
}
