import type { Page } from '@playwright/test';
import { unzipSync } from 'fflate';
import { readFileSync, writeFileSync } from 'node:fs';
import {
  addPin,
  button,
  expect,
  field,
  fixture,
  goToFrame,
  importClip,
  pickFile,
  stagePicture,
  stampOnStage,
  test,
} from './support/app';
import { limitStorage, mediaCopied } from './support/stored';
import { writePadded } from './transferSteps';

const cards = (page: Page) => page.getByTestId('project-card');

async function save(page: Page, kind: string, path: string) {
  await button(page, kind).click();
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Save').click()]);
  await download.saveAs(path);
  await expect(page.getByRole('dialog')).toBeHidden();
}

async function restore(page: Page, path: string) {
  await pickFile(page, path);
  await button(page, 'Restore').click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('a project and a whole library move to another device, and overwrite nothing', async ({
  page,
  browser,
  baseURL,
}, info) => {
  const [backup, bare, damaged] = ['backup.zip', 'bare.ZIP', 'damaged.zip'].map((name) => info.outputPath(name));
  await importClip(page, 'h264-23976.mp4');
  await goToFrame(page, 30);
  await addPin(page, 0.7, 0.6, 'Ease out 手');
  await button(page, 'Arrow').click();
  await page.getByTestId('stage').dragTo(page.getByTestId('stage'), { targetPosition: { x: 600, y: 300 }, steps: 4 });
  await button(page, 'Select').click();
  const before = await stagePicture(page);
  await button(page, 'Back').click();
  await page.getByRole('button', { name: /^Options for/ }).click();
  await button(page, 'Archive').click();
  await save(page, 'Without media', bare);
  await importClip(page, 'vp9.webm');
  await button(page, 'Back').click();
  await expect(page.getByRole('progressbar')).toBeHidden();
  await button(page, 'Back up').click();
  await save(page, 'With media', backup);

  const other = await (await browser.newContext({ baseURL, viewport: page.viewportSize() })).newPage();
  const bytes = readFileSync(backup);
  bytes[bytes.length >> 1] ^= 1;
  writeFileSync(damaged, bytes);
  await pickFile(other, damaged);
  await button(other, 'Restore').click();
  await expect(other.getByText(/^Cannot restore “damaged.zip”.* is damaged/)).toBeVisible();
  await other.reload();
  await expect(other.getByText('Import media to start')).toBeVisible();

  await restore(other, backup);
  await expect(cards(other)).toHaveCount(2);
  await restore(other, bare);
  await other.reload();
  await expect(cards(other)).toHaveCount(3);
  await cards(other).filter({ hasText: 'h264-23976' }).filter({ hasNotText: 'restored' }).click();
  await expect(other.getByTestId('note-row')).toContainText('Ease out 手');
  await expect.poll(async () => Buffer.compare((await stagePicture(other)).rgb, before.rgb)).toBe(0);

  await button(other, 'Back').click();
  await cards(other).filter({ hasText: '(restored)' }).click();
  await expect(other.getByTestId('note-row')).toContainText('Ease out 手');
  const [chooser] = await Promise.all([
    other.waitForEvent('filechooser'),
    other
      .getByRole('button', { name: /^Relink/ })
      .first()
      .click(),
  ]);
  await chooser.setFiles(fixture('h264-23976.mp4'));
  await expect.poll(() => stampOnStage(other)).toBe(30);
  await other.context().close();
});

const mediaIn = (path: string) =>
  Buffer.from(Object.entries(unzipSync(readFileSync(path))).find(([name]) => name.endsWith('/media.mp4'))![1]);

test('a library is backed up though there is no room for a copy of it', async ({ page }, info) => {
  const [clip, backup] = ['big.mp4', 'backup.zip'].map((name) => info.outputPath(name));
  writePadded(clip, 20e6);
  await importClip(page, clip);
  await addPin(page, 0.5, 0.5, 'Keep me');
  await mediaCopied(page);
  await button(page, 'Back').click();
  await button(page, 'New playlist').click();
  await field(page, 'Playlist name').fill('Monday');
  for (const name of ['big', 'Create playlist']) await button(page, name).click();
  await expect(button(page, 'Playlist Monday')).toBeVisible();
  await limitStorage(page, 5e6);
  await button(page, 'Back up').click();
  await save(page, 'With media', backup);
  await expect(page.getByText('The download reads from the Library')).toBeVisible();
  expect(mediaIn(backup).equals(readFileSync(clip))).toBe(true);

  await limitStorage(page, 1e9);
  await restore(page, backup);
  await expect(button(page, 'Playlist Monday')).toHaveCount(2);
  await cards(page).filter({ hasText: '(restored)' }).click();
  await expect(page.getByTestId('note-row')).toContainText('Keep me');
  await expect.poll(() => stampOnStage(page)).toBe(0);
});
