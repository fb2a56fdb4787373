import { INDEXED_COLUMNS, type DatabasePort, type Row } from './port';

const LAYOUT_VERSION = 1;
const STORE = 'rows';
const BATCH = 200;

function resultOf<T>(request: IDBRequest<T>): Promise<T> {
  return new Promise((resolve, reject) => {
    request.onsuccess = (): void => resolve(request.result);
    request.onerror = (): void => reject(request.error);
  });
}

/** Makes a batch of requests at a time, so that the page can draw between them. The transaction stays open meanwhile. */
async function inBatches<Item, Result>(
  items: readonly Item[],
  request: (item: Item) => IDBRequest<Result>,
  afterLast?: () => void,
): Promise<Result[]> {
  const results: Result[] = [];
  for (let start = 0; start < items.length; start += BATCH) {
    const batch = items.slice(start, start + BATCH).map(request);
    if (start + BATCH >= items.length) afterLast?.();
    results.push(...(await Promise.all(batch.map(resultOf))));
  }
  return results;
}

export const database: DatabasePort = {
  async openTable(name) {
    const opening = indexedDB.open(name, LAYOUT_VERSION);
    opening.onupgradeneeded = (): void => {
      const store = opening.result.createObjectStore(STORE, { keyPath: 'id' });
      for (const column of INDEXED_COLUMNS) store.createIndex(column, column);
    };
    const db = await resultOf(opening);
    const reading = (): IDBObjectStore => db.transaction(STORE).objectStore(STORE);

    return {
      async get(ids) {
        const store = reading();
        const rows = await inBatches<string, Row | undefined>(ids, (id) => store.get(id));
        return rows.filter((row) => row !== undefined);
      },

      scan: async (filter) =>
        resultOf<Row[]>(filter ? reading().index(filter.column).getAll(filter.value) : reading().getAll()),

      commit: (put, remove) =>
        new Promise((resolve, reject) => {
          // By default a transaction completes before the disk has it.
          const transaction = db.transaction(STORE, 'readwrite', { durability: 'strict' });
          transaction.oncomplete = (): void => resolve();
          transaction.onabort = (): void => reject(transaction.error ?? new Error('The browser cancelled the write.'));
          const store = transaction.objectStore(STORE);
          const request = (change: Row | string): IDBRequest =>
            typeof change === 'string' ? store.delete(change) : store.put(change);
          inBatches([...put, ...remove], request, () => transaction.commit())
            .catch((error) => {
              reject(error);
              // The requests made so far would otherwise commit by themselves.
              transaction.abort();
            })
            // A request that failed has aborted the transaction already.
            .catch(() => {});
        }),

      close: async () => db.close(),
    };
  },
};
