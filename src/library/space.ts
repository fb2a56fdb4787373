import type { PreviewStore } from '@/media/previews/previewStore';
import type { FilesPort } from '@/platform/files/port';

/** Kept free, so that notes can still be saved after an import or an export. */
const RESERVE_BYTES = 20e6;

/** In the decimal units that file browsers show. */
export function formatBytes(bytes: number): string {
  const [size, unit] = bytes >= 1e9 ? [1e9, 'GB'] : bytes >= 1e6 ? [1e6, 'MB'] : [1e3, 'kB'];
  return `${Number((bytes / size).toFixed(1))} ${unit}`;
}

/** Resolves to whether previews had to go. */
export async function ensureSpace(
  bytes: number,
  files: FilesPort,
  previews: Pick<PreviewStore, 'evict'>,
): Promise<boolean> {
  const needed = bytes + RESERVE_BYTES;
  const shortfall = needed - (await files.freeBytes());
  if (shortfall <= 0) return false;
  await previews.evict(shortfall);
  const free = await files.freeBytes();
  if (free >= needed) return true;
  throw new Error(
    `Not enough storage: this needs ${formatBytes(needed)}, and ${formatBytes(free)} is free. ` +
      'Delete a project or other files, then try again.',
  );
}
