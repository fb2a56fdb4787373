import { createStore } from 'zustand/vanilla';
import { WHOLE_PICTURE, type Rgba } from '@/platform/pixels/port';
import type { FrameIndex, FrameRange } from '@/time/frames';
import type { ClipRequest } from '../mediaPick';
import type { MediaPorts } from '../mediaPorts';
import { CHUNK_FRAMES, chunkOf } from '../previews/chunkFile';
import { delay, throwIfAborted } from '../waiting';
import type { FingerprintState } from './clipFingerprints';
import { SAMPLE_SIZE, lumaOf, type Fingerprints } from './fingerprints';
import { FingerprintShelf } from './fingerprintShelf';

/** What the pass made for a chunk. Its lists begin at `startFor`. */
export interface MadeChunk {
  range: FrameRange;
  /** Of the previews, in pixels. */
  side: number;
  /** Null if the source failed. Those frames then have no picture until the clip is next opened. */
  jpegs: readonly Uint8Array[] | null;
  /** Where the source gave them. */
  samples: readonly (Rgba | undefined)[];
  turn(): Promise<void>;
  signal: AbortSignal;
}

/** Turns the previews that the pass makes into fingerprints, a chunk at a time, while the pass decodes the next. */
export class FingerprintTaker {
  readonly state = createStore<FingerprintState>(() => ({ progress: 0, whole: null }));
  /** The chunks that have not been handed over, in order. Empty until `load` has resolved. */
  readonly lacking = new Set<number>();
  /** Resolves once all that was handed over is stored. It never rejects. */
  idle: Promise<void> = Promise.resolve();
  private readonly shelf: FingerprintShelf;
  private readonly frameCount: number;
  private prints!: Fingerprints;
  private loading: Promise<void> | undefined;
  private chunksLeft = 0;
  /** The last frame handed over, whose luma the next one's steps start from. */
  private last: { index: FrameIndex; side: number } | null = null;
  private lastLuma: Uint8Array | null = null;

  constructor(
    { facts, folder }: Pick<ClipRequest, 'facts' | 'folder'>,
    private readonly ports: Pick<MediaPorts, 'files' | 'pictures' | 'pixels'>,
  ) {
    this.shelf = new FingerprintShelf(ports.files, folder);
    this.frameCount = facts.frameCount;
  }

  load(): Promise<void> {
    return (this.loading ??= this.shelf.load(this.frameCount).then((prints) => {
      this.prints = prints;
      for (let first = 0; first < this.frameCount; first += CHUNK_FRAMES) {
        if (!prints.isTaken(first)) this.lacking.add(chunkOf(first));
      }
      this.chunksLeft = this.lacking.size;
      this.publish();
    }));
  }

  /** Where a chunk's previews must start: a frame early, unless that frame was the last handed over at this size. */
  startFor({ first }: FrameRange, side: number): FrameIndex {
    return first === 0 || (this.last?.index === first - 1 && this.last.side === side) ? first : first - 1;
  }

  /** Resolves once the chunk before is done, so that work never piles up. */
  async accept(made: MadeChunk): Promise<void> {
    await this.idle;
    this.lacking.delete(chunkOf(made.range.first));
    // After a failure, starting early would run into the same damage again.
    this.last = { index: made.range.last, side: made.side };
    this.idle = this.take(made)
      // What could not be stored still serves while the clip is open.
      .catch(() => undefined)
      .then(() => {
        if (made.signal.aborted) return;
        this.chunksLeft--;
        this.publish();
      });
  }

  private async take({ range, jpegs, samples, turn, signal }: MadeChunk): Promise<void> {
    let before = range.first === 0 ? null : this.lastLuma;
    this.lastLuma = null;
    if (!jpegs) return;
    for (const [position, jpeg] of jpegs.entries()) {
      const index = range.last + 1 - jpegs.length + position;
      // A phone decodes a JPEG on the JavaScript thread, which must be let go between pictures.
      if (!samples[position]) await delay(0).then(turn);
      throwIfAborted(signal);
      const sample = samples[position] ?? (await this.sampleOf(jpeg).catch(() => null));
      const luma = sample && lumaOf(sample);
      if (index >= range.first) this.prints.take(index, luma, before);
      before = luma;
    }
    this.lastLuma = before;
    await this.shelf.save(this.prints, range.first);
  }

  private async sampleOf(jpeg: Uint8Array): Promise<Rgba | null> {
    if (jpeg.length === 0) return null;
    const picture = await this.ports.pictures.decode(jpeg);
    try {
      return this.ports.pixels.read(picture, WHOLE_PICTURE, SAMPLE_SIZE);
    } finally {
      picture.release();
    }
  }

  private publish(): void {
    const progress = 1 - this.chunksLeft / (chunkOf(this.frameCount - 1) + 1);
    this.state.setState({ progress, whole: this.chunksLeft === 0 ? this.prints : null });
  }
}
