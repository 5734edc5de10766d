import { createStore, get, promisifyRequest } from 'idb-keyval';

import type { Area, Disk } from './areas';

const store = createStore('transfer-planner', 'records');
let persistence: Promise<unknown> | undefined;

function rangeOf(area: Area): IDBKeyRange {
  return IDBKeyRange.bound(`${area}/`, `${area}/\uffff`);
}

function write(request: (records: IDBObjectStore) => void): Promise<void> {
  return store('readwrite', (records) => {
    request(records);
    // Left to commit by itself, a write is dropped when the tab closes straight after it.
    records.transaction.commit();
    return promisifyRequest(records.transaction);
  });
}

/** One IndexedDB store, with the area as a key's prefix. */
export const disk: Disk = {
  get: (area, key) => get<string>(`${area}/${key}`, store),

  readAll: (area) =>
    store('readonly', async (records) => {
      const [keys, texts] = await Promise.all([
        promisifyRequest(records.getAllKeys(rangeOf(area))),
        promisifyRequest<string[]>(records.getAll(rangeOf(area))),
      ]);
      return new Map(texts.map((text, index) => [String(keys[index]).slice(area.length + 1), text]));
    }),

  set(area, key, text) {
    // Firefox puts this to the student, so it waits until there is something to keep.
    persistence ??= navigator.storage.persist().catch(console.warn);
    return write((records) => records.put(text, `${area}/${key}`));
  },

  wipe: (area) => write((records) => records.delete(rangeOf(area))),
};
