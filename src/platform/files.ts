import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import type { BackupFile } from '@/domain/backup/backup-file';
import type { Append } from '@/domain/backup/write-backup';

export interface TextFile {
  readonly name: string;
  readonly mimeType: string;
  /** Gives the file's text, in as many pieces as it likes. */
  write(append: Append): Promise<void> | void;
}

/**
 * Only iOS says whether its share sheet was completed. Android's leaves that `unknown`, and a browser
 * only starts a download, so neither may be reported as saved.
 */
export type SaveOutcome = 'saved' | 'cancelled' | 'unknown' | 'downloading';

const OUTGOING = 'Outgoing';
/** Where the document picker puts its copy of a chosen file. */
const INCOMING = 'DocumentPicker';

/** Hands a file to the share sheet. Rejects when it cannot be written. */
export async function saveTextFile({ name, mimeType, write }: TextFile): Promise<SaveOutcome> {
  // The receiving app may read the file after the sheet has closed, so it stays until the next export.
  discardFileCopies();
  const file = new File(Paths.cache, OUTGOING, name);
  file.create({ intermediates: true });
  // Not `file.write` with `append`, whose iOS call raises no Swift error when the disk is full.
  const handle = file.open(FileMode.WriteOnly);
  try {
    await write((text) => handle.writeBytesSync(new TextEncoder().encode(text)));
  } finally {
    handle.close();
  }

  if (Platform.OS === 'ios') {
    const { action } = await Share.share({ url: file.uri });
    return action === Share.sharedAction ? 'saved' : 'cancelled';
  }
  await shareAsync(file.uri, { mimeType });
  return 'unknown';
}

/** Any type of file may be chosen, since messengers and cloud drives rename them. Null when cancelled. */
export async function pickTextFile(): Promise<BackupFile | null> {
  const [asset] = (await getDocumentAsync()).assets ?? [];
  if (!asset) return null;
  const file = new File(asset.uri);
  return {
    size: file.size,
    async read(from, to) {
      const handle = file.open(FileMode.ReadOnly);
      try {
        handle.offset = from;
        return await handle.readBytes(to - from);
      } finally {
        handle.close();
      }
    },
  };
}

/** Removes the app's own temporary copies of exported and imported files. */
export function discardFileCopies(): void {
  for (const name of [OUTGOING, INCOMING]) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
}
