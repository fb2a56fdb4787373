import { createStore } from 'zustand/vanilla';
import type { Clip } from '@/media/clip';
import type { MediaFacts, ProbedMedia } from '@/media/facts';
import { giveWay } from '@/media/foreground';
import type { ClipRequest, MediaPick } from '@/media/mediaPick';
import { extensionOf } from '@/media/sequence/fileNames';
import { sortFiles } from '@/media/sortFiles';
import type { LocalFile } from '@/platform/files/port';
import type { AudioChoice, Library, MediaStatus, NewVersion } from './library';
import { MissingMediaError } from './openProject';
import { assetFolder, audioPath, copyingPath, missingPath, tablePath, thumbnailPath } from './paths';
import type { Asset, AttachedAudio } from './records';
import { removeMarks } from './recovery';
import type { LibraryServices } from './services';
import { ensureSpace } from './space';
import { bytesOf, copyMedia, openStoredMedia } from './storedMedia';

/** Picked files, which are discarded once the copy and every clip that reads them have let go. */
interface Source {
  pick: MediaPick;
  users: number;
}

/** A copy or an open clip. Either writes into its asset's folder until it has stopped. */
interface Activity {
  assetId: string;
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
  /** Copies take turns, so that forty clips do not fight over the disk, and the first is whole soonest. */
  private lastCopy: Promise<unknown> = Promise.resolve();

  constructor(private readonly services: LibraryServices) {}

  get isCopying(): boolean {
    return this.sources.size > 0;
  }

  /** Counts what running copies have yet to write as taken. */
  async ensureSpace(bytes: number): Promise<void> {
    let promised = 0;
    for (const [assetId, { pick }] of this.sources) {
      const copied = this.status.getState()[assetId];
      if (typeof copied === 'number') promised += bytesOf(pick) * (1 - copied);
    }
    await ensureSpace(bytes + promised, this.services.files, this.services.previews);
  }

  setStatus(assetId: string, status: MediaStatus | undefined): void {
    this.status.setState({ [assetId]: status });
  }

  /** The mark tells the next start that the version is to be kept, and to say so on its card. */
  async markMissing(assetId: string): Promise<void> {
    this.setStatus(assetId, 'missing');
    // Without the mark, opening the version finds out again.
    await this.services.files.write(missingPath(assetId), new Uint8Array()).catch(() => {});
  }

  /** Writes all that must be there before a new version's record is, and returns that record. */
  async prepare(asset: Asset, { pick, probed, audio }: NewVersion): Promise<Asset> {
    await this.makeWay(asset, pick, probed);
    return { ...asset, audio: await this.storeAudio(asset, audio ?? null) };
  }

  /** Copies the chosen file, if there is a new one, and returns what the version's record should say. */
  async storeAudio(asset: Asset, choice: AudioChoice | null): Promise<AttachedAudio | null> {
    if (!choice) return null;
    const { file, offsetFrames } = choice;
    if (!file) return asset.audio && { ...asset.audio, offsetFrames };
    const storedName = `audio-${this.services.newId()}.${extensionOf(file)}`;
    await this.ensureSpace(file.size);
    await this.services.files.copyIn(file, audioPath(asset, storedName), {});
    return { fileName: file.name, storedName, offsetFrames };
  }

  /** Tidies up once the record that replaced `before` is on disk. */
  async audioChanged(before: Asset, choice: AudioChoice | null): Promise<void> {
    if (choice?.file) this.services.picker.discard(choice.file);
    if (before.audio && (!choice || choice.file))
      await this.services.files.remove(audioPath(before, before.audio.storedName));
  }

  async read(path: string): Promise<Uint8Array | null> {
    const file = await this.services.files.open(path);
    return file && file.read(0, file.size);
  }

  /** Takes over the picked files. */
  startCopy(asset: Asset, { pick, audio }: Pick<NewVersion, 'pick' | 'audio'>): void {
    const { files, picker, onError } = this.services;
    const source = { pick, users: 1 };
    const copying = new AbortController();
    const { signal } = copying;
    this.sources.set(asset.id, source);
    this.setStatus(asset.id, 0);
    if (audio?.file) picker.discard(audio.file);

    const finish = (status: MediaStatus | undefined): void => {
      this.sources.delete(asset.id);
      this.activities.delete(activity);
      this.setStatus(asset.id, status);
      this.letGo(source);
    };
    const onProgress = (fraction: number): void => {
      const rounded = Math.floor(fraction * 100) / 100;
      if (rounded !== this.status.getState()[asset.id]) this.setStatus(asset.id, rounded);
    };
    const stopped = new Promise((_, reject) => signal.addEventListener('abort', reject));
    const done = Promise.race([this.lastCopy, stopped])
      .then(() => copyMedia(files, asset, pick, { signal, onProgress, turn: giveWay }))
      .then(
        async () => {
          // A mark that stays costs start-up one look at the media.
          await removeMarks(files, asset.id).catch(() => {});
          finish(undefined);
        },
        async (cause: Error) => {
          if (signal.aborted) return finish('missing');
          await this.markMissing(asset.id);
          finish('missing');
          const message = `“${pick.name}” could not be copied into the library, and will need relinking. ${cause.message}`;
          onError(new Error(message, { cause }));
        },
      );
    this.lastCopy = Promise.allSettled([this.lastCopy, done]);
    const activity: Activity = {
      assetId: asset.id,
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
    const opening = this.open(asset, source?.pick);
    const activity: Activity = {
      assetId: asset.id,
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

  /** Takes over the picked files, among which may be others. */
  async relink(asset: Asset, picked: readonly LocalFile[]): Promise<void> {
    let taken = new Set<LocalFile>();
    try {
      const { pick, probed } = await this.findMedia(asset, picked);
      await this.markMissing(asset.id);
      await this.makeWay(asset, pick, probed);
      this.startCopy(asset, { pick });
      taken = new Set(pick.files);
    } finally {
      for (const file of picked) if (!taken.has(file)) this.services.picker.discard(file);
    }
  }

  /** Stops all that writes for the version, then removes its files and previews. */
  async remove(asset: Asset): Promise<void> {
    const own = [...this.activities].filter(({ assetId }) => assetId === asset.id);
    await Promise.allSettled(own.map((activity) => activity.stop()));
    this.setStatus(asset.id, undefined);
    await this.services.files.remove(assetFolder(asset));
    await removeMarks(this.services.files, asset.id);
    await this.services.previews.remove(asset.id);
  }

  private async findMedia(asset: Asset, picked: readonly LocalFile[]): Promise<Pick<NewVersion, 'pick' | 'probed'>> {
    const candidates = sortFiles(picked).picks.filter(({ type }) => type === asset.facts.type);
    const named = candidates.filter(({ name }) => name === asset.fileName);
    let mismatch = 'That is not this project’s media.';
    for (const pick of named.length > 0 ? named : candidates) {
      const probed = await this.services.probe(pick);
      if (probed.facts.fingerprint === asset.facts.fingerprint) return { pick, probed };
      mismatch = `“${pick.name}” is not this project’s media: ${differenceBetween(asset.facts, probed.facts)}.`;
    }
    throw new Error(`${mismatch} Choose “${asset.fileName}”.`);
  }

  private async makeWay(asset: Asset, pick: MediaPick, { table, thumbnail }: ProbedMedia): Promise<void> {
    const { files } = this.services;
    await this.ensureSpace(bytesOf(pick));
    await files.write(copyingPath(asset.id), new Uint8Array());
    await files.write(tablePath(asset), table);
    await files.write(thumbnailPath(asset), thumbnail);
  }

  private async open(asset: Asset, pick: MediaPick | undefined): Promise<Clip> {
    const { files } = this.services;
    const openFile: ClipRequest['openFile'] | null = pick
      ? async (position) => pick.files[position]
      : await openStoredMedia(files, asset);
    const table = await this.read(tablePath(asset));
    if (!openFile || !table) {
      if (!pick) await this.markMissing(asset.id);
      throw new MissingMediaError(`“${asset.fileName}” is not in the library.`);
    }
    return this.services.openClip({
      openFile,
      attachedAudio: await this.openAudio(asset),
      table,
      facts: asset.facts,
      folder: assetFolder(asset),
      assetId: asset.id,
    });
  }

  private async openAudio(asset: Asset): Promise<ClipRequest['attachedAudio']> {
    if (!asset.audio) return null;
    const { fileName, storedName, offsetFrames } = asset.audio;
    const file = await this.services.files.open(audioPath(asset, storedName));
    if (!file) this.services.onError(new Error(`“${fileName}” is not in the library. Attach it again.`));
    return file && { file, offsetFrames, rate: asset.timing.rate };
  }

  private letGo(source: Source): void {
    if (--source.users === 0) for (const file of source.pick.files) this.services.picker.discard(file);
  }
}
