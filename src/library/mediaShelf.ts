import { createStore } from 'zustand/vanilla';
import type { Clip } from '@/media/clip';
import type { MediaFacts, ProbedMedia } from '@/media/facts';
import { giveWay } from '@/media/foreground';
import type { LocalFile } from '@/platform/files/port';
import type { Library, MediaStatus } from './library';
import { MissingMediaError } from './openProject';
import { assetFolder, mediaPath, tablePath, thumbnailPath } from './paths';
import type { Asset } from './records';
import type { LibraryServices } from './services';
import { ensureSpace } from './space';

/** A picked file, which is discarded once the copy and every clip that reads it have let go. */
interface Source {
  file: LocalFile;
  users: number;
}

/** A copy or an open clip. Either writes into its asset's folder until it has stopped. */
interface Activity {
  projectId: string;
  stop(): Promise<void>;
}

function differenceBetween(wanted: MediaFacts, found: MediaFacts): string {
  if (found.frameCount !== wanted.frameCount) return `it has ${found.frameCount} frames, not ${wanted.frameCount}`;
  if (found.width !== wanted.width || found.height !== wanted.height)
    return `it is ${found.width} × ${found.height}, not ${wanted.width} × ${wanted.height}`;
  return 'its content differs';
}

/** Each version's files: copying its media in, opening it meanwhile, and finding it again when it is lost. */
export class MediaShelf {
  readonly status: Library['mediaStatus'] = createStore(() => ({}));
  /** By asset id, while the copy runs. */
  private readonly sources = new Map<string, Source>();
  private readonly activities = new Set<Activity>();

  constructor(private readonly services: LibraryServices) {}

  get isCopying(): boolean {
    return this.sources.size > 0;
  }

  /** Counts what running copies have yet to write as taken. */
  ensureSpace(bytes: number): Promise<void> {
    let promised = 0;
    for (const [assetId, { file }] of this.sources)
      promised += file.size * (1 - Number(this.status.getState()[assetId]));
    return ensureSpace(bytes + promised, this.services.files, this.services.previews);
  }

  setStatus(assetId: string, status: MediaStatus | undefined): void {
    this.status.setState({ [assetId]: status });
  }

  async storeProbed(asset: Asset, { table, thumbnail }: ProbedMedia): Promise<void> {
    await this.services.files.write(tablePath(asset), table);
    await this.services.files.write(thumbnailPath(asset), thumbnail);
  }

  async read(path: string): Promise<Uint8Array | null> {
    const file = await this.services.files.open(path);
    return file && file.read(0, file.size);
  }

  /** Takes over the picked file. */
  startCopy(asset: Asset, file: LocalFile): void {
    const source = { file, users: 1 };
    const copying = new AbortController();
    this.sources.set(asset.id, source);
    this.setStatus(asset.id, 0);

    const finish = (status: MediaStatus | undefined): void => {
      this.sources.delete(asset.id);
      this.activities.delete(activity);
      this.setStatus(asset.id, status);
      this.letGo(source);
    };
    const onProgress = (fraction: number): void => this.setStatus(asset.id, fraction);
    const done = this.services.files
      .copyIn(file, mediaPath(asset), { signal: copying.signal, onProgress, turn: giveWay })
      .then(
        () => finish(undefined),
        (cause: Error) => {
          finish('missing');
          if (copying.signal.aborted) return;
          const message = `“${file.name}” could not be copied into the library, and will need relinking. ${cause.message}`;
          this.services.onError(new Error(message, { cause }));
        },
      );
    const activity: Activity = {
      projectId: asset.projectId,
      stop() {
        copying.abort();
        return done;
      },
    };
    this.activities.add(activity);
  }

  async openClip(asset: Asset): Promise<Clip> {
    const source = this.sources.get(asset.id);
    if (source) source.users++;
    const opening = this.open(asset, source?.file);
    const activity: Activity = {
      projectId: asset.projectId,
      stop: () =>
        opening.then(
          (clip) => clip.close(),
          () => {},
        ),
    };
    this.activities.add(activity);
    const finish = (): void => {
      this.activities.delete(activity);
      if (source) this.letGo(source);
    };

    try {
      const clip = await opening;
      const close = clip.close.bind(clip);
      let closing: Promise<void> | undefined;
      clip.close = (): Promise<void> => (closing ??= close().finally(finish));
      return clip;
    } catch (error) {
      finish();
      throw error;
    }
  }

  /** Takes over the picked files. */
  async relink(asset: Asset, [file, ...others]: readonly LocalFile[]): Promise<void> {
    try {
      if (!file || others.length > 0) throw new Error(`Choose one file: “${asset.fileName}”.`);
      const probed = await this.services.probe({ type: 'video', name: file.name, files: [file] });
      if (probed.facts.fingerprint !== asset.facts.fingerprint) {
        const difference = differenceBetween(asset.facts, probed.facts);
        throw new Error(`“${file.name}” is not this project’s media: ${difference}. Choose “${asset.fileName}”.`);
      }
      await this.ensureSpace(file.size);
      await this.storeProbed(asset, probed);
    } catch (error) {
      if (file) for (const picked of [file, ...others]) this.services.picker.discard(picked);
      throw error;
    }
    this.startCopy(asset, file);
  }

  /** Resolves once nothing more will be written for the project. */
  async stop(projectId: string): Promise<void> {
    const own = [...this.activities].filter((activity) => activity.projectId === projectId);
    await Promise.allSettled(own.map((activity) => activity.stop()));
  }

  private async open(asset: Asset, picked: LocalFile | undefined): Promise<Clip> {
    const file = picked ?? (await this.services.files.open(mediaPath(asset)));
    const table = await this.read(tablePath(asset));
    if (!file || !table) throw new MissingMediaError(`“${asset.fileName}” is not in the library.`);
    return this.services.openClip({
      openFile: async () => file,
      attachedAudio: null,
      table,
      facts: asset.facts,
      folder: assetFolder(asset),
      assetId: asset.id,
    });
  }

  private letGo(source: Source): void {
    if (--source.users === 0) this.services.picker.discard(source.file);
  }
}
