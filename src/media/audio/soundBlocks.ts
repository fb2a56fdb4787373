import { OUTPUT_RATE, type Samples } from '@/platform/audio/port';
import { createPacer } from './pacer';
import type { SoundTrack } from './soundTrack';

export const BLOCK_SECONDS = 2;
/** 12 MB of stereo. */
const BLOCKS_KEPT = 16;

/** The sound as numbered blocks at the output's rate, of which the most recently used stay in memory. */
export class SoundBlocks {
  private readonly kept = new Map<number, Promise<Samples | null>>();

  constructor(
    private readonly track: SoundTrack,
    private readonly durationSeconds: number,
    private readonly closed: AbortSignal,
    private readonly onUndecodable: () => void,
  ) {}

  /** Null outside the clip, and where the sound cannot be decoded. */
  get(block: number): Promise<Samples | null> {
    if (block < 0 || block * BLOCK_SECONDS >= this.durationSeconds) return Promise.resolve(null);
    const samples = this.kept.get(block) ?? this.read(block);
    this.kept.delete(block);
    this.kept.set(block, samples);
    if (this.kept.size > BLOCKS_KEPT) this.kept.delete(this.kept.keys().next().value!);
    return samples;
  }

  private async read(block: number): Promise<Samples | null> {
    const stretch = { start: block * BLOCK_SECONDS, duration: BLOCK_SECONDS, sampleRate: OUTPUT_RATE };
    try {
      return await this.track.read(stretch, createPacer(this.closed));
    } catch {
      if (!this.closed.aborted) this.onUndecodable();
      return null;
    }
  }
}
