import { INDEXED_COLUMNS, type DatabasePort, type Row } from './port';

const LAYOUT_VERSION = 1;
const STORE = 'rows';

function resultOf<T>(request: IDBRequest<T>): Promise<T> {
  return new Promise((resolve, reject) => {
    request.onsuccess = (): void => resolve(request.result);
    request.onerror = (): void => reject(request.error);
  });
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
        const rows = await Promise.all(ids.map((id) => resultOf<Row | undefined>(store.get(id))));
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
          try {
            for (const row of put) store.put(row);
            for (const id of remove) store.delete(id);
          } catch (error) {
            // The requests made so far would otherwise commit by themselves.
            transaction.abort();
            throw error;
          }
          transaction.commit();
        }),

      close: async () => db.close(),
    };
  },
};
