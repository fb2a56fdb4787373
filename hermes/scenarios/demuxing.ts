import { createStore } from 'zustand/vanilla';
import { openSoundTrack } from '@/media/audio/soundTrack';
import { emptyWaveform, takeWaveform } from '@/media/audio/takeWaveform';
import { sortFiles } from '@/media/sortFiles';
import { readVideo } from '@/media/video/readVideo';
import { decodeTable, encodeTable } from '@/media/video/storedTable';
import { fromBase64 } from '@/notes/base64';
import cutShort from '../../e2e/fixtures/cut-short.mp4';
import fragmented from '../../e2e/fixtures/fragmented.mp4';
import h264 from '../../e2e/fixtures/h264-23976.mp4';
import hevc from '../../e2e/fixtures/hevc.mov';
import matroska from '../../e2e/fixtures/millisecond-times.mkv';
import portrait from '../../e2e/fixtures/portrait.mov';
import timecode from '../../e2e/fixtures/timecode-drop.mov';
import trimmed from '../../e2e/fixtures/trimmed.mp4';
import truth from '../../e2e/fixtures/truth.json';
import variable from '../../e2e/fixtures/variable-rate.mp4';
import vp9 from '../../e2e/fixtures/vp9.webm';
import { digest, expectSame, refusalOf } from '../checks';
import { fileOf, memoryFiles } from '../standIns/device';

const CLIPS = {
  'h264-23976.mp4': h264,
  'fragmented.mp4': fragmented,
  'hevc.mov': hevc,
  'millisecond-times.mkv': matroska,
  'portrait.mov': portrait,
  'timecode-drop.mov': timecode,
  'trimmed.mp4': trimmed,
  'variable-rate.mp4': variable,
  'vp9.webm': vp9,
};

export const clipFile = (name: string) => fileOf(name, fromBase64(CLIPS[name]));

async function factsOf(name) {
  const { facts, table } = await readVideo(clipFile(name));
  const { frameCount, displaySize } = truth.videos[name];
  expectSame([facts.frameCount, facts.width, facts.height], [frameCount, ...displaySize]);
  return [facts, digest(decodeTable(encodeTable(table), frameCount).starts)];
}

/** Decoding is native, so what counts is the file that the decoder is handed. Its bytes then stand in for samples. */
async function waveformOf(name) {
  const handed = [];
  async function decode(file, sampleRate) {
    const bytes = new Uint8Array(file);
    // An Ogg stream has a random serial number.
    handed.push(name.endsWith('webm') ? bytes.length : digest(bytes));
    return [new Float32Array(3 * sampleRate).map((_, at) => (at % bytes.length) / bytes.length)];
  }
  const track = await openSoundTrack(clipFile(name), 0, { decode });
  const { signal } = new AbortController();
  // The waveform passes over a stretch that fails, so one is read by itself first.
  await track.read({ start: 1, duration: 1, sampleRate: 16_000 }, () => undefined);
  const [waveform, files] = [createStore(() => emptyWaveform(2)), memoryFiles()];
  await takeWaveform({ waveform, track, files, path: 'waveform', signal });
  track.close();
  expectSame(waveform.getState().filled, 400);
  return [handed, digest(files.disk.get('waveform'))];
}

export const demuxing = {
  ...Object.fromEntries(Object.keys(CLIPS).map((name) => [name, () => factsOf(name)])),
  'a file that is cut short': () => refusalOf(() => readVideo(fileOf('cut.mp4', fromBase64(cutShort)))),
  'AAC is repacked, and gives a waveform': () => waveformOf('h264-23976.mp4'),
  'Opus is repacked, and gives a waveform': () => waveformOf('vp9.webm'),

  'picked files are sorted into clips and sequences'() {
    const names = [
      'Board 10.JPG',
      'Board 2.jpg',
      'Board 1.jpeg',
      'Été.1001.png',
      'Été.1003.png',
      'cut.MOV',
      'Thumbs.db',
    ];
    const sorted = sortFiles(names.map((name) => fileOf(name, Uint8Array.of(1))));
    expectSame(sorted.picks.length, 3);
    return sorted;
  },
};
