import { createStore, get, promisifyRequest } from 'idb-keyval';

import type { Area, Disk } from './areas';

const store = createStore('transfer-planner', 'records');
let persistence: Promise<unknown> | undefined;

// Opening is the slow step of a first read, and the browser can do it while the app's code loads.
store('readonly', () => undefined).catch(() => undefined);

function rangeOf(area: Area): IDBKeyRange {
  return IDBKeyRange.bound(`${area}/`, `${area}/\uffff`);
}

function read<Result>(request: (records: IDBObjectStore) => IDBRequest<Result>): Promise<Result> {
  return store('readonly', (records) => promisifyRequest(request(records)));
}

function write(request: (records: IDBObjectStore) => void): Promise<void> {
  return store('readwrite', (records) => {
    request(records);
    // Left to commit by itself, a write is dropped when the tab closes straight after it.
    records.transaction.commit();
    return promisifyRequest(records.transaction);
  });
}

/** Chromium keeps a large value in a file of its own, and gives this error once that file is gone for good. */
function ifLost<Result>(instead: () => Result): (error: unknown) => Result {
  return (error) => {
    if (error instanceof DOMException && error.name === 'NotReadableError') return instead();
    throw error;
  };
}

/** A lost value reads as empty text, which leads to recovery with all the others. */
function textAt(key: IDBValidKey): Promise<string | undefined> {
  return get<string>(key, store).catch(ifLost(() => ''));
}

/** One IndexedDB store, with the area as a key's prefix. */
export const disk: Disk = {
  get: (area, key) => textAt(`${area}/${key}`),

  async readAll(area) {
    const listing = read((records) => records.getAllKeys(rangeOf(area)));
    const oneByOne = async (): Promise<(string | undefined)[]> => Promise.all((await listing).map(textAt));
    const reading = read<string[]>((records) => records.getAll(rangeOf(area))).catch(ifLost(oneByOne));
    const [keys, texts] = await Promise.all([listing, reading]);
    return new Map(keys.map((key, index) => [String(key).slice(area.length + 1), texts[index] ?? '']));
  },

  async set(area, key, text) {
    await write((records) => records.put(text, `${area}/${key}`));
    // Firefox puts this to the student, so it waits until there is something to keep.
    persistence ??= navigator.storage.persist().catch(console.warn);
  },

  wipe: (area) => write((records) => records.delete(rangeOf(area))),
};
