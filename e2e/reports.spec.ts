import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { readdirSync, writeFileSync } from 'node:fs';
import { pathToFileURL } from 'node:url';
import {
  addPin,
  button,
  colourAt,
  expect,
  field,
  fixture,
  goToFrame,
  importClip,
  readPng,
  stampsIn,
  test,
  truth,
} from './support/app';
import { chooseExport, download, saveExport } from './support/exports';
import { AWKWARD, mergeFile, mergeReportNotes, SCRIPTS } from './support/reportNotes';
import { pixelsLike, readGif, readPdf, stampsDown } from './support/reportReaders';
import { choose } from './support/versions';

const CLIP = { fps: 23.976, startFrame: 1001 };
const [CYAN, ORANGE] = ['#00FFFF', '#FF8000'];
const unspaced = (text: string) => text.replace(/\s/g, '');

async function openReport(app: Page, { name, bytes }: { name: string; bytes: Buffer }) {
  const path = test.info().outputPath(name);
  writeFileSync(path, bytes);
  const page = await app.context().newPage();
  await page.setViewportSize({ width: 390, height: 844 });
  await page.goto(pathToFileURL(path).href);
  return page;
}

const figures = async (report: Page) => {
  const pictures = [];
  for (const figure of await report.locator('figure:visible').all()) {
    await figure.evaluate((element) => element.scrollIntoView({ block: 'center' }));
    pictures.push(readPng(await figure.screenshot()));
  }
  return pictures;
};

test('9. a Notes PDF of open notes lists only those, in frame order, each with its own picture and no ghosts', async ({
  page,
}) => {
  await importClip(page, 'h264-23976.mp4', { startFrame: 1001 });
  await mergeReportNotes(page, CLIP, [
    { frame: 1051, text: 'Fifty', pin: [0.5, 0.5] },
    { frame: 1011, text: 'Ten', box: CYAN, replies: ['On it'] },
    { frame: 1031, text: 'Thirty', label: 3, lastFrame: 1035 },
    { frame: 1010, text: 'Nine', box: ORANGE, status: 'resolved' },
  ]);
  await goToFrame(page, 1011);
  await button(page, 'Onion skin').click();

  const open = await readPdf(page, (await saveExport(page, 'Notes PDF', { scope: 'open' })).bytes);
  expect(stampsDown(open.pictures).map(({ value }) => value)).toEqual([10, 30, 50]);
  expect(open.text).toMatch(
    /1011\s+00:00:00:10.*Red\s+Director\s+Open\s+Ten\s+Animator\s+On it.*Frames 1031–1035.*Thirty.*Fifty/s,
  );
  expect(open.text).not.toMatch(/Nine|Resolved/);
  expect(pixelsLike(open.pictures[0], CYAN)).toBeGreaterThan(1000);
  expect(pixelsLike(open.pictures[0], ORANGE)).toBeLessThan(200);

  // Frame 10's picture has its own box where frame 9's would show through as a ghost.
  const report = await openReport(page, await saveExport(page, 'HTML report', { scope: 'all' }));
  const pictures = await figures(report);
  expect(pictures.flatMap(stampsIn)).toEqual([9, 10, 30, 50]);
  expect(pictures.map((picture) => pixelsLike(picture, ORANGE) > 200)).toEqual([true, false, false, false]);
  expect(pictures.map((picture) => pixelsLike(picture, CYAN) > 200)).toEqual([false, true, false, false]);
});

test('a PDF keeps every script and awkward text, and a long note flows over pages', async ({ page }) => {
  await importClip(page, 'h264-23976.mp4', { startFrame: 1001 });
  const lines = Array.from({ length: 80 }, (_, n) => `Line ${n}.`);
  const texts = [...SCRIPTS, AWKWARD, lines.join('\n')];
  await mergeReportNotes(
    page,
    CLIP,
    texts.map((text) => ({ frame: 1001, text, reviewer: 'A "&" <B>|', status: 'resolved' })),
  );
  const { text, pictures } = await readPdf(page, (await saveExport(page, 'Notes PDF', { scope: 'all' })).bytes);

  for (const expected of [...SCRIPTS, AWKWARD, 'A "&" <B>| Resolved'])
    expect(unspaced(text)).toContain(unspaced(expected));
  expect(text.match(/Line \d+\./g)).toEqual(lines);
  expect(pictures.length).toBeGreaterThan(1);
  expect(text).toContain('continued');
  expect(text).toContain(`${pictures.length} / ${pictures.length}`);
});

test('the HTML report works from disk on a phone, and its response comes back as replies', async ({ page }) => {
  await importClip(page, 'h264-23976.mp4', { startFrame: 1001 });
  await mergeReportNotes(page, CLIP, [
    { frame: 1011, text: AWKWARD, reviewer: 'A "&" <B>|', box: CYAN, pin: [0.3, 0.6] },
    { frame: 1031, text: 'Café sign flickers', label: 3, replies: ['Seen'] },
    { frame: 1031, text: 'x'.repeat(300) },
  ]);
  const report = await openReport(page, await saveExport(page, 'HTML report'));
  const notes = report.locator('.note:visible');
  expect(await notes.first().locator('.text').textContent()).toBe(AWKWARD);
  expect(await report.evaluate(() => document.documentElement.scrollWidth)).toBe(390);
  expect((await new AxeBuilder({ page: report }).analyze()).violations.map(({ id }) => id)).toEqual([]);

  await report.getByRole('switch', { name: 'Drawings' }).uncheck();
  const [clean] = await figures(report);
  expect([stampsIn(clean), pixelsLike(clean, CYAN)]).toEqual([[10], 0]);

  await report.getByRole('checkbox', { name: 'Done: frame 1011, note 1' }).check();
  await notes.nth(1).locator('summary').click();
  await field(report, 'Reply to frame 1031, note 1').fill('Needs a <new> plate');
  await field(report, 'Your name').fill('Compositor');
  await report.reload();
  await expect(report.getByRole('checkbox', { name: 'Done: frame 1011, note 1' })).toBeChecked();
  await expect(report.locator('#progress')).toHaveText('1 of 3 done');

  await report.getByLabel('Status').selectOption('To do');
  await expect(notes).toHaveCount(2);
  await report.getByRole('searchbox').fill('CAFE');
  await expect(notes).toHaveText([/Café sign flickers/]);
  await report.getByLabel('Reviewer').selectOption('A "&" <B>|');
  await expect(report.getByText('No notes match')).toBeVisible();

  const response = await download(report, 'Save response');
  expect(response.name).toMatch(/_response\.json$/);
  await report.reload();
  await report.emulateMedia({ media: 'print' });
  const printed = await readPdf(page, await report.pdf());
  expect(printed.text).toContain('Reply: Needs a <new> plate');
  expect(printed.text).not.toContain('Save response');

  await mergeFile(page, response.bytes);
  const { notes: after, replies } = JSON.parse(
    (await saveExport(page, 'Notes JSON', { scope: 'all' })).bytes.toString(),
  );
  expect(after).toHaveLength(3);
  expect(replies).toHaveLength(3);
  expect(replies).toContainEqual(expect.objectContaining({ noteId: after[0].id, reviewer: 'Compositor' }));
  expect(replies).toContainEqual(
    expect.objectContaining({ noteId: after[1].id, reviewer: 'Compositor', text: 'Needs a <new> plate' }),
  );
});

test('an HTML report shows a resolved note as done, sends no tick for it, and keeps a soft line break', async ({
  page,
}) => {
  await importClip(page, 'h264-23976.mp4', { startFrame: 1001 });
  await mergeReportNotes(page, CLIP, [
    { frame: 1011, text: 'From\va slide', status: 'resolved' },
    { frame: 1011, text: 'Straße sign' },
  ]);
  const report = await openReport(page, await saveExport(page, 'HTML report'));
  expect(await report.locator('.text').first().textContent()).toBe('From\na slide');
  await expect(report.getByRole('checkbox', { name: 'Done: frame 1011, note 1' })).toBeChecked();
  await expect(report.locator('#progress')).toHaveText('1 of 2 done');
  await report.getByRole('searchbox').fill('strasse');
  await report.getByRole('checkbox', { name: 'Done: frame 1011, note 2' }).check();
  const { shots } = JSON.parse((await download(report, 'Save response')).bytes.toString());
  expect(shots[0].items).toHaveLength(1);
});

test('12. a Loop GIF refuses Out before In, and otherwise is the range with its drawings, for as long', async ({
  page,
}) => {
  await importClip(page, 'h264-23976.mp4');
  await mergeReportNotes(page, { ...CLIP, startFrame: 0 }, [{ frame: 12, lastFrame: 13, text: 'Hold', box: CYAN }]);
  await chooseExport(page, 'Loop GIF', { range: [20, 10] });
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog').getByRole('alert')).toContainText(/In 20.*Out 10/);

  const { frames, loops } = await readGif(page, (await saveExport(page, 'Loop GIF', { range: [10, 20] })).bytes);
  expect(loops).toBe(true);
  expect(frames.flatMap(({ picture }) => stampsIn(picture))).toEqual([10, 11, 12, 13, 14, 15, 16, 17, 18, 19, 20]);
  expect(frames.reduce((sum, { duration }) => sum + duration, 0)).toBe(460);
  const drawnOn = frames.flatMap(({ picture }, at) => (pixelsLike(picture, CYAN) > 500 ? [10 + at] : []));
  expect(drawnOn).toEqual([12, 13]);
  truth.patches.forEach((patch, n) => {
    const shown = colourAt(frames[5].picture, (n + 0.5) / 5, 0.92);
    expect(Math.max(...shown.map((level, channel) => Math.abs(level - patch[channel])))).toBeLessThan(8);
  });
});

for (const clip of ['portrait.mov', 'anamorphic.mp4']) {
  test(`${clip} is upright and unsqueezed in the PDF, the HTML report and the GIF`, async ({ page }) => {
    const [width, height] = truth.videos[clip].displaySize;
    await importClip(page, clip);
    await mergeReportNotes(page, { fps: 24, startFrame: 0 }, [{ frame: 7, text: 'Here', box: CYAN }]);
    const pdf = await readPdf(page, (await saveExport(page, 'Notes PDF')).bytes);
    const [html] = await figures(await openReport(page, await saveExport(page, 'HTML report')));
    const [{ picture: gif }] = (await readGif(page, (await saveExport(page, 'Loop GIF', { range: [7, 7] })).bytes))
      .frames;
    const [png] = stampsDown([readPng((await saveExport(page, 'PNG')).bytes)]);

    expect(gif.width).toBe(Math.min(640, width));
    for (const picture of [html, gif]) {
      expect(picture.width / picture.height).toBeCloseTo(width / height, 1);
      expect(pixelsLike({ width: 1, height: 1, rgb: Uint8Array.from(colourAt(picture, 0.55, 0.6)) }, CYAN)).toBe(1);
    }
    for (const [stamp] of [pdf.pictures, [html], [gif]].map(stampsDown)) {
      expect(stamp.value).toBe(7);
      expect(Math.abs(stamp.width / stamp.height / (png.width / png.height) - 1)).toBeLessThan(0.1);
    }
  });
}

test('one report covers a playlist of a PDF and a video, and pages have no timecode', async ({ page }) => {
  await page.goto('/');
  await choose(page, 'Files', 'boards.pdf', 'h264-23976.mp4');
  await field(page, 'Playlist name').fill('月曜 <dailies>');
  await button(page, 'Create playlist').click();
  await expect(button(page, 'Shots')).toHaveText('1/2');
  await goToFrame(page, 3);
  await addPin(page, 0.5, 0.7, 'Board');
  await button(page, 'Next shot').click();
  await expect(button(page, 'Shots')).toHaveText('2/2');
  await goToFrame(page, 48);
  await addPin(page, 0.5, 0.7, 'Shot');

  const pdf = await readPdf(page, (await saveExport(page, 'Notes PDF', { playlist: true })).bytes);
  expect(pdf).toMatchObject({ title: '月曜 <dailies>', bookmarks: ['boards v1', 'h264-23976 v1'] });
  expect(stampsDown(pdf.pictures).map(({ value }) => value)).toEqual([3, 48]);
  expect(pdf.text).toMatch(/Page\s+3\s.*Board.*Frame\s+48\s.*Shot/s);
  expect(pdf.text.match(/\d\d:\d\d:\d\d:\d\d/g)).toEqual(['00:00:02:00']);

  const report = await openReport(page, await saveExport(page, 'HTML report', { playlist: true }));
  await expect(report.getByRole('heading')).toContainText(['月曜 <dailies>', 'boards v1', 'Page 3', 'Frame 48']);
  expect((await figures(report)).flatMap(stampsIn)).toEqual([3, 48]);
});

test('a missing frame of a sequence keeps its note and its place, and the app says so', async ({ page }) => {
  const stills = readdirSync(fixture('sequence-gap')).map((name) => `sequence-gap/${name}`);
  await page.goto('/');
  await choose(page, 'Files', ...stills);
  await field(page, 'Start frame').fill('1001');
  await button(page, 'Create project').click();
  await mergeReportNotes(page, { fps: 24, startFrame: 1001 }, [
    { frame: 1004, text: 'Not rendered' },
    { frame: 1006, text: 'After the gap' },
  ]);
  const warning = page.getByText('1 picture could not be read');
  const [{ bytes }] = await Promise.all([saveExport(page, 'Notes PDF'), warning.waitFor()]);
  const { text, pictures } = await readPdf(page, bytes);
  expect(text).toMatch(/1004.*Not rendered.*1006.*After the gap/s);
  expect(stampsDown(pictures).map(({ value }) => value)).toEqual([1006]);
});
