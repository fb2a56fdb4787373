import type { Page } from '@playwright/test';
import { button, expect } from './app';

/** From an empty library, and ends in Review on the sample's annotated frame. */
export async function openSample(page: Page) {
  await page.goto('/');
  await button(page, 'Open the sample').click();
  await expect(page.getByTestId('frame-number')).toHaveText('1036', { timeout: 60_000 });
}
