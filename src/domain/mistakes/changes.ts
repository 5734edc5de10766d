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
function withReason({ subjectId, nodeId, reason }: Choices, store: (reasonId: string) => Change): Change {
  return (data, context) => {
    if (subjectId === null) return new Problem('subjectNeeded', 'subjectId');
    if (!isChosen(reason)) return new Problem('reasonNeeded', 'reason');
    const node = rowById(data.progressNodes, nodeId);
    if (node && node.subjectId !== subjectId) return new Problem('ofAnotherSubject', 'nodeId');

    if ('id' in reason) {
      const stored = rowById(data.mistakeReasons, reason.id);
      if (stored && !isOfferedFor(stored, subjectId)) return new Problem('ofAnotherSubject', 'reason');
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
  return withReason(fields, (reasonId) => (data, { today }) => {
    const { resolved, review = null } = rowById(data.mistakes, id) ?? {};
    const reopened = review && resolved && fields.resolved === false;
    return editRow(data, 'mistakes', id, {
      ...fields,
      reasonId,
      review: reopened ? { ...review, streak: 0, dueOn: addDays(today, 1) } : review,
    });
  });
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
