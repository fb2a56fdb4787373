import type { Page } from '@playwright/test';
import { writeFileSync } from 'node:fs';
import { button, expect, importClip, test, truth } from '../e2e/support/app';
import { saveExport } from '../e2e/support/exports';
import { readTimeline, runInBlender } from './readers';

const AWKWARD = "2 \"late\" & R&D; <b> | ''' \\n {x}\nM2 second\u0007 line 絵コンテ ملاحظة 🎬";
const CLEANED = AWKWARD.replace('\u0007', '');
const FLAT = CLEANED.replace('\n', ' ');
const LONG = '絵'.repeat(2000);

/** Index 10 has two notes, 48 starts a range of 8, and the last frame has a resolved note. */
async function reviewWithNotes(page: Page, clip: string, startFrame: number, fps: number) {
  const last = truth.videos[clip].frameCount - 1;
  await importClip(page, clip, { startFrame });
  const notes = [
    { index: 48, text: LONG, label: 3, lastFrame: startFrame + 55 },
    { index: 10, text: AWKWARD, label: 0, reviewer: 'A "&" <B>' },
    { index: 10, text: 'Second', label: 1 },
    { index: last, text: 'End', label: 4, status: 'resolved', resolvedAt: '2026-01-02T00:00:00Z' },
  ].map(({ index, ...note }, position) => ({
    ...{ id: `note-${position}`, projectId: 'p', assetId: 'a', frame: startFrame + index, pinNumber: null },
    ...{ status: 'open', reviewer: '', createdAt: `2026-01-01T00:00:0${position}Z`, resolvedAt: null },
    ...{ source: 'manual', ...note },
  }));
  const file = { schema: 1, assetName: clip, fps, startFrame, notes, annotations: [] };
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, 'Merge notes').click()]);
  await chooser.setFiles({
    name: 'notes.json',
    mimeType: 'application/json',
    buffer: Buffer.from(JSON.stringify(file)),
  });
  await button(page, 'Confirm merge').click();
  await expect(page.getByTestId('note-row').first()).toBeVisible();
  return last;
}

async function markerFile(page: Page, target: string, start?: string) {
  const { name, bytes } = await saveExport(page, 'Markers', { target, start });
  const path = test.info().outputPath(name);
  writeFileSync(path, bytes);
  return path;
}

const CLIPS = [
  { clip: 'h264-23976.mp4', startFrame: 0, fps: 24000 / 1001, start: '01:00:00:00', count: 86400, dropFrame: false },
  // Its own timecode is 00:59:58;00, so the markers lie on both sides of the hour.
  { clip: 'timecode-drop.mov', startFrame: 1001, fps: 30000 / 1001, count: 107892 - 60, dropFrame: true },
];

for (const { clip, startFrame, fps, start, count, dropFrame } of CLIPS) {
  test(`other tools read the markers of ${clip}`, async ({ page }) => {
    const last = await reviewWithNotes(page, clip, startFrame, fps);
    const rate = expect.closeTo(fps, 9);

    await test.step('OpenTimelineIO reads its own format', async () => {
      expect(readTimeline(await markerFile(page, 'OpenTimelineIO', start))).toMatchObject({
        start: count,
        length: last + 1,
        markers: [
          { frame: 10, length: 1, rate, color: 'RED', name: 'Note (A "&" <B>)', comment: CLEANED },
          { frame: 10, length: 1, color: 'YELLOW', comment: 'Second' },
          { frame: 48, length: 8, color: 'BLUE', comment: LONG },
          { frame: last, length: 1, color: 'PURPLE', name: 'Note (resolved)' },
        ],
      });
    });

    await test.step('and the XML for Premiere', async () => {
      const markers = [
        { frame: 10, rate, name: 'Note (A "&" <B>)', comment: CLEANED },
        { frame: 10, comment: 'Second' },
        { frame: 48, length: 8, comment: LONG },
        { frame: last, comment: 'End' },
      ];
      expect(readTimeline(await markerFile(page, 'Premiere Pro XML', start))).toMatchObject({
        start: count,
        length: last + 1,
        markers,
        clips: [{ markers }],
      });
    });

    await test.step('and the EDL for Resolve', async () => {
      const both = `Note (A "&" <B>): ${FLAT.replace('|', '¦')} / Note: Second`;
      expect(readTimeline(await markerFile(page, 'DaVinci Resolve'), fps).clips).toMatchObject([
        { frame: count + 10, length: 1, comments: [`${both} |C:ResolveColorRed |M:Note |D:1`] },
        { frame: count + 48, length: 1, comments: [`Note: ${LONG} |C:ResolveColorBlue |M:Note |D:8`] },
        { frame: count + last, length: 1, comments: ['Note (resolved): End |C:ResolveColorPurple |M:Note |D:1'] },
      ]);
    });

    await test.step('and the locators', async () => {
      const { clips } = readTimeline(await markerFile(page, 'CMX3600 locators', start), fps);
      expect(clips).toMatchObject([{ frame: count, length: last + 1 }]);
      // Its reader skips a locator whose timecode has a semicolon.
      if (dropFrame) return;
      expect(clips[0].markers).toMatchObject([
        { frame: count + 10, color: 'RED', name: `Note (A "&" <B>): ${FLAT} / Note: Second` },
        { frame: count + 48, color: 'BLUE', name: `Note (8 frames): ${LONG}` },
        { frame: count + last, color: 'MAGENTA' },
      ]);
    });

    await test.step('Blender runs the script, and a second run adds nothing', async () => {
      const script = await markerFile(page, 'Blender');
      const { markers, texts } = runInBlender(script, script);
      // A default scene starts at frame 1.
      const first = startFrame || 1;
      expect(markers).toMatchObject([
        { frame: first + 10, note: `Note (A "&" <B>, Red): ${CLEANED}` },
        { frame: first + 10, name: 'Note (Yellow): Second' },
        {
          frame: first + 48,
          name: `Note (Blue, 8 frames): ${'絵'.repeat(13)}`,
          note: `Note (Blue, 8 frames): ${LONG}`,
        },
        { frame: first + last, name: 'Note (Purple, resolved): End' },
      ]);
      expect(texts).toEqual([expect.stringContaining(CLEANED)]);
    });
  });
}
