import { changedHere } from '@/analysis/changedHere';
import type { Clip } from '@/media/clip';
import { throwIfAborted } from '@/media/waiting';
import { looksAt } from '@/notes/carry/looks';
import type { Proposal } from '@/notes/carry/proposals';
import type { Picture } from '@/platform/pictures/port';
import { pixels } from '@/platform/pixels/pixels';
import type { Match } from '../versions/match';

export interface Pair {
  oldClip: Clip;
  newClip: Clip;
  match: Match;
}

/** Gives a proposal its verdict, from the full pictures. One that cannot be read leaves it to the user. */
export async function judge(
  proposal: Proposal,
  { oldClip, newClip, match }: Pair,
  signal: AbortSignal,
): Promise<Proposal> {
  const orNull = (picture: Promise<Picture>): Promise<Picture | null> => picture.catch(() => null);
  let regraded = false;
  for (const { from, to, regions } of looksAt(proposal, match.changes)) {
    const [before, after] = await Promise.all([
      orNull(oldClip.fullPicture(from, signal)),
      orNull(newClip.fullPicture(to, signal)),
    ]);
    try {
      throwIfAborted(signal);
      if (!before || !after) return { ...proposal, verdict: 'unsure', carried: false };
      for (const region of regions) {
        const change = await changedHere({ before, after, region, burnIns: match.burnIns }, pixels, { signal });
        if (change.changed) return { ...proposal, verdict: 'changed' };
        regraded ||= change.regraded;
      }
    } finally {
      before?.release();
      after?.release();
    }
  }
  return { ...proposal, verdict: 'unchanged', regraded };
}
