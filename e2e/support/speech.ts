import type { Page } from '@playwright/test';
import { button, expect } from './app';

export const captionRows = (page: Page) => page.getByTestId('caption-row');

/** With the list of models on screen. */
export async function chooseModelFile(page: Page, file: string | Buffer) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, 'Choose model file').click()]);
  await chooser.setFiles(typeof file === 'string' ? file : { name: 'model.bin', mimeType: '', buffer: file });
}

/** Opens Captions, and gives it a model. */
export async function openCaptions(page: Page, model: string | Buffer) {
  await button(page, 'Captions').click();
  await chooseModelFile(page, model);
  await expect(button(page, 'Transcribe')).toBeVisible({ timeout: 60_000 });
}

export async function captionAction(page: Page, name: string) {
  await button(page, 'Caption actions').click();
  await button(page, name).click();
}

/** Reads SRT or WebVTT. */
export function cuesIn(bytes: Buffer) {
  const seconds = (time: string) =>
    time
      .replace(',', '.')
      .split(':')
      .reduce((sum, part) => sum * 60 + Number(part), 0);
  return [...bytes.toString().matchAll(/^(\S+) --> (\S+)\n((?:.+\n)+)/gm)].map(([, start, end, text]) => ({
    startSec: seconds(start),
    endSec: seconds(end),
    text: text.trim().replace(/\n/g, ' '),
  }));
}

/** What Whisper says of spoken.mp4: two segments that abut, and run through its silences. */
const SEGMENTS = [
  { t0: 0, t1: 7000, text: ' The camera should move to the left. Please make the light a little warmer.' },
  { t0: 7000, t1: 12000, text: ' I like the color of the sky. We need more time for the music.' },
];

/** Takes the place of Whisper's worker. Each run reads `engine.answer` afresh; with null it never answers. */
export async function standIn(page: Page) {
  const engine = { answer: { result: { language: 'en', segments: SEGMENTS } } as object | null };
  await page.context().route('**/whisper/worker.js', (route) =>
    route.fulfill({
      headers: { 'Content-Type': 'text/javascript', 'Cross-Origin-Embedder-Policy': 'require-corp' },
      body: `onmessage = ({ data }) => {
        const answer = data.method === 'transcribeData' ? ${JSON.stringify(engine.answer)} : { result: { id: 1 } };
        if (answer) postMessage({ type: 'response', ...answer });
      };`,
    }),
  );
  return engine;
}
