import { type Change, editRow, removeRows, saveRows } from '../data/change';
import type { Data } from '../data/data';
import { rowById } from '../data/table';
import { addDays } from '../day';
import { isProblem, Problem } from '../problem';
import { addReason, isOfferedFor, reasonNamed } from './reasons';
import type { Mistake } from './schema';

/** A stored reason, or a typed one, which is made together with its mistake unless it is already there. */
export type ReasonChoice = { readonly id: string } | { readonly label: string };

export interface Choices {
  readonly subjectId: string | null;
  readonly nodeId: string | null;
  readonly reason: ReasonChoice | null;
}

type MistakeFields = Choices & Partial<Pick<Mistake, 'source' | 'note' | 'resolved' | 'examId'>>;

export function isChosen(reason: ReasonChoice | null): reason is ReasonChoice {
  return reason !== null && ('id' in reason || reason.label.trim() !== '');
}

/** Checks the choices, and hands the reason's id to the change that stores the mistake. */
function withReason(
  { subjectId, nodeId, reason }: Choices,
  store: (reasonId: string) => Change,
  before?: Mistake,
): Change {
  return (data, context) => {
    if (subjectId === null) return new Problem('subjectNeeded', 'subjectId');
    if (!isChosen(reason)) return new Problem('reasonNeeded', 'reason');
    const node = rowById(data.progressNodes, nodeId);
    // An import may have paired a subject with another's type or reason, which must not block other edits.
    const kept = before?.subjectId === subjectId ? before : undefined;
    if (node && node.subjectId !== subjectId && node.id !== kept?.nodeId)
      return new Problem('ofAnotherSubject', 'nodeId');

    if ('id' in reason) {
      const stored = rowById(data.mistakeReasons, reason.id);
      if (stored && !isOfferedFor(stored, subjectId) && stored.id !== kept?.reasonId)
        return new Problem('ofAnotherSubject', 'reason');
      return store(reason.id)(data, context);
    }
    const namesake = reasonNamed(data, subjectId, reason.label);
    const id = namesake?.id ?? context.newId();
    const next = namesake ? data : addReason(id, subjectId, reason.label)(data, context);
    return isProblem(next) ? new Problem(next.code, 'reason', next.params) : store(id)(next, context);
  };
}

export function addMistake(fields: MistakeFields): Change {
  return withReason(
    fields,
    (reasonId) => (data, context) =>
      saveRows(data, 'mistakes', [{ ...fields, reasonId, id: context.newId(), createdAt: context.now }]),
  );
}

/** A resolved mistake that is opened again comes back tomorrow, and needs all of its solves anew. */
export function editMistake(id: string, fields: MistakeFields): Change {
  return (data, context) => {
    const before = rowById(data.mistakes, id);
    const reopened = before?.resolved && fields.resolved === false && before.review;
    const review = reopened ? { ...reopened, streak: 0, dueOn: addDays(context.today, 1) } : before?.review;
    const store =
      (reasonId: string): Change =>
      (next) =>
        editRow(next, 'mistakes', id, { ...fields, reasonId, review });
    return withReason(fields, store, before)(data, context);
  };
}

export function deleteMistake(id: string): Change {
  return (data) => removeRows(data, 'mistakes', [id]);
}

/** The choices that still hold under another subject: a shared or typed reason, and no type. */
export function underSubject(reasons: Data['mistakeReasons'], subjectId: string, choices: Choices): Choices {
  const { reason, nodeId } = choices;
  const stored = reason && 'id' in reason ? rowById(reasons, reason.id) : undefined;
  return {
    subjectId,
    nodeId: subjectId === choices.subjectId ? nodeId : null,
    reason: stored && !isOfferedFor(stored, subjectId) ? null : reason,
  };
}
