import { test as base, expect, type Page } from '@playwright/test';
import { resolve } from 'node:path';
import { serveApp } from '../../launcher/server.mjs';
import { fixture } from './fixtures';
import { readPng, stampsIn, type Picture } from './pictures';

export { expect };
export * from './fixtures';
export * from './pictures';

/** Each test has an empty library, and fails if any of its pages throws. */
export const test = base.extend<object, { appAddress: string }>({
  appAddress: [
    async ({}, provide) => {
      const server = await serveApp(process.env.APP_DIST ?? resolve(__dirname, '../../dist'), 0, () => '127.0.0.1');
      await provide(server.address);
      await server.close();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ appAddress }, provide) => provide(appAddress),
  context: async ({ context }, provide) => {
    const errors: string[] = [];
    context.on('weberror', (event) => errors.push(event.error().stack || event.error().message));
    await provide(context);
    expect(errors, 'uncaught errors in the page').toEqual([]);
  },
});

export const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

/** Opens the Library afresh and picks a file in it. */
export async function pickFile(page: Page, name: string) {
  await page.goto('/');
  const files = button(page, 'Files');
  await files.or(button(page, 'Import')).first().waitFor();
  if (!(await files.isVisible())) await button(page, 'Import').click();
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), files.click()]);
  await chooser.setFiles(fixture(name));
}

/** Imports a fixture, and ends in Review with its first frame on the stage. */
export async function importClip(
  page: Page,
  name: string,
  timing: { startFrame?: number; rate?: string | number } = {},
) {
  await pickFile(page, name);
  if (timing.rate !== undefined) await field(page, 'Frame rate').fill(String(timing.rate));
  if (timing.startFrame !== undefined) await field(page, 'Start frame').fill(String(timing.startFrame));
  await button(page, 'Create project').click();
  await expect(page.getByTestId('frame-number')).toHaveText(String(timing.startFrame ?? 0));
}

/** Types a frame number or timecode. A number is awaited in the readout; for other text, the caller checks. */
export async function goToFrame(page: Page, target: string | number) {
  await button(page, 'Go to frame').click();
  await field(page, 'Frame or timecode').fill(String(target));
  await field(page, 'Frame or timecode').press('Enter');
  if (/^\d+$/.test(String(target))) {
    await expect(field(page, 'Frame or timecode')).toBeHidden();
    await expect(page.getByTestId('frame-number')).toHaveText(String(target));
  }
}

/** The stage as the screen shows it, all layers together. */
export async function stagePicture(page: Page): Promise<Picture> {
  return readPng(await page.getByTestId('stage').screenshot());
}

/** The number stamped in the picture on the stage; null when there is none. */
export async function stampOnStage(page: Page): Promise<number | null> {
  return stampsIn(await stagePicture(page))[0] ?? null;
}

/** Places a pin at fractions of the stage's width and height, and saves its note. */
export async function addPin(page: Page, x01: number, y01: number, text: string) {
  await button(page, 'Pin').click();
  const stage = page.getByTestId('stage');
  const { width, height } = (await stage.boundingBox())!;
  await stage.click({ position: { x: x01 * width, y: y01 * height } });
  await expect(field(page, 'Note')).toBeFocused();
  await field(page, 'Note').fill(text);
  await field(page, 'Note').press('Enter');
  await expect(field(page, 'Note')).toHaveValue('');
}
