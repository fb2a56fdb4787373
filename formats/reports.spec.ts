import type { Page } from '@playwright/test';
import { spawnSync } from 'node:child_process';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { expect, importClip, readPng, stampsIn, test, truth, type Picture } from '../e2e/support/app';
import { saveExport, type ExportOptions, type Format } from '../e2e/support/exports';
import { AWKWARD, mergeReportNotes, SCRIPTS } from '../e2e/support/reportNotes';
import { stampsDown } from '../e2e/support/reportReaders';

/** These tools go on after damage, and only mention it. */
function run(tool: string, ...args: string[]) {
  const { status, stdout, stderr } = spawnSync(tool, args, { encoding: 'utf8' });
  expect({ status, stderr }, tool).toEqual({ status: 0, stderr: '' });
  return stdout;
}

async function exported(page: Page, format: Format, options?: ExportOptions) {
  const { name, bytes } = await saveExport(page, format, options);
  writeFileSync(test.info().outputPath(name), bytes);
  return test.info().outputPath(name);
}

function pictures(prefix: string) {
  const names = readdirSync(test.info().outputDir).filter((name) => name.startsWith(prefix));
  return names.sort().map((name) => readPng(readFileSync(test.info().outputPath(name))));
}

/** Whether each pixel of a box is dark. */
function inkIn({ width, rgb }: Picture, [left, top, right, bottom]: number[]) {
  const ink: boolean[] = [];
  for (let y = top; y < bottom; y++) for (let x = left; x < right; x++) ink.push(rgb[(y * width + x) * 3 + 2] < 128);
  return ink;
}

test('poppler draws the PDF with its stamps in order, and reads its text in every script', async ({ page }) => {
  await importClip(page, 'timecode-drop.mov', { startFrame: 1001 });
  await mergeReportNotes(page, { fps: 29.97, startFrame: 1001 }, [
    { frame: 1061, text: AWKWARD, pin: [0.5, 0.5] },
    ...SCRIPTS.map((text) => ({ frame: 1011, text })),
    { frame: 1031, text: 'A long note that goes on. '.repeat(76), replies: ['One\n'.repeat(60)] },
  ]);
  const pdf = await exported(page, 'Notes PDF');
  run('pdftoppm', '-png', '-r', '144', pdf, test.info().outputPath('page'));
  const pages = pictures('page');
  expect(stampsDown(pages).map(({ value }) => value)).toEqual([10, 30, 60]);
  expect(run('pdffonts', pdf).trim().split('\n').slice(2)).toEqual(
    Array(3).fill(expect.stringContaining('yes yes yes')),
  );

  const text = run('pdftotext', '-layout', pdf, '-').replace(/[\s\u202a-\u202e]/g, '');
  for (const expected of [...SCRIPTS, AWKWARD, '01:00:00;00']) expect(text).toContain(expected.replace(/\s/g, ''));
  expect(text.match(/Alongnotethatgoeson\./g)).toHaveLength(76);

  // Hidden text proves nothing about ink, so each word that is not Latin must have some where poppler finds it.
  const words = run('pdftotext', '-bbox', '-l', '1', pdf, '-').matchAll(
    /xMin="(.*?)" yMin="(.*?)" xMax="(.*?)" yMax="(.*?)">(.*?)</g,
  );
  const foreign = [...words].filter((word) => /[\u0400-\u1fff\u3000-\uffff]/.test(word[5]));
  expect(foreign.length).toBeGreaterThan(12);
  for (const word of foreign) {
    const ink = inkIn(
      pages[0],
      word.slice(1, 5).map((points) => Math.round(2 * Number(points))),
    );
    expect(ink.filter(Boolean).length / ink.length, word[5]).toBeGreaterThan(0.03);
  }
});

for (const [clip, first, last, seconds] of [
  ['h264-23976.mp4', 5, 52, 2.0],
  ['trimmed.mp4', 0, 11, 0.5],
  ['h264-5994.mp4', 0, 59, 1.0],
] as const) {
  test(`ffmpeg plays the GIF of ${clip} with its stamps in order, for as long as the range`, async ({ page }) => {
    await importClip(page, clip);
    const gif = await exported(page, 'Loop GIF', { range: [first, last] });
    run('ffmpeg', '-v', 'error', '-i', gif, '-fps_mode', 'passthrough', test.info().outputPath('frame%03d.png'));
    const stamps = pictures('frame').flatMap(stampsIn);
    const range = truth.videos[clip].stamps.slice(first, last + 1);
    expect(stamps).toEqual(range.filter((stamp) => stamps.includes(stamp)));
    expect(stamps).toHaveLength(Math.min(range.length, 50 * seconds));
    const delays = run('ffprobe', '-v', 'error', '-show_entries', 'packet=duration', '-of', 'csv=p=0', gif);
    expect(
      delays
        .trim()
        .split('\n')
        .reduce((sum, delay) => sum + Number(delay), 0),
    ).toBe(100 * seconds);
  });
}
