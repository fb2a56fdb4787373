import { File, FileMode } from 'expo-file-system';
import type { LocalFile } from './port';

export function diskFile(file: File, name: string = file.name): LocalFile {
  const { size, uri } = file;
  return {
    name,
    size,
    location: uri,
    // A handle has one offset, so overlapping reads each take their own.
    async read(start, end) {
      const length = Math.min(end, size) - start;
      if (length <= 0) return new Uint8Array();
      const handle = file.open(FileMode.ReadOnly);
      try {
        handle.offset = start;
        return await handle.readBytes(length);
      } finally {
        handle.close();
      }
    },
  };
}

export function deleteIfPresent(entry: Pick<File, 'exists' | 'delete'>): void {
  if (entry.exists) entry.delete();
}
