import { getDocumentAsync } from 'expo-document-picker';

import type * as native from './files';

/** Safari reads the address some time after the click. */
const DOWNLOAD_GRACE_MS = 60_000;

export const saveTextFile: typeof native.saveTextFile = async ({ name, mimeType, write }) => {
  const pieces: Blob[] = [];
  await write((text) => pieces.push(new Blob([text])));
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob(pieces, { type: mimeType }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_GRACE_MS);
  return 'downloading';
};

export const pickTextFile: typeof native.pickTextFile = async () => {
  // By default the picker first reads the whole file, of any size, into a data URL.
  const [asset] = (await getDocumentAsync({ base64: false })).assets ?? [];
  if (!asset?.file) return null;
  const { file, uri } = asset;
  URL.revokeObjectURL(uri);
  return {
    size: file.size,
    read: async (from, to) => new Uint8Array(await file.slice(from, to).arrayBuffer()),
  };
};

/** A browser leaves the app no copies. */
export const discardFileCopies: typeof native.discardFileCopies = () => undefined;
