import type { FrameTable } from '@/time/frameTable';

const VERSION = 1;

/** Little-endian 64-bit floats: the version, the starts, the packet times. */
export function encodeTable({ starts, packetTimes }: FrameTable): Uint8Array {
  const numbers = new Float64Array(1 + starts.length + packetTimes.length);
  numbers[0] = VERSION;
  numbers.set(starts, 1);
  numbers.set(packetTimes, 1 + starts.length);
  return new Uint8Array(numbers.buffer);
}

export function decodeTable(bytes: Uint8Array, frameCount: number): FrameTable {
  const numbers = bytes.length === 16 * (frameCount + 1) ? new Float64Array(bytes.slice().buffer) : null;
  if (numbers?.[0] !== VERSION)
    throw new Error('The frame table of this clip is damaged, or from a newer version of the app.');
  return { starts: numbers.slice(1, frameCount + 2), packetTimes: numbers.slice(frameCount + 2) };
}
