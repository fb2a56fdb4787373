import type { MediaFacts } from '@/media/facts';
import type { CompareSetup } from '@/notes/compareSetup';
import type { MarkupRecord } from '@/notes/records';
import type { SpeechRecord } from '@/notes/speechRecords';
import type { FrameIndex } from '@/time/frames';
import type { Timing } from '@/time/timeline';
import type { Settings } from './settings';

export interface Project {
  kind: 'project';
  id: string;
  /** Its own id, so that one query finds all of a project. */
  projectId: string;
  name: string;
  createdAt: string;
  updatedAt: string;
  currentAssetId: string;
  /** Of the current version. Written with every edit, so that the Library need read no notes. */
  openNotes: number;
  resolvedNotes: number;
  /** How Compare was last set up. */
  compare: CompareSetup | null;
}

/** Sound that was attached to a sequence. */
export interface AttachedAudio {
  /** What the file was called when it was attached. */
  fileName: string;
  /** Its generated name in the version's folder. */
  storedName: string;
  /** It starts this many frames after the first; before it, if negative. */
  offsetFrames: number;
}

/** One version of a project's media. */
export interface Asset {
  kind: 'asset';
  id: string;
  projectId: string;
  /** The version's name: "v3". */
  name: string;
  /** What the media was called when it was imported. */
  fileName: string;
  createdAt: string;
  facts: MediaFacts;
  timing: Timing;
  audio: AttachedAudio | null;
  /** Either may be unset, and Out may lie before In. */
  inIndex: FrameIndex | null;
  outIndex: FrameIndex | null;
  /** Where Review was left. */
  playhead: FrameIndex;
}

export interface Playlist {
  kind: 'playlist';
  id: string;
  name: string;
  createdAt: string;
  /** Sorts the playlists, lowest first. */
  order: number;
  /** The shots, in order, each once. */
  projectIds: string[];
}

export type ProjectRecord = Project | Asset | MarkupRecord | SpeechRecord;

export interface SettingsRecord extends Settings {
  kind: 'settings';
  id: 'settings';
}

export type LibraryRecord = ProjectRecord | Playlist | SettingsRecord;
