import { createStore } from 'zustand/vanilla';
import type { Task } from '@/platform/files/port';
import type { Rgba } from '@/platform/pixels/port';
import type { FrameSource } from '@/platform/video/port';
import { clamp, type FrameIndex, type FrameRange } from '@/time/frames';
import type { Preparation } from '../clip';
import { SAMPLE_SIZE, type Fingerprints } from '../fingerprints/fingerprints';
import type { FingerprintTaker } from '../fingerprints/fingerprintTaker';
import { abortError } from '../waiting';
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

/**
 * Fills a shelf in the background, and has every frame's fingerprint taken, also where the shelf has no room for its
 * preview. What is stored is its only progress, so it resumes after a restart.
 */
export class PreviewPass {
  readonly state = createStore<Preparation>(() => ({ ready: [], progress: null }));
  private focus: Focus = { playhead: 0, annotated: [] };
  /** Chunks that could not be made or stored. Their frames come from the decoder, which reports any fault. */
  private readonly skipped = new Set<number>();
  private readonly control = new AbortController();
  private running: Promise<void> | null = null;
  private openingAhead: Promise<void> | null = null;
  /** Whether the clip was steered since the pass last found no more previews to make. */
  private previewsWanted = false;
  private readonly chunkCount: number;

  constructor(
    private readonly source: FrameSource,
    private readonly shelf: PreviewShelf,
    private readonly taker: FingerprintTaker,
    private readonly frameCount: number,
    private readonly turn: () => Promise<void>,
  ) {
    this.chunkCount = chunkOf(frameCount - 1) + 1;
    shelf.onChange = () => this.state.setState({ ready: this.readyRanges() });
    const fraction = shelf.chunks.size / this.chunkCount;
    this.state.setState({ ready: this.readyRanges(), progress: fraction < 1 ? fraction : null });
  }

  /** Where the keys for the next and the previous annotated frame would go. */
  get nearestAnnotated(): FrameIndex[] {
    const { playhead, annotated } = this.focus;
    return [annotated.find((index) => index > playhead), annotated.findLast((index) => index < playhead)].filter(
      (index) => index !== undefined,
    );
  }

  steer(focus: Partial<Focus>): void {
    this.focus = { ...this.focus, ...focus };
    this.previewsWanted = this.shelf.chunks.size < this.chunkCount;
    this.openingAhead ??= this.shelf.openAhead(this.control.signal);
    this.start();
  }

  /** A clip that was never steered makes no previews on the way, which would push out those of the clips in use. */
  wholeFingerprints({ signal, onProgress }: Task = {}): Promise<Fingerprints> {
    const { state } = this.taker;
    const signals = [this.control.signal, signal];
    return new Promise((resolve, reject) => {
      const check = (): void => {
        const { progress, whole } = state.getState();
        onProgress?.(progress);
        const cancelled = signals.some((each) => each?.aborted);
        if (!whole && !cancelled) return;
        unsubscribe();
        for (const each of signals) each?.removeEventListener('abort', check);
        if (whole && !signal?.aborted) resolve(whole);
        else reject(abortError());
      };
      const unsubscribe = state.subscribe(check);
      for (const each of signals) each?.addEventListener('abort', check);
      check();
      if (!signal?.aborted) this.start();
    });
  }

  async stop(): Promise<void> {
    this.control.abort();
    await this.running;
    await this.taker.idle;
  }

  private start(): void {
    if (this.previewsWanted || !this.taker.state.getState().whole) this.running ??= this.run();
  }

  private async run(): Promise<void> {
    const { taker, control } = this;
    await taker.load();
    while (!control.signal.aborted && (this.previewsWanted || taker.lacking.size > 0)) {
      if (this.previewsWanted) {
        // Previews are a cache: storage that fails only leaves the decoder with more to do.
        await this.fillShelf().catch(() => undefined);
        this.previewsWanted = false;
        this.state.setState({ progress: null });
      }
      const chunk = taker.lacking.values().next().value;
      if (chunk !== undefined) await this.make(chunk, SIDE.smallest);
    }
    this.running = null;
  }

  /** The chunk's previews; null if the source fails. Fingerprints that it lacks are taken from them. */
  private async make(chunk: number, longestSide: number): Promise<Uint8Array[] | null> {
    const { taker, turn } = this;
    const { signal } = this.control;
    if (signal.aborted) return null;
    const range = this.rangeOf(chunk);
    if (!taker.lacking.has(chunk)) return this.source.previews({ range, longestSide, turn }, signal).catch(() => null);
    const first = taker.startFor(range, longestSide);
    const samples: Rgba[] = [];
    const sampling = {
      size: SAMPLE_SIZE,
      take: (index: FrameIndex, sample: Rgba) => (samples[index - first] = sample),
    };
    const request = { range: { ...range, first }, longestSide, turn, sampling };
    const jpegs = await this.source.previews(request, signal).catch(() => null);
    if (!signal.aborted) await taker.accept({ range, side: longestSide, jpegs, samples, turn, signal });
    return jpegs && jpegs.slice(range.first - first);
  }

  private async fillShelf(): Promise<void> {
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
      const jpegs = await this.make(chunk, side);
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
