import type { Page } from '@playwright/test';
import { button, expect, importClip, test } from '../e2e/support/app';
import { download } from '../e2e/support/exports';
import { spokenClip } from '../e2e/support/media/spokenClip.mjs';
import { cuesIn, openCaptions } from '../e2e/support/speech';
import { smallModel } from './support/model.mjs';
import { LINES } from './support/script';
import { wordErrorRate, wordsIn } from './support/words';

/** In seconds. */
const TOLERANCE = 0.2;

async function transcribe(page: Page, clip: string) {
  await importClip(page, clip);
  await openCaptions(page, await smallModel());
  await button(page, 'Transcribe').click();
  await expect(button(page, 'Cancel transcription')).toBeVisible();
  await expect(button(page, 'Cancel transcription')).toBeHidden({ timeout: 0 });
  await button(page, 'Caption actions').click();
  await expect(page.getByRole('heading', { name: 'Captions in English' })).toBeVisible();
  const cues = cuesIn((await download(page, 'Export SRT')).bytes);
  console.log(cues.map(({ startSec, endSec, text }) => `${startSec}–${endSec} ${text}`).join('\n'));
  return cues;
}

const textOf = (spans: { text: string }[]) => spans.map(({ text }) => text).join(' ');

test('words, times and a planted silence, across two chunks', async ({ page }, { outputPath }) => {
  // Lines follow each other closely, except for six seconds of hiss alone after the fourth.
  const starts = [1, 3.2, 5.5, 7.6, 15.5, 17.9, 20.3, 22.6, 24.8, 27.2, 29.6, 31.9];
  const clip = outputPath('talk.mp4');
  const said = spokenClip(
    clip,
    starts.map((at, i) => [at, LINES[i]]),
    { seconds: 40, noise: 60 },
  );
  const cues = await transcribe(page, clip);

  expect(wordErrorRate(textOf(said), textOf(cues))).toBeLessThan(0.15);
  expect(cues).toHaveLength(said.length);
  said.forEach(({ startSec, endSec }, i) => {
    expect(Math.abs(cues[i].startSec - startSec), `start of line ${i + 1}`).toBeLessThan(TOLERANCE);
    expect(Math.abs(cues[i].endSec - endSec), `end of line ${i + 1}`).toBeLessThan(TOLERANCE);
  });

  await button(page, 'Silences').click();
  await expect(page.getByTestId('silence-row')).toHaveCount(1);
  const [first, last] = (await page.getByTestId('silence-row').getAttribute('aria-label'))!.match(/\d+/g)!.map(Number);
  expect(Math.abs(first / 24 - said[3].endSec)).toBeLessThan(TOLERANCE);
  expect(Math.abs(last / 24 - said[4].startSec)).toBeLessThan(TOLERANCE);
});

test('speech without a pause loses and doubles no word where chunks meet', async ({ page }, { outputPath }) => {
  const clip = outputPath('breathless.mp4');
  const said = spokenClip(
    clip,
    LINES.map((line) => [null, line]),
    { seconds: 33 },
  );
  const heard = textOf(await transcribe(page, clip));

  expect(wordErrorRate(textOf(said), heard)).toBeLessThan(0.2);
  expect(Math.abs(wordsIn(heard).length - wordsIn(textOf(said)).length)).toBeLessThanOrEqual(2);
  // The first chunk ends at 29 s, and the second begins at 24 s.
  const atSeam = wordsIn(textOf(said.filter(({ startSec, endSec }) => endSec > 24 && startSec < 29)));
  const words = wordsIn(heard);
  const stretches = words.map((_, first) => words.slice(first, first + atSeam.length).join(' '));
  expect(Math.min(...stretches.map((stretch) => wordErrorRate(atSeam.join(' '), stretch)))).toBeLessThan(0.12);
});
