import { EncodedPacketSink, type InputVideoTrack } from 'mediabunny';
import type { LocalFile } from '../../files/port';
import { demux, isPhotoJpeg } from '../demuxer';
import { GopDecoder } from './gopDecoder';
import { photoJpegDecoder, proresDecoder } from './intraDecoders';
import type { OpenOrder } from './messages';
import type { TrackDecoder } from './trackDecoder';
import { Uprighter } from './uprighter';

export interface VideoTrack {
  decode: TrackDecoder;
  uprighter: Uprighter;
}

const LONGEST_HISTORY = 64;

async function decoderFor(track: InputVideoTrack, historyBytes: number): Promise<TrackDecoder> {
  const packets = new EncodedPacketSink(track);
  if (isPhotoJpeg(await track.getInternalCodecId())) return photoJpegDecoder(packets);
  const config = await track.getDecoderConfig();
  if (config && (await track.getCodec()) === 'prores') return proresDecoder(packets, config);
  if (!config || !(await VideoDecoder.isConfigSupported(config)).supported)
    throw new Error('The browser lacks its codec.');
  // 8-bit 4:2:0 takes a byte and a half a pixel, and 10-bit 4:2:2 takes four.
  const pictureBytes = config.codedWidth! * config.codedHeight! * 2;
  const decoder = new GopDecoder(packets, config, Math.min(LONGEST_HISTORY, Math.floor(historyBytes / pictureBytes)));
  return (request) => decoder.decode(request);
}

export async function openVideoTrack(
  file: Pick<LocalFile, 'size' | 'read'>,
  { size, historyBytes }: Pick<OpenOrder, 'size' | 'historyBytes'>,
): Promise<VideoTrack> {
  const track = await demux(file, 'far').getPrimaryVideoTrack();
  if (!track) throw new Error('The file holds no video.');
  return {
    decode: await decoderFor(track, historyBytes),
    uprighter: new Uprighter(size, await track.getRotation(), await track.getFlip()),
  };
}
