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

test('words, times and a planted silence, across two chunks', async ({ page }) => {
  // Lines follow each other closely, except for six seconds of hiss alone after the fourth.
  const starts = [1, 3.2, 5.5, 7.6, 15.5, 18.1, 20.5, 22.9, 25.1, 27.6, 30, 32.3];
  const clip = test.info().outputPath('talk.mp4');
  const said = spokenClip(
    clip,
    starts.map((at, i) => [at, LINES[i]]),
    { seconds: 40, noise: 60 },
  );
  const cues = await transcribe(page, clip);

  expect(wordErrorRate(textOf(said), textOf(cues))).toBeLessThan(0.15);
  // Whisper may join two lines with a comma, so a caption can hold more than one.
  expect(cues.length).toBeGreaterThan(said.length / 2);
  for (const cue of cues) {
    const lines = said.filter(
      ({ startSec, endSec }) => startSec > cue.startSec - TOLERANCE && endSec < cue.endSec + TOLERANCE,
    );
    expect(Math.abs(cue.startSec - lines[0]?.startSec), cue.text).toBeLessThan(TOLERANCE);
    expect(Math.abs(cue.endSec - lines.at(-1)?.endSec), cue.text).toBeLessThan(TOLERANCE);
    expect(wordErrorRate(textOf(lines), cue.text), cue.text).toBeLessThan(0.5);
  }

  await button(page, 'Silences').click();
  await expect(page.getByTestId('silence-row')).toHaveCount(1);
  const [first, last] = (await page.getByTestId('silence-row').getAttribute('aria-label'))!.match(/\d+/g)!.map(Number);
  expect(Math.abs(first / 24 - said[3].endSec)).toBeLessThan(TOLERANCE);
  expect(Math.abs(last / 24 - said[4].startSec)).toBeLessThan(TOLERANCE);
});

test('speech without a pause loses and doubles no word where chunks meet', async ({ page }) => {
  const clip = test.info().outputPath('breathless.mp4');
  const said = spokenClip(
    clip,
    LINES.map((line) => [null, line]),
    { seconds: 33 },
  );
  const heard = textOf(await transcribe(page, clip));

  expect(wordErrorRate(textOf(said), heard)).toBeLessThan(0.2);
  // The second chunk begins at 24 s, and the first ends at 29 s. "Version" is said before that stretch, "great" after.
  const wordsAcross = (text: string) => wordsIn(text).indexOf('great') - wordsIn(text).indexOf('version');
  expect(wordsAcross(heard)).toBe(wordsAcross(textOf(said)));
});
