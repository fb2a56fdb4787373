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
