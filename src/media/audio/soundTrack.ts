import { EncodedPacketSink, type EncodedPacket, type Input, type InputAudioTrack } from 'mediabunny';
import type { AudioPort, Samples } from '@/platform/audio/port';
import type { LocalFile } from '@/platform/files/port';
import { demux } from '@/platform/video/demuxer';
import { readEdits, type Segment } from '../container/edits';
import type { Pacer } from './pacer';
import { isPcm, packSound, type Encoding } from './packSound';
import { packetRuns } from './packetRuns';
import { mixInto } from './samples';

/** In seconds. A decoder needs the packets before a sample to get it right: MP3 may borrow bits from 0.2 s back. */
const LEAD_IN = 0.25;
/** In seconds. Keeps the resampler's edge out of the stretch. */
const LEAD_OUT = 0.03;

export interface Stretch {
  /** In sound seconds. */
  start: number;
  duration: number;
  sampleRate: number;
}

export interface SoundTrack {
  /** Mono or stereo, silent where the file has no sound. Rejects when the stretch cannot be read or decoded. */
  read(stretch: Stretch, pace: Pacer): Promise<Samples>;
  close(): void;
}

/**
 * FFmpeg before version 6 both declares Opus's delay and moves the picture back by it, so that the sound would lead by
 * 7 ms. In such a file the first packet is as far before zero as the first picture is after it.
 */
async function doubledDelay(track: InputAudioTrack, { codec }: Encoding, originSeconds: number): Promise<number> {
  if (codec !== 'opus' || originSeconds <= 0 || originSeconds > 0.01) return 0;
  return Math.abs((await track.getFirstTimestamp()) + originSeconds) < 0.001 ? originSeconds : 0;
}

class ContainerSoundTrack implements SoundTrack {
  private readonly packets: EncodedPacketSink;

  constructor(
    private readonly input: Input,
    track: InputAudioTrack,
    private readonly encoding: Encoding,
    private readonly edits: readonly Segment[],
    /** The movie time of sound second 0. */
    private readonly origin: number,
    private readonly audio: AudioPort,
  ) {
    this.packets = new EncodedPacketSink(track);
  }

  async read({ start, duration, sampleRate }: Stretch, pace: Pacer): Promise<Samples> {
    const length = Math.round(duration * sampleRate);
    const channels = Math.min(2, this.encoding.config.numberOfChannels);
    const samples = Array.from({ length: channels }, () => new Float32Array(length));
    const movieStart = this.origin + start;
    for (const edit of this.edits) {
      const from = Math.max(movieStart, edit.movieStart);
      const to = Math.min(movieStart + duration, edit.movieStart + edit.duration);
      if (from >= to) continue;
      const [first, end] = [from, to].map((time) => Math.round((time - movieStart) * sampleRate));
      const part = samples.map((levels) => levels.subarray(first, end));
      await this.fill(part, from - edit.movieStart + edit.packetStart, sampleRate, pace);
    }
    return samples;
  }

  close(): void {
    this.input.dispose();
  }

  /** `start` is on the packets' clock. */
  private async fill(target: Samples, start: number, sampleRate: number, pace: Pacer): Promise<void> {
    const { codec } = this.encoding;
    const end = start + target[0].length / sampleRate;
    const leadIn = isPcm(codec) ? LEAD_OUT : LEAD_IN;
    const packets = await this.packetsBetween(start - leadIn, end + LEAD_OUT, pace);
    for (const run of packetRuns(packets, codec)) {
      if (run.end <= start || run.start >= end) continue;
      const file = await packSound(packets.slice(Math.max(0, run.first - 2), run.last + 1), this.encoding, pace);
      const decoded = await this.audio.decode(file, sampleRate);
      // Decoders differ in how much they drop at the start of a file, and agree on its end: so count from the end.
      const endAt = Math.round((run.end - start) * sampleRate);
      const length = Math.min(decoded[0].length, endAt - Math.round((run.start - start) * sampleRate));
      mixInto(
        target,
        decoded.map((levels) => levels.subarray(levels.length - length)),
        endAt - length,
      );
    }
  }

  private async packetsBetween(start: number, end: number, pace: Pacer): Promise<EncodedPacket[]> {
    const found: EncodedPacket[] = [];
    let packet = (await this.packets.getPacket(start)) ?? (await this.packets.getFirstPacket());
    for (; packet && packet.timestamp < end; packet = await this.packets.getNextPacket(packet)) {
      found.push(packet);
      await pace();
    }
    return found;
  }
}

/** Reads headers only. Null when the file has no sound in a codec that can be unpacked. */
export async function openSoundTrack(
  file: LocalFile,
  originSeconds: number,
  audio: AudioPort,
): Promise<SoundTrack | null> {
  const input = demux(file);
  try {
    const track = await input.getPrimaryAudioTrack();
    const [codec, config] = [await track?.getCodec(), await track?.getDecoderConfig()];
    if (track && codec && config) {
      const encoding = { codec, config };
      const origin = originSeconds - (await doubledDelay(track, encoding, originSeconds));
      return new ContainerSoundTrack(input, track, encoding, await readEdits(file, track.id), origin, audio);
    }
  } catch (error) {
    console.warn('The sound track cannot be read, so the clip is silent.', error);
  }
  input.dispose();
  return null;
}
