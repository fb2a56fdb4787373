import type { Page } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { PNG } from 'pngjs';
import { exportNotes } from './notesFiles';
import {
  addPin,
  button,
  colourAt,
  expect,
  field,
  importClip,
  pickFile,
  readPng,
  stagePicture,
  stampsIn,
  test,
} from './support/app';
import { countRenders, dragMouse, handsOn, INK, inkIn, pictureSpots } from './support/ink';

/** 960 × 320. */
const CLIP = 'wide.mp4';

const expectShown = (page: Page, marks: string) =>
  expect(page.getByRole('img', { name: /^Picture/ })).toHaveAttribute(
    'aria-label',
    marks ? `Picture, ${marks}` : 'Picture',
  );

async function step(page: Page, name: 'Next frame' | 'Previous frame', to: number) {
  await button(page, name).click();
  await expect(page.getByTestId('frame-number')).toHaveText(String(to));
}

async function capture(page: Page) {
  const [file] = await Promise.all([page.waitForEvent('download'), button(page, 'Capture PNG').click()]);
  return readPng(readFileSync(await file.path()));
}

async function chooseInk(page: Page, name: string) {
  await button(page, 'Colour and width').click();
  await button(page, name).click();
}

/** The middle of the ink on the stage, as fractions of the picture, is within two points of (x, y). */
function expectInkAt(page: Page, x01: number, y01: number, colour = INK.red) {
  return expect(async () => {
    const stage = (await page.getByTestId('stage').boundingBox())!;
    const [x, y] = (await pictureSpots(page))(x01, y01);
    const { left, right, top, bottom } = inkIn(await stagePicture(page), colour);
    expect(Math.hypot(stage.x + (left + right) / 2 - x, stage.y + (top + bottom) / 2 - y)).toBeLessThan(2);
  }).toPass({ timeout: 15_000 });
}

test('drawings do not drift: on a 3:1 picture, through a resize, a zoom and a capture', async ({ page }) => {
  await importClip(page, CLIP);
  const at = await pictureSpots(page);
  const { stroke } = await handsOn(page);
  await button(page, 'Pen').click();
  await chooseInk(page, 'Marker');
  await stroke([at(0.6, 0.6), at(0.7, 0.6), at(0.8, 0.6)], 0.9);
  await expectInkAt(page, 0.7, 0.6);

  // Drawn at a closer zoom, about the middle of the picture.
  await chooseInk(page, 'Blue');
  const zoom = async () => parseInt(await page.getByTestId('zoom-level').innerText());
  const fitted = await zoom();
  await page.mouse.move(...at(0.5, 0.5));
  await page.mouse.wheel(0, -300);
  await expect.poll(async () => (await zoom()) / fitted).toBeCloseTo(2, 1);
  await stroke([at(0.1, 0.7), at(0.2, 0.7), at(0.3, 0.7)], 0.15);
  await page.keyboard.press('f');

  await page.setViewportSize({ width: 390, height: 844 });
  await expectInkAt(page, 0.7, 0.6);
  await page.setViewportSize({ width: 1194, height: 834 });
  await expectInkAt(page, 0.35, 0.6, INK.blue);

  const picture = await capture(page);
  const [firm, light] = [inkIn(picture), inkIn(picture, INK.blue)];
  for (const [{ left, right, top, bottom }, x] of [
    [firm, 0.7],
    [light, 0.35],
  ] as const)
    expect(Math.hypot((left + right) / 2 - x * 960, (top + bottom) / 2 - 0.6 * 320)).toBeLessThan(2);
  expect(firm.bottom - firm.top).toBeGreaterThan(2.5 * (light.bottom - light.top));
});

test('no drawing is lost: not by stepping and closing at once, nor by a failing disk', async ({ page, context }) => {
  await importClip(page, CLIP);
  const at = await pictureSpots(page);
  const { penDown, penMove, penUp, stroke } = await handsOn(page);
  await button(page, 'Pen').click();

  const repairDisk = await page.evaluateHandle(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('The disk is full.', 'QuotaExceededError');
    };
    return () => void (IDBObjectStore.prototype.put = put);
  });
  const warning = page.getByText('Not saved', { exact: true });
  await stroke([at(0.2, 0.6), at(0.4, 0.6)]);
  await step(page, 'Next frame', 1);
  await expect(warning).toBeVisible();
  await button(page, 'Retry').evaluate((retry: HTMLElement, repair) => (repair(), retry.click()), repairDisk);
  await expect(warning).toBeHidden();
  // The picture moves back a display frame after the warning has gone.
  await expect.poll(async () => (await pictureSpots(page))(0, 0)).toEqual(at(0, 0));

  // The step comes even before the pen has lifted.
  await penDown(at(0.6, 0.6));
  await penMove(at(0.8, 0.6));
  await page.keyboard.press('ArrowRight');
  await penUp(at(0.8, 0.6));
  await expect(page.getByTestId('frame-number')).toHaveText('2');
  await expectShown(page, '');
  await page.close();

  const again = await context.newPage();
  await again.goto('/');
  await again.getByTestId('project-card').click();
  await expect(again.getByTestId('frame-number')).toHaveText(/\d/);
  await again.keyboard.press('Home');
  await expectInkAt(again, 0.3, 0.6);
  await step(again, 'Next frame', 1);
  await expectInkAt(again, 0.7, 0.6);
});

test.describe('with a hand on the screen', () => {
  test.use({ hasTouch: true });

  test('a palm leaves no mark and loses no stroke; a stroke renders nothing; two fingers undo', async ({ page }) => {
    await page.addInitScript(countRenders);
    await importClip(page, CLIP);
    const at = await pictureSpots(page);
    const { touch, stroke, tapWith, penDown, penMove, penUp } = await handsOn(page);
    await button(page, 'Pen').tap();

    await touch('touchStart', [at(0.8, 0.2)]);
    await touch('touchMove', [at(0.85, 0.25)]);
    await stroke([at(0.2, 0.5), at(0.4, 0.5)]);
    await touch('touchMove', [at(0.7, 0.3)]);
    await stroke([at(0.2, 0.7), at(0.4, 0.7)]);
    await touch('touchCancel');
    await expectShown(page, '2 drawings');
    await expectInkAt(page, 0.3, 0.6);

    await expect(page.getByRole('progressbar', { name: 'Preparing frames' })).toHaveCount(0);
    await penDown(at(0.3, 0.5));
    await touch('touchStart', [at(0.8, 0.2)]);
    const renders = await page.evaluate(() => window.renders);
    for (let i = 1; i <= 10; i++) await penMove(at(0.3 + i / 50, 0.5));
    expect(renders).toBeGreaterThan(0);
    expect((await page.evaluate(() => window.renders)) - renders).toBe(0);
    await expectInkAt(page, 0.35, 0.6);
    await touch('touchEnd');
    const bar = (await page.getByTestId('scrub-bar').boundingBox())!;
    await tapWith([[bar.x + bar.width / 2, bar.y + bar.height / 2]]);
    await penUp(at(0.5, 0.5));
    await expectShown(page, '3 drawings');

    await tapWith([at(0.6, 0.3)]);
    await tapWith([at(0.6, 0.3), at(0.7, 0.3)]);
    await expectShown(page, '2 drawings');
    await button(page, 'Redo').tap();
    await expectShown(page, '3 drawings');

    await button(page, 'Back').tap();
    await page.getByRole('tab', { name: 'Settings' }).tap();
    await button(page, 'Fingers always draw').tap();
    await page.getByRole('tab', { name: 'Library' }).tap();
    await page.getByTestId('project-card').tap();
    await expectShown(page, '3 drawings');
    await tapWith([at(0.6, 0.3)]);
    await expectShown(page, '4 drawings');
  });
});

test('shapes and labels are drawn, moved, erased and undone, and go with the note being written', async ({ page }) => {
  await importClip(page, CLIP);
  const at = await pictureSpots(page);
  await button(page, 'Box').click();
  await dragMouse(page, at(0.1, 0.5), at(0.3, 0.8));
  await button(page, 'Select').click();
  await dragMouse(page, at(0.2, 0.5), at(0.4, 0.4));
  await page.mouse.click(...at(0.9, 0.2));
  await expectInkAt(page, 0.4, 0.55);

  await chooseInk(page, 'Purple');
  await chooseInk(page, 'Bold');
  await button(page, 'Text').click();
  await page.mouse.click(...at(0.6, 0.5));
  await field(page, 'Label text').pressSequentially('遅い dab');
  await page.keyboard.press('Enter');
  await expectShown(page, '2 drawings, “遅い dab”');
  const words = inkIn(await capture(page), INK.purple);
  expect(words.left / 960).toBeCloseTo(0.6, 1);
  expect(words.right - words.left).toBeGreaterThan(150);

  await button(page, 'Eraser').click();
  await dragMouse(page, at(0.2, 0.6), at(0.9, 0.6));
  await expectShown(page, '');
  await step(page, 'Next frame', 1);
  await page.keyboard.press('Control+z');
  await expectShown(page, '2 drawings, “遅い dab”');
  await page.keyboard.press('Control+z');
  await expectShown(page, '1 drawing');
  await button(page, 'Select').click();
  await page.mouse.click(...at(0.3, 0.55));
  await page.keyboard.press('Delete');
  await expectShown(page, '');
  expect(inkIn(await stagePicture(page)).count).toBe(0);

  await field(page, 'Note').fill('Lower');
  await button(page, 'Arrow').click();
  await dragMouse(page, at(0.5, 0.4), at(0.5, 0.8));
  await button(page, 'Done').click();
  await dragMouse(page, at(0.7, 0.4), at(0.7, 0.8));
  await expectShown(page, '2 drawings');
  await page.getByRole('button', { name: /^Edit or delete/ }).click();
  await button(page, 'Delete note').click();
  await expectShown(page, '1 drawing');
  await expectInkAt(page, 0.7, 0.6, INK.purple);
});

test('an arc takes a point a tap, and the laser points during playback and leaves nothing', async ({ page }) => {
  await importClip(page, CLIP);
  const at = await pictureSpots(page);
  await button(page, 'Laser').click();
  await button(page, 'Loop').click();
  await button(page, 'Play').click();
  const glow = async () => inkIn(await stagePicture(page), [0xff, 0x2d, 0x3a]).count;
  await page.mouse.move(...at(0.3, 0.6));
  await page.mouse.down();
  await page.mouse.move(...at(0.6, 0.6), { steps: 4 });
  await expect.poll(glow).toBeGreaterThan(50);
  await page.mouse.up();
  await expect.poll(glow).toBe(0);
  await button(page, 'Pause').click();
  await expect(button(page, 'Undo')).toBeDisabled();

  await page.keyboard.press('Home');
  await expect(page.getByTestId('frame-number')).toHaveText('0');
  await button(page, 'Arc').click();
  for (const x of [0.2, 0.4, 0.7, 0.9]) await page.mouse.click(...at(x, 0.6));
  await expect(page.getByTestId('frame-number')).toHaveText('4');
  await button(page, 'Remove point').click();
  await expect(page.getByTestId('frame-number')).toHaveText('3');
  await dragMouse(page, at(0.7, 0.6), at(0.8, 0.6));
  await expectInkAt(page, 0.5, 0.6);

  await button(page, 'New arc').click();
  await expectShown(page, '');
  await step(page, 'Previous frame', 2);
  await page.mouse.click(...at(0.5, 0.8));
  await expect(page.getByTestId('frame-number')).toHaveText('3');
  await step(page, 'Previous frame', 2);
  await expectShown(page, '2 arcs');
  const { left, right } = inkIn(await capture(page));
  expect((left + right) / 2 / 960).toBeCloseTo(0.5, 2);
});

test('a pasted image loses its metadata, and can be resized and faded; the frame can be copied', async ({
  page,
  context,
}) => {
  await importClip(page, CLIP);
  const at = await pictureSpots(page);
  const pasteFile = (bytes: Buffer) =>
    page.evaluate(
      (data) => {
        const clipboardData = new DataTransfer();
        clipboardData.items.add(new File([new Uint8Array(data)], 'image.png', { type: 'image/png' }));
        document.body.dispatchEvent(new ClipboardEvent('paste', { clipboardData, bubbles: true }));
      },
      [...bytes],
    );
  const square = new PNG({ width: 64, height: 64 });
  square.data.fill(Buffer.from([...INK.blue, 255]));
  const png = PNG.sync.write(square);

  await page.keyboard.press('Control+v');
  await expect(page.getByText('The clipboard holds no image')).toBeVisible();
  await pasteFile(Buffer.from('Not a picture'));
  await expect(page.getByText('cannot be read')).toBeVisible();
  await pasteFile(Buffer.from(png).fill(0x7f, 16, 24));
  await expect(page.getByText('over 100 megapixels')).toBeVisible();

  await pasteFile(Buffer.concat([png, Buffer.from('Taken at home')]));
  await expectShown(page, '1 drawing');
  const stored = await page.evaluate(async () => {
    const texts = async (folder: FileSystemDirectoryHandle): Promise<string[]> => {
      const found: string[] = [];
      for await (const entry of folder.values())
        if (entry.kind === 'directory') found.push(...(await texts(entry)));
        else if (entry.name.endsWith('.png')) found.push(await (await entry.getFile()).text());
      return found;
    };
    return texts(await navigator.storage.getDirectory());
  });
  expect(stored).toEqual([expect.not.stringContaining('Taken at home')]);

  // 160 pixels square in the middle; its lower right corner goes to the picture's lower edge.
  await dragMouse(page, at(560 / 960, 0.75), at(0.9, 1));
  expect(inkIn(await capture(page), INK.blue)).toMatchObject({ left: 400, top: 80, right: 640, bottom: 320 });

  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const copied = async (message: string) => {
    await expect(page.getByText(message)).toBeVisible();
    const bytes = await page.evaluate(async () => {
      const [item] = await navigator.clipboard.read();
      return (await new Response(await item.getType('image/png')).bytes()).join();
    });
    return readPng(Uint8Array.from(bytes.split(','), Number));
  };
  await button(page, 'More').click();
  await button(page, 'Copy frame without drawings').click();
  const clean = await copied('Frame 0 copied without drawings.');
  expect([stampsIn(clean), inkIn(clean, INK.blue).count]).toEqual([[0], 0]);

  await page.getByRole('slider', { name: 'Opacity' }).click();
  const opacity = Number(await page.getByRole('slider', { name: 'Opacity' }).getAttribute('aria-valuenow')) / 100;
  expect(opacity).toBeLessThan(0.7);
  await page.keyboard.press('Control+c');
  const faded = colourAt(await copied('Frame 0 copied.'), 0.6, 0.6);
  colourAt(clean, 0.6, 0.6).forEach((under, i) =>
    expect(Math.abs(faded[i] - under - (INK.blue[i] - under) * opacity)).toBeLessThan(3),
  );

  await addPin(page, 0.1, 0.55, 'Match this');
  await page.keyboard.press('Control+v');
  await expectShown(page, 'marked 1, 2 drawings');
  await button(page, 'Paste').click();
  await expectShown(page, 'marked 1, 3 drawings');
});

test('drawings land true when mirrored or compared, hold over a range, and have ghosts on the stage alone', async ({
  page,
}) => {
  await importClip(page, CLIP);
  const at = await pictureSpots(page);
  const stage = (await page.getByTestId('stage').boundingBox())!;
  await button(page, 'Box').click();
  await chooseInk(page, 'Bold');
  await chooseInk(page, 'Blue');
  await button(page, 'Mirror').click();
  await field(page, 'Note').fill('Hold');
  await dragMouse(page, at(0.1, 0.5), at(0.3, 0.7));
  await expectInkAt(page, 0.2, 0.6, INK.blue);
  await button(page, 'Mirror').click();
  await expectInkAt(page, 0.8, 0.6, INK.blue);
  await step(page, 'Next frame', 1);
  await button(page, 'Extend to frame 1').click();
  await button(page, 'Done').click();
  await expectInkAt(page, 0.8, 0.6, INK.blue);

  // Side by side, A's picture is the left half of the stage. A drag on B draws nothing.
  await step(page, 'Next frame', 2);
  await chooseInk(page, 'Purple');
  await button(page, 'Compare').click();
  await button(page, 'Side by side').click();
  await expect.poll(async () => stampsIn(await stagePicture(page))).toEqual([2, 2]);
  const shared = (await page.getByTestId('stage').boundingBox())!;
  const y = shared.y + shared.height / 2;
  for (const x of [0.125, 0.625])
    await dragMouse(page, [shared.x + x * shared.width - 20, y - 20], [shared.x + x * shared.width + 20, y + 20]);
  await expectShown(page, '1 drawing');
  await button(page, 'Compare').click();
  await page.keyboard.press('f');

  const edge = async () => {
    const [x, y] = at(0.9, 0.6);
    return colourAt(await stagePicture(page), (x - stage.x) / stage.width, (y - stage.y) / stage.height);
  };
  await button(page, 'Onion skin').click();
  const picture = await capture(page);
  const { left, right } = inkIn(picture, INK.purple);
  expect((left + right) / 2 / 960).toBeCloseTo(0.25, 1);
  const bare = colourAt(picture, 0.9, 0.6);
  expect(bare).toEqual(colourAt(picture, 0.92, 0.6));
  // The past is tinted red, at half strength.
  await expect
    .poll(async () => (await edge()).every((level, i) => Math.abs(level - (bare[i] + INK.red[i]) / 2) < 12))
    .toBe(true);

  // Each sighting is taken as the frame number changes, so it shows what that frame is played with.
  await button(page, 'Onion skin').click();
  await page.keyboard.press('Home');
  await expect(page.getByTestId('frame-number')).toHaveText('0');
  const sightings = await page.evaluateHandle(() => {
    const readout = document.querySelector('[data-testid=frame-number]')!;
    const seen: Record<string, number> = {};
    new MutationObserver(() => {
      const canvases = [...document.querySelectorAll<HTMLCanvasElement>('[data-testid=stage-drawings] canvas')];
      seen[readout.textContent] = canvases.length;
    }).observe(readout, { characterData: true, childList: true, subtree: true });
    return seen;
  });
  await button(page, 'Play').click();
  await expect(page.getByTestId('frame-number')).toHaveText('23');
  for (const [frame, canvases] of Object.entries(await sightings.jsonValue()))
    expect(canvases, frame).toBe(Number(frame) <= 2 ? 1 : 0);
});

test('a PDF page takes drawings too, and keeps them to itself', async ({ page }) => {
  await pickFile(page, 'boards.pdf');
  await button(page, 'Create project').click();
  await expect(page.getByTestId('frame-number')).toHaveText('1');
  const at = await pictureSpots(page);
  await button(page, 'Arrow').click();
  await dragMouse(page, at(0.4, 0.6), at(0.6, 0.6));
  const picture = await capture(page);
  const { left, right, top, bottom } = inkIn(picture);
  expect((left + right) / 2 / picture.width).toBeCloseTo(0.5, 2);
  expect((top + bottom) / 2 / picture.height).toBeCloseTo(0.6, 2);
  await page.keyboard.press('ArrowRight');
  await expectShown(page, '');
});

test('a label’s key takes the ink back from white, and its field keeps clear of the label', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 844 });
  await importClip(page, 'cut-v1.mp4');
  await button(page, 'Colour and width').click();
  await button(page, 'White').click();
  await expect(button(page, 'White')).toBeHidden();
  await page.keyboard.press('1');
  await button(page, 'Text').click();
  const [x, y] = (await pictureSpots(page))(0.1, 0.05);
  await page.mouse.click(x, y);
  await field(page, 'Label text').fill('Lift');
  expect((await field(page, 'Label text').boundingBox())!.y).toBeGreaterThan(y + 40);
  await field(page, 'Label text').press('Enter');
  expect((await exportNotes(page)).annotations).toMatchObject([{ text: 'Lift', color: '#F2555A' }]);
});
