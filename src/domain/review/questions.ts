import type { Data } from '../data/data';
import { type Choices, isChosen, underSubject } from '../mistakes/changes';
import type { Mark } from './marking';

/** A question that was not simply right. */
export interface Question extends Choices {
  readonly number: number;
  readonly mark: Mark;
  readonly note: string;
  /** As typed. Empty when it is worth the same as the rest. */
  readonly points: string;
}

/** A second tap with the same mark clears it; another mark keeps what was already said about the question. */
export function toggleMark(questions: readonly Question[], number: number, mark: Mark): Question[] {
  const marked = questions.find((question) => question.number === number);
  const others = questions.filter((question) => question !== marked);
  if (marked?.mark === mark) return others;
  const blank = { number, subjectId: null, nodeId: null, reason: null, note: '', points: '' };
  return [...others, { ...(marked ?? blank), mark }].sort((a, b) => a.number - b.number);
}

interface Layout {
  readonly questionCount: number | null;
  readonly subjectId: string | null;
  readonly mixed: boolean;
}

/**
 * The marked questions as they stand on this paper, whose length and subject may have changed since they were marked.
 * On a mixed paper, subjects come in runs: a question with none of its own follows the one before it.
 */
export function onPaper(
  reasons: Data['mistakeReasons'],
  layout: Layout,
  marked: readonly Question[],
): Question[] {
  let subjectId = layout.subjectId;
  return marked
    .filter(({ number }) => number <= (layout.questionCount ?? 0))
    .map((question) => {
      if (layout.mixed) subjectId = question.subjectId ?? subjectId;
      return subjectId === null ? question : { ...question, ...underSubject(reasons, subjectId, question) };
    });
}

/** The first question after this one that lacks a reason, starting over at the end. */
export function nextWithoutReason(questions: readonly Question[], after: number): Question | undefined {
  const open = questions.filter(({ number, reason }) => number !== after && !isChosen(reason));
  return open.find(({ number }) => number > after) ?? open[0];
}
