import { DAY_MS } from '../day';

const REMIND_AFTER_DAYS = 14;
const SNOOZE_DAYS = 7;

/** Times in epoch milliseconds. */
export interface BackupNotes {
  readonly lastBackupAt: number | null;
  /** The first change that no backup holds. */
  readonly changedSince: number | null;
  readonly snoozedAt: number | null;
}

export const NO_BACKUP_NOTES: BackupNotes = { lastBackupAt: null, changedSince: null, snoozedAt: null };

/** How many days of changes have no backup, or null while that is not worth a reminder. */
export function daysToRemindOf({ changedSince, snoozedAt }: BackupNotes, now: number): number | null {
  if (changedSince === null || (snoozedAt !== null && now - snoozedAt < SNOOZE_DAYS * DAY_MS)) return null;
  const days = Math.floor((now - changedSince) / DAY_MS);
  return days >= REMIND_AFTER_DAYS ? days : null;
}
