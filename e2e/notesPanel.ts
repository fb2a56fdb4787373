import type { Page } from '@playwright/test';
import { button, expect, field } from './support/app';

export const rows = (page: Page) => page.getByTestId('note-row');
export const row = (page: Page, text: string) => rows(page).filter({ hasText: text });
export const frameNumber = (page: Page) => page.getByTestId('frame-number');

/** Writes a note without a pin on the frame shown. */
export async function addNote(page: Page, text: string) {
  await field(page, 'Note').fill(text);
  await field(page, 'Note').press('Enter');
  await expect(row(page, text)).toBeVisible();
}

export async function chooseForNote(page: Page, text: string, choice: string) {
  await row(page, text)
    .getByRole('button', { name: /^Edit or delete/ })
    .click();
  await button(page, choice).click();
}
