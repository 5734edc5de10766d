import { type Change, editRow, putRows, removeRows, saveRows } from '../data/change';
import type { Data } from '../data/data';
import { allRows, rowById } from '../data/table';
import { isProblem, Problem } from '../problem';
import { labelKey } from '../text';
import type { MistakeReason } from './schema';

export function isOfferedFor(reason: MistakeReason, subjectId: string | null): boolean {
  return reason.subjectId === null || reason.subjectId === subjectId;
}

function namesakes(data: Data, subjectId: string | null, label: string): MistakeReason[] {
  const key = labelKey(label);
  return allRows(data.mistakeReasons).filter(
    (reason) => (subjectId === null || isOfferedFor(reason, subjectId)) && labelKey(reason.label) === key,
  );
}

/**
 * The reason that a new one of this label would stand beside in a subject's list. A shared reason (no subject)
 * is in every list, so it clashes with any namesake.
 */
export function reasonNamed(data: Data, subjectId: string | null, label: string): MistakeReason | undefined {
  return namesakes(data, subjectId, label)[0];
}

export function addReason(id: string, subjectId: string | null, label: string): Change {
  return (data) =>
    reasonNamed(data, subjectId, label)
      ? new Problem('duplicateReason', 'label')
      : saveRows(data, 'mistakeReasons', [{ id, subjectId, label }]);
}

export function renameReason(id: string, label: string): Change {
  return (data) => {
    const subjectId = rowById(data.mistakeReasons, id)?.subjectId ?? null;
    return namesakes(data, subjectId, label).some((other) => other.id !== id)
      ? new Problem('duplicateReason', 'label')
      : editRow(data, 'mistakeReasons', id, { label });
  };
}

export function deleteReason(id: string): Change {
  return (data) => {
    const outcome = removeRows(data, 'mistakeReasons', [id]);
    return isProblem(outcome) ? new Problem('reasonInUse') : outcome;
  };
}

/**
 * Moves one reason's mistakes to another and deletes it. Across subjects the survivor becomes shared, so that
 * every mistake keeps a reason of its own subject's list, and it takes in the namesakes that it would then clash with.
 */
export function mergeReason(id: string, intoId: string): Change {
  return (data) => {
    const from = rowById(data.mistakeReasons, id);
    const into = rowById(data.mistakeReasons, intoId);
    if (!from || !into || from === into) return new Problem('missingReference');

    const widens = !isOfferedFor(into, from.subjectId);
    const absorbed = widens ? namesakes(data, null, into.label).filter((other) => other !== into) : [];
    const gone = new Set([from, ...absorbed].map((reason) => reason.id));
    const moved = allRows(data.mistakes)
      .filter(({ reasonId }) => gone.has(reasonId))
      .map((mistake) => ({ ...mistake, reasonId: intoId }));
    const widened = putRows(data, 'mistakeReasons', widens ? [{ ...into, subjectId: null }] : []);
    return removeRows(putRows(widened, 'mistakes', moved), 'mistakeReasons', [...gone]);
  };
}
