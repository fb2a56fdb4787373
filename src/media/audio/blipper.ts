import { OUTPUT_RATE, type AudioOutput, type Samples, type Voice } from '@/platform/audio/port';
import { fadeEnds, mixInto } from './samples';
import { BLOCK_SECONDS, type SoundBlocks } from './soundBlocks';

/** In seconds. A held frame of a variable-rate clip can last much longer. */
const LONGEST_BLIP = 0.25;
const FADE_SAMPLES = 0.002 * OUTPUT_RATE;

interface Blip {
  seconds: number;
  duration: number;
}

/** Plays single frames' sound. It decodes for one blip at a time, and then goes on to the newest. */
export class Blipper {
  private wanted: Blip | null = null;
  private busy = false;
  private voice: Voice | null = null;

  constructor(
    private readonly blocks: SoundBlocks,
    private readonly output: AudioOutput,
  ) {}

  blip(seconds: number, duration: number): void {
    this.output.wake();
    this.wanted = { seconds, duration: Math.min(duration, LONGEST_BLIP) };
    if (!this.busy) this.playWanted().catch(console.warn);
  }

  stop(): void {
    this.wanted = null;
    this.voice?.stop();
    this.voice = null;
  }

  private async playWanted(): Promise<void> {
    this.busy = true;
    try {
      while (this.wanted) {
        const blip = this.wanted;
        const samples = await this.cut(blip);
        if (blip !== this.wanted) continue;
        this.stop();
        if (samples) this.voice = this.output.play(samples);
      }
    } finally {
      this.busy = false;
    }
  }

  private async cut({ seconds, duration }: Blip): Promise<Samples | null> {
    const length = Math.max(1, Math.round(duration * OUTPUT_RATE));
    let samples: Samples | null = null;
    for (let block = Math.floor(seconds / BLOCK_SECONDS); block * BLOCK_SECONDS < seconds + duration; block++) {
      const source = await this.blocks.get(block);
      if (!source) continue;
      samples ??= source.map(() => new Float32Array(length));
      mixInto(samples, source, Math.round((block * BLOCK_SECONDS - seconds) * OUTPUT_RATE));
    }
    if (samples) fadeEnds(samples, FADE_SAMPLES);
    return samples;
  }
}
