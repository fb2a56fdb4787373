import type { LocalFile } from './port';

export function blobFile(file: File): LocalFile {
  return {
    name: file.name,
    size: file.size,
    location: file,
    read: async (start, end) => new Uint8Array(await file.slice(start, end).arrayBuffer()),
  };
}
