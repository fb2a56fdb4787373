import type { AudioCodec } from 'mediabunny';

interface Timed {
  timestamp: number;
  duration: number;
}

/** Packets whose sound is unbroken. `first` and `last` are inclusive positions; `start` and `end` are in seconds. */
export interface Run {
  first: number;
  last: number;
  start: number;
  end: number;
}

const EVEN_CODECS: readonly AudioCodec[] = ['aac', 'mp3', 'opus', 'ac3', 'eac3'];
/** In seconds. Matroska rounds every timestamp to a millisecond. */
const ROUNDING = 0.0021;

/**
 * Splits packets where the sound has a gap. A container's durations only say when the next packet starts: they stretch
 * over gaps, and cut the last packet short. So where a codec's packets are all as long, their usual length decides.
 */
export function packetRuns(packets: readonly Timed[], codec: AudioCodec): Run[] {
  const usual = packets.map(({ duration }) => duration).sort((a, b) => a - b)[packets.length >> 1];
  const even = EVEN_CODECS.includes(codec);
  const runs: Run[] = [];
  packets.forEach(({ timestamp, duration }, position) => {
    const end = timestamp + (even && Math.abs(duration - usual) > ROUNDING ? usual : duration);
    const run = runs.at(-1);
    if (run && timestamp - run.end < Math.max(usual / 2, ROUNDING)) Object.assign(run, { last: position, end });
    else runs.push({ first: position, last: position, start: timestamp, end });
  });
  return runs;
}
