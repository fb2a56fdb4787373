import { createStore, type StoreApi } from 'zustand/vanilla';
import { alignVersions, type FrameMap } from '@/analysis/alignment';
import { changedRanges } from '@/analysis/changedRanges';
import type { Rect } from '@/notes/frameRect';
import type { Task } from '@/platform/files/port';
import type { FrameRange } from '@/time/frames';
import type { Review } from '../review';
import { borrowClip, whyNotOpened } from './otherClips';
import { sharedBy, type Loan } from './sharing';

/** How the version under review lines up with another, by picture. */
export interface Match {
  toOther: FrameMap;
  fromOther: FrameMap;
  burnIns: readonly Rect[];
  /** The frames under review that the other version lacks or shows differently. */
  changes: readonly FrameRange[];
}

export interface Matching {
  /** 0–1. */
  progress: number;
  match: Match | null;
  /** Why there will be none, for the user. */
  problem: string | null;
}

/** The shares of the progress bar at which each stage ends. Reading frames takes far the longest. */
const ENDS = { prints: 0.9, aligning: 0.98 };

const finished = new WeakMap<Review, Map<string, Match>>();

async function findMatch(review: Review, otherId: string, { signal, onProgress }: Task): Promise<Match> {
  const stage = (from: number, to: number): Task => ({
    signal,
    onProgress: (fraction) => onProgress?.(from + fraction * (to - from)),
  });
  const loan = borrowClip(review, otherId);
  try {
    const otherClip = await loan.value;
    const read = [0, 0];
    const [own, other] = await Promise.all(
      [review.clip, otherClip].map((clip, side) =>
        clip.fingerprints
          .whole({
            signal,
            onProgress(fraction) {
              read[side] = fraction;
              onProgress?.(Math.min(...read) * ENDS.prints);
            },
          })
          .finally(() => (read[side] = 1)),
      ),
    );
    const pages = [review.clip, otherClip].every(({ facts }) => facts.type === 'pdf');
    const { forward, backward, burnIns } = await alignVersions(other, own, {
      ...stage(ENDS.prints, ENDS.aligning),
      pages,
    });
    const { width, height } = review.clip.facts;
    const clean = [review.clip, otherClip].every(
      ({ facts }) => facts.type !== 'video' && facts.width === width && facts.height === height,
    );
    const changes = await changedRanges(own, other, backward, burnIns, { ...stage(ENDS.aligning, 1), clean, pages });
    return { toOther: backward, fromOther: forward, burnIns, changes };
  } finally {
    loan.release();
  }
}

/** Starts matching, unless that is done or under way. It is cancelled once nobody wants it. */
const borrowMatch: (review: Review, otherId: string) => Loan<StoreApi<Matching>> = sharedBy((review, otherId) => {
  if (!finished.has(review)) finished.set(review, new Map());
  const known = finished.get(review)!;
  const value = createStore<Matching>(() => ({ progress: 0, match: known.get(otherId) ?? null, problem: null }));
  const control = new AbortController();
  function onProgress(fraction: number): void {
    const progress = Math.floor(fraction * 100) / 100;
    if (progress !== value.getState().progress) value.setState({ progress });
  }
  if (!known.has(otherId)) {
    findMatch(review, otherId, { signal: control.signal, onProgress }).then(
      (match) => {
        known.set(otherId, match);
        value.setState({ match });
      },
      (error) => control.signal.aborted || value.setState({ problem: whyNotOpened(review, otherId, error) }),
    );
  }
  return { value, release: () => control.abort() };
});

/** Tells the listener how matching stands, now and at each change. Returns the function that stops it. */
export function followMatch(review: Review, otherId: string, listener: (matching: Matching) => void): () => void {
  const { value, release } = borrowMatch(review, otherId);
  const unsubscribe = value.subscribe(listener);
  listener(value.getState());
  return () => {
    unsubscribe();
    release();
  };
}
