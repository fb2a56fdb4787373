// The calls of expo-sqlite that the adapter makes, on SQLite itself and real files in the working folder.
import { rmSync } from 'node:fs';
import { Database } from 'node-sqlite3-wasm';

export async function openDatabaseAsync(name: string) {
  // This build locks with a folder, where the system would have freed a killed process's lock.
  rmSync(`${name}.lock`, { recursive: true, force: true });
  const db = new Database(name);
  // It has no shared memory, and keeps a write-ahead log only in this mode.
  db.exec('PRAGMA locking_mode = EXCLUSIVE');
  return {
    execAsync: async (sql) => db.exec(sql),
    runAsync: async (sql, ...values) => db.run(sql, values),
    getAllAsync: async (sql, ...values) => db.all(sql, values),
    closeAsync: async () => db.close(),
    async withTransactionAsync(work) {
      db.exec('BEGIN');
      try {
        await work();
        db.exec('COMMIT');
      } catch (error) {
        db.exec('ROLLBACK');
        throw error;
      }
    },
  };
}
