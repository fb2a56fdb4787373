import { takeTurns } from '@/library/storage/inTurn';
import { INBOX_FOLDER, type FilesPort, type FileWriter, type LocalFile } from '@/platform/files/port';
import type { Request } from './http/exchange';
import { Refusal } from './http/refusal';

/** One file on its way into the inbox, a slice at a time. */
export class Upload {
  /** How many bytes have been stored. */
  offset = 0;
  /** Set once the file is whole. */
  file: LocalFile | null = null;
  private readonly inTurn = takeTurns();
  private readonly path: string;
  private writer?: FileWriter;
  private sender?: Request;
  private dropped = false;

  constructor(
    readonly id: string,
    readonly name: string,
    readonly size: number,
    private readonly files: FilesPort,
  ) {
    // iOS tells a container by its extension.
    this.path = `${INBOX_FOLDER}/${id}${/\.[a-z0-9]{1,8}$/i.exec(name)?.[0] ?? ''}`;
  }

  /** Stores the request's body from `offset` on. What arrived before a dropped connection is kept. */
  receive(request: Request, offset: number, onStored: (bytes: number) => void): Promise<void> {
    return this.takeOver(request, async () => {
      if (this.dropped) throw new Refusal(404, 'This upload was cancelled.');
      if (offset !== this.offset) throw new Refusal(409, 'Resume from the stored offset.', { offset: this.offset });
      if (offset + request.length > this.size) throw new Refusal(413, 'The slice runs past the end of the file.');
      if (this.file) return;
      const writer = (this.writer ??= await this.files.createWriter(this.path));
      for (let next = request.read(), chunk; (chunk = await next) !== null;) {
        // The next piece travels while this one is stored. Its failure is met when it is awaited.
        (next = request.read()).catch(() => {});
        await writer.append(typeof chunk === 'string' ? { base64: btoa(chunk) } : chunk);
        this.offset += chunk.length;
        onStored(chunk.length);
      }
      if (this.offset < this.size) return;
      await writer.finish();
      this.writer = undefined;
      const stored = await this.files.open(this.path);
      if (stored?.size !== this.size) throw new Error('The file could not be stored whole.');
      this.file = { ...stored, name: this.name, discard: () => void this.remove() };
    });
  }

  /** Resolves once `offset` has stopped moving. */
  settle(): Promise<void> {
    return this.takeOver(undefined, async () => {});
  }

  drop(): Promise<void> {
    this.dropped = true;
    return this.takeOver(undefined, async () => {
      await this.writer?.abort();
      if (this.file) await this.remove();
    });
  }

  /** Start-up sweeps whatever stays. */
  private remove(): Promise<void> {
    return this.files.remove(this.path).catch(() => {});
  }

  /** A sender who asks again has given up on the last connection, which may not know that it is dead. */
  private takeOver(sender: Request | undefined, work: () => Promise<void>): Promise<void> {
    this.sender?.cut();
    this.sender = sender;
    return this.inTurn(work).finally(() => {
      if (this.sender === sender) this.sender = undefined;
    });
  }
}
