// Takes the pictures in docs/images from the sample project. Run `npm run build` first.
import { chromium, expect } from '@playwright/test';
import { join } from 'node:path';
import { serveApp } from '../launcher/server.mjs';
import { installedBrowser } from './browser.mjs';
import { ROOT } from './run.mjs';

/** Nothing announces that the full picture has replaced its preview. */
const SHARPEN_MS = 4000;

const server = await serveApp(join(ROOT, 'dist'), 0, () => '127.0.0.1');
const browser = await chromium.launch({ executablePath: installedBrowser() });
const page = await browser.newPage({ viewport: { width: 1194, height: 800 }, serviceWorkers: 'block' });
const button = (name) => page.getByRole('button', { name, exact: true });

async function photograph(name) {
  await page.mouse.move(500, 20);
  await expect(page.getByRole('progressbar')).toHaveCount(0, { timeout: 120_000 });
  await page.waitForTimeout(SHARPEN_MS);
  await page.screenshot({ path: join(ROOT, 'docs/images', name) });
}

await page.goto(server.address);
await button('Open the sample').click();
await button('Carry notes forward').click({ timeout: 60_000 });
await button('Confirm carry').waitFor({ timeout: 120_000 });
await photograph('carry.jpg');
await button('Close').click();
await button('Not now').click();
await photograph('review.png');
await button('Compare').click();
for (let step = 0; step < 5; step++) await button('Next frame').click();
await photograph('compare.jpg');

await browser.close();
await server.close();
