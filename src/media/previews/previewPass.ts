import { createStore } from 'zustand/vanilla';
import type { FrameSource } from '@/platform/video/port';
import { clamp, type FrameIndex, type FrameRange } from '@/time/frames';
import type { Preparation } from '../clip';
import { CHUNK_FRAMES, chunkOf, packChunk } from './chunkFile';
import type { PreviewShelf } from './previewShelf';

export interface Focus {
  playhead: FrameIndex;
  annotated: readonly FrameIndex[];
}

/** A long clip's previews shrink towards the smallest side, in pixels, so that all of them fit the budget. */
const SIDE = { smallest: 480, largest: 1280 };
/** A 1280 × 720 JPEG takes about 50 kB. */
const BYTES_PER_SIDE_SQUARED = 0.03;
/** The share of the budget that one clip plans to fill, since its chunks differ in size. */
const PLANNED_SHARE = 0.9;

/** The chunks to have, most useful first. Runs go forward, as a decoder does. */
export function chunkOrder(focus: Focus, chunkCount: number, room: number): number[] {
  const here = chunkOf(focus.playhead);
  const run = (from: number, to: number): number[] =>
    Array.from({ length: Math.max(0, to - from) }, (_, i) => from + i);
  const first = clamp(here - Math.floor(room / 2), 0, Math.max(0, chunkCount - room));
  const order = [
    here - 1,
    here,
    here + 1,
    ...focus.annotated.map(chunkOf),
    ...run(here, first + room),
    ...run(first, here),
  ];
  return [...new Set(order)].filter((chunk) => chunk >= 0 && chunk < chunkCount).slice(0, room);
}

/** Fills a shelf in the background. What is on the shelf is its only progress, so it resumes after a restart. */
export class PreviewPass {
  readonly state = createStore<Preparation>(() => ({ ready: [], progress: null }));
  private focus: Focus = { playhead: 0, annotated: [] };
  /** Chunks that could not be made or stored. Their frames come from the decoder, which reports any fault. */
  private readonly skipped = new Set<number>();
  private readonly control = new AbortController();
  private running: Promise<void> | null = null;
  private readonly chunkCount: number;

  constructor(
    private readonly source: FrameSource,
    private readonly shelf: PreviewShelf,
    private readonly frameCount: number,
    private readonly turn: () => Promise<void>,
  ) {
    this.chunkCount = chunkOf(frameCount - 1) + 1;
    shelf.onChange = () => this.state.setState({ ready: this.readyRanges() });
    const fraction = shelf.chunks.size / this.chunkCount;
    this.state.setState({ ready: this.readyRanges(), progress: fraction < 1 ? fraction : null });
  }

  steer(focus: Partial<Focus>): void {
    this.focus = { ...this.focus, ...focus };
    if (this.running || this.control.signal.aborted || this.shelf.chunks.size === this.chunkCount) return;
    this.running = this.run()
      // Previews are a cache: storage that fails only leaves the decoder with more to do.
      .catch(() => undefined)
      .then(() => {
        this.running = null;
        this.state.setState({ progress: null });
      });
  }

  async stop(): Promise<void> {
    this.control.abort();
    await this.running;
  }

  private async run(): Promise<void> {
    const { shelf, control } = this;
    const budget = (await shelf.budget.bytes()) * PLANNED_SHARE;
    const side = Math.round(
      clamp(Math.sqrt(budget / this.frameCount / BYTES_PER_SIDE_SQUARED), SIDE.smallest, SIDE.largest),
    );
    while (!control.signal.aborted) {
      const chunkBytes = shelf.bytes / shelf.chunks.size || CHUNK_FRAMES * side ** 2 * BYTES_PER_SIDE_SQUARED;
      const wanted = chunkOrder(
        this.focus,
        this.chunkCount,
        Math.min(this.chunkCount, Math.floor(budget / chunkBytes)),
      );
      const missing = wanted.filter((chunk) => !shelf.chunks.has(chunk) && !this.skipped.has(chunk));
      if (missing.length === 0) return;
      this.state.setState({ progress: 1 - missing.length / wanted.length });
      const [chunk] = missing;
      const request = { range: this.rangeOf(chunk), longestSide: side, turn: this.turn };
      const jpegs = await this.source.previews(request, control.signal).catch(() => null);
      if (!jpegs) this.skipped.add(chunk);
      else if (!control.signal.aborted && !(await this.store(chunk, packChunk(jpegs), new Set(wanted)))) return;
    }
  }

  /** False when there is no room. */
  private async store(chunk: number, bytes: Uint8Array, wanted: ReadonlySet<number>): Promise<boolean> {
    const { shelf } = this;
    const spare = [...shelf.chunks.keys()].filter((stored) => !wanted.has(stored));
    while (!(await shelf.budget.makeRoom(bytes.length, shelf))) {
      const victim = spare.pop();
      if (victim === undefined) {
        this.skipped.add(chunk);
        return false;
      }
      await shelf.evict(victim);
    }
    await shelf.add(chunk, bytes);
    return true;
  }

  private rangeOf(chunk: number): FrameRange {
    return { first: chunk * CHUNK_FRAMES, last: Math.min((chunk + 1) * CHUNK_FRAMES, this.frameCount) - 1 };
  }

  private readyRanges(): FrameRange[] {
    const ranges: FrameRange[] = [];
    for (const chunk of [...this.shelf.chunks.keys()].sort((a, b) => a - b)) {
      const range = this.rangeOf(chunk);
      const previous = ranges.at(-1);
      if (previous?.last === range.first - 1) previous.last = range.last;
      else ranges.push(range);
    }
    return ranges;
  }
}
