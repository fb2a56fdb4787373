import type { Page } from '@playwright/test';
import { readdirSync } from 'node:fs';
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
