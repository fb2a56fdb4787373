import type { Page } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { pathToFileURL } from 'node:url';
import { PageLink } from '../../src/platform/hiddenPage/pageLink';
import type { Calls } from '../../src/platform/remote/remote';
import { fixture } from './fixtures';

export const addressOf = (name: string) =>
  pathToFileURL(resolve(__dirname, `../../assets/generated/${name}.html`)).href;

export function readable(name: string) {
  const bytes = readFileSync(fixture(name));
  return { size: bytes.length, read: async (start: number, end: number) => bytes.subarray(start, end) };
}

/** Joins a browser page to the app's own end of the channel, as the phone's WebView would. */
export async function startPage<T extends Calls<T>>(page: Page, address: string) {
  const link = new PageLink<T>(() => {});
  await page.exposeFunction('toApp', (text: string) => link.receive(text));
  await page.addInitScript('window.ReactNativeWebView = { postMessage: (text) => toApp(text) }');
  // A script sent to a page that has ended goes nowhere.
  const reportLoad = () => link.loaded((script) => void page.evaluate(script).catch(() => {}));
  const load = async () => {
    await page.goto(address);
    reportLoad();
  };
  return { link, load, reportLoad, lend: (name: string) => link.lend(readable(name)) };
}
