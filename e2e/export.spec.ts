import { readFileSync } from 'node:fs';
import Papa from 'papaparse';
import {
  addPin,
  button,
  expect,
  field,
  goToFrame,
  importClip,
  pickFile,
  readPng,
  stampsIn,
  test,
  truth,
} from './support/app';
import { chooseExport, download, saveExport } from './support/exports';
import { redPinIn } from './support/pins';
import { limitStorage, mediaCopied, stored } from './support/stored';
import { choose } from './support/versions';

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

test('acceptance 8: the free tier leads to the Upgrade sheet and still exports a PNG; Pro lasts', async ({ page }) => {
  const upgrade = page.getByRole('dialog', { name: 'Upgrade to Pro' });
  const locks = page.getByRole('img', { name: 'Needs Pro' });
  await importClip(page, 'h264-23976.mp4');
  await goToFrame(page, 12);
  await button(page, 'Export').click();
  await expect(locks).toHaveCount(4);
  for (const format of ['Notes PDF', 'HTML report', 'Markers', 'Loop GIF']) {
    await button(page, format).click();
    await expect(upgrade).toContainText('at no charge');
    await expect(button(page, 'Save')).toBeHidden();
    await page.keyboard.press('Escape');
  }
  expect(stampsIn(readPng((await download(page, 'Save')).bytes))).toEqual([12]);

  await button(page, 'Export').click();
  await button(page, 'Notes PDF').click();
  await button(page, 'Unlock Pro').click();
  await expect(button(page, 'Notes PDF')).toHaveAttribute('aria-pressed', 'true');
  await expect(locks).toHaveCount(0);

  await page.goto('/');
  await page.getByLabel('Settings', { exact: true }).click();
  await expect(page.getByText('Pro is unlocked')).toBeVisible();
});

test('markers follow the embedded timecode or the chosen start, and bad choices are explained', async ({ page }) => {
  await importClip(page, 'timecode-drop.mov', { startFrame: 1001 });
  await goToFrame(page, 1061);
  await addPin(page, 0.5, 0.5, '=SUM(A1), "x"');

  const csv = await saveExport(page, 'Markers', { target: 'Premiere Pro CSV', scope: 'open' });
  expect(csv.name).toBe('timecode-drop_v1_open_markers.csv');
  expect(Papa.parse(csv.bytes.toString()).data[1]).toEqual([
    'Pin 1',
    `'=SUM(A1), "x"`,
    '01:00:00;00',
    '01:00:00;01',
    '00:00:00;01',
  ]);

  await chooseExport(page, 'Markers', { target: 'Avid', start: '00:01:00;00' });
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('timeline start that exists at 29.97 fps');
  await button(page, 'Start at zero').click();
  await expect(field(page, 'Timeline start')).toHaveValue('00:00:00;00');
  expect((await download(page, 'Save')).bytes.toString().split('\t')[1]).toBe('00:00:02;00');

  await chooseExport(page, 'Loop GIF', { range: [1020, 1010] });
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText(/1020.*1010|1010.*1020/);

  await chooseExport(page, 'Notes PDF');
  await page.evaluate(() => (navigator.storage.estimate = async () => ({ quota: 3e6, usage: 0 })));
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('3 MB is free');
});

test('a cancelled export downloads nothing, and the next one works', async ({ page }) => {
  const downloads: string[] = [];
  page.on('download', (file) => downloads.push(file.suggestedFilename()));
  await importClip(page, 'h264-23976.mp4');
  await chooseExport(page, 'Loop GIF');
  // The space check waits, so that the export cannot end before Cancel is pressed.
  await page.evaluate(() => {
    const gate = new Promise((resolve) => addEventListener('open-gate', resolve));
    const estimate = navigator.storage.estimate.bind(navigator.storage);
    navigator.storage.estimate = () => gate.then(estimate);
  });
  await button(page, 'Save').click();
  await expect(page.getByRole('progressbar', { name: 'Exporting' })).toBeVisible();
  await button(page, 'Cancel').click();
  await page.evaluate(() => dispatchEvent(new Event('open-gate')));
  await saveExport(page, 'Loop GIF', { range: [3, 5] });
  expect(downloads).toEqual(['h264-23976_v1_3-5.gif']);
});

test('one CSV covers a playlist, each shot by its own clock, and can be offered over Wi-Fi', async ({ page }) => {
  await page.goto('/');
  await choose(page, 'Files', 'timecode-non-drop.mov', 'variable-rate.mp4');
  await field(page, 'Playlist name').fill('Monday: a/b');
  await button(page, 'Create playlist').click();
  await button(page, 'Next shot').click();
  await expect(button(page, 'Shots')).toHaveText('2/2');
  await goToFrame(page, 60);
  await addPin(page, 0.5, 0.5, 'Varies');
  const byTime = await page.getByTestId('timecode').innerText();
  await button(page, 'Previous shot').click();
  await expect(button(page, 'Shots')).toHaveText('1/2');
  await goToFrame(page, 60);
  await addPin(page, 0.5, 0.5, 'Steady');

  const { name, bytes } = await saveExport(page, 'Markers', { target: 'Premiere Pro CSV', playlist: true });
  expect(name).toBe('Monday a b_markers.csv');
  expect(Papa.parse(bytes.toString(), { header: true, skipEmptyLines: true }).data).toMatchObject([
    { Description: 'Steady', In: '00:01:00:00', Shot: 'timecode-non-drop v1' },
    { Description: 'Varies', In: byTime, Shot: 'variable-rate v1' },
  ]);

  await chooseExport(page, 'HTML report', { playlist: true });
  await expect(page.getByText('2 notes in 2 shots.')).toBeVisible();
  await button(page, 'Offer over Wi-Fi').click();
  await expect(page.getByRole('alert')).toContainText('on offer');
  await button(page, 'Back').click();
  await page.getByLabel('Transfer', { exact: true }).click();
  await expect(button(page, 'Withdraw Monday a b_report.html')).toBeVisible();
});

test('a PDF has no markers, and says what to send instead', async ({ page }) => {
  await pickFile(page, 'boards.pdf');
  await button(page, 'Create project').click();
  await expect(page.getByTestId('frame-number')).toHaveText('1');
  await chooseExport(page, 'Markers');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('Choose Notes PDF or HTML report');
});

test('previews give way to an export', async ({ page }) => {
  await importClip(page, 'h264-23976.mp4');
  await mediaCopied(page);
  await expect(async () => expect((await stored(page)).files.join()).toContain('previews/')).toPass();
  await expect(page.getByRole('progressbar', { name: 'Preparing frames' })).toBeHidden();
  await chooseExport(page, 'PNG');
  await limitStorage(page, 1000);
  const [file] = await Promise.all([page.waitForEvent('download', { timeout: 30_000 }), button(page, 'Save').click()]);
  expect(stampsIn(readPng(readFileSync(await file.path())))).toEqual([0]);
});
