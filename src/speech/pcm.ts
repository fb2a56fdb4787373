import type { Samples } from '@/platform/audio/port';

/** Mixes the channels down to 16-bit mono. */
export function monoPcm(channels: Samples): Int16Array<ArrayBuffer> {
  const [left, right = left] = channels;
  const pcm = new Int16Array(left.length);
  for (let i = 0; i < pcm.length; i++) {
    const level = (left[i] + right[i]) * 16384;
    pcm[i] = level > 32767 ? 32767 : level < -32768 ? -32768 : level;
  }
  return pcm;
}
