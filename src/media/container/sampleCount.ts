import type { LocalFile } from '@/platform/files/port';
import { readBox, readHeaderField, readMovie } from './boxes';

/** How many samples a track says it has, without reading their table. Zero where the container does not say. */
export async function statedSampleCount(file: LocalFile, trackId: number): Promise<number> {
  for (const track of (await readMovie(file))?.tracks ?? []) {
    if ((await readHeaderField(file, track, 'tkhd')) !== trackId) continue;
    const sizes = await readBox(file, track, 'mdia/minf/stbl/stsz', 12);
    if (sizes?.byteLength === 12) return sizes.getUint32(8);
  }
  return 0;
}
