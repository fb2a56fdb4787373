import { type } from 'arktype';
import { takeTurns } from '@/library/storage/inTurn';
import type { FilesPort } from '@/platform/files/port';
import type { PickedFolder } from '@/platform/picker/port';
import { shownName } from './fileNames';
import type { Request } from './http/exchange';
import { Refusal } from './http/refusal';
import type { Jobs } from './jobs';
import { FILE_COUNT_LIMIT, FILE_LIMIT_BYTES, OPEN_DROP_LIMIT } from './limits';
import { Upload } from './upload';

const announcement = type({
  files: type({ name: '0 < string <= 4096', size: 'number.integer >= 0', 'modified?': 'number' })
    .array()
    .atLeastLength(1),
});

/** Files that were sent together. They are handed over together, so that no sequence is imported in part. */
interface Drop {
  id: string;
  /** The same for the same files, so that a page that was reloaded resumes. Null where that cannot be told. */
  signature: string | null;
  uploads: Upload[];
  /** The sender's name for each upload, with its folders. */
  sentNames: string[];
  unfinished: Set<Upload>;
  size: number;
  stored: number;
}

export interface InboxServices {
  files: FilesPort;
  jobs: Jobs;
  ensureSpace(bytes: number): Promise<void>;
  newId(): string;
  /** Takes over the files. */
  onReceived(folders: PickedFolder[], jobId: string): void;
}

/** Files that lay side by side on the computer stay together, since that is how sequences are told apart. */
function foldersOf({ uploads, sentNames }: Drop): PickedFolder[] {
  const folders = new Map<string, PickedFolder>();
  uploads.forEach(({ file }, position) => {
    const path = sentNames[position].split('/').slice(0, -1).join('/');
    if (!folders.has(path)) folders.set(path, { name: path && shownName(path), files: [] });
    folders.get(path)!.files.push(file!);
  });
  return [...folders.values()];
}

export class Inbox {
  private readonly open = new Set<Drop>();
  private readonly byUploadId = new Map<string, { upload: Upload; drop: Drop }>();
  /** Two drops must not both be promised the same free space. */
  private readonly inTurn = takeTurns();

  constructor(private readonly services: InboxServices) {}

  /** Refuses what cannot be stored before any of it is sent. Returns the files' uploads, in order. */
  announce(body: unknown): Promise<Upload[]> {
    return this.inTurn(async () => {
      if (!announcement.allows(body)) throw new Refusal(400, 'List the files, each with its name and size.');
      const { files } = body;
      if (files.length > FILE_COUNT_LIMIT) throw new Refusal(413, `Send at most ${FILE_COUNT_LIMIT} files at a time.`);
      const tooLarge = files.find(({ size }) => size > FILE_LIMIT_BYTES);
      if (tooLarge) throw new Refusal(413, `“${shownName(tooLarge.name)}” is over the limit of 4 GiB.`);
      const signature = files.every(({ modified }) => modified !== undefined) ? JSON.stringify(files) : null;
      const begun = [...this.open].find((drop) => signature !== null && drop.signature === signature);
      return (begun ?? (await this.begin(files, signature))).uploads;
    });
  }

  async offsetOf(uploadId: string): Promise<Upload> {
    const { upload } = this.find(uploadId);
    await upload.settle();
    return upload;
  }

  async receive(uploadId: string, request: Request, offset: number): Promise<Upload> {
    const { upload, drop } = this.find(uploadId);
    const { jobs, onReceived } = this.services;
    try {
      await upload.receive(request, offset, (bytes) => {
        if (this.open.has(drop)) jobs.advance(drop.id, (drop.stored += bytes));
      });
    } catch (error) {
      if (!(error instanceof Refusal)) await this.abandon(drop, (error as Error).message);
      else if (this.open.has(drop)) jobs.change(drop.id, { status: 'interrupted' });
      throw error;
    }
    if (upload.file) drop.unfinished.delete(upload);
    if (drop.unfinished.size === 0 && this.open.delete(drop)) {
      jobs.change(drop.id, { status: 'done', fraction: 1 });
      onReceived(foldersOf(drop), drop.id);
    }
    return upload;
  }

  /** Drops the upload with all that were announced beside it. */
  cancel(uploadId: string): Promise<void> {
    return this.abandon(this.find(uploadId).drop, 'Cancelled.');
  }

  close(): Promise<unknown> {
    return this.inTurn(() => Promise.all([...this.open].map((drop) => this.abandon(drop, 'The session ended.'))));
  }

  private find(uploadId: string): { upload: Upload; drop: Drop } {
    const found = this.byUploadId.get(uploadId);
    if (!found) throw new Refusal(404, 'This upload was cancelled.');
    return found;
  }

  private async begin(list: readonly { name: string; size: number }[], signature: string | null): Promise<Drop> {
    const { files, jobs, ensureSpace, newId } = this.services;
    if (this.open.size >= OPEN_DROP_LIMIT) throw new Refusal(429, 'Too many uploads are unfinished. Cancel some.');
    const size = list.reduce((sum, file) => sum + file.size, 0);
    const promised = [...this.open].reduce((sum, drop) => sum + drop.size - drop.stored, 0);
    await ensureSpace(size + promised).catch(({ message }: Error) => Promise.reject(new Refusal(507, message)));
    const uploads = list.map((file) => new Upload(newId(), shownName(file.name), file.size, files));
    const drop: Drop = {
      id: uploads[0].id,
      signature,
      uploads,
      sentNames: list.map((file) => file.name),
      unfinished: new Set(uploads),
      size,
      stored: 0,
    };
    this.open.add(drop);
    for (const upload of uploads) this.byUploadId.set(upload.id, { upload, drop });
    const name = uploads.length === 1 ? uploads[0].name : `${uploads[0].name} and ${uploads.length - 1} more`;
    jobs.add({ id: drop.id, direction: 'in', name, size });
    return drop;
  }

  private async abandon(drop: Drop, problem: string): Promise<void> {
    if (!this.open.delete(drop)) return;
    this.services.jobs.change(drop.id, { status: 'failed', problem });
    for (const { id } of drop.uploads) this.byUploadId.delete(id);
    await Promise.all(drop.uploads.map((upload) => upload.drop()));
  }
}
