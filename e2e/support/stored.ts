import type { Page } from '@playwright/test';
import { expect } from './app';

/** Every file in OPFS, and every record in IndexedDB as text. */
export const stored = (page: Page) =>
  page.evaluate(async () => {
    const files: string[] = [];
    async function walk(folder: FileSystemDirectoryHandle, path: string) {
      for await (const [name, entry] of folder.entries()) {
        if (entry.kind === 'file') files.push(path + name);
        else await walk(entry as FileSystemDirectoryHandle, `${path}${name}/`);
      }
    }
    await walk(await navigator.storage.getDirectory(), '');
    const result = <T>(request: IDBRequest<T>) =>
      new Promise<T>((done) => (request.onsuccess = () => done(request.result)));
    const { name } = (await indexedDB.databases()).find((db) => db.name!.includes('records'))!;
    const db = await result(indexedDB.open(name!));
    const rows = await result(db.transaction('rows').objectStore('rows').getAll());
    db.close();
    return { files, records: rows.map((row) => row.json as string) };
  });

export const mediaCopied = (page: Page, count = 1) =>
  expect(async () =>
    expect((await stored(page)).files.filter((path) => /media\.\w+$/.test(path))).toHaveLength(count),
  ).toPass();
export const recordStored = (page: Page, text: string) =>
  expect(async () => expect((await stored(page)).records.join()).toContain(text)).toPass();

/** Leaves this many bytes free, as on a real disk that is nearly full, where the browser still reports ten gigabytes. */
export async function limitStorage(page: Page, freeBytes: number) {
  const [session, { origin }] = [await page.context().newCDPSession(page), new URL(page.url())];
  const { usage } = await session.send('Storage.getUsageAndQuota', { origin });
  await session.send('Storage.overrideQuotaForOrigin', { origin, quotaSize: usage + freeBytes });
  await page.evaluate(() => void (navigator.storage.estimate = async () => ({ quota: 1e10, usage: 0 })));
}

/**
 * Files whose path ends like this never finish being written, as with a large copy. After the returned function, pages
 * that load write them as usual.
 */
export async function stallCopies(page: Page, ending: string) {
  await page.addInitScript((ending) => {
    if (sessionStorage.getItem('copies finish')) return;
    const { postMessage } = Worker.prototype;
    Worker.prototype.postMessage = function (call, ...rest) {
      if (call.name !== 'finish' || !call.args[1].endsWith(ending)) postMessage.call(this, call, ...rest);
    };
  }, ending);
  return () => page.evaluate(() => sessionStorage.setItem('copies finish', 'yes'));
}
