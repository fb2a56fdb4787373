import { execFileSync } from 'node:child_process';
import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { serveApp } from '../launcher/server.mjs';
import { saveExport } from './support/exports';
import { addPin, button, expect, fixture, goToFrame, stampOnStage, test } from './support/app';

const buildServiceWorker = (dist: string) =>
  execFileSync(process.execPath, [resolve(__dirname, '../scripts/buildServiceWorker.mjs'), dist]);

test.use({ serviceWorkers: 'allow' });

test('a whole review stays at its own address, goes on with no launcher, and takes an update', async ({
  page,
  context,
}, info) => {
  const dist = info.outputPath('dist');
  cpSync(process.env.APP_DIST ?? resolve(__dirname, '../dist'), dist, { recursive: true });
  buildServiceWorker(dist);
  let launcher = await serveApp(dist, 0);
  const { address } = launcher;
  const origins = new Set<string>();
  context.on('request', (request) => origins.add(new URL(request.url()).origin));
  page.on('websocket', (socket) => origins.add(socket.url()));

  async function create(name: string) {
    if (await button(page, 'Import').isVisible()) await button(page, 'Import').click();
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, 'Files').click()]);
    await chooser.setFiles(fixture(name));
    await button(page, 'Create project').click();
    await expect(page.getByTestId('frame-number')).toBeVisible();
  }

  await page.goto(address);
  await page.evaluate(() => navigator.serviceWorker.ready);
  const { manifest, errors } = await (await context.newCDPSession(page)).send('Page.getAppManifest');
  expect([manifest.display, errors]).toEqual(['kStandalone', []]);
  await launcher.close();

  await page.goto(address);
  expect(await page.evaluate(() => crossOriginIsolated)).toBe(true);
  await create('boards.pdf');
  await expect.poll(() => stampOnStage(page)).not.toBeNull();
  await button(page, 'Back').click();
  await create('h264-23976.mp4');
  await goToFrame(page, 40);
  await addPin(page, 0.7, 0.7, 'Written with no launcher');
  await button(page, 'Compare').click();
  await button(page, 'Compare').click();
  for (const format of ['Notes PDF', 'HTML report', 'Markers']) await saveExport(page, format);

  const index = join(dist, 'index.html');
  writeFileSync(index, readFileSync(index, 'utf8').replace('<html', '<html data-build="next"'));
  buildServiceWorker(dist);
  launcher = await serveApp(dist, Number(new URL(address).port));
  await page.reload();
  await button(page, 'Restart').click();
  await expect(page.locator('html')).toHaveAttribute('data-build', 'next');
  await expect(page.getByTestId('note-row')).toContainText('Written with no launcher');
  await expect.poll(() => stampOnStage(page)).toBe(40);
  await launcher.close();
  expect([...origins].filter((origin) => origin !== 'null')).toEqual([address]);
});
