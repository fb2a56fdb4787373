import { OUTPUT_RATE, type AudioOutput, type Samples } from './port';

/** The parts of the Web Audio API that browsers and react-native-audio-api share. */
interface SampleBuffer {
  readonly numberOfChannels: number;
  getChannelData(channel: number): Float32Array;
}

interface Context {
  readonly state: string;
  readonly currentTime: number;
  readonly destination: unknown;
  resume(): Promise<void>;
  suspend(): Promise<void>;
  createBuffer(channels: number, length: number, sampleRate: number): SampleBuffer;
  createBufferSource(): {
    buffer: SampleBuffer | null;
    readonly playbackRate: { value: number };
    connect(destination: unknown): unknown;
    start(when?: number, offset?: number): void;
    stop(): void;
  };
}

/** A running device drains the battery even while it is silent. */
const SLEEP_AFTER_MS = 30_000;

export function samplesOf(buffer: SampleBuffer): Samples {
  return Array.from({ length: buffer.numberOfChannels }, (_, channel) => buffer.getChannelData(channel));
}

/** The context is made at the first sound, since a browser lets it run only after the user has acted. */
export function createOutput<C extends Context>(create: () => C, latencyOf: (context: C) => number): AudioOutput {
  let made: C | undefined;
  let waking = false;
  let sleep: ReturnType<typeof setTimeout> | undefined;
  const context = (): C => (made ??= create());

  return {
    wake() {
      clearTimeout(sleep);
      sleep = setTimeout(() => void made?.suspend().catch(console.warn), SLEEP_AFTER_MS);
      if (waking || context().state === 'running') return;
      waking = true;
      // A resume that the browser holds back never settles, so a later action must be able to ask again.
      setTimeout(() => (waking = false), 250);
      context().resume().catch(console.warn);
    },
    now: () => (made?.state === 'running' ? made.currentTime : null),
    latency: () => latencyOf(context()),
    play(samples, cue = { when: 0, offset: 0, speed: 1 }) {
      const buffer = context().createBuffer(samples.length, samples[0].length, OUTPUT_RATE);
      // The phone's copyToChannel ignores a view's offset and length.
      samples.forEach((levels, channel) => buffer.getChannelData(channel).set(levels));
      const source = context().createBufferSource();
      source.buffer = buffer;
      source.playbackRate.value = cue.speed;
      source.connect(context().destination);
      source.start(cue.when, cue.offset);
      return { stop: () => source.stop() };
    },
  };
}
