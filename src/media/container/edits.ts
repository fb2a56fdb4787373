import type { LocalFile } from '@/platform/files/port';
import { findBox, readBox, readHeaderField, readMovie, uint64, type Box } from './boxes';

/** A stretch of a track that the edit list presents. In seconds. */
export interface Segment {
  movieStart: number;
  /** On the demuxer's timestamps, which already allow for the first edit. */
  packetStart: number;
  /** Infinity when it runs to the track's end. */
  duration: number;
}

const EDIT_LIMIT = 10_000;
const LONGEST_ENTRY_BYTES = 20;
const EMPTY_EDIT = -1;
const NORMAL_SPEED = 0x10000;
const WHOLE_TRACK: Segment = { movieStart: 0, packetStart: 0, duration: Infinity };

async function readTrackEdits(file: LocalFile, movie: Box, track: Box): Promise<Segment[]> {
  const list = await readBox(file, track, 'edts/elst', 8 + EDIT_LIMIT * LONGEST_ENTRY_BYTES);
  const movieScale = await readHeaderField(file, movie, 'mvhd');
  const trackScale = await readHeaderField(file, track, 'mdia/mdhd');
  if (!list || !movieScale || !trackScale) return [];
  const count = list.getUint32(4);
  if (count > EDIT_LIMIT) throw new Error(`Its edit list has more than ${EDIT_LIMIT} edits.`);

  const wide = list.getUint8(0) === 1;
  const entryBytes = wide ? LONGEST_ENTRY_BYTES : 12;
  // A fragmented file's edit list is written before its length is known.
  const openEnded = (await findBox(file, movie, 'mvex')) !== undefined;
  const segments: Segment[] = [];
  let movieStart = 0;
  let demuxerOffset: number | undefined;
  for (let entry = 0; entry < count; entry++) {
    const at = 8 + entry * entryBytes;
    const duration = (wide ? uint64(list, at) : list.getUint32(at)) / movieScale;
    const mediaTime = wide ? list.getInt32(at + 8) * 2 ** 32 + list.getUint32(at + 12) : list.getInt32(at + 4);
    if (mediaTime !== EMPTY_EDIT) {
      if (list.getInt32(at + entryBytes - 4) !== NORMAL_SPEED) throw new Error('Its edit list changes the speed.');
      demuxerOffset ??= mediaTime - Math.round(movieStart * trackScale);
      const runsToEnd = entry === count - 1 && (openEnded || duration === 0);
      const packetStart = (mediaTime - demuxerOffset) / trackScale;
      segments.push({ movieStart, packetStart, duration: runsToEnd ? Infinity : duration });
    }
    movieStart += duration;
  }
  return segments;
}

async function findEdits(file: LocalFile, trackId: number): Promise<Segment[]> {
  const found = await readMovie(file);
  if (!found) return [WHOLE_TRACK];
  for (const track of found.tracks) {
    if ((await readHeaderField(file, track, 'tkhd')) !== trackId) continue;
    const segments = await readTrackEdits(file, found.movie, track);
    if (segments.length > 0) return segments;
  }
  return [WHOLE_TRACK];
}

/** Mediabunny applies only the start of the first edit, so trimmed ends and later edits are read here. */
export function readEdits(file: LocalFile, trackId: number): Promise<Segment[]> {
  return findEdits(file, trackId).catch((cause) => {
    // A box is shorter than its fields. Going without the edits would number the wrong frames.
    throw cause instanceof RangeError ? new Error('Its edit list is damaged.', { cause }) : cause;
  });
}
