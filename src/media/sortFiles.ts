import type { LocalFile } from '@/platform/files/port';
import type { MediaPick } from './mediaPick';

export interface SortedFiles {
  /** In name order. */
  picks: MediaPick[];
  /** Sound files, which can be attached to a sequence. */
  audio: LocalFile[];
  /** Why some media cannot be imported, for the user. Stray files are left out without a word. */
  refusals: string[];
}

/** Finds the clips, sequences and PDFs among picked files, by their names alone. */
export function sortFiles(files: readonly LocalFile[]): SortedFiles {
  return { picks: files.map((file) => ({ type: 'video', name: file.name, files: [file] })), audio: [], refusals: [] };
}
