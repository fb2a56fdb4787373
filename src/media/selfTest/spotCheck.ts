import { readVideo } from '../video/readVideo';
import { showsAnotherFrame, stampOf, type DecoderPorts, type StampedClip } from './checkClip';

/** Three neighbours hold a B-frame, and lie past the first change of a variable rate. */
const RANGE = { first: 13, last: 15 };
const SIDE = 320;

/** A few pictures of each clip, for when someone is waiting. Resolves to the first wrong frame, in words, or to null. */
export async function spotCheck(clips: readonly StampedClip[], ports: DecoderPorts): Promise<string | null> {
  const { signal } = new AbortController();
  for (const clip of clips) {
    const file = await clip.open();
    const { facts, table } = await readVideo(file);
    const source = await ports.video.open(file, table, facts);
    const request = { range: RANGE, longestSide: SIDE, turn: async () => {} };
    const jpegs = await source.previews(request, signal).finally(() => source.close());
    for (const [position, jpeg] of jpegs.entries()) {
      const index = RANGE.first + position;
      const reading = { expected: clip.stamps[index], found: stampOf(await ports.pictures.decode(jpeg), clip, ports) };
      if (showsAnotherFrame(reading))
        return `${clip.title}: index ${index} shows ${reading.found}, not ${reading.expected}`;
    }
  }
  return null;
}
