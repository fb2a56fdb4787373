import type { Page } from '@playwright/test';

/** All that the web app has stored. */
export interface Snapshot {
  /** The rows of each IndexedDB database. */
  tables: Record<string, { id: string; kind: string; projectId: string; json: string }[]>;
  /** Base64, by path. Previews are a cache, so they are listed without their bytes. */
  files: Record<string, string>;
}

export const takeSnapshot = (page: Page): Promise<Snapshot> =>
  page.evaluate(async () => {
    const snapshot: Snapshot = { tables: {}, files: {} };
    async function walk(folder: FileSystemDirectoryHandle, above: string) {
      for await (const [name, entry] of folder.entries()) {
        const path = above + name;
        if (entry.kind === 'directory') await walk(entry, `${path}/`);
        else if (path.startsWith('previews/')) snapshot.files[path] = '';
        else snapshot.files[path] = new Uint8Array(await (await entry.getFile()).arrayBuffer()).toBase64();
      }
    }
    await walk(await navigator.storage.getDirectory(), '');
    const result = <T>(request: IDBRequest<T>) =>
      new Promise<T>((done) => (request.onsuccess = () => done(request.result)));
    for (const { name } of await indexedDB.databases()) {
      const db = await result(indexedDB.open(name!));
      snapshot.tables[name!] = await result(db.transaction('rows').objectStore('rows').getAll());
      db.close();
    }
    return snapshot;
  });

export const recordsIn = ({ tables }: Snapshot) =>
  Object.values(tables).flatMap((rows) => rows.flatMap(({ json }) => JSON.parse(json).record ?? []));

/** Fills an empty profile as the first release laid it out, with none of the app's code running. */
export async function plantSnapshot(page: Page, snapshot: Snapshot) {
  await page.route('/planting', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.goto('/planting');
  await page.evaluate(async ({ tables, files }) => {
    for (const [name, rows] of Object.entries(tables)) {
      const opening = indexedDB.open(name, 1);
      opening.onupgradeneeded = () => {
        const store = opening.result.createObjectStore('rows', { keyPath: 'id' });
        for (const column of ['kind', 'projectId']) store.createIndex(column, column);
        for (const row of rows) store.put(row);
      };
      await new Promise((done) => (opening.onsuccess = done));
      opening.result.close();
    }
    for (const [path, base64] of Object.entries(files)) {
      const names = path.split('/');
      let folder = await navigator.storage.getDirectory();
      for (const name of names.slice(0, -1)) folder = await folder.getDirectoryHandle(name, { create: true });
      const writable = await (await folder.getFileHandle(names.at(-1)!, { create: true })).createWritable();
      await writable.write(Uint8Array.fromBase64(base64));
      await writable.close();
    }
  }, snapshot);
}
