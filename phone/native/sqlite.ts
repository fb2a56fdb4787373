// expo-sqlite's native classes, on SQLite itself and real files.
import { mkdirSync, rmSync } from 'node:fs';
import { dirname } from 'node:path';
import { device, expoModule, inSandbox, later } from './device';

export const database = { callsUnderWay: 0 };

function call(work) {
  database.callsUnderWay++;
  return later(work).finally(() => database.callsUnderWay--);
}

class NativeDatabase {
  constructor(private path: string) {}
  initAsync() {
    return call(() => {
      const { Database } = machine.require('node-sqlite3-wasm');
      this.connection = new Database(this.path);
      // This build has no shared memory, and keeps a write-ahead log only in this mode.
      this.connection.exec('PRAGMA locking_mode = EXCLUSIVE');
      // A killed process closes nothing, so the next must recover from the log. The system only frees its lock.
      device.atExit.push(() => rmSync(`${this.path}.lock`, { recursive: true, force: true }));
    });
  }
  execAsync(source) {
    return call(() => this.connection.exec(source));
  }
  prepareAsync(statement, source) {
    return call(() => void (statement.prepared = this.connection.prepare(source)));
  }
  isInTransactionAsync() {
    return call(() => this.connection.inTransaction);
  }
  closeAsync() {
    return call(() => this.connection.close());
  }
}

class NativeStatement {
  runAsync({ connection }, values, blobs, asArray) {
    return call(() => {
      const parameters = { ...values, ...blobs };
      const rows = this.prepared.all(asArray ? Object.values(parameters) : parameters);
      this.columns = Object.keys(rows[0] ?? {});
      this.rows = Array.from(rows, (row) => Object.values(row));
      const counts = connection.get('SELECT changes() AS changes, last_insert_rowid() AS lastInsertRowId');
      return { ...counts, firstRowValues: this.rows.shift() ?? [] };
    });
  }
  getAllAsync() {
    return call(() => this.rows.splice(0));
  }
  getColumnNamesAsync() {
    return call(() => this.columns);
  }
  finalizeAsync() {
    return call(() => this.prepared.finalize());
  }
}

export function sqlite() {
  database.callsUnderWay = 0;
  // In a development build it would look for Expo's debugger.
  jest.doMock('../../node_modules/expo-sqlite/build/SQLiteDevToolsClient', () => ({
    registerDatabaseForDevToolsAsync() {},
    unregisterDatabaseForDevToolsAsync() {},
  }));
  return {
    ExpoSQLite: expoModule({
      NativeDatabase,
      NativeStatement,
      defaultDatabaseDirectory: inSandbox('Documents', 'SQLite'),
      ensureDatabasePathExistsAsync: (path) => later(() => void mkdirSync(dirname(path), { recursive: true })),
    }),
  };
}
