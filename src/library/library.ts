import type { StoreApi } from 'zustand/vanilla';
import type { ProbedMedia } from '@/media/facts';
import type { LocalFile } from '@/platform/files/port';
import type { Timing } from '@/time/timeline';
import type { OpenProject } from './openProject';
import type { Asset, Project } from './records';
import type { Settings } from './settings';

export interface ProjectCard {
  project: Project;
  /** The current version, whose notes are counted. */
  asset: Asset;
  /** Whether some edits could not be written. */
  unsaved: boolean;
}

/** Media that is not in the library: how far its copy has come (0–1), or that it has to be relinked. */
export type MediaStatus = number | 'missing';

export interface NewProject {
  name: string;
  timing: Timing;
  file: LocalFile;
  probed: ProbedMedia;
}

export interface Library {
  /** Last edited first. */
  readonly cards: StoreApi<readonly ProjectCard[]>;
  /** By asset id. Media that is stored whole has no entry. */
  readonly mediaStatus: StoreApi<Readonly<Record<string, MediaStatus | undefined>>>;
  readonly settings: StoreApi<Settings>;
  updateSettings(changes: Partial<Settings>): Promise<void>;
  /** Rejects, with a message for the user, when the file cannot be decoded or there is no room for it. */
  inspect(file: LocalFile, signal?: AbortSignal): Promise<ProbedMedia>;
  /** Resolves to the project's id as soon as it can be opened; the copy goes on. On success it takes over the file. */
  createProject(project: NewProject): Promise<string>;
  /** Everyone who opens one project shares one instance. */
  openProject(projectId: string): Promise<OpenProject>;
  renameProject(projectId: string, name: string): Promise<void>;
  /** Removes its records and all its files, and stops a copy that is under way. */
  deleteProject(projectId: string): Promise<void>;
  /** A JPEG. */
  readThumbnail(asset: Pick<Asset, 'id' | 'projectId'>): Promise<Uint8Array | null>;
  /** Makes room, by evicting previews if it must. Rejects with a message that shows the free space. */
  ensureSpace(bytes: number): Promise<void>;
  /** Whether closing the app now would lose an edit or cut a copy short. */
  hasUnsavedWork(): boolean;
}
