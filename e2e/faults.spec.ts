import type { Page } from '@playwright/test';
import { readFileSync, truncateSync, writeFileSync } from 'node:fs';
import { exportNotes, fileNote, merge, notesFile } from './notesFiles';
import {
  addPin,
  button,
  expect,
  fixture,
  goToFrame,
  importClip,
  stagePicture,
  stampOnStage,
  test,
} from './support/app';
import { dragMouse, inkIn, pictureSpots } from './support/ink';
import { mediaCopied, recordStored, stored } from './support/stored';
import { choose } from './support/versions';

const CLIP = 'h264-23976.mp4';

const alert = (page: Page, text: string) => page.getByRole('alert').filter({ hasText: text });
const previews = async (page: Page) => (await stored(page)).files.filter((path) => path.startsWith('previews/'));

async function prepared(page: Page) {
  await expect(async () => expect(await previews(page)).not.toEqual([])).toPass();
  await expect(page.getByRole('progressbar', { name: 'Preparing frames' })).toBeHidden();
}

/** Replaces the stored file of that name, or with null removes it. */
async function spoil(page: Page, name: string, content: string | null) {
  const path = (await stored(page)).files.find((file) => file.endsWith(`/${name}`))!;
  await page.evaluate(
    async ([path, name, content]) => {
      let folder = await navigator.storage.getDirectory();
      for (const step of path!.split('/').slice(0, -1)) folder = await folder.getDirectoryHandle(step);
      if (content === null) return folder.removeEntry(name!);
      const writable = await (await folder.getFileHandle(name!)).createWritable();
      await writable.write(content);
      await writable.close();
    },
    [path, name, content],
  );
}

test('on a full disk previews give way, then a merge says that it is not saved, and is once there is room', async ({
  page,
  context,
  appAddress,
}, info) => {
  const session = await context.newCDPSession(page);
  const { origin } = new URL(appAddress);
  await session.send('Storage.overrideQuotaForOrigin', { origin, quotaSize: 3e6 });
  // As on a real disk that is full, where the browser still reports ten gigabytes.
  await page.addInitScript(() => (navigator.storage.estimate = async () => ({ quota: 1e10, usage: 0 })));
  await importClip(page, 'cut-v1.mp4');
  await prepared(page);

  const long = Array.from({ length: 900 }, (_, n) => fileNote(`n${n}`, n % 50, `Keep me ${n} ${'手'.repeat(1900)}`));
  await merge(page, notesFile(long, { assetName: 'cut-v1.mp4', fps: 24 }));
  await expect(alert(page, 'The merged notes are not saved yet')).toBeVisible();
  await button(page, 'Retry').click();
  await expect(alert(page, 'The storage is full')).toBeVisible();
  await expect(async () => expect(await previews(page)).toEqual([])).toPass();
  await goToFrame(page, 20);
  await expect.poll(() => stampOnStage(page)).toBe(20);
  // The way out that "Not saved" names.
  expect((await exportNotes(page)).notes).toHaveLength(long.length);

  await session.send('Storage.overrideQuotaForOrigin', { origin });
  await recordStored(page, 'Keep me 899');
  await expect(button(page, 'Retry')).toBeHidden();

  const huge = info.outputPath('huge.json');
  writeFileSync(huge, '');
  truncateSync(huge, 257e6);
  await choose(page, 'Merge notes', huge);
  await expect(alert(page, 'It is larger than 256 MB')).toBeVisible();
});

test('where the media is gone or its files are damaged, the notes show, and relinking brings it back', async ({
  page,
}) => {
  await importClip(page, CLIP);
  await addPin(page, 0.5, 0.5, 'Keep me');
  await recordStored(page, 'Keep me');
  for (const [name, content, message] of [
    ['media.mp4', null, 'The media is missing'],
    ['frames.bin', 'nonsense', 'The frame table of this clip is damaged'],
  ] as const) {
    await mediaCopied(page);
    await spoil(page, name, content);
    await page.reload();
    await expect(page.getByText(message)).toBeVisible();
    await expect(page.getByTestId('note-row')).toContainText('Keep me');
    await choose(page, 'Relink media', CLIP);
    await expect.poll(() => stampOnStage(page)).toBe(0);
  }
});

test('playback goes on past frames that the decoder refuses, and names them', async ({ page }, info) => {
  const bytes = readFileSync(fixture(CLIP));
  const [start, end] = [bytes.indexOf('mdat'), bytes.lastIndexOf('moov')];
  const damaged = info.outputPath('damaged.mp4');
  writeFileSync(
    damaged,
    bytes.fill(0xff, Math.round(start + (end - start) * 0.45), Math.round(start + (end - start) * 0.5)),
  );
  await importClip(page, damaged);
  const seen = await page.evaluateHandle(() => {
    const frames = new Set<string>();
    const text = (id: string) => document.querySelector(`[data-testid="${id}"]`)!.textContent!;
    const look = () => text('stage').includes('This frame cannot be decoded') && frames.add(text('frame-number'));
    new MutationObserver(look).observe(document.body, { subtree: true, childList: true, characterData: true });
    return frames;
  });
  await button(page, 'Play').click();
  await expect(page.getByTestId('frame-number')).toHaveText('119');
  await expect.poll(() => stampOnStage(page)).toBe(119);

  const refused = await seen.evaluate((frames) => [...frames]);
  expect(refused.length).toBeGreaterThan(1);
  await goToFrame(page, refused[refused.length >> 1]);
  await expect(alert(page, 'This frame cannot be decoded')).toBeVisible();
  await goToFrame(page, 5);
  await expect.poll(() => stampOnStage(page)).toBe(5);
});

test('the picture, the drawings and the pins come back after the browser has lost its canvases', async ({ page }) => {
  await importClip(page, CLIP);
  await button(page, 'Box').click();
  const at = await pictureSpots(page);
  await dragMouse(page, at(0.6, 0.5), at(0.8, 0.7));
  await addPin(page, 0.3, 0.6, 'Here');
  await button(page, 'Select').click();
  const look = async () => ({ stamp: await stampOnStage(page), ink: inkIn(await stagePicture(page)) });
  const before = await look();

  // Without a GPU no canvas is ever lost, so this does to them what the browser would.
  const canvases = page.getByTestId('stage').locator('canvas');
  await canvases.evaluateAll((all: HTMLCanvasElement[]) =>
    all.forEach((canvas) => {
      canvas.getContext('2d')!.reset();
      canvas.dispatchEvent(new Event('contextlost', { cancelable: true }));
    }),
  );
  expect(await look()).toMatchObject({ stamp: null, ink: { count: 0 } });
  await canvases.evaluateAll((all) => all.forEach((canvas) => canvas.dispatchEvent(new Event('contextrestored'))));
  await expect.poll(look).toEqual({ ...before, stamp: 0 });
});
