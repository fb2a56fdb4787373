import { openDatabaseAsync } from 'expo-sqlite';
import { INDEXED_COLUMNS, type DatabasePort, type Row } from './port';

// FULL syncs the log at every commit, and secure_delete overwrites what a deleted project held.
const SET_UP = `
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA secure_delete = ON;
  CREATE TABLE IF NOT EXISTS rows_v1 (id TEXT PRIMARY KEY, kind TEXT, projectId TEXT, json TEXT NOT NULL);
  ${INDEXED_COLUMNS.map((column) => `CREATE INDEX IF NOT EXISTS by_${column} ON rows_v1 (${column});`).join('\n')}
`;

/** Binds any number of ids as one JSON array. */
const ID_IN_LIST = 'id IN (SELECT value FROM json_each(?))';

export const database: DatabasePort = {
  async openTable(name) {
    const db = await openDatabaseAsync(`${name}.db`);
    await db.execAsync(SET_UP);
    return {
      get: (ids) => db.getAllAsync<Row>(`SELECT * FROM rows_v1 WHERE ${ID_IN_LIST}`, JSON.stringify(ids)),

      scan: (filter) =>
        filter
          ? db.getAllAsync<Row>(`SELECT * FROM rows_v1 WHERE ${filter.column} = ?`, filter.value)
          : db.getAllAsync<Row>('SELECT * FROM rows_v1'),

      // The exclusive form would open a second connection, without the settings above.
      commit: (put, remove) =>
        db.withTransactionAsync(async () => {
          for (const { id, kind, projectId, json } of put)
            await db.runAsync('INSERT OR REPLACE INTO rows_v1 VALUES (?, ?, ?, ?)', id, kind, projectId, json);
          await db.runAsync(`DELETE FROM rows_v1 WHERE ${ID_IN_LIST}`, JSON.stringify(remove));
        }),

      close: () => db.closeAsync(),
    };
  },
};
