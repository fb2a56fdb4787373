import type { Page } from '@playwright/test';
import { button, expect, field, fixture } from './app';

/** Presses a button that opens the picker, and chooses these fixtures, or this folder. */
export async function choose(page: Page, buttonName: string | RegExp, ...names: string[]) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName, exact: true }).click();
  await (await chooser).setFiles(names.map((name) => fixture(name)));
}

/** From Review, adds a fixture as a version, and ends on it with its first frame on the stage. */
export async function addVersion(
  page: Page,
  name: string,
  timing: { startFrame?: number; rate?: string | number } = {},
) {
  const before = await button(page, 'Versions').innerText();
  if (!(await button(page, 'Add version').isVisible())) await button(page, 'Versions').click();
  await choose(page, 'Add version', name);
  if (timing.rate !== undefined) await field(page, 'Frame rate').fill(String(timing.rate));
  if (timing.startFrame !== undefined) await field(page, 'Start frame').fill(String(timing.startFrame));
  await button(page, 'Add to project').click();
  await expect(button(page, 'Add to project')).toBeHidden();
  await expect(button(page, 'Versions')).not.toHaveText(before);
  await expect(page.getByTestId('frame-number')).toHaveText(/\d/);
}

/** By the name that the version menu shows, such as "v1". */
export async function switchVersion(page: Page, name: string) {
  await button(page, 'Versions').click();
  await button(page, name).click();
  await expect(button(page, 'Versions')).toHaveText(name);
  await expect(page.getByTestId('frame-number')).toHaveText(/\d/);
}
