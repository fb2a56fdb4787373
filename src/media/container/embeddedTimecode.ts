import type { LocalFile } from '@/platform/files/port';
import { canDropFrame, nominalFps, type Rate } from '@/time/rate';
import { framesPerDay } from '@/time/timecode';
import type { MediaFacts } from '../facts';
import { readBox, readMovie, readView, uint64, type Box } from './boxes';

const TMCD = 0x746d6364;
const DROP_FRAME_FLAG = 1;
/** Byte offsets in an `stsd` box whose first entry describes timecode. */
const DESCRIPTION = { type: 12, flags: 28, framesPerSecond: 40, end: 41 };

async function firstSampleOffset(file: LocalFile, track: Box): Promise<number | undefined> {
  const narrow = await readBox(file, track, 'mdia/minf/stbl/stco', 12);
  if (narrow?.byteLength === 12) return narrow.getUint32(8);
  const wide = await readBox(file, track, 'mdia/minf/stbl/co64', 16);
  return wide?.byteLength === 16 ? uint64(wide, 8) : undefined;
}

/** The start timecode in a `tmcd` track, counted at the picture's rate. Null when there is none that can be read. */
export async function readEmbeddedTimecode(file: LocalFile, rate: Rate): Promise<MediaFacts['embeddedTimecode']> {
  for (const track of (await readMovie(file))?.tracks ?? []) {
    const description = await readBox(file, track, 'mdia/minf/stbl/stsd', DESCRIPTION.end);
    if (description?.byteLength !== DESCRIPTION.end || description.getUint32(DESCRIPTION.type) !== TMCD) continue;
    const offset = await firstSampleOffset(file, track);
    if (offset === undefined || offset + 4 > file.size) continue;
    const count = (await readView(file, offset, offset + 4)).getInt32(0);
    // Cameras often count 50 and 60 fps pictures in pairs.
    const trackFps = description.getUint8(DESCRIPTION.framesPerSecond) || nominalFps(rate);
    const dropFrame = canDropFrame(rate) && (description.getUint32(DESCRIPTION.flags) & DROP_FRAME_FLAG) !== 0;
    // A pre-roll may count from before midnight.
    const day = framesPerDay({ rate, dropFrame });
    return { count: ((Math.round((count * nominalFps(rate)) / trackFps) % day) + day) % day, dropFrame };
  }
  return null;
}
