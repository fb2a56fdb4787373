import type { Page } from '@playwright/test';
import { PNG } from 'pngjs';
import { button, expect } from './support/app';
import { saveExport } from './support/exports';

/** With the fields that schema 1 requires, and no others. */
export const fileNote = (id: string, frame: number, text: string, fields = {}) => ({
  id,
  projectId: 'elsewhere',
  assetId: 'elsewhere',
  frame,
  pinNumber: null,
  label: 0,
  text,
  status: 'open',
  reviewer: 'Director',
  createdAt: '2027-01-01T09:00:00Z',
  resolvedAt: null,
  source: 'manual',
  ...fields,
});

/** An annotation that holds a square of pure green, over the middle of the picture. */
export function fileImage(id: string, frame: number, fields = {}) {
  const square = new PNG({ width: 8, height: 8 });
  square.data.fill(Buffer.from([0, 255, 0, 255]));
  const imageUri = `data:image/png;base64,${PNG.sync.write(square).toString('base64')}`;
  const points = [0.4, 0.6].map((at) => ({ x: at, y: at }));
  return { id, frame, type: 'image', color: '#FFFFFF', opacity: 1, points, imageUri, ...fields };
}

export const notesFile = (notes: object[], fields = {}) => ({
  schema: 1,
  assetName: 'h264-23976.mp4',
  fps: 23.976,
  startFrame: 0,
  notes,
  annotations: [],
  ...fields,
});

/** Picks these files, given by name, through Merge notes. */
export async function pickToMerge(page: Page, files: Record<string, object | string>) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, 'Merge notes').click()]);
  await chooser.setFiles(
    Object.entries(files).map(([name, content]) => ({
      name,
      mimeType: 'application/json',
      buffer: Buffer.from(typeof content === 'string' ? content : JSON.stringify(content)),
    })),
  );
}

export async function confirmMerge(page: Page) {
  await button(page, 'Confirm merge').click();
  await expect(button(page, 'Confirm merge')).toBeHidden();
}

export async function merge(page: Page, file: object) {
  await pickToMerge(page, { 'notes.json': file });
  await confirmMerge(page);
}

export async function exportNotes(page: Page) {
  return JSON.parse((await saveExport(page, 'Notes JSON')).bytes.toString());
}

/** Spread over the frames in no order, with texts of several lengths. */
export function manyNotes(count: number, frames: number, prefix = 'Note') {
  return Array.from({ length: count }, (_, n) =>
    fileNote(`${prefix}${n}`, (n * 37) % frames, `${prefix} ${n}. ${'The spacing jumps here. '.repeat(n % 5)}`, {
      label: n % 5,
    }),
  );
}
