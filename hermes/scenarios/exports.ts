import { unzipSync } from 'fflate';
import { exportFileName } from '@/export/fileName';
import { framePng } from '@/export/framePng';
import { loopGif } from '@/export/gif/loopGif';
import { htmlReport } from '@/export/html/htmlReport';
import { playlistCsv } from '@/export/markers/csv';
import { markerList } from '@/export/markers/markerList';
import { MARKER_TARGETS, markerFile } from '@/export/markers/targets';
import { writeNotesJson } from '@/export/notesJson';
import { notesPdf } from '@/export/pdf/notesPdf';
import { storyboardPdf } from '@/export/pdf/storyboardPdf';
import { cutEdls } from '@/export/speech/cutEdl';
import { srt, webVtt } from '@/export/speech/subtitles';
import { summaryCard, summaryText } from '@/export/speech/summaryCard';
import fonts from '../../assets/generated/report.fonts';
import page from '../../assets/generated/report.page';
import { digest, expectSame, textOf } from '../checks';
import { reportOf } from '../samples';
import { written } from '../standIns/device';
import { exportJob } from '../standIns/pictures';

const SIZE = { width: 160, height: 90 };
const { report, shot, clip, source } = reportOf(8, SIZE, { inIndex: 0, outIndex: 7 });
const panels = shot.markup.notes.map(({ index, text }) => ({ index, heading: `Frame ${index}`, text }));
const captions = panels.map(({ index, text }) => ({ startSec: 1.234 * index, endSec: 1.234 * index + 3, text }));
const listOf = (from) => markerList(from, { scope: 'all', start: 107892 });

async function fileBeginning(signature, write) {
  const bytes = await written(write);
  expectSame(textOf(bytes.subarray(0, signature.length)).toLowerCase(), signature);
  return digest(bytes);
}

export const exported = {
  'file names': () => panels.map(({ text }) => exportFileName([text, 'v3'], 'notes.pdf')),
  'notes file': async () => textOf(await written((writer) => writeNotesJson(source, 'open', writer))),
  'Notes PDF': () => fileBeginning('%pdf', (writer) => notesPdf(report, fonts, writer, exportJob)),
  'Notes PDF of a playlist': () =>
    fileBeginning('%pdf', (writer) => notesPdf({ ...report, shots: [shot, shot] }, fonts, writer, exportJob)),
  'storyboard PDF': () => fileBeginning('%pdf', (writer) => storyboardPdf(report, panels, fonts, writer, exportJob)),
  'HTML report': () => fileBeginning('<!doctype', (writer) => htmlReport(report, page, writer, exportJob)),
  'Loop GIF': () => fileBeginning('gif89a', (writer) => loopGif(shot, 'all', writer, exportJob)),

  async 'frame PNG, with each kind of drawing'() {
    const painted = [];
    for (const { index } of shot.markup.drawings.slice(0, 5)) {
      const scene = {
        picture: clip.pictureAt(index),
        size: SIZE,
        overlay: await shot.overlays(shot.markup, index, 'all'),
      };
      painted.push(textOf(await framePng(scene, exportJob)));
    }
    return painted;
  },

  ...Object.fromEntries(
    Object.values(MARKER_TARGETS).map((target) => [
      `markers for ${target.name}`,
      () => textOf(markerFile(target, target.write(listOf(source))).bytes),
    ]),
  ),
  'markers of a playlist': () => playlistCsv([listOf(source), listOf(source)]),

  'more markers than one EDL holds'() {
    const { resolve } = MARKER_TARGETS;
    const parts = Object.values(
      unzipSync(markerFile(resolve, resolve.write(listOf(reportOf(1001, SIZE).source))).bytes),
    );
    expectSame(parts.length, 2);
    return parts.map(digest);
  },

  subtitles: () => [srt(captions), webVtt(captions)],
  'cut EDL': () =>
    cutEdls(
      'Kite',
      'kite.mov',
      [
        { first: 0, last: 9 },
        { first: 20, last: 29 },
      ],
      source.timeline,
    ),
  summary: async () => [summaryText(shot, panels), digest((await summaryCard(shot, panels, exportJob)).png)],
};
