import type { Fingerprints } from '@/media/fingerprints/fingerprints';
import type { Rect } from '@/notes/frameRect';
import type { Task } from '@/platform/files/port';
import { FrameMap } from './align/frameMap';
import { Keys } from './align/keys';
import { Likeness } from './align/likeness';
import { placeFrames, placeLeftovers } from './align/placeFrames';
import { findBurnIns } from './burnIns';
import { studyOf } from './exposureSheet';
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

function* align(first: Fingerprints, second: Fingerprints): Work<Alignment> {
  const a = yield* stage(studyOf(first), 0, 0.1);
  const b = yield* stage(studyOf(second), 0.1, 0.2);
  const keysA = yield* stage(Keys.of(first), 0.2, 0.3);
  const keysB = yield* stage(Keys.of(second), 0.3, 0.4);
  const [forward, backward] = [new FrameMap(first.frameCount), new FrameMap(second.frameCount)];
  yield* stage(placeFrames(new Likeness(a, b), { from: keysA, to: keysB }, forward, backward), 0.4, 0.85);
  // Only what that leaves open is looked for the other way: new shots, and second uses of old ones.
  yield* stage(placeFrames(new Likeness(b, a), { from: keysB, to: keysA }, backward, forward), 0.85, 0.98);
  yield* stage(placeLeftovers(forward, backward, a), 0.98, 0.98);
  yield* stage(placeLeftovers(backward, forward, b), 0.98, 0.98);
  return { forward, backward, burnIns: yield* stage(findBurnIns(a, second, forward), 0.98, 1) };
}

/** Finds each frame of two versions in the other, by picture, in time proportional to their length. */
export function alignVersions(first: Fingerprints, second: Fingerprints, task?: Task): Promise<Alignment> {
  return inSlices(align(first, second), task);
}
