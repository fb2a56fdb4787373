import type { Clip } from '@/media/clip';
import type { ProbedMedia } from '@/media/facts';
import type { ClipRequest, MediaPick } from '@/media/mediaPick';
import type { PreviewStore } from '@/media/previews/previewStore';
import type { FilesPort, Task } from '@/platform/files/port';
import type { PickerPort } from '@/platform/picker/port';
import type { RecordStore } from './storage/recordStore';

/** All that the library needs from outside. */
export interface LibraryServices {
  store: RecordStore;
  files: FilesPort;
  picker: Pick<PickerPort, 'discard' | 'sweep'>;
  previews: Pick<PreviewStore, 'evict' | 'remove' | 'sweep'>;
  probe(pick: MediaPick, task?: Task): Promise<ProbedMedia>;
  openClip(request: ClipRequest): Promise<Clip>;
  newId(): string;
  /** ISO 8601. */
  now(): string;
  /** Told of background work that failed. The message is for the user. */
  onError(error: unknown): void;
}
