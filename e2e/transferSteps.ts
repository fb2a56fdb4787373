import type { Page } from '@playwright/test';
import { randomBytes } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import { button, expect, fixture } from './support/app';

/** Starts a session from the Transfer tab, which must be in reach. */
export async function startTransfer(page: Page) {
  await page.getByRole('tab', { name: 'Transfer' }).click();
  await button(page, 'Start').click();
  const [url, pin] = await Promise.all(
    ['transfer-address', 'transfer-pin'].map((id) => page.getByTestId(id).innerText()),
  );
  return { url, pin };
}

export async function enterPin(computer: Page, pin: string) {
  await computer.getByLabel('PIN').fill(pin);
  await button(computer, 'Connect').click();
}

export async function connect(computer: Page, { url, pin }: { url: string; pin: string }) {
  await computer.goto(url);
  await enterPin(computer, pin);
  await expect(button(computer, 'Choose files')).toBeVisible();
}

/** A clip that is padded with a box that players skip. */
export function writePadded(path: string, bytes: number) {
  const padding = randomBytes(bytes);
  padding.writeUInt32BE(bytes);
  padding.write('free', 4);
  writeFileSync(path, Buffer.concat([readFileSync(fixture('h264-23976.mp4')), padding]));
}
