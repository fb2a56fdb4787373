import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import type { Size } from '@/notes/geometry';
import type { LocalFile } from '@/platform/files/port';
import { shrunkTo } from '@/platform/pictures/fitting';
import type { StillsPort } from '@/platform/stills/port';
import type { FrameRange } from '@/time/frames';
import { NO_TABLE, UndecodableError, type MediaFacts, type ProbedMedia } from '../facts';
import { fingerprintOf } from '../fingerprint';
import { SIDE_LIMIT, THUMBNAIL_SIDE, usualSize } from '../frameSize';
import type { MediaPick } from '../mediaPick';
import { throwIfAborted } from '../waiting';
import { extensionOf } from './fileNames';
import { gapsIn } from './gaps';

/** From the first number to the last: over two hours at 24 fps. */
const FRAME_LIMIT = 200_000;
const SAMPLES = 3;
/** How many pictures are tried before a sequence counts as unreadable. */
const ATTEMPTS = 12;
const FORMAT_NAMES: Record<string, string> = { jpg: 'JPEG', jfif: 'JPEG', tif: 'TIFF', webp: 'WebP' };

interface Sample {
  file: LocalFile;
  size: Size;
}

/** The first, the middle and the last, so that a slate does not set the size; then others, in case those are broken. */
async function readSamples(files: readonly LocalFile[], stills: StillsPort, signal?: AbortSignal): Promise<Sample[]> {
  const spread = Array.from({ length: ATTEMPTS }, (_, i) => Math.floor((i * files.length) / ATTEMPTS));
  const samples: Sample[] = [];
  const failures: string[] = [];
  for (const position of new Set([0, files.length >> 1, files.length - 1, ...spread])) {
    const file = files[position];
    await stills.measure(file).then(
      (size) => samples.push({ file, size }),
      (error: Error) => failures.push(`“${file.name}”: ${error.message}`),
    );
    throwIfAborted(signal);
    if (samples.length === SAMPLES) break;
  }
  if (samples.length === 0) throw new UndecodableError(failures[0]);
  return samples;
}

/** Every file's size and place, and the content of the middle one. */
async function fingerprintOfAll(files: readonly LocalFile[], gaps: readonly FrameRange[]): Promise<string> {
  const marks = [await fingerprintOf(files[files.length >> 1]), gaps, files.map(({ size }) => size)];
  return `${files.length}-${bytesToHex(sha256(utf8ToBytes(JSON.stringify(marks)))).slice(0, 32)}`;
}

/** Decodes a few pictures only, so that it takes the same time for any length. */
export async function probeSequence(pick: MediaPick, stills: StillsPort, signal?: AbortSignal): Promise<ProbedMedia> {
  const { files, numbers } = pick;
  const frameCount = numbers ? numbers[numbers.length - 1] - numbers[0] + 1 : files.length;
  if (frameCount > FRAME_LIMIT) {
    throw new Error(`This sequence spans ${frameCount} frames, and the limit is ${FRAME_LIMIT}. Import a part of it.`);
  }
  const samples = await readSamples(files, stills, signal);
  const size = usualSize(samples.map((sample) => sample.size));
  if (Math.max(size.width, size.height) > SIDE_LIMIT) {
    throw new UndecodableError(`Its picture is over ${SIDE_LIMIT} pixels on a side.`);
  }
  const [{ file }] = samples;
  const gaps = gapsIn(numbers ?? []);
  const facts: MediaFacts = {
    type: 'sequence',
    ...size,
    frameCount,
    codec: FORMAT_NAMES[extensionOf(file)] ?? extensionOf(file).toUpperCase(),
    hasAudio: false,
    detectedRate: null,
    variableRate: false,
    embeddedTimecode: null,
    ...(numbers && { firstNumber: numbers[0] }),
    gaps,
    fingerprint: await fingerprintOfAll(files, gaps),
  };
  return { facts, table: NO_TABLE, thumbnail: await stills.jpeg(file, shrunkTo(size, THUMBNAIL_SIDE)) };
}
