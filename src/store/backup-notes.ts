import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { type BackupNotes, NO_BACKUP_NOTES } from '@/domain/backup/reminder';
import { disk } from '@/storage/disk';

/** About this device and not part of the records, so an export is not itself a change. Best effort. */
export const useBackupNotes = create<BackupNotes>()(
  persist(() => NO_BACKUP_NOTES, {
    name: 'backup',
    skipHydration: true,
    storage: createJSONStorage(() => ({
      getItem: async (key) => (await disk.get('notes', key)) ?? null,
      setItem: (key, text) => disk.set('notes', key, text).catch(console.warn),
      removeItem: () => disk.wipe('notes'),
    })),
    merge: (stored) => ({ ...NO_BACKUP_NOTES, ...(stored as Partial<BackupNotes> | undefined) }),
  }),
);

export function noteChange(): void {
  if (useBackupNotes.getState().changedSince === null) useBackupNotes.setState({ changedSince: Date.now() });
}

/** The records are now the same as a backup file that was made at the given time. */
export function noteBackup(lastBackupAt: number | null): void {
  useBackupNotes.setState({ ...NO_BACKUP_NOTES, lastBackupAt });
}

export function snoozeBackupReminder(): void {
  useBackupNotes.setState({ snoozedAt: Date.now() });
}
