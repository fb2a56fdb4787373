import type { Page } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { pressForEachFrame, takeSightings, watchStage } from './stageWatch';
import {
  button,
  colourAt,
  expect,
  goToFrame,
  importClip,
  pickFile,
  readPng,
  stagePicture,
  stampBoxIn,
  stampOnStage,
  stampsIn,
  test,
  truth,
} from './support/app';

/** Longer clips are stepped this far from each end, unless EVERY_FRAME is set. */
const STEP_LIMIT = process.env.EVERY_FRAME ? Infinity : 130;
const count = (length: number, first: number, step: number) => Array.from({ length }, (_, i) => first + i * step);
const shownNumber = async (page: Page) => Number(await page.getByTestId('frame-number').textContent());
const prepared = (page: Page) =>
  expect(page.getByRole('progressbar', { name: 'Preparing frames' })).toBeHidden({ timeout: 60_000 });

function worstPatchError(colourOf: (x01: number) => number[]) {
  return Math.max(
    ...truth.patches.flatMap((patch, i) =>
      colourOf((i + 0.5) / 5).map((level, channel) => Math.abs(level - patch[channel])),
    ),
  );
}

/** The stamp is three quarters of the picture wide, centred, and one cell from its top. */
async function stageColourError(page: Page, [width, height]: number[]) {
  const stage = await stagePicture(page);
  const box = stampBoxIn(stage);
  const cell = 2 * Math.round(width / 48);
  const scale = box.width / (18 * cell);
  const y = (box.top + (0.92 * height - cell) * scale) / stage.height;
  return worstPatchError((x01) =>
    colourAt(stage, (box.left + box.width / 2 + (x01 - 0.5) * width * scale) / stage.width, y),
  );
}

for (const [name, { stamps, frameCount, displaySize }] of Object.entries(truth.videos)) {
  test(`${name} shows the right picture by every route`, async ({ page }) => {
    test.slow();
    await page.goto('/');
    const hevc = { codec: name.includes('10bit') ? 'hvc1.2.4.L93.B0' : 'hvc1.1.6.L93.B0' };
    if (
      name.startsWith('hevc') &&
      !(await page.evaluate((config) => VideoDecoder.isConfigSupported(config), hevc)).supported
    ) {
      await pickFile(page, name);
      await expect(page.getByText(/Cannot decode this file.*HEVC/)).toBeVisible();
      return;
    }
    await importClip(page, name);
    expect(await stampOnStage(page)).toBe(stamps[0]);
    await watchStage(page);
    const expectSeen = async (indices?: number[]) => {
      const seen = await takeSightings(page);
      const numbers = indices ?? seen.map(({ number }) => number);
      expect(seen).toEqual(numbers.map((number) => ({ number, stamp: stamps[number] })));
    };
    const last = frameCount - 1;
    const steps = Math.min(last, STEP_LIMIT);

    await test.step('jump', async () => {
      for (const index of [last, Math.floor(last * 0.4), 0]) await goToFrame(page, index);
      await expectSeen(last ? [last, Math.floor(last * 0.4), 0] : []);
    });
    await test.step('step, then step back from the end', async () => {
      await pressForEachFrame(page, 'ArrowRight', steps);
      await expectSeen(count(steps, 1, 1));
      await page.keyboard.press('End');
      await expect(page.getByTestId('frame-number')).toHaveText(String(last));
      await page.keyboard.press('ArrowRight');
      await expectSeen(steps < last ? [last] : []);
      await pressForEachFrame(page, 'ArrowLeft', steps);
      await expectSeen(count(steps, last - 1, -1));
    });
    if (last > 0) {
      await test.step('play and pause', async () => {
        await page.keyboard.press('Home');
        await expect(page.getByTestId('frame-number')).toHaveText('0');
        await page.keyboard.press('Space');
        await expect.poll(() => shownNumber(page), { intervals: [20] }).toBeGreaterThan(2);
        await page.keyboard.press('k');
        expect(await stampOnStage(page)).toBe(stamps[await shownNumber(page)]);
        await expectSeen();
      });
      await test.step('scrub', async () => {
        if (frameCount <= 600) await prepared(page);
        const bar = (await page.getByTestId('scrub-bar').boundingBox())!;
        await page.mouse.move(bar.x + bar.width * 0.9, bar.y + bar.height / 2);
        await page.mouse.down();
        await page.mouse.move(bar.x + bar.width * 0.3, bar.y + bar.height / 2, { steps: 12 });
        await page.mouse.up();
        await expect.poll(async () => Math.abs((await shownNumber(page)) / frameCount - 0.3)).toBeLessThan(0.05);
        await expectSeen();
      });
    }
    await test.step('rest and capture', async () => {
      const index = Math.min(last, 10);
      await goToFrame(page, index);
      await expect.poll(() => stageColourError(page, displaySize)).toBeLessThanOrEqual(3);
      const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Capture PNG').click()]);
      const capture = readPng(readFileSync(await download.path()));
      expect([capture.width, capture.height]).toEqual(displaySize);
      expect(stampsIn(capture)).toEqual([stamps[index]]);
      expect(worstPatchError((x01) => colourAt(capture, x01, 0.92))).toBeLessThanOrEqual(3);
    });
  });
}

test('embedded timecode keeps its own drop-frame flag', async ({ page }) => {
  for (const [name, timecode] of [
    ['timecode-drop.mov', '01:00:00;00'],
    ['timecode-non-drop.mov', '00:01:00:00'],
  ]) {
    await importClip(page, name);
    await goToFrame(page, 60);
    await expect(page.getByTestId('timecode')).toHaveText(timecode);
  }
});

test('previews that vanish lose nothing', async ({ page }) => {
  await importClip(page, 'h264-23976.mp4');
  await prepared(page);
  await page.evaluate(async () => {
    const remove = async (folder: FileSystemDirectoryHandle): Promise<boolean> => {
      for await (const [name, entry] of folder.entries()) {
        if (name === 'previews') return folder.removeEntry(name, { recursive: true }).then(() => true);
        if (entry.kind === 'directory' && (await remove(entry))) return true;
      }
      return false;
    };
    if (!(await remove(await navigator.storage.getDirectory()))) throw new Error('No previews were stored.');
  });
  await goToFrame(page, 100);
  expect(await stampOnStage(page)).toBe(100);
});
