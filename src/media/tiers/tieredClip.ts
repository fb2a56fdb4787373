import type { StoreApi } from 'zustand/vanilla';
import type { Picture, PicturesPort } from '@/platform/pictures/port';
import type { FrameSource, SystemPlayer } from '@/platform/video/port';
import type { FrameIndex } from '@/time/frames';
import { Timeline, type Timing } from '@/time/timeline';
import type { ClipSound } from '../audio/clipSound';
import type { Clip, Frame, Preparation, Quality } from '../clip';
import type { MediaFacts } from '../facts';
import type { ClipFingerprints } from '../fingerprints/clipFingerprints';
import type { FingerprintTaker } from '../fingerprints/fingerprintTaker';
import { inForeground } from '../foreground';
import { PreviewPass, type Focus } from '../previews/previewPass';
import type { PreviewShelf } from '../previews/previewShelf';
import { delay, throwIfAborted } from '../waiting';
import { FetchLane } from './fetchLane';
import { MemoryTier } from './memoryTier';

const MEMORY_BUDGET_BYTES = 192 * 2 ** 20;
/** The background pass waits until the user has asked for nothing for this long. */
const QUIET_MS = 250;

export interface ClipParts {
  facts: MediaFacts;
  /** For a variable rate; see `Timeline`. */
  positions?: ArrayLike<number>;
  source: FrameSource;
  sound: ClipSound | null;
  shelf: PreviewShelf;
  taker: FingerprintTaker;
  pictures: PicturesPort;
}

/** Serves a source's frames from memory, else from previews, else from its decoder. */
export class TieredClip implements Clip {
  readonly facts: MediaFacts;
  readonly sound: ClipSound | null;
  readonly systemPlayer: SystemPlayer | null;
  readonly preparation: StoreApi<Preparation>;
  readonly fingerprints: ClipFingerprints;
  private readonly memory = new MemoryTier(MEMORY_BUDGET_BYTES);
  private readonly failures = new Map<FrameIndex, string>();
  private readonly timelines = new WeakMap<Timing, Timeline>();
  private readonly lanes: Record<Quality, FetchLane>;
  private readonly pass: PreviewPass;
  private lastAskedAt = 0;

  constructor(private readonly parts: ClipParts) {
    const { facts, source, shelf, taker, pictures } = parts;
    this.facts = facts;
    this.sound = parts.sound;
    this.systemPlayer = source.systemPlayer ?? null;
    this.pass = new PreviewPass(source, shelf, taker, facts.frameCount, () => this.quiet());
    this.preparation = this.pass.state;
    this.fingerprints = { state: taker.state, whole: (task) => this.pass.wholeFingerprints(task) };
    this.lanes = {
      full: new FetchLane({
        load: (index, signal) => source.picture(index, signal),
        lacks: (index) => this.memory.get(index)?.quality !== 'full' && !this.failures.has(index),
        onLoaded: (index, picture) => {
          this.failures.delete(index);
          this.memory.put({ index, picture, quality: 'full' });
        },
        onFailed: (index, error) =>
          this.failures.set(index, `This frame cannot be decoded. ${(error as Error).message}`),
      }),
      preview: new FetchLane({
        load: async (index) => pictures.decodePart(await shelf.find(index)),
        lacks: (index) => !this.memory.get(index) && shelf.has(index),
        onLoaded: (index, picture) => this.memory.put({ index, picture, quality: 'preview' }),
        onFailed: (index) => shelf.discard(index),
      }),
    };
  }

  timeline(timing: Timing): Timeline {
    const timeline = this.timelines.get(timing) ?? new Timeline(timing, this.facts.frameCount, this.parts.positions);
    this.timelines.set(timing, timeline);
    return timeline;
  }

  peek(index: FrameIndex): Frame | null {
    return this.memory.get(index);
  }

  failureOf(index: FrameIndex): string | null {
    return this.failures.get(index) ?? null;
  }

  hasPreview(index: FrameIndex): boolean {
    return this.parts.shelf.has(index);
  }

  async frame(index: FrameIndex, signal: AbortSignal): Promise<Frame> {
    this.lastAskedAt = Date.now();
    const held = this.peek(index);
    if (held) return { ...held, picture: held.picture.retain() };
    // A preview that was evicted or damaged loses nothing: the decoder has the frame.
    const preview = this.hasPreview(index) && (await this.lanes.preview.request(index, signal).catch(() => null));
    if (preview) return { index, picture: preview, quality: 'preview' };
    return { index, picture: await this.fullPicture(index, signal), quality: 'full' };
  }

  async fullPicture(index: FrameIndex, signal?: AbortSignal): Promise<Picture> {
    throwIfAborted(signal);
    const held = this.peek(index);
    return held?.quality === 'full' ? held.picture.retain() : inForeground(this.lanes.full.request(index, signal));
  }

  prefetch(wanted: Record<Quality, readonly FrameIndex[]>): void {
    this.lastAskedAt = Date.now();
    // Half the budget, so that frames fetched ahead never push each other out.
    const room = Math.max(2, Math.floor(MEMORY_BUDGET_BYTES / 2 / (this.facts.width * this.facts.height * 4)));
    this.lanes.full.fetchAhead(wanted.full.slice(0, room));
    this.lanes.preview.fetchAhead(wanted.preview.length > 0 ? [...wanted.preview, ...this.pass.nearestAnnotated] : []);
  }

  prepare(focus: Partial<Focus>): void {
    this.pass.steer(focus);
  }

  async close(): Promise<void> {
    this.lanes.full.close();
    this.lanes.preview.close();
    this.memory.clear();
    await Promise.all([this.pass.stop(), this.sound?.close()]);
    this.parts.source.close();
  }

  private async quiet(): Promise<void> {
    while (this.lanes.full.busy || Date.now() - this.lastAskedAt < QUIET_MS) await delay(QUIET_MS / 5);
  }
}
