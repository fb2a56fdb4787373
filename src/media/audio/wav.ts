const FORMAT = { integer: 1, float: 3, alaw: 6, ulaw: 7 } as const;
const HEADER_BYTES = 44;

/** Wraps packets of one of Mediabunny's PCM codecs, such as "pcm-s24be" or "ulaw", as a WAV file. */
export function packWav(
  packets: readonly Uint8Array[],
  { codec, sampleRate, numberOfChannels }: AudioDecoderConfig,
): ArrayBuffer {
  const width = Number(/\d+/.exec(codec)?.[0] ?? 8) / 8;
  const format = codec === 'alaw' || codec === 'ulaw' ? codec : codec.startsWith('pcm-f') ? 'float' : 'integer';
  const size = packets.reduce((sum, packet) => sum + packet.length, 0);
  const bytes = new Uint8Array(HEADER_BYTES + size);
  const header = new DataView(bytes.buffer);

  bytes.set(new TextEncoder().encode('RIFF....WAVEfmt ....................data'));
  header.setUint32(4, bytes.length - 8, true);
  header.setUint32(16, 16, true);
  header.setUint16(20, FORMAT[format], true);
  header.setUint16(22, numberOfChannels, true);
  header.setUint32(24, sampleRate, true);
  header.setUint32(28, sampleRate * numberOfChannels * width, true);
  header.setUint16(32, numberOfChannels * width, true);
  header.setUint16(34, width * 8, true);
  header.setUint32(40, size, true);

  let end = HEADER_BYTES;
  for (const packet of packets) {
    bytes.set(packet, end);
    end += packet.length;
  }

  // WAV is little-endian, and its 8-bit samples are unsigned.
  const data = bytes.subarray(HEADER_BYTES);
  if (codec.endsWith('be')) swapBytes(data, width);
  if (codec === 'pcm-s8') for (let i = 0; i < size; i++) data[i] ^= 0x80;
  return bytes.buffer;
}

function swapBytes(data: Uint8Array, width: number): void {
  for (let sample = 0; sample < data.length; sample += width) {
    for (let low = sample, high = sample + width - 1; low < high; low++, high--) {
      const byte = data[low];
      data[low] = data[high];
      data[high] = byte;
    }
  }
}
