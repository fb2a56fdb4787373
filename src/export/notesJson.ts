import { throwIfAborted } from '@/media/waiting';
import { NOTES_FILE_MEGABYTES, markupInScope, notesFile, type NotesSource } from '@/notes/notesFile';
import type { Markup, Note, Scope } from '@/notes/records';
import type { FileWriter, Task } from '@/platform/files/port';

/** The text is handed to the writer in pieces of about this many characters. */
const PIECE = 256 * 1024;

/** Why an export of these notes would be empty, for the user; null when it would not. */
export function whyNoNotes(notes: readonly Note[], scope: Scope): string | null {
  if (notes.length === 0) return 'There are no notes to export. Write one, or place a pin, first.';
  if (scope === 'all' || notes.some(({ status }) => status === 'open')) return null;
  return 'There are no open notes to export. Choose All notes to include the resolved ones.';
}

/** As `whyNoNotes`, but drawings and arcs alone are worth a notes file too. */
export function whyNoNotesJson(markup: Markup, scope: Scope): string | null {
  const { drawings, arcs } = markupInScope(markup, scope);
  return drawings.length + arcs.length > 0 ? null : whyNoNotes(markup.notes, scope);
}

/** Appends the file as UTF-8, one record a line. Rejects rather than write an empty one. The caller finishes it. */
export async function writeNotesJson(
  source: NotesSource,
  scope: Scope,
  writer: Pick<FileWriter, 'append'>,
  { signal, onProgress }: Task = {},
): Promise<void> {
  const problem = whyNoNotesJson(source.markup, scope);
  if (problem) throw new Error(problem);
  const { header, lists } = notesFile(source, scope);
  const total = Object.values(lists).flat().length;
  let text = JSON.stringify(header, null, 2).slice(0, -'\n}'.length);
  let [entriesDone, bytesDone] = [0, 0];

  const flush = async (): Promise<void> => {
    throwIfAborted(signal);
    const bytes = new TextEncoder().encode(text);
    text = '';
    bytesDone += bytes.length;
    if (bytesDone > NOTES_FILE_MEGABYTES * 1e6)
      throw new Error(`A notes file holds at most ${NOTES_FILE_MEGABYTES} MB. Delete some pasted images first.`);
    await writer.append(bytes);
    onProgress?.(entriesDone / total);
  };

  for (const [name, entries] of Object.entries(lists)) {
    text += `,\n  "${name}": [`;
    for (const [position, entry] of entries.entries()) {
      text += `${position > 0 ? ',' : ''}\n    ${JSON.stringify(await entry())}`;
      entriesDone++;
      if (text.length >= PIECE) await flush();
    }
    text += entries.length > 0 ? '\n  ]' : ']';
  }
  text += '\n}\n';
  await flush();
}
