import { notesFile, type NotesSource } from '@/notes/notesFile';
import type { Scope } from '@/notes/records';

/** Why an export of these notes would be empty, for the user; null when it would not. */
export function whyNoNotes(notes: NotesSource['notes'], scope: Scope): string | null {
  if (notes.length === 0) return 'There are no notes to export. Write one, or place a pin, first.';
  if (scope === 'all' || notes.some(({ status }) => status === 'open')) return null;
  return 'There are no open notes to export. Choose All notes to include the resolved ones.';
}

/** UTF-8. Throws rather than give a file without notes. */
export function notesJson(source: NotesSource, scope: Scope): Uint8Array {
  const problem = whyNoNotes(source.notes, scope);
  if (problem) throw new Error(problem);
  return new TextEncoder().encode(`${JSON.stringify(notesFile(source, scope), null, 2)}\n`);
}
