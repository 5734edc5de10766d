import { type Change, type ChangeContext, inSequence } from '../data/change';
import { addExam, type ExamFields } from '../exams/changes';
import type { Instant } from '../instant';
import { addMistake, isChosen } from '../mistakes/changes';
import { readNumber } from '../numbers';
import { isProblem, Problem } from '../problem';
import { type Marking, markPaper, type Score } from './marking';
import type { Question } from './questions';

export interface Paper
  extends
    Omit<Marking, 'questions'>,
    Pick<ExamFields, 'kind' | 'date' | 'schoolId' | 'year' | 'name' | 'minutes' | 'percentile'> {
  readonly subjectId: string | null;
  /** Covers several subjects. Which question is whose is known only for the missed ones, so only a total is stored. */
  readonly mixed: boolean;
}

export function scoreOf(paper: Paper, questions: readonly Question[]): Score | Problem {
  const marks = questions.map(({ mark, points }) => ({ mark, points: readNumber(points) }));
  return markPaper({ ...paper, questions: marks });
}

/** An earlier paper's mistakes take its date, or they would count as recent. Noon is within it whenever days start. */
function madeAt({ date }: Paper, { now, today }: ChangeContext): Instant {
  return date && date < today ? now.replace(/^.*T[\d:.]+/, `${date}T12:00:00`) : now;
}

/** The score and its mistakes, all or nothing. A problem with one question names it as `questions.<index>`. */
export function saveReview(
  paper: Paper,
  questions: readonly Question[],
  sourceOf: (question: number) => string,
): Change {
  return (data, context) => {
    const { subjectId, mixed, kind } = paper;
    if (subjectId === null) return new Problem('subjectNeeded', 'subjectId');
    const result = scoreOf(paper, questions);
    if (isProblem(result)) return result;

    const examId = context.newId();
    const score = addExam(examId, {
      ...paper,
      ...result,
      ...(kind === 'mock' ? { schoolId: null, year: null } : { name: '', percentile: null }),
      ...(!mixed && {
        subjectScores: { [subjectId]: result.score },
        subjectMax: { [subjectId]: result.maxScore },
      }),
    });
    const mistakes = questions.map((question, index): Change => (current) => {
      const field = `questions.${index}`;
      if (!isChosen(question.reason))
        return new Problem('questionNeedsReason', field, { question: question.number });
      const outcome = addMistake({ ...question, source: sourceOf(question.number), examId })(current, {
        ...context,
        now: madeAt(paper, context),
      });
      return isProblem(outcome) ? new Problem(outcome.code, field, outcome.params) : outcome;
    });
    return inSequence(score, ...mistakes)(data, context);
  };
}
