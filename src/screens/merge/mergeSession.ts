import { createStore } from 'zustand/vanilla';
import { inSlices } from '@/analysis/slices';
import type { Library } from '@/library/library';
import type { OpenProject } from '@/library/openProject';
import { delay, throwIfAborted } from '@/media/waiting';
import type { Incoming } from '@/notes/merge/incoming';
import type { MergeChoices } from '@/notes/merge/mergePlan';
import { readMergeFile } from '@/notes/merge/readMergeFile';
import { NOTES_FILE_MEGABYTES } from '@/notes/notesFile';
import type { LocalFile, Task } from '@/platform/files/port';
import { messageOf, showError, showMessage } from '@/ui/toast';
import { commitMerge, isStale, mergeSaved, undoMerge } from './commitMerge';
import { destinationFinder } from './destinations';
import { previewMerge, type Part, type Preview } from './mergeParts';
import { finishOffer, type MergeOffer } from './mergeQueue';
import { describeOutcome } from './wording';

export interface MergeState {
  parts: readonly Part[];
  /** For each file that was refused, its name and the cause. */
  refusals: readonly string[];
  choices: MergeChoices;
  /** The latest that was finished. It may be out of date while there is work. */
  preview: Preview | null;
  work: { name: 'Reading files' | 'Comparing notes' | 'Merging notes'; fraction: number } | null;
}

async function readFile(file: LocalFile, task: Task): Promise<Incoming[]> {
  if (file.size > NOTES_FILE_MEGABYTES * 1e6)
    throw new Error(`It is larger than ${NOTES_FILE_MEGABYTES} MB, the most that a notes file holds.`);
  return inSlices(readMergeFile(await file.read(0, file.size), new Date().toISOString()), task);
}

/** One offer's way from its files to a merge. It ends by itself when no file is valid. */
export class MergeSession {
  readonly state = createStore<MergeState>(() => ({
    parts: [],
    refusals: [],
    choices: { resolveOriginals: false, resolveTicked: false },
    preview: null,
    work: { name: 'Reading files', fraction: 0 },
  }));
  private readonly projects = new Map<string, Promise<OpenProject>>();
  /** The file of each part. */
  private readonly sources: LocalFile[] = [];
  private working = new AbortController();

  constructor(
    private readonly offer: MergeOffer,
    private readonly library: Library,
  ) {}

  start(): void {
    this.read().catch((error) => {
      this.close();
      showError(error);
    });
  }

  /** The project stays open until the session closes. */
  openProject(projectId: string): Promise<OpenProject> {
    if (!this.projects.has(projectId)) this.projects.set(projectId, this.library.openProject(projectId));
    return this.projects.get(projectId)!;
  }

  changePart(position: number, changes: Partial<Part>): void {
    const { parts } = this.state.getState();
    this.state.setState({ parts: parts.map((part, at) => (at === position ? { ...part, ...changes } : part)) });
    this.compare().catch(showError);
  }

  choose(changes: Partial<MergeChoices>): void {
    this.state.setState(({ choices }) => ({ choices: { ...choices, ...changes } }));
    this.compare().catch(showError);
  }

  async confirm(): Promise<void> {
    let preview = this.state.getState().preview!;
    while (isStale(preview)) preview = await this.compare();
    const task = this.begin('Merging notes');
    try {
      // Lets the progress bar show before the edit is applied.
      await delay(0);
      throwIfAborted(task.signal);
      const records = await commitMerge(preview, task);
      const saved = await mergeSaved(preview);
      const skipped = this.sources.filter((_, position) => preview.tallies[position] === null);
      this.close(this.sources.filter((file) => !skipped.includes(file)));
      if (!saved) return showError('The merged notes are not saved yet. Keep the app open, and free some storage.');
      const elsewhere = records.some(({ assetId }) => assetId !== this.offer.from?.assetId);
      const run = (): void => void undoMerge(preview, this.library).catch(showError);
      const undo = records.length > 0 ? { name: 'Undo merge', run, lingers: elsewhere } : undefined;
      showMessage(describeOutcome(records, preview, elsewhere), undo);
    } finally {
      if (!task.signal.aborted) this.state.setState({ work: null });
    }
  }

  close(merged: readonly LocalFile[] = []): void {
    this.working.abort();
    for (const opening of this.projects.values()) opening.then((project) => project.close()).catch(() => {});
    this.projects.clear();
    finishOffer(this.offer, merged);
  }

  /** Ends the work before it. */
  private begin(name: NonNullable<MergeState['work']>['name']): Required<Pick<Task, 'signal' | 'onProgress'>> {
    this.working.abort();
    this.working = new AbortController();
    const onProgress = (fraction: number): void => this.state.setState({ work: { name, fraction } });
    onProgress(0);
    return { signal: this.working.signal, onProgress };
  }

  private async read(): Promise<void> {
    const { files, from } = this.offer;
    const task = this.begin('Reading files');
    const findDestination = destinationFinder(from, this.library, (id) => this.openProject(id));
    const parts: Part[] = [];
    const refusals: string[] = [];
    for (const file of files) {
      const found = await readFile(file, task).catch((error) => {
        refusals.push(`“${file.name}” cannot be merged. ${messageOf(error)}`);
        return [];
      });
      for (const incoming of found) {
        throwIfAborted(task.signal);
        const destination = await findDestination(incoming);
        parts.push({ fileName: file.name, incoming, destination, keepFrames: false });
        this.sources.push(file);
      }
      throwIfAborted(task.signal);
    }
    const refusal = refusals.slice(0, 3).join('\n') + (refusals.length > 3 ? `\n${refusals.length - 3} more.` : '');
    if (parts.length === 0) throw new Error(refusal);
    if (refusal) showError(refusal);
    this.state.setState({ parts, refusals });
    await this.compare();
  }

  private async compare(): Promise<Preview> {
    const { parts, choices } = this.state.getState();
    const preview = await inSlices(previewMerge(parts, choices), this.begin('Comparing notes'));
    this.state.setState({ preview, work: null });
    return preview;
  }
}
