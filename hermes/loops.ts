// Times the pixel and byte loops at the sizes that users bring, and the longest that each keeps the thread.
import { alignVersions } from '@/analysis/alignment';
import { changedHere } from '@/analysis/changedHere';
import { changedRanges } from '@/analysis/changedRanges';
import { trackPoint } from '@/analysis/trackPoint';
import { loopGif } from '@/export/gif/loopGif';
import { htmlReport } from '@/export/html/htmlReport';
import { markerList } from '@/export/markers/markerList';
import { MARKER_TARGETS } from '@/export/markers/targets';
import { writeNotesJson } from '@/export/notesJson';
import { notesPdf } from '@/export/pdf/notesPdf';
import { planZip } from '@/library/archive/writeArchive';
import { inMemory } from '@/library/archive/zipWriter';
import { createPacer } from '@/media/audio/pacer';
import { emptyWaveform, takeWaveform } from '@/media/audio/takeWaveform';
import { buildFrameTable, detectRate } from '@/media/video/buildFrameTable';
import { delay } from '@/media/waiting';
import { fromBase64, toBase64 } from '@/notes/base64';
import { findBursts } from '@/speech/bursts';
import { fitWords } from '@/speech/fitWords';
import { monoPcm } from '@/speech/pcm';
import { script, soundOfScript } from '@/speech/testing/speaker';
import { createStore } from 'zustand/vanilla';
import fonts from '../assets/generated/report.fonts';
import page from '../assets/generated/report.page';
import { fingerprintsOf, reportOf } from './samples';
import { twoCuts } from './scenarios/analysis';
import { EMPTY, merged, notesFileOf } from './scenarios/merging';
import { withProject } from './scenarios/storage';
import { memoryFiles, newDevice } from './standIns/device';
import { backdrop, exportJob, panningClip, pixels } from './standIns/pictures';

const timings = {};
const clock = () => Date.now() - (globalThis.standInMs ?? 0);

async function timed(name, work) {
  let [last, longest, working] = [clock(), 0, true];
  const start = last;
  const tick = () => {
    longest = Math.max(longest, clock() - last);
    last = clock();
    if (working) setTimeout(tick);
  };
  tick();
  const result = await (async () => work())().finally(() => (working = false));
  tick();
  timings[name] = { total: last - start, longest };
  await delay(0);
  return result;
}

/** A phone writes on another thread. */
const nowhere = { append: () => delay(0) };
const { signal } = new AbortController();
const SMALL = { width: 16, height: 9 };
const PICTURE = { width: 640, height: 360 };

async function pictureLoops() {
  const cuts = twoCuts(16);
  const [a, b] = cuts.map(fingerprintsOf);
  await timed('Fingerprints, 48 frames', () => fingerprintsOf(cuts[0].slice(0, 48)));
  const { backward, burnIns } = await timed(`Alignment, ${a.frameCount} frames`, () => alignVersions(a, b));
  await timed('Changed ranges of the same', () => changedRanges(b, a, backward, burnIns));
  const clip = panningClip(backdrop(1, 6, PICTURE.width, PICTURE.height), PICTURE, 3);
  const [before, after] = [clip.pictureAt(0), clip.pictureAt(0)];
  await timed('Changed here, one frame', () => changedHere({ before, after, burnIns: [] }, pixels));
  await timed('Tracking, 24 frames', () =>
    trackPoint(clip, { index: 0, x: 0.5, y: 0.5 }, { first: 0, last: 23 }, pixels),
  );
}

async function exportLoops() {
  const { shot } = reportOf(8, PICTURE, { inIndex: 0, outIndex: 23 });
  await timed('GIF, 24 frames of 640 × 360', () => loopGif(shot, 'all', nowhere, exportJob));
  const { report } = reportOf(200, SMALL);
  await timed('Notes PDF, 200 frames', () => notesPdf(report, fonts, nowhere, exportJob));
  await timed('HTML report, 200 frames', () => htmlReport(report, page, nowhere, exportJob));
  const { source } = reportOf(1000, SMALL);
  for (const target of Object.values(MARKER_TARGETS))
    await timed(`${target.name}, 1,000 notes`, () => target.write(markerList(source, { scope: 'all', start: 0 })));
  await timed('Notes file, 1,000 notes', () => writeNotesJson(source, 'all', nowhere));
}

async function soundLoops() {
  const said = script(Array(8).fill({ words: 6, pause: 1 }));
  const pcm = await soundOfScript(said, 28).read(0, 28);
  const levels = Float32Array.from(pcm, (level) => level / 2 ** 15);
  const [waveform, track] = [createStore(() => emptyWaveform(60)), { read: async () => [levels, levels] }];
  await timed('Waveform, a minute of stereo', () =>
    takeWaveform({ waveform, track, files: memoryFiles(), path: 'w', signal }),
  );
  await timed('Mixing down, 28 s', () => monoPcm([levels, levels]));
  await timed('Silence fitting, 28 s', async () => fitWords(said, await findBursts(pcm, createPacer(signal))));
}

async function byteLoops() {
  const bytes = new Uint8Array(2 ** 20).map((_, at) => Math.imul(at, 0x9e3779b9) >>> 24);
  const base64 = await timed('To base64, 1 MiB', () => toBase64(bytes));
  await timed('From base64, 1 MiB', () => fromBase64(base64));
  const entries = Array.from({ length: 16 }, (_, n) => [`${n}`, inMemory(bytes)]);
  await timed('Zip, 16 MiB', () => planZip(entries).write(nowhere, {}));
  const times = new Float64Array(86_400).map((_, index) => index / 24);
  const edits = [{ movieStart: 0, packetStart: 0, duration: 3600 }];
  await timed('Frame table, an hour', () =>
    detectRate(buildFrameTable({ times, lastDuration: 1 / 24 }, edits, Infinity)),
  );
  const file = await notesFileOf(1000);
  await timed('Merge, 1,000 notes', () => merged(file, EMPTY));
  const device = newDevice('bench');
  const { id } = await timed('Storing 1,000 notes', () => withProject(device, 1000));
  await device.stop();
  await timed('Opening 1,000 notes', async () => (await device.start()).openProject(id));
  await device.stop();
}

async function runAll() {
  for (const loops of [pictureLoops, exportLoops, soundLoops, byteLoops]) await loops();
}

runAll().then(
  () => console.log(JSON.stringify(timings)),
  (error) => console.log(error.stack),
);
