import {
  AdtsOutputFormat,
  BufferTarget,
  EncodedAudioPacketSource,
  FlacOutputFormat,
  Mp3OutputFormat,
  Mp4OutputFormat,
  OggOutputFormat,
  Output,
  PCM_AUDIO_CODECS,
  type AudioCodec,
  type EncodedPacket,
  type OutputFormat,
} from 'mediabunny';
import type { Pacer } from './pacer';
import { packWav } from './wav';

export interface Encoding {
  codec: AudioCodec;
  config: AudioDecoderConfig;
}

export function isPcm(codec: AudioCodec): boolean {
  return (PCM_AUDIO_CODECS as readonly AudioCodec[]).includes(codec);
}

/** The containers that browsers and the phone's decoder both recognise from their first bytes. */
function containerFor(codec: AudioCodec): OutputFormat {
  switch (codec) {
    case 'aac':
      return new AdtsOutputFormat();
    case 'mp3':
      return new Mp3OutputFormat({ xingHeader: false });
    case 'opus':
    case 'vorbis':
      return new OggOutputFormat();
    case 'flac':
      return new FlacOutputFormat();
    default:
      return new Mp4OutputFormat();
  }
}

/** Makes a sound file of consecutive packets, since the platforms' decoders take only whole files. */
export async function packSound(
  packets: readonly EncodedPacket[],
  { codec, config }: Encoding,
  pace: Pacer,
): Promise<ArrayBuffer> {
  if (isPcm(codec))
    return packWav(
      packets.map(({ data }) => data),
      config,
    );

  const source = new EncodedAudioPacketSource(codec);
  const output = new Output({ format: containerFor(codec), target: new BufferTarget() });
  output.addAudioTrack(source);
  await output.start();
  for (const packet of packets) {
    const timestamp = packet.timestamp - packets[0].timestamp;
    await source.add(packet.clone({ timestamp, type: 'key' }), { decoderConfig: config });
    await pace();
  }
  await output.finalize();
  return output.target.buffer!;
}
