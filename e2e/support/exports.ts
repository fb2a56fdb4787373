import type { Page } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { button, expect, field } from './app';

export type Format = 'PNG' | 'Notes JSON' | 'Notes PDF' | 'HTML report' | 'Markers' | 'Loop GIF';

export interface ExportOptions {
  scope?: 'all' | 'open';
  /** For a PNG. */
  drawings?: boolean;
  /** For markers: the target's name, and the timeline's start. */
  target?: string;
  start?: string;
  playlist?: boolean;
  /** For a GIF: In and Out as frame numbers. */
  range?: [number, number];
}

/** From Review, or with the Export sheet open: chooses a format and its options, and unlocks Pro if it must. */
export async function chooseExport(page: Page, format: Format, options: ExportOptions = {}) {
  const { scope, drawings, target, start, playlist, range } = options;
  if (!(await button(page, 'Offer over Wi-Fi').isVisible())) await button(page, 'Export').click();
  const locked = await button(page, format).evaluate((row) => !!row.querySelector('[aria-label="Needs Pro"]'));
  await button(page, format).click();
  if (locked) await button(page, 'Unlock Pro').click();
  await expect(button(page, format)).toHaveAttribute('aria-pressed', 'true');

  const choose = (name: string) => button(page, name).last().click();
  if (target) await choose(target);
  if (start) await field(page, 'Timeline start').fill(start);
  if (scope) await choose(scope === 'open' ? 'Open only' : 'All notes');
  if (drawings !== undefined) await choose(drawings ? 'With drawings' : 'Without drawings');
  if (playlist) await choose('Whole playlist');
  if (range) {
    await field(page, 'In frame').fill(String(range[0]));
    await field(page, 'Out frame').fill(String(range[1]));
  }
}

/** Presses a button and returns the file that it downloads. */
export async function download(page: Page, buttonName: string) {
  const [file] = await Promise.all([page.waitForEvent('download', { timeout: 0 }), button(page, buttonName).click()]);
  const path = await file.path();
  return { name: file.suggestedFilename(), path, bytes: readFileSync(path) };
}

/** Exports through the screen, and ends back in Review. `path` has no extension. */
export async function saveExport(page: Page, format: Format, options: ExportOptions = {}) {
  await chooseExport(page, format, options);
  const file = await download(page, 'Save');
  await expect(page.getByRole('dialog', { name: 'Export' })).toBeHidden();
  return file;
}
