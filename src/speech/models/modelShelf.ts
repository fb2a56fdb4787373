import { createStore } from 'zustand/vanilla';
import { formatBytes } from '@/library/space';
import type { DownloadPort } from '@/platform/download/port';
import type { FilesPort, LocalFile, Task } from '@/platform/files/port';
import { MODEL_IDS, MODEL_LIMIT_BYTES, OFFERED, type ModelId, type OfferedId } from './catalogue';
import { checkModel } from './checkModel';
import { PartialDownload } from './partialDownload';

export interface ModelState {
  /** Null until it is installed. */
  bytes: number | null;
  /** 0–1: how much of it has arrived. */
  fraction: number;
  working: boolean;
  /** Why the last try failed. */
  problem: string | null;
}

export type Models = Readonly<Record<ModelId, ModelState>>;

export interface ShelfServices {
  files: FilesPort;
  network: DownloadPort;
  ensureSpace(bytes: number): Promise<void>;
  /** In hexadecimal. */
  sha256(bytes: Uint8Array<ArrayBuffer>): Promise<string>;
}

const ABSENT: ModelState = { bytes: null, fraction: 0, working: false, problem: null };

const pathOf = (id: ModelId): string => `speech/${id}.bin`;

/** The preferred model if it is installed, else any that is. */
export function modelInUse(models: Models, preferred: ModelId): ModelId | undefined {
  return [preferred, ...MODEL_IDS].find((id) => models[id].bytes !== null);
}

/** The speech models on this device. A file gets a model's path only once it is whole and has been checked. */
export class ModelShelf {
  readonly state = createStore<Models>(() => ({ small: ABSENT, better: ABSENT, own: ABSENT }));
  /** Resolves once `state` tells what is on disk. */
  readonly ready: Promise<unknown>;
  private readonly jobs = new Map<ModelId, AbortController>();

  constructor(private readonly services: ShelfServices) {
    this.ready = Promise.all(MODEL_IDS.map((id) => this.settle(id, null)));
  }

  open(id: ModelId): Promise<LocalFile | null> {
    return this.services.files.open(pathOf(id));
  }

  /** Starts or resumes. Like `adopt`, it resolves to whether the model was installed, and leaves a failure in `state`. */
  download(id: OfferedId): Promise<boolean> {
    const { files, network, ensureSpace, sha256 } = this.services;
    const offered = OFFERED[id];
    const partial = this.partialOf(id);
    return this.install(id, async (task) => {
      await ensureSpace(2 * offered.bytes - (await partial.open()).size);
      await partial.complete(network, offered, task).catch((error: Error) => {
        throw new Error(
          `The download stopped: ${error.message.replace(/\.?$/, '.')} Check the connection and try again, or choose a model file.`,
        );
      });
      const model = await (await partial.open()).read();
      if ((await sha256(model)) !== offered.sha256) {
        await partial.remove();
        throw new Error('What arrived is not a whole model, so it was deleted. Try again, or choose a model file.');
      }
      await files.write(pathOf(id), model);
      await partial.remove();
    });
  }

  /** Copies in a file of the user's. */
  adopt(file: LocalFile): Promise<boolean> {
    return this.install('own', async (task) => {
      await checkModel(file);
      if (file.size > MODEL_LIMIT_BYTES)
        throw new Error(
          `This model takes ${formatBytes(file.size)}, and the limit is ${formatBytes(MODEL_LIMIT_BYTES)}.`,
        );
      await this.services.ensureSpace(file.size);
      await this.services.files.copyIn(file, pathOf('own'), task);
    });
  }

  cancel(id: ModelId): void {
    this.jobs.get(id)?.abort();
  }

  /** Also drops an unfinished download. */
  async remove(id: ModelId): Promise<void> {
    await this.services.files.remove(pathOf(id));
    await this.partialOf(id).remove();
    await this.settle(id, null);
  }

  private partialOf(id: ModelId): PartialDownload {
    return new PartialDownload(this.services.files, `speech/${id}-parts`);
  }

  private change(id: ModelId, changes: Partial<ModelState>): void {
    this.state.setState((models) => ({ [id]: { ...models[id], ...changes } }));
  }

  private async settle(id: ModelId, problem: string | null): Promise<void> {
    const [file, { size, wholeSize }] = await Promise.all([this.open(id), this.partialOf(id).open()]);
    const fraction = id === 'own' ? 0 : size / (wholeSize || OFFERED[id].bytes);
    this.change(id, { bytes: file?.size ?? null, fraction, working: false, problem });
  }

  private async install(id: ModelId, work: (task: Task & { signal: AbortSignal }) => Promise<void>): Promise<boolean> {
    if (this.jobs.has(id)) return false;
    const job = new AbortController();
    this.jobs.set(id, job);
    await this.ready;
    this.change(id, { working: true, problem: null });
    const onProgress = (fraction: number): void => {
      if (Math.abs(fraction - this.state.getState()[id].fraction) >= 0.005) this.change(id, { fraction });
    };
    const failure = await work({ signal: job.signal, onProgress }).then(
      () => null,
      (error: Error) => error,
    );
    await this.settle(id, job.signal.aborted ? null : (failure?.message ?? null));
    // Lets go of a connection that a failure has left open.
    job.abort();
    this.jobs.delete(id);
    return failure === null;
  }
}
