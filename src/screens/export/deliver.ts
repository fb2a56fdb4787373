import { randomUUID } from 'expo-crypto';
import { exportFileName } from '@/export/fileName';
import type { Library } from '@/library/library';
import { EXPORTS_FOLDER, exportsFolder } from '@/library/paths';
import { throwIfAborted } from '@/media/waiting';
import type { FileWriter, LocalFile } from '@/platform/files/port';
import { writeWhole } from '@/platform/files/writeWhole';
import { share } from '@/platform/share/share';
import { assetOf, type Review } from '../review/review';

export interface Export {
  /** What the file's name begins with; the project's and the version's names, unless given. */
  names?: readonly string[];
  /** The rest of the file's name: "notes.pdf". */
  ending: string;
  mimeType: string;
  estimatedBytes: number;
  /** Appends the content. The caller finishes the file, or drops it. */
  write(writer: FileWriter): Promise<void>;
}

/** For an export that is already in memory. */
export function wholeContent(bytes: Uint8Array): Pick<Export, 'estimatedBytes' | 'write'> {
  return { estimatedBytes: bytes.length, write: (writer) => writer.append(bytes) };
}

export interface NamedExport extends Export {
  names: readonly string[];
  /** The project whose deletion also removes the file. Start-up sweeps every export. */
  projectId?: string;
}

/** Checks for space, then writes the file whole or not at all. */
export async function storeFile(library: Library, made: NamedExport, signal?: AbortSignal): Promise<LocalFile> {
  const { files } = library;
  const folder = `${made.projectId ? exportsFolder(made.projectId) : EXPORTS_FOLDER}/${randomUUID()}`;
  const path = `${folder}/${exportFileName(made.names, made.ending)}`;
  await library.ensureSpace(made.estimatedBytes);
  await writeWhole(files.createWriter(path), async (writer) => {
    await made.write(writer);
    throwIfAborted(signal);
  });
  const file = await files.open(path);
  if (!file) throw new Error('The export could not be stored. Try again.');
  // Start-up sweeps whatever stays.
  return { ...file, discard: () => void files.remove(folder).catch(() => {}) };
}

function named(review: Review, made: Export): NamedExport {
  const { id, name } = review.project.state.getState().project;
  return { ...made, names: made.names ?? [name, assetOf(review).name], projectId: id };
}

/** Stores an export of the version under review. */
export function storeExport(review: Review, made: Export, signal?: AbortSignal): Promise<LocalFile> {
  return storeFile(review.library, named(review, made), signal);
}

/** Stores an export and hands it to the share sheet. */
export async function deliver(review: Review, made: Export, signal?: AbortSignal): Promise<void> {
  // "Not saved" advises an export, which must not need the storage that is failing.
  if (share.shareUnstored && review.project.state.getState().saving === 'failed') {
    const name = exportFileName(named(review, made).names, made.ending);
    return share.shareUnstored(name, made.mimeType, (writer) => made.write(writer).then(() => throwIfAborted(signal)));
  }
  const file = await storeExport(review, made, signal);
  if (!signal?.aborted) await share.share(file, made.mimeType);
}
