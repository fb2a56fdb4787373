import { OUTPUT_RATE, type AudioOutput, type Voice } from '@/platform/audio/port';
import { reversed } from './samples';
import { BLOCK_SECONDS, type SoundBlocks } from './soundBlocks';

// All in seconds of real time.
const LOOK_AHEAD = 1;
/** A cue in the past starts late without skipping, so each leaves this much room. */
const START_MARGIN = 0.02;
/** The output's clock moves in steps, so one reading counts as a jump only when it is this far out. */
const JUMP = 0.1;
/** The most that the sound may be out on average. */
const DRIFT = 0.025;
/** How much of the average each new reading makes up. */
const DRIFT_WEIGHT = 0.1;
/** The sound stops when the picture has not moved for this long, as in a hidden tab. */
const STALL = 0.4;

/** One unbroken pass, in which sound second `seconds` leaves the output at `time` on its clock. */
interface Pass {
  time: number;
  seconds: number;
  speed: number;
  drift: number;
  /** By block; null until it is decoded, and when it is silent. */
  voices: Map<number, Voice | null>;
}

/** Plays the sound in step with the picture. The picture leads: the sound starts afresh when the two part. */
export class Follower {
  private pass: Pass | null = null;
  private stall: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly blocks: SoundBlocks,
    private readonly output: AudioOutput,
  ) {}

  follow(seconds: number, speed: number): void {
    if (speed === 0) return this.stop();
    this.output.wake();
    const now = this.output.now();
    if (now === null) {
      void this.blocks.get(Math.floor(seconds / BLOCK_SECONDS));
      return this.stop();
    }
    // What is heard beside this picture left the output one latency ago.
    const time = now - this.output.latency();
    if (!this.pass || this.hasParted(this.pass, time, seconds, speed)) {
      this.stop();
      this.pass = { time, seconds, speed, drift: 0, voices: new Map() };
    }
    this.cueAhead(this.pass, now);
    clearTimeout(this.stall);
    this.stall = setTimeout(() => this.stop(), STALL * 1000);
  }

  stop(): void {
    clearTimeout(this.stall);
    this.pass?.voices.forEach((voice) => voice?.stop());
    this.pass = null;
  }

  private hasParted(pass: Pass, time: number, seconds: number, speed: number): boolean {
    const error = (secondsAt(pass, time) - seconds) / speed;
    pass.drift += (error - pass.drift) * DRIFT_WEIGHT;
    return speed !== pass.speed || Math.abs(error) > JUMP || Math.abs(pass.drift) > DRIFT;
  }

  private cueAhead(pass: Pass, now: number): void {
    const direction = Math.sign(pass.speed);
    const [current, furthest] = [now, now + LOOK_AHEAD].map((time) =>
      Math.floor(secondsAt(pass, time) / BLOCK_SECONDS),
    );
    // The block just behind may still be sounding.
    for (const block of pass.voices.keys()) if ((current - block) * direction > 1) pass.voices.delete(block);
    for (let block = current; (furthest - block) * direction >= 0; block += direction) {
      if (pass.voices.has(block)) continue;
      pass.voices.set(block, null);
      this.cue(pass, block).catch(console.warn);
    }
  }

  private async cue(pass: Pass, block: number): Promise<void> {
    const decoded = await this.blocks.get(block);
    if (!decoded || pass !== this.pass) return;
    const backwards = pass.speed < 0;
    const samples = backwards ? reversed(decoded) : decoded;
    const now = this.output.now();
    if (now === null) return;

    const speed = Math.abs(pass.speed);
    const edge = (backwards ? block + 1 : block) * BLOCK_SECONDS;
    const due = onSample(pass.time + (edge - pass.seconds) / pass.speed);
    const when = Math.max(due, onSample(now + START_MARGIN));
    const offset = (when - due) * speed;
    if (offset < BLOCK_SECONDS) pass.voices.set(block, this.output.play(samples, { when, offset, speed }));
  }
}

function secondsAt(pass: Pass, time: number): number {
  return pass.seconds + (time - pass.time) * pass.speed;
}

/** Blocks that start between two samples are interpolated, which dulls them and clicks where they join. */
function onSample(time: number): number {
  return Math.round(time * OUTPUT_RATE) / OUTPUT_RATE;
}
