import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import type { LocalFile } from '@/platform/files/port';

const SAMPLES = 16;
const SAMPLE_BYTES = 16 * 1024;

/** The size, and a hash of evenly spaced samples, so that it takes the same time for any file. */
export async function fingerprintOf(file: LocalFile): Promise<string> {
  const hash = sha256.create();
  const length = Math.min(SAMPLE_BYTES, file.size);
  for (let sample = 0; sample < SAMPLES; sample++) {
    const start = Math.floor(((file.size - length) * sample) / (SAMPLES - 1));
    hash.update(await file.read(start, start + length));
  }
  return `${file.size}-${bytesToHex(hash.digest()).slice(0, 32)}`;
}
