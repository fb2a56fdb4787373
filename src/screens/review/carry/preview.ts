import { createStore, type StoreApi } from 'zustand/vanilla';
import { inSlices } from '@/analysis/slices';
import { delay } from '@/media/waiting';
import { cargoOf } from '@/notes/carry/cargo';
import { proposeCarry, type Proposal } from '@/notes/carry/proposals';
import { markupOf, type Review } from '../review';
import type { Match } from '../versions/match';
import { borrowClip, whyNotOpened } from '../versions/otherClips';
import { judge } from './judge';

/** A short list appears with all its verdicts. A long one appears after this long, and they follow. */
const PATIENCE_MS = 2000;
const PUBLISH_MS = 200;

export interface PreviewState {
  /** Null until there is a list to show. */
  proposals: readonly Proposal[] | null;
  problem: string | null;
}

export interface Preview {
  state: StoreApi<PreviewState>;
  /** The ids of the rows on screen, whose pictures are compared first. */
  inSight: Set<string>;
  /** Returns the function that cancels it. */
  start(): () => void;
}

/** Places what the old version has and the one under review lacks, then compares the pictures of each. */
export function createPreview(review: Review, fromId: string, match: Match): Preview {
  const state = createStore<PreviewState>(() => ({ proposals: null, problem: null }));
  const inSight = new Set<string>();

  async function run(opening: ReturnType<typeof borrowClip>['value'], signal: AbortSignal): Promise<void> {
    const pair = { oldClip: await opening, newClip: review.clip, match };
    const cargo = cargoOf(markupOf({ ...review, assetId: fromId }), markupOf(review));
    const proposals = await inSlices(proposeCarry(cargo, match.fromOther), { signal });
    const waiting = new Map(proposals.flatMap(({ id, verdict }, at) => (verdict === null ? [[id, at] as const] : [])));
    const publish = (): void => state.setState({ proposals: [...proposals] });
    let timer: ReturnType<typeof setTimeout> | undefined;
    const publishIn = (ms: number): void => {
      timer ??= setTimeout(() => {
        timer = undefined;
        publish();
      }, ms);
    };
    try {
      publishIn(PATIENCE_MS);
      while (waiting.size > 0) {
        const id = [...inSight].find((shown) => waiting.has(shown)) ?? waiting.keys().next().value!;
        const at = waiting.get(id)!;
        proposals[at] = await judge(proposals[at], pair, signal);
        waiting.delete(id);
        publishIn(PUBLISH_MS);
        // Pictures that are in memory come without a pause in which the screen could be drawn.
        await delay(0);
      }
      publish();
    } finally {
      clearTimeout(timer);
    }
  }

  function start(): () => void {
    const control = new AbortController();
    const loan = borrowClip(review, fromId);
    run(loan.value, control.signal).catch(
      (error) => control.signal.aborted || state.setState({ problem: whyNotOpened(review, fromId, error) }),
    );
    return () => {
      control.abort();
      loan.release();
    };
  }

  return { state, inSight, start };
}
