import type { StoreApi } from 'zustand/vanilla';
import type { Clip } from '@/media/clip';
import type { Author, Edit, Markup } from '@/notes/records';
import type { SpeechRecord } from '@/notes/speechRecords';
import type { LocalFile } from '@/platform/files/port';
import type { Timeline } from '@/time/timeline';
import type { Asset, Project, ProjectRecord } from './records';

export interface ProjectState {
  project: Project;
  /** Oldest first. */
  assets: readonly Asset[];
  /** By asset id. A list keeps its identity until one of its records changes. */
  markup: Readonly<Record<string, Markup>>;
  /** Of all versions, oldest first. */
  speech: readonly SpeechRecord[];
  /** 'failed' lasts until every edit is on disk. */
  saving: 'saved' | 'saving' | 'failed';
  /** The ids of the versions that have a step to undo, and to redo. */
  canUndo: readonly string[];
  canRedo: readonly string[];
}

export interface ApplyOptions {
  /** False for set-up that Undo should not touch, such as In, Out and the playhead. */
  undoable?: boolean;
  /** Successive edits with one key undo as one: the keystrokes of a note, say. */
  mergeKey?: string;
}

/** The version's media is gone, or was never copied whole. Its notes are safe, and it can be relinked. */
export class MissingMediaError extends Error {}

/** A project whose records are all in memory. */
export interface OpenProject {
  readonly state: StoreApi<ProjectState>;
  /** Carries the reviewer's current name. */
  readonly author: Author;
  /** Shows the edit at once, and stores it as one transaction. A failed write is kept and tried again. */
  apply(edit: Edit<ProjectRecord>, options?: ApplyOptions): void;
  /** Each acts on one version alone, by default the current one. It returns the edit that it applied, if any. */
  undo(assetId?: string): Edit<ProjectRecord> | null;
  redo(assetId?: string): Edit<ProjectRecord> | null;
  /** Tries failed writes again. Resolves once all is on disk, and rejects with the cause if it is not. */
  flush(): Promise<void>;
  /** The caller closes the clip. Rejects with `MissingMediaError` when the media must be relinked. */
  openClip(assetId: string): Promise<Clip>;
  /** Rejects, naming the difference, unless the files are that version's media. Takes over the picked files. */
  relink(assetId: string, files: readonly LocalFile[]): Promise<void>;
  /** Stores a pasted or merged image, and resolves to the name that its drawing carries. Call it before `apply`. */
  addImage(bytes: Uint8Array, format: 'png' | 'jpeg'): Promise<string>;
  /** Null when the image is gone. */
  readImage(name: string): Promise<Uint8Array | null>;
  /** For a version with no clip at hand. Only one whose rate varies has its media opened. */
  timelineOf(assetId: string): Promise<Timeline>;
  /** Each `openProject` is paired with one `close`. Unsaved edits outlive it, and a later `apply` still counts. */
  close(): void;
}
