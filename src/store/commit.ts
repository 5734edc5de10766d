import { checkImportable } from '@/domain/backup/capacity';
import type { Change } from '@/domain/data/change';
import { studyDay } from '@/domain/instant';
import { isProblem, type Problem } from '@/domain/problem';
import { settingsOf } from '@/domain/settings/settings';
import { problemText } from '@/i18n/problem-text';
import { now } from '@/platform/clock';
import { newId } from '@/platform/ids';

import { noteChange } from './backup-notes';
import { dismissNotice, showNotice, useNotice } from './notice';
import { plannerStore } from './planner';

/**
 * The one write path. A notice says what was done and offers Undo, so every edit and delete gives one.
 * Returns the refusal, if any, for the caller to show beside its field.
 */
export function commit(change: Change, notice?: string): Problem | null {
  const { data, bytesAtMost, setAside } = plannerStore.getState();
  const instant = now();
  const next = change(data, { now: instant, today: studyDay(instant, settingsOf(data).dayStartHour), newId });
  if (isProblem(next)) return next;
  if (next === data) return null;
  const size = checkImportable(data, next, bytesAtMost);
  if (isProblem(size)) return size;

  plannerStore.setState({ data: next, undoData: notice ? data : null, bytesAtMost: size });
  if (!setAside) noteChange();
  if (notice) showNotice(notice, 'undoable');
  else if (useNotice.getState()?.kind === 'undoable') dismissNotice();
  return null;
}

/** For actions with no form: a refusal is shown as a notice. Returns whether the change was made. */
export function commitOrTell(change: Change, notice?: string): boolean {
  const problem = commit(change, notice);
  if (problem) showNotice(problemText(problem), 'refusal');
  return problem === null;
}

export function undo(): void {
  const { undoData } = plannerStore.getState();
  if (undoData) commit(() => undoData);
}
