import type { FrameIndex } from '@/time/frames';
import type { Clip, Frame } from '../clip';
import { throwIfAborted } from '../waiting';
import type { Cue, Part, Shown } from './playerState';

type Wanted = Pick<Cue, 'clip' | 'index'>;

const exists = ({ clip, index }: Wanted): boolean => index >= 0 && index < clip.facts.frameCount;

function withoutPicture(wanted: Wanted): Part {
  const { clip, index } = wanted;
  return { index, picture: null, quality: 'full', problem: exists(wanted) ? clip.failureOf(index) : 'No frame' };
}

export function partsOf(shown: Shown | null): Part[] {
  return shown ? [shown, ...shown.companions] : [];
}

export function release(parts: Iterable<Part>): void {
  for (const { picture } of parts) picture?.release();
}

/** Whether no part of it is a preview. */
export function isFull(shown: Shown): boolean {
  return partsOf(shown).every(({ quality }) => quality === 'full');
}

/** Fetches a frame together with the frames that are shown with it, so that none can reach the stage alone. */
export class Ensemble {
  constructor(
    readonly clip: Clip,
    private readonly cuesOf: (index: FrameIndex) => readonly Cue[],
    /** Its pictures stay at hand even when memory has let them go. */
    private readonly onStage: () => Shown | null,
  ) {}

  /** The frame and its companions, lent, if all are in memory. */
  peek(index: FrameIndex): Shown | null {
    return this.gather(index, (wanted) => this.lend(wanted));
  }

  /** Like `peek`, but playback waits neither for a damaged frame nor for a neighbour that only the decoder has. */
  peekPlaying(index: FrameIndex): Shown | null {
    return this.gather(index, (wanted, isNeighbour) => {
      const { clip, index: own } = wanted;
      const goesWithout = clip.failureOf(own) !== null || (isNeighbour && !clip.hasPreview(own));
      return this.lend(wanted) ?? (goesWithout ? withoutPicture(wanted) : null);
    });
  }

  /** Whether all can be had without the decoder. */
  isQuick(index: FrameIndex): boolean {
    return this.wantedFor(index).every((wanted) => this.lend(wanted) || wanted.clip.hasPreview(wanted.index));
  }

  /** Rejects only when aborted: a frame that cannot be decoded comes with its problem. Release the result's parts. */
  async load(index: FrameIndex, quality: 'soonest' | 'full', signal: AbortSignal): Promise<Shown> {
    const cues = this.cuesOf(index);
    const loaded: (Wanted & Part)[] = [];
    await Promise.all(
      [...this.byClip([{ clip: this.clip, index }, ...cues])].map(async ([clip, indices]) => {
        // A decoder goes forward.
        for (const own of indices.sort((a, b) => a - b)) {
          if (!signal.aborted) loaded.push({ clip, ...(await this.loadOne({ clip, index: own }, quality, signal)) });
        }
      }),
    );
    const take = (wanted: Wanted): Part => {
      const part = loaded.find(({ clip, index: own }) => clip === wanted.clip && own === wanted.index);
      part?.picture?.retain();
      return part ?? withoutPicture(wanted);
    };
    try {
      throwIfAborted(signal);
      return { ...take({ clip: this.clip, index }), companions: cues.map((cue) => ({ ...cue, ...take(cue) })) };
    } finally {
      release(loaded);
    }
  }

  /** What each clip must supply for these frames, in their order. */
  framesFor(indices: readonly FrameIndex[]): Map<Clip, FrameIndex[]> {
    return this.byClip(indices.flatMap((index) => this.wantedFor(index)));
  }

  /** The frame, lent, if it is on the stage. */
  staged({ clip, index }: Wanted): Part | undefined {
    const shown = this.onStage();
    const parts = shown ? [{ ...shown, clip: this.clip }, ...shown.companions] : [];
    return parts.find((part) => part.clip === clip && part.index === index && part.picture);
  }

  private wantedFor(index: FrameIndex): Wanted[] {
    return [{ clip: this.clip, index }, ...this.cuesOf(index)];
  }

  private byClip(all: readonly Wanted[]): Map<Clip, FrameIndex[]> {
    const frames = new Map<Clip, FrameIndex[]>(all.map(({ clip }) => [clip, []]));
    for (const { clip, index } of all.filter(exists)) {
      if (!frames.get(clip)!.includes(index)) frames.get(clip)!.push(index);
    }
    return frames;
  }

  private gather(index: FrameIndex, find: (wanted: Wanted, isNeighbour: boolean) => Part | null): Shown | null {
    const main = find({ clip: this.clip, index }, false);
    if (!main) return null;
    const companions = [];
    for (const cue of this.cuesOf(index)) {
      const part = find(cue, cue.role !== 'b');
      if (!part) return null;
      companions.push({ ...cue, ...part });
    }
    return { ...main, companions };
  }

  private lend(wanted: Wanted): Part | null {
    if (!exists(wanted)) return withoutPicture(wanted);
    const [inMemory, staged] = [wanted.clip.peek(wanted.index), this.staged(wanted)];
    const best = staged?.quality === 'full' ? staged : (inMemory ?? staged);
    return best ? { index: best.index, picture: best.picture, quality: best.quality, problem: null } : null;
  }

  private async loadOne(wanted: Wanted, quality: 'soonest' | 'full', signal: AbortSignal): Promise<Part> {
    const { clip, index } = wanted;
    const held = (): Part | null => {
      const part = this.lend(wanted);
      part?.picture?.retain();
      return part;
    };
    const atHand = this.lend(wanted)?.quality;
    if (atHand === 'full' || (atHand && quality === 'soonest')) return held()!;
    try {
      const frame: Frame =
        quality === 'full'
          ? { index, picture: await clip.fullPicture(index, signal), quality }
          : await clip.frame(index, signal);
      return { ...frame, problem: null };
    } catch {
      // A preview that is at hand stays: it is the right frame.
      return held() ?? withoutPicture(wanted);
    }
  }
}
