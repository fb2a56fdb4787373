import type { Fingerprints } from '@/media/fingerprints/fingerprints';
import type { Rect } from '@/notes/frameRect';
import type { Task } from '@/platform/files/port';
import { FrameMap } from './align/frameMap';
import { Keys } from './align/keys';
import { Likeness } from './align/likeness';
import { placeFrames, placeLeftovers } from './align/placeFrames';
import { placePages } from './align/placePages';
import { placeRedone } from './align/redone';
import { findBurnIns } from './burnIns';
import { studyOf, type Study } from './exposureSheet';
import { doubtGaps } from './shortGaps';
import { inSlices, stage, type Work } from './slices';

export type { FrameMap } from './align/frameMap';

export interface Alignment {
  /** Each frame of the first version, in the second. */
  forward: FrameMap;
  /** Each frame of the second, in the first. "Removed" here means that it is new. */
  backward: FrameMap;
  /** Parts of the picture (0–1) that a counter, a watermark or a matte makes differ throughout. */
  burnIns: Rect[];
}

function* placeFootage(a: Study, b: Study, forward: FrameMap, backward: FrameMap): Work<void> {
  const keysA = yield* stage(Keys.of(a.prints), 0, 0.125);
  const keysB = yield* stage(Keys.of(b.prints), 0.125, 0.25);
  yield* stage(placeFrames(new Likeness(a, b), { from: keysA, to: keysB }, forward, backward), 0.25, 0.85);
  // Only what that leaves open is looked for the other way: new shots, and second uses of old ones.
  yield* stage(placeFrames(new Likeness(b, a), { from: keysB, to: keysA }, backward, forward), 0.85, 1);
}

function* align(first: Fingerprints, second: Fingerprints, pages: boolean): Work<Alignment> {
  const a = yield* stage(studyOf(first), 0, 0.1);
  const b = yield* stage(studyOf(second), 0.1, 0.2);
  const [forward, backward] = [new FrameMap(first.frameCount), new FrameMap(second.frameCount)];
  yield* stage(pages ? placePages(first, second, forward, backward) : placeFootage(a, b, forward, backward), 0.2, 0.98);
  yield* stage(doubtGaps(forward, first, second), 0.98, 0.98);
  yield* stage(doubtGaps(backward, second, first), 0.98, 0.98);
  yield* stage(placeRedone(new Likeness(a, b), forward, backward), 0.98, 0.98);
  yield* stage(placeRedone(new Likeness(b, a), backward, forward), 0.98, 0.98);
  yield* stage(placeLeftovers(forward, backward, first), 0.98, 0.98);
  yield* stage(placeLeftovers(backward, forward, second), 0.98, 0.98);
  return { forward, backward, burnIns: yield* stage(findBurnIns(a, second, forward), 0.98, 1) };
}

/** Finds each frame of two versions in the other, by picture, in time proportional to their length. */
export function alignVersions(
  first: Fingerprints,
  second: Fingerprints,
  { pages = false, ...task }: Task & { pages?: boolean } = {},
): Promise<Alignment> {
  return inSlices(align(first, second, pages), task);
}
