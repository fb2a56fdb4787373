import { EncodedPacketSink, type Input, type InputVideoTrack } from 'mediabunny';
import type { LocalFile } from '@/platform/files/port';
import { demux } from '@/platform/video/demuxer';
import type { FrameTable } from '@/time/frameTable';
import { topBoxes } from '../container/boxes';
import { readEdits } from '../container/edits';
import { readEmbeddedTimecode } from '../container/embeddedTimecode';
import { statedSampleCount } from '../container/sampleCount';
import type { MediaFacts } from '../facts';
import { fingerprintOf } from '../fingerprint';
import { SIDE_LIMIT } from '../frameSize';
import { delay, throwIfAborted } from '../waiting';
import { buildFrameTable, detectRate, type PacketTimes } from './buildFrameTable';
import { codecName } from './codecNames';

/** More than a day at 60 fps. */
const FRAME_LIMIT = 6_000_000;
const LONGEST_TURN_MS = 30;

export interface VideoContents {
  facts: MediaFacts;
  table: FrameTable;
}

async function readPacketTimes(track: InputVideoTrack, signal?: AbortSignal): Promise<PacketTimes> {
  const packets = new EncodedPacketSink(track);
  const options = { metadataOnly: true };
  const times: number[] = [];
  let packet = await packets.getFirstKeyPacket(options);
  let latest = packet;
  // Pictures shown before the first keyframe refer to pictures that the file does not have.
  const earliest = packet?.timestamp ?? 0;
  for (let turnStart = Date.now(); packet && latest; packet = await packets.getNextPacket(packet, options)) {
    if (packet.timestamp >= earliest) times.push(packet.timestamp);
    if (packet.timestamp > latest.timestamp) latest = packet;
    if (times.length > FRAME_LIMIT) throw new Error(`It has more than ${FRAME_LIMIT} frames.`);
    if (Date.now() - turnStart > LONGEST_TURN_MS) {
      await delay(0);
      throwIfAborted(signal);
      turnStart = Date.now();
    }
  }
  const ascending = Float64Array.from(times).sort();
  return { times: ascending.filter((time, i) => time !== ascending[i - 1]), lastDuration: latest?.duration ?? 0 };
}

async function videoTrackOf(file: LocalFile, input: Input): Promise<InputVideoTrack> {
  if (file.size === 0) throw new Error('It is empty.');
  // The demuxer would silently leave out the missing pictures, and the ones around them would take their numbers.
  if ((await topBoxes(file)).some(({ type, end }) => (type === 'mdat' || type === 'moov') && end > file.size)) {
    throw new Error('Its end is missing, so it may not have finished copying.');
  }
  if (!(await input.canRead())) throw new Error('It is not an MP4, MOV, MKV, WebM or MPEG-TS video.');
  const track = await input.getPrimaryVideoTrack();
  if (!track) throw new Error('It holds no video.');
  return track;
}

/** Reads all that the container says, without decoding. Its errors give the cause as a sentence about the file. */
export async function readVideo(file: LocalFile, signal?: AbortSignal): Promise<VideoContents> {
  const input = demux(file);
  try {
    const track = await videoTrackOf(file, input);
    const [width, height] = [await track.getDisplayWidth(), await track.getDisplayHeight()];
    if (Math.max(width, height) > SIDE_LIMIT) throw new Error(`Its picture is over ${SIDE_LIMIT} pixels on a side.`);
    if ((await statedSampleCount(file, track.id)) > FRAME_LIMIT)
      throw new Error(`It has more than ${FRAME_LIMIT} frames.`);
    const table = buildFrameTable(await readPacketTimes(track, signal), await readEdits(file, track.id), FRAME_LIMIT);
    if (table.packetTimes.length === 0) throw new Error('It holds no pictures.');
    const { rate, variable } = detectRate(table);
    const facts: MediaFacts = {
      type: 'video',
      width,
      height,
      frameCount: table.packetTimes.length,
      codec: await codecName(track),
      hasAudio: (await input.getPrimaryAudioTrack()) !== null,
      detectedRate: rate,
      variableRate: variable,
      embeddedTimecode: await readEmbeddedTimecode(file, rate),
      fingerprint: await fingerprintOf(file),
    };
    return { facts, table };
  } finally {
    input.dispose();
  }
}
