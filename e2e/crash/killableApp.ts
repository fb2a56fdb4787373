import { chromium, type Page } from '@playwright/test';
import { installedBrowser } from '../../scripts/browser.mjs';

const SIGNAL = 'storage step';

/** Runs in the page, and tells of each transaction, each call to the file writer and each removal as it starts. */
function reportStorageSteps(signal: string) {
  const spy = (type: { prototype: object }, name: string, counts: (first: never) => boolean = () => true) => {
    const original = Reflect.get(type.prototype, name);
    Reflect.set(type.prototype, name, function (this: unknown, ...args: never[]) {
      if (counts(args[0])) console.debug(signal);
      return original.apply(this, args);
    });
  };
  spy(IDBDatabase, 'transaction');
  spy(IDBTransaction, 'commit');
  spy(FileSystemDirectoryHandle, 'removeEntry');
  spy(Worker, 'postMessage', ({ name }: { name: string }) => ['begin', 'append', 'finish'].includes(name));
}

/** Starts a browser on a profile that outlives it. */
export async function launch(profile: string, baseURL: string) {
  const viewport = { width: 1194, height: 834 };
  const context = await chromium.launchPersistentContext(profile, {
    executablePath: installedBrowser(),
    baseURL,
    viewport,
    serviceWorkers: 'block',
  });
  const errors: string[] = [];
  context.on('weberror', (event) => errors.push(event.error().stack || event.error().message));
  await context.addInitScript(reportStorageSteps, SIGNAL);
  const closed = context.waitForEvent('close', { timeout: 0 });
  const session = await context.browser()!.newBrowserCDPSession();
  const [page] = context.pages();
  let processIds: number[] = [];

  const app = {
    page,
    errors,
    killed: false,
    close: () => context.close(),

    /** The browser dies `delayMs` after it has begun so many more steps of storage work. */
    async arm(steps: number, delayMs: number) {
      processIds = (await session.send('SystemInfo.getProcessInfo')).processInfo.map(({ id }) => id);
      page.on('console', (message) => message.text() === SIGNAL && --steps === 0 && setTimeout(app.kill, delayMs));
    },

    /** All of this browser's processes at once, so that none can tidy up after another. */
    kill() {
      for (const id of app.killed ? [] : processIds) {
        try {
          process.kill(id, 'SIGKILL');
        } catch {
          // A helper process may have ended by itself.
        }
      }
      app.killed = true;
      return closed;
    },
  };
  return app;
}

/** Resolves once the app would let its tab close without a warning, which is how it says that all is saved. */
export const shownAsSaved = (page: Page) =>
  page.waitForFunction(() => dispatchEvent(new Event('beforeunload', { cancelable: true })), null, { polling: 5 });
