import type { StoreApi } from 'zustand/vanilla';
import type { ProbedMedia } from '@/media/facts';
import type { MediaPick } from '@/media/mediaPick';
import type { FilesPort, LocalFile, Task } from '@/platform/files/port';
import type { Timing } from '@/time/timeline';
import type { Archive } from './archive/readArchive';
import type { OpenProject } from './openProject';
import type { Asset, Playlist, Project } from './records';
import type { Settings } from './settings';

export interface ProjectCard {
  project: Project;
  /** The current version, whose notes are counted. */
  asset: Asset;
  /** All its versions, oldest first. */
  assets: readonly Asset[];
  /** Whether some edits could not be written. */
  unsaved: boolean;
}

/** Media that is not in the library: how far its copy has come (0–1), or that it has to be relinked. */
export type MediaStatus = number | 'missing';

/** Sound for a sequence. Without a file, the one that is attached already stays. */
export interface AudioChoice {
  file?: LocalFile;
  offsetFrames: number;
}

export interface NewVersion {
  /** Defaults to the number in the file's name, else the next one. */
  versionName?: string;
  timing: Timing;
  pick: MediaPick;
  probed: ProbedMedia;
  audio?: AudioChoice | null;
}

export interface NewProject extends NewVersion {
  name: string;
}

export interface Library {
  /** Last edited first. */
  readonly cards: StoreApi<readonly ProjectCard[]>;
  /** By asset id. Media that is stored whole has no entry. */
  readonly mediaStatus: StoreApi<Readonly<Record<string, MediaStatus | undefined>>>;
  readonly settings: StoreApi<Settings>;
  updateSettings(changes: Partial<Settings>): Promise<void>;
  /** Rejects, with a message for the user, when the media cannot be decoded or there is no room for it. */
  inspect(pick: MediaPick, signal?: AbortSignal): Promise<ProbedMedia>;
  /** Resolves to the project's id as soon as it can be opened; the copy goes on. On success it takes over the files. */
  createProject(project: NewProject): Promise<string>;
  /** Everyone who opens one project shares one instance. */
  openProject(projectId: string): Promise<OpenProject>;
  renameProject(projectId: string, name: string): Promise<void>;
  /** Removes its records and all its files, and stops a copy that is under way. */
  deleteProject(projectId: string): Promise<void>;
  /** As `createProject`. The new version becomes the current one. */
  addVersion(projectId: string, version: NewVersion): Promise<void>;
  switchVersion(projectId: string, assetId: string): Promise<void>;
  renameVersion(projectId: string, assetId: string, name: string): Promise<void>;
  /** Removes its records, files and previews. Close any Review of the project first. The only version is refused. */
  removeVersion(projectId: string, assetId: string): Promise<void>;
  /** Attaches, moves or, with null, removes a sequence's sound. On success it takes over the file. */
  setAudio(projectId: string, assetId: string, audio: AudioChoice | null): Promise<void>;
  /** In the user's order. They name only projects that exist. */
  readonly playlists: StoreApi<readonly Playlist[]>;
  /** Resolves to its id. It comes first. */
  createPlaylist(name: string, projectIds: readonly string[]): Promise<string>;
  /** `change` is given the playlist as earlier changes have left it. */
  changePlaylist(
    id: string,
    change: (playlist: Playlist) => Partial<Pick<Playlist, 'name' | 'projectIds'>>,
  ): Promise<void>;
  movePlaylist(id: string, places: number): Promise<void>;
  /** Its projects stay. */
  deletePlaylist(id: string): Promise<void>;
  /** Adds the archive's projects and playlists, all or none, and overwrites nothing. */
  restore(archive: Archive, task: Task): Promise<void>;
  /** A JPEG. */
  readThumbnail(asset: Pick<Asset, 'id' | 'projectId'>): Promise<Uint8Array | null>;
  /** The app's storage, where previews give way to a write that finds the disk full. */
  readonly files: FilesPort;
  /** Makes room, by evicting previews if it must. Rejects with a message that shows the free space. */
  ensureSpace(bytes: number): Promise<void>;
  /** Whether closing the app now would lose an edit or cut a copy short. */
  hasUnsavedWork(): boolean;
}
