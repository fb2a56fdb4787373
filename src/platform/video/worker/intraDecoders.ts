import type { EncodedPacketSink } from 'mediabunny';
import { Decoder, Frame, type DecoderOptions, type FilledFrame } from 'turbores';
import type { Planes } from './planes';
import type { DecodeRequest, TrackDecoder } from './trackDecoder';

async function packetData(packets: EncodedPacketSink, { time, turn }: DecodeRequest): Promise<Uint8Array<ArrayBuffer>> {
  await turn();
  const packet = await packets.getPacket(time);
  if (!packet) throw new Error('The file does not hold it.');
  return packet.data as Uint8Array<ArrayBuffer>;
}

export function photoJpegDecoder(packets: EncodedPacketSink): TrackDecoder {
  return async (request) => createImageBitmap(new Blob([await packetData(packets, request)]));
}

function proresPlanes(frame: FilledFrame): Planes {
  const { pixelFormat: format, codedWidth, codedHeight } = frame;
  const stride = codedWidth * (format.includes('P') ? 2 : 1);
  const chromaStride = format.startsWith('I444') ? stride : stride / 2;
  const lumaBytes = stride * codedHeight;
  const chromaBytes = chromaStride * (format.startsWith('I420') ? codedHeight / 2 : codedHeight);
  return {
    format,
    width: frame.visibleWidth,
    height: frame.visibleHeight,
    data: frame.frameData,
    layout: [
      { offset: 0, stride },
      { offset: lumaBytes, stride: chromaStride },
      { offset: lumaBytes + chromaBytes, stride: chromaStride },
      { offset: lumaBytes + 2 * chromaBytes, stride },
    ],
    matrix: frame.colorMatrixString ?? null,
    fullRange: false,
  };
}

/** Its planes last until the next picture is asked for. */
export async function proresDecoder(packets: EncodedPacketSink, config: VideoDecoderConfig): Promise<TrackDecoder> {
  const proresFourCc = config.codec as DecoderOptions['proresFourCc'];
  const decoder = await Decoder.create({ proresFourCc, useSharedMemory: Decoder.canUseSharedMemory() });
  if (decoder instanceof Error) throw decoder;
  const frame = new Frame();
  return async (request) => {
    const filled = await decoder.decode(await packetData(packets, request), frame);
    if (filled instanceof Error) throw filled;
    const planes = proresPlanes(filled);
    return { ...planes, matrix: planes.matrix ?? config.colorSpace?.matrix ?? null };
  };
}
