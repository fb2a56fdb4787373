import type { Page } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { addPin, button, expect, goToFrame, importClip, readPng, stampsIn, test, truth } from './support/app';
import { redPinIn } from './support/pins';

async function download(page: Page, buttonName: string) {
  const [file] = await Promise.all([page.waitForEvent('download'), button(page, buttonName).click()]);
  return { name: file.suggestedFilename(), bytes: readFileSync(await file.path()) };
}

for (const clip of ['portrait.mov', 'anamorphic.mp4']) {
  test(`a capture of ${clip} is the frame shown, upright and at full size, with or without its pin`, async ({
    page,
  }) => {
    const [width, height] = truth.videos[clip].displaySize;
    await importClip(page, clip, { startFrame: 1001 });
    await goToFrame(page, 1038);
    await addPin(page, 0.45, 0.6, 'Here');
    const stage = (await page.getByTestId('stage').boundingBox())!;
    const fit = Math.min(stage.width / width, stage.height / height);
    await button(page, 'Zoom in').click();

    const capture = await download(page, 'Capture PNG');
    const picture = readPng(capture.bytes);
    expect(capture.name).toMatch(/_1038\.png$/);
    expect(picture).toMatchObject({ width, height });
    expect(stampsIn(picture)).toEqual([37]);
    const pin = redPinIn(picture)!;
    expect(Math.abs(pin.x - (width / 2 - (0.05 * stage.width) / fit))).toBeLessThan(2);
    expect(Math.abs(pin.y - (height / 2 + (0.1 * stage.height) / fit))).toBeLessThan(2);

    await button(page, 'Export').click();
    await button(page, 'PNG').click();
    await button(page, 'Without drawings').click();
    const clean = readPng((await download(page, 'Save')).bytes);
    expect(stampsIn(clean)).toEqual([37]);
    expect(redPinIn(clean)).toBeNull();
  });
}

test('Notes JSON says when there are no notes, and gives awkward text back unchanged, in frame order', async ({
  page,
}) => {
  await importClip(page, 'timecode-drop.mov', { startFrame: 1001 });
  await button(page, 'Export').click();
  await button(page, 'Notes JSON').click();
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('no notes to export');
  await page.keyboard.press('Escape');

  const awkward = '"Quoted" & <b>|\\ \u0007 絵コンテ ملاحظة 🎬';
  await goToFrame(page, 1061);
  await addPin(page, 0.5, 0.5, awkward);
  await goToFrame(page, 1011);
  await addPin(page, 0.25, 0.5, 'Earlier');
  await button(page, 'Export').click();
  await button(page, 'Notes JSON').click();
  const { name, bytes } = await download(page, 'Save');

  expect(name).toMatch(/_notes\.json$/);
  const file = JSON.parse(bytes.toString());
  expect(file).toMatchObject({
    schema: 1,
    assetName: 'timecode-drop.mov',
    fps: 29.97,
    startFrame: 1001,
    dropFrame: true,
    frameCount: 120,
    notes: [
      { frame: 1011, pinNumber: 1, text: 'Earlier' },
      { frame: 1061, pinNumber: 1, text: awkward, timecode: '01:00:00;00' },
    ],
  });
  expect(file.annotations).toMatchObject([
    { type: 'pin', noteId: file.notes[0].id, frame: 1011 },
    { type: 'pin', noteId: file.notes[1].id, points: [{ x: expect.closeTo(0.5), y: expect.closeTo(0.5) }] },
  ]);
});
