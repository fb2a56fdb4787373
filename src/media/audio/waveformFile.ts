import type { Waveform } from './clipSound';

/** "FRWV", then little-endian: version and peaks a second (16 bits each), peaks in all (32); then the known peaks. */
const MAGIC = 0x46525756;
const VERSION = 1;
const HEADER_BYTES = 12;

export function encodeWaveform({ peaks, peaksPerSecond, filled }: Waveform): Uint8Array {
  const bytes = new Uint8Array(HEADER_BYTES + filled);
  const header = new DataView(bytes.buffer);
  header.setUint32(0, MAGIC);
  header.setUint16(4, VERSION, true);
  header.setUint16(6, peaksPerSecond, true);
  header.setUint32(8, peaks.length, true);
  bytes.set(peaks.subarray(0, filled), HEADER_BYTES);
  return bytes;
}

/** The peaks that a file holds, from the first. None if it is damaged, of another version or of another shape. */
export function storedPeaks(bytes: Uint8Array, { peaks, peaksPerSecond }: Waveform): Uint8Array {
  const header = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const fits =
    bytes.length >= HEADER_BYTES &&
    bytes.length <= HEADER_BYTES + peaks.length &&
    header.getUint32(0) === MAGIC &&
    header.getUint16(4, true) === VERSION &&
    header.getUint16(6, true) === peaksPerSecond &&
    header.getUint32(8, true) === peaks.length;
  return fits ? bytes.subarray(HEADER_BYTES) : new Uint8Array();
}
