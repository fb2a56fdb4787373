import { delay } from '@/media/waiting';
import type { DroppedFolder } from '@/platform/files/droppedFiles.web';
import { clamp } from '@/time/frames';
import { ApiError, type Api } from './api';

const SLICE_BYTES = { least: 4 * 2 ** 20, most: 128 * 2 ** 20 };
/** The line stands idle while a slice's last bytes are stored, so a slice is as large as travels in this long. */
const SLICE_MS = 1000;
const RETRY_MS = 1000;
/** A Wi-Fi connection can die without a word, so a slice that takes longer is given up and resumed. */
const SLICE_TIMEOUT_MS = 30_000;
/** The server's answers to a slice that was cut short, or that does not begin where it has got to. */
const RESUMABLE = [400, 409];

interface Progress {
  id: string;
  offset: number;
  done: boolean;
}

export interface Sending {
  signal: AbortSignal;
  onProgress(bytes: number): void;
  onWaiting(): void;
}

async function sendFile(
  api: Api,
  file: File,
  start: Progress,
  { signal, onProgress, onWaiting }: Sending,
): Promise<void> {
  const path = `uploads/${start.id}`;
  const limited = (): AbortSignal => AbortSignal.any([signal, AbortSignal.timeout(SLICE_TIMEOUT_MS)]);
  let known: Progress | null = start;
  let sliceBytes = SLICE_BYTES.least;
  while (!known?.done) {
    try {
      known ??= await api<Progress>('GET', path, { signal: limited() });
      const offset: number = known.offset;
      const body = file.slice(offset, offset + sliceBytes);
      const began = performance.now();
      known = await api<Progress>('PUT', path, {
        body,
        headers: { 'Upload-Offset': String(offset) },
        signal: limited(),
      });
      sliceBytes = clamp(
        Math.round((body.size * SLICE_MS) / (performance.now() - began)),
        SLICE_BYTES.least,
        SLICE_BYTES.most,
      );
      onProgress(known.offset);
    } catch (error) {
      if (signal.aborted || (error instanceof ApiError && !RESUMABLE.includes(error.status))) throw error;
      // To `fetch`, a file that was changed or moved looks just like a connection that failed.
      await file
        .slice(0, 1)
        .arrayBuffer()
        .catch(() => Promise.reject(new Error(`“${file.name}” has changed or gone. Send it again.`)));
      known = null;
      onWaiting();
      await delay(RETRY_MS);
    }
  }
}

/** Sends the files one slice at a time, and keeps trying for as long as only the connection is at fault. */
export async function sendFiles(api: Api, folders: readonly DroppedFolder[], sending: Sending): Promise<void> {
  const files = folders.flatMap((folder) => folder.files);
  // The number keeps two folders of one name apart.
  const list = folders.flatMap((folder, number) =>
    folder.files.map(({ name, size, lastModified }) => ({
      name: folder.name ? `${number}/${folder.name}/${name}` : name,
      size,
      modified: lastModified,
    })),
  );
  const { uploads } = await api<{ uploads: Progress[] }>('POST', 'uploads', { body: JSON.stringify({ files: list }) });
  let sent = 0;
  try {
    for (const [position, file] of files.entries()) {
      await sendFile(api, file, uploads[position], {
        ...sending,
        onProgress: (bytes) => sending.onProgress(sent + bytes),
      });
      sent += file.size;
    }
  } catch (error) {
    await api('DELETE', `uploads/${uploads[0].id}`).catch(() => {});
    throw error;
  }
}
