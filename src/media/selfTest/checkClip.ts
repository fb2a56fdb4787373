import type { Size } from '@/notes/geometry';
import type { LocalFile, Task } from '@/platform/files/port';
import { sameSize, scaledBy } from '@/platform/pictures/fitting';
import type { Picture } from '@/platform/pictures/port';
import { WHOLE_PICTURE } from '@/platform/pixels/port';
import type { FrameSource } from '@/platform/video/port';
import type { FrameIndex } from '@/time/frames';
import type { MediaPorts } from '../mediaPorts';
import { readVideo } from '../video/readVideo';
import { abortError, delay, throwIfAborted } from '../waiting';
import { readStamps } from './stamps.mjs';

export type DecoderPorts = Pick<MediaPorts, 'video' | 'pictures' | 'pixels'>;

/** A clip whose every picture shows a number. Its size is the upright picture's. */
export interface StampedClip extends Size {
  title: string;
  /** The number that each index must show. */
  stamps: readonly number[];
  open(): Promise<LocalFile>;
}

export interface Reading {
  index: FrameIndex;
  expected: number;
  /** Null when the picture shows no upright stamp. */
  found: number | null;
  /** The decoder's time for this picture. */
  ms: number;
}

/** A picture without a readable stamp fails the self-test too, but does not show that frames are mixed up. */
export const showsAnotherFrame = ({ expected, found }: Pick<Reading, 'expected' | 'found'>): boolean =>
  found !== null && found !== expected;

export type Way = 'forward' | 'back' | 'jump' | 'previews';

export interface ClipResult {
  title: string;
  readings: Record<Way, Reading[]>;
  madeBy?: { pictures: string; previews: string };
  /** What stopped the check. */
  error?: string;
}

const STEPS_BACK = 6;
/** As fractions of the clip's length. */
const JUMPS = [0.1, 0.9, 0.45, 0];
const PREVIEW_SIDE = 1280;
/** In pixels: enough for a stamp, and quick to search on a phone. */
const READ_WIDTH = 120;

/** Takes over the picture. */
export function stampOf(picture: Picture, frame: Size, { pixels }: DecoderPorts): number | null {
  try {
    const size = scaledBy(frame, READ_WIDTH / frame.width);
    return readStamps({ ...size, rgb: pixels.read(picture, WHOLE_PICTURE, size) })[0]?.value ?? null;
  } finally {
    picture.release();
  }
}

function routeThrough(frameCount: number): [Way, FrameIndex][] {
  const last = frameCount - 1;
  return [
    ...Array.from({ length: frameCount }, (_, i): [Way, FrameIndex] => ['forward', i]),
    ...Array.from({ length: STEPS_BACK }, (_, i): [Way, FrameIndex] => ['back', last - 1 - i]),
    ...JUMPS.map((fraction): [Way, FrameIndex] => ['jump', Math.round(fraction * last)]),
  ];
}

/** Takes a clip the way an import does, but past every cache. It rejects only when it is cancelled. */
export async function checkClip(
  clip: StampedClip,
  ports: DecoderPorts,
  { signal, onProgress }: Task & { signal: AbortSignal },
): Promise<ClipResult> {
  const { title, stamps } = clip;
  const readings: ClipResult['readings'] = { forward: [], back: [], jump: [], previews: [] };
  const route = routeThrough(stamps.length);
  let done = 0;
  async function record(way: Way, index: FrameIndex, picture: Picture, ms: number): Promise<void> {
    readings[way].push({ index, expected: stamps[index], found: stampOf(picture, clip, ports), ms });
    onProgress?.(++done / (route.length + stamps.length));
    await delay(0);
    throwIfAborted(signal);
  }

  let source: FrameSource | undefined;
  try {
    const file = await clip.open();
    const { facts, table } = await readVideo(file, signal);
    if (facts.frameCount !== stamps.length || !sameSize(facts, clip)) {
      throw new Error(`It was read as ${facts.frameCount} frames of ${facts.width} × ${facts.height}.`);
    }
    source = await ports.video.open(file, table, facts);
    for (const [way, index] of route) {
      const started = performance.now();
      const picture = await source.picture(index, signal);
      await record(way, index, picture, performance.now() - started);
    }
    const started = performance.now();
    const range = { first: 0, last: stamps.length - 1 };
    const jpegs = await source.previews({ range, longestSide: PREVIEW_SIDE, turn: async () => {} }, signal);
    const ms = (performance.now() - started) / stamps.length;
    if (jpegs.length !== stamps.length) throw new Error(`The decoder gave ${jpegs.length} previews.`);
    for (const [index, jpeg] of jpegs.entries()) await record('previews', index, await ports.pictures.decode(jpeg), ms);
    return { title, readings, madeBy: source.madeBy?.() };
  } catch (error) {
    if (signal.aborted) throw abortError();
    return { title, readings, error: error instanceof Error ? error.message : String(error) };
  } finally {
    source?.close();
  }
}
