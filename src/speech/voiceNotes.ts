import { createStore } from 'zustand/vanilla';
import type { Library } from '@/library/library';
import type { OpenProject } from '@/library/openProject';
import { assetFolder } from '@/library/paths';
import { takeTurns } from '@/library/storage/inTurn';
import { throwIfAborted } from '@/media/waiting';
import { newNote } from '@/notes/noteRules';
import type { Label, Note } from '@/notes/records';
import type { FilesPort } from '@/platform/files/port';
import type { Segment } from '@/platform/whisper/port';
import { decodeRecording, encodeRecording, soundOf, type Recording } from './recording';
import { remarksOf, type Remark } from './remarks';
import type { Transcription } from './transcribe';

export interface Version {
  projectId: string;
  assetId: string;
}

/** A recording that has not become notes yet. */
export interface Waiting extends Version {
  path: string;
  /** 0–1 while it is queued or being transcribed, else null. */
  progress: number | null;
  /** Why the last try failed; null when it was cancelled, or cut short by the app's closing. */
  problem: string | null;
}

/** A recording that is still being made. One of `keep` and `drop` ends it. */
export interface Draft {
  /** Stores it now and then, in case the app is ended. */
  reached(seconds: number): void;
  /** Resolves once it has become notes, or has failed to. */
  keep(): Promise<void>;
  drop(): Promise<void>;
}

/** A draft is stored whole, so it must have grown by this many seconds, and by this fraction. */
const DRAFT_STEP_SEC = 2;
const DRAFT_GROWTH = 0.05;

export interface VoiceServices {
  files: FilesPort;
  library: Pick<Library, 'openProject'>;
  /** Rejects with a message for the user. */
  transcribe(job: Pick<Transcription, 'sound' | 'signal' | 'onAdvance'>): Promise<void>;
  newId(): string;
  onNotes(count: number): void;
}

const folderOf = ({ projectId, assetId }: Version): string => `${assetFolder({ projectId, id: assetId })}/recordings`;

/** They undo as one. */
function addNotes(project: OpenProject, assetId: string, label: Label, remarks: readonly Remark[]): void {
  const markup = project.state.getState().markup[assetId];
  // The version has been removed meanwhile.
  if (!markup) return;
  const put: Note[] = [];
  for (const remark of remarks) {
    const note = newNote({ ...markup, notes: [...markup.notes, ...put] }, project.author, {
      ...remark,
      label,
      pinAt: null,
    });
    put.push({ ...note, source: 'voice' });
  }
  project.apply({ put, remove: [] });
}

/** It waits through failed writes, which the project tries again by itself. */
function whenSaved({ state }: OpenProject): Promise<void> {
  return new Promise((resolve) => {
    const check = (): void => {
      if (state.getState().saving !== 'saved') return;
      stop();
      resolve();
    };
    const stop = state.subscribe(check);
    check();
  });
}

/**
 * Turns recordings into notes, one at a time, also after their review has been left. A recording is on disk from its
 * first seconds until its notes are.
 */
export class VoiceNotes {
  readonly waiting = createStore<readonly Waiting[]>(() => []);
  /** Recordings for which the disk had no room. */
  private readonly unstored = new Map<string, Recording>();
  private readonly jobs = new Map<string, AbortController>();
  /** Every path that has been listed, so that a finished one is not found again. */
  private readonly known = new Set<string>();
  private readonly inTurn = takeTurns();

  constructor(private readonly services: VoiceServices) {}

  /** Follows a recording from its first sample. `soFar` gives what has been recorded. */
  begin(version: Version, soFar: () => Recording): Draft {
    const { files, newId } = this.services;
    const path = `${folderOf(version)}/${newId()}`;
    const inTurn = takeTurns();
    const store = (recording: Recording): Promise<void> => inTurn(() => files.write(path, encodeRecording(recording)));
    let storedSec = 0;
    return {
      reached(seconds) {
        if (seconds < storedSec + Math.max(DRAFT_STEP_SEC, storedSec * DRAFT_GROWTH)) return;
        storedSec = seconds;
        // `keep` tries again, and deals with a full disk.
        store(soFar()).catch(() => {});
      },
      keep: async () => {
        const recording = soFar();
        this.list(version, path, 0);
        await store(recording).catch(() => this.unstored.set(path, recording));
        await this.retry(path);
      },
      drop: () => {
        this.known.add(path);
        return inTurn(() => files.remove(path));
      },
    };
  }

  /** Lists what an earlier run of the app left. */
  async recover(version: Version): Promise<void> {
    for (const name of await this.services.files.list(folderOf(version)))
      this.list(version, `${folderOf(version)}/${name}`, null);
  }

  /** Resolves when it is over; a failure is left in `waiting`. */
  async retry(path: string): Promise<void> {
    if (this.jobs.has(path)) return;
    const job = new AbortController();
    this.jobs.set(path, job);
    this.change(path, { progress: 0, problem: null });
    await this.inTurn(() => this.makeNotes(path, job.signal))
      .catch((error: Error) =>
        this.change(path, { progress: null, problem: job.signal.aborted ? null : error.message }),
      )
      .finally(() => this.jobs.delete(path));
  }

  /** Stops transcribing, and keeps the recording. */
  cancel(path: string): void {
    this.jobs.get(path)?.abort();
  }

  async discard(path: string): Promise<void> {
    await this.services.files.remove(path);
    this.unlist(path);
  }

  private list({ projectId, assetId }: Version, path: string, progress: number | null): void {
    if (this.known.has(path)) return;
    this.known.add(path);
    this.waiting.setState((all) => [...all, { projectId, assetId, path, progress, problem: null }], true);
  }

  private unlist(path: string): void {
    this.unstored.delete(path);
    this.waiting.setState((all) => all.filter((entry) => entry.path !== path), true);
  }

  private change(path: string, changes: Partial<Waiting>): void {
    this.waiting.setState((all) => all.map((entry) => (entry.path === path ? { ...entry, ...changes } : entry)), true);
  }

  private async read(path: string): Promise<Recording> {
    const file = await this.services.files.open(path);
    if (!file) throw new Error('The recording is no longer on this device.');
    return decodeRecording(await file.read(0, file.size));
  }

  private async makeNotes(path: string, signal: AbortSignal): Promise<void> {
    throwIfAborted(signal);
    const { projectId, assetId } = this.waiting.getState().find((entry) => entry.path === path)!;
    const recording = this.unstored.get(path) ?? (await this.read(path));
    const sound = soundOf(recording);
    const said: Segment[] = [];
    await this.services.transcribe({
      sound,
      signal,
      onAdvance: ({ phrases, resumeSec }) => {
        said.push(...phrases);
        this.change(path, { progress: resumeSec === null ? 1 : resumeSec / sound.durationSec });
      },
    });
    const remarks = remarksOf(said, recording.sightings);
    if (remarks.length === 0) throw new Error('No words were heard. Check the microphone and the language.');

    const project = await this.services.library.openProject(projectId);
    addNotes(project, assetId, recording.label, remarks);
    this.unlist(path);
    this.services.onNotes(remarks.length);
    // Until the notes are on disk, the next start must find the recording. Afterwards it would offer them twice.
    void whenSaved(project)
      .then(() => this.services.files.remove(path))
      .catch(() => {})
      .finally(() => project.close());
  }
}
