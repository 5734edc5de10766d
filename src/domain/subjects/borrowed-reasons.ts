import { type Change, inSequence, putRows } from '../data/change';
import type { Data } from '../data/data';
import { allRows, rowById } from '../data/table';
import { mergeReason } from '../mistakes/reasons';
import type { MistakeReason } from '../mistakes/schema';
import { labelKey } from '../text';

/** A subject's own reasons that mistakes of other subjects use. */
export function borrowedReasons(data: Data, subjectId: string): MistakeReason[] {
  const usedElsewhere = new Set(
    allRows(data.mistakes)
      .filter((mistake) => mistake.subjectId !== subjectId)
      .map(({ reasonId }) => reasonId),
  );
  return allRows(data.mistakeReasons).filter(
    (reason) => reason.subjectId === subjectId && usedElsewhere.has(reason.id),
  );
}

function shareReason(id: string): Change {
  return (data, context) => {
    const reason = rowById(data.mistakeReasons, id);
    if (!reason) return data;
    // A shared reason is in every subject's list, so it must take in its namesakes there.
    const namesake = allRows(data.mistakeReasons).find(
      (other) => other.subjectId !== reason.subjectId && labelKey(other.label) === labelKey(reason.label),
    );
    return namesake
      ? mergeReason(namesake.id, id)(data, context)
      : putRows(data, 'mistakeReasons', [{ ...reason, subjectId: null }]);
  };
}

export function shareBorrowedReasons(subjectId: string): Change {
  return (data, context) =>
    inSequence(...borrowedReasons(data, subjectId).map(({ id }) => shareReason(id)))(data, context);
}
