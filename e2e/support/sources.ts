import type { Page } from '@playwright/test';
import { readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { button, expect, fixture, stampOnStage } from './app';

export const filesIn = (folder: string) => readdirSync(fixture(folder)).map((name) => join(fixture(folder), name));

/** Opens the Library afresh and picks several files at once. */
export async function pickFiles(page: Page, paths: string[]) {
  await page.goto('/');
  const files = button(page, 'Files');
  await files.or(button(page, 'Import')).first().waitFor();
  if (!(await files.isVisible())) await button(page, 'Import').click();
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), files.click()]);
  await chooser.setFiles(paths);
}

export async function expectShown(page: Page, number: number, stamp = number) {
  await expect(page.getByTestId('frame-number')).toHaveText(String(number));
  await expect.poll(() => stampOnStage(page)).toBe(stamp);
}

/** A second of silence: 16-bit mono at 8 kHz. */
export function writeWav(path: string) {
  const wav = Buffer.alloc(44 + 16_000);
  wav.write('RIFF....WAVEfmt ....................data');
  const words = { 4: wav.length - 8, 16: 16, 20: 0x1_0001, 24: 8000, 28: 16_000, 32: 0x10_0002, 40: 16_000 };
  for (const [offset, value] of Object.entries(words)) wav.writeUInt32LE(value, Number(offset));
  writeFileSync(path, wav);
  return path;
}
