import { namingFullStorage } from '../files/storageFull';
import { INDEXED_COLUMNS, type DatabasePort, type Row } from './port';

const LAYOUT_VERSION = 1;
const STORE = 'rows';
const BATCH = 200;
const CLEARED = 'The browser has cleared the library. Export the notes that are open before you close this tab.';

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

function connect(name: string, setUp: (opening: IDBOpenDBRequest) => void): Promise<IDBDatabase> {
  const opening = indexedDB.open(name, LAYOUT_VERSION);
  opening.onupgradeneeded = (): void => setUp(opening);
  return resultOf(opening);
}

export const database: DatabasePort = {
  async openTable(name) {
    let db = await connect(name, ({ result }) => {
      const store = result.createObjectStore(STORE, { keyPath: 'id' });
      for (const column of INDEXED_COLUMNS) store.createIndex(column, column);
    });

    /** A browser closes the connection when its storage process dies or the disk fails, and never opens it again. */
    async function begin(mode: IDBTransactionMode): Promise<IDBObjectStore> {
      // By default a transaction completes before the disk has it.
      const open = (): IDBObjectStore => db.transaction(STORE, mode, { durability: 'strict' }).objectStore(STORE);
      try {
        return open();
      } catch {
        // In a new, empty database the next edits would be parts of projects that it does not have.
        db = await connect(name, ({ transaction }) => transaction!.abort()).catch((cause: Error) => {
          throw cause.name === 'AbortError' ? new Error(CLEARED, { cause }) : cause;
        });
        return open();
      }
    }

    return {
      async get(ids) {
        const store = await begin('readonly');
        const rows = await inBatches<string, Row | undefined>(ids, (id) => store.get(id));
        return rows.filter((row) => row !== undefined);
      },

      async scan(filter) {
        const store = await begin('readonly');
        return resultOf<Row[]>(filter ? store.index(filter.column).getAll(filter.value) : store.getAll());
      },

      async commit(put, remove) {
        const store = await begin('readwrite');
        const { transaction } = store;
        await new Promise<void>((resolve, reject) => {
          transaction.oncomplete = (): void => resolve();
          transaction.onabort = (): void => reject(transaction.error ?? new Error('The browser cancelled the write.'));
          const request = (change: Row | string): IDBRequest =>
            typeof change === 'string' ? store.delete(change) : store.put(change);
          inBatches([...put, ...remove], request, () => transaction.commit())
            .catch((error) => {
              // A request that fails with its transaction has only an AbortError, which would read as a cancel.
              if (error.name !== 'AbortError') reject(error);
              // The requests made so far would otherwise commit by themselves.
              transaction.abort();
            })
            // A request that failed has aborted the transaction already.
            .catch(() => {});
        }).catch((error) => Promise.reject(namingFullStorage(error)));
      },

      close: async () => db.close(),
    };
  },
};
