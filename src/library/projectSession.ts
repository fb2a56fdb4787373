import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Clip } from '@/media/clip';
import { applyChanges, changesOf, editOf, effectiveChanges, type Changes } from '@/notes/edit';
import { groupBy } from '@/notes/groupBy';
import type { Author, Edit } from '@/notes/records';
import type { FilesPort, LocalFile } from '@/platform/files/port';
import { Timeline } from '@/time/timeline';
import { History } from './history';
import type { MediaShelf } from './mediaShelf';
import type { ApplyOptions, OpenProject, ProjectState } from './openProject';
import { imagesFolder } from './paths';
import { editedProject, viewAfter, viewOf, type ProjectView } from './projectView';
import type { Asset, Project, ProjectRecord } from './records';
import { Saver } from './saver';

export interface SessionServices {
  author: Author;
  media: Pick<MediaShelf, 'openClip' | 'relink' | 'read' | 'ensureSpace'>;
  files: Pick<FilesPort, 'write'>;
  write(changes: Changes<ProjectRecord>): Promise<void>;
  onClose(): void;
}

function movesOnlyPlayhead(before: ProjectRecord | null, after: ProjectRecord | undefined): boolean {
  if (before?.kind !== 'asset' || after?.kind !== 'asset') return false;
  return JSON.stringify({ ...before, playhead: after.playhead }) === JSON.stringify(after);
}

/** Null for the project's own record, which Undo leaves alone. */
function versionOf(record: ProjectRecord): string | null {
  if (record.kind === 'project') return null;
  return record.kind === 'asset' ? record.id : record.assetId;
}

/** Undo restores whole records, but set-up that was changed since must stay as it is. */
function keepingSetUp(restored: ProjectRecord | null, current: ProjectRecord | undefined): ProjectRecord | null {
  if (restored?.kind !== 'asset' || current?.kind !== 'asset') return restored;
  return { ...restored, playhead: current.playhead, inIndex: current.inIndex, outIndex: current.outIndex };
}

export class ProjectSession implements OpenProject {
  readonly state: StoreApi<ProjectState>;
  readonly author: Author;
  private readonly records: Map<string, ProjectRecord>;
  /** By asset id. */
  private readonly histories = new Map<string, History<ProjectRecord>>();
  private readonly saver: Saver<ProjectRecord>;
  private view: ProjectView;
  private erased = false;
  private successor: OpenProject['apply'] | null = null;

  constructor(
    private readonly projectId: string,
    records: readonly ProjectRecord[],
    private readonly services: SessionServices,
  ) {
    this.author = services.author;
    this.records = new Map(records.map((record) => [record.id, record]));
    this.saver = new Saver(services.write, () => this.state.setState({ saving: this.saver.status }));
    this.view = viewOf(records);
    this.state = createStore<ProjectState>(() => ({
      ...this.view,
      saving: 'saved',
      canUndo: [],
      canRedo: [],
    }));
  }

  apply(edit: Edit<ProjectRecord>, options: ApplyOptions = {}): void {
    if (this.successor) return this.successor(edit, options);
    const { undoable = true, mergeKey } = options;
    const changes = effectiveChanges(this.records, changesOf(this.withoutStrays(edit)));
    if (changes.size === 0) return;
    const inverse = this.commit(changes);
    if (undoable) this.record(inverse, mergeKey);
    // Undo must not bring back part of a version that was removed.
    for (const assetId of this.histories.keys()) if (!this.records.has(assetId)) this.histories.delete(assetId);
    this.publish();
  }

  undo(assetId = this.view.project.currentAssetId): Edit<ProjectRecord> | null {
    return this.travel('undo', assetId);
  }

  redo(assetId = this.view.project.currentAssetId): Edit<ProjectRecord> | null {
    return this.travel('redo', assetId);
  }

  flush(): Promise<void> {
    return this.saver.flush();
  }

  openClip(assetId: string): Promise<Clip> {
    return this.services.media.openClip(this.records.get(assetId) as Asset);
  }

  relink(assetId: string, files: readonly LocalFile[]): Promise<void> {
    return this.services.media.relink(this.records.get(assetId) as Asset, files);
  }

  async addImage(bytes: Uint8Array, format: 'png' | 'jpeg'): Promise<string> {
    const name = `${this.author.newId()}.${format}`;
    await this.services.media.ensureSpace(bytes.length);
    await this.services.files.write(`${imagesFolder(this.projectId)}/${name}`, bytes);
    return name;
  }

  readImage(name: string): Promise<Uint8Array | null> {
    return this.services.media.read(`${imagesFolder(this.projectId)}/${name}`);
  }

  async timelineOf(assetId: string): Promise<Timeline> {
    const { timing, facts } = this.records.get(assetId) as Asset;
    if (!facts.variableRate) return new Timeline(timing, facts.frameCount);
    const clip = await this.openClip(assetId);
    const timeline = clip.timeline(timing);
    await clip.close();
    return timeline;
  }

  close(): void {
    this.services.onClose();
  }

  /** Once it has left memory, its records go stale. An edit that comes late, from a toast say, goes to `apply`. */
  retire(apply: OpenProject['apply']): void {
    this.successor = apply;
    this.histories.clear();
  }

  /** Runs `erase`, which removes the stored records. No later edit can bring any of them back. */
  erase(erase: () => Promise<void>): Promise<void> {
    return this.saver.abandon(async () => {
      await erase();
      this.erased = true;
    });
  }

  /** Work that ends after its version was removed has nowhere to go. */
  private withoutStrays({ put, remove }: Edit<ProjectRecord>): Edit<ProjectRecord> {
    return { put: put.filter((record) => !('assetId' in record) || this.records.has(record.assetId)), remove };
  }

  /** Each version gets its own share of an edit, so that Undo on one never changes another. */
  private record(inverse: Changes<ProjectRecord>, mergeKey?: string): void {
    for (const [assetId, share] of groupBy([...inverse], ([id, before]) =>
      versionOf(before ?? this.records.get(id)!),
    )) {
      if (assetId === null) continue;
      if (!this.histories.has(assetId)) this.histories.set(assetId, new History(this.records));
      this.histories.get(assetId)!.record(new Map(share), mergeKey);
    }
  }

  private travel(direction: 'undo' | 'redo', assetId: string): Edit<ProjectRecord> | null {
    let applied: Edit<ProjectRecord> | null = null;
    this.histories.get(assetId)?.travel(direction, (step) => {
      const changes = new Map([...step].map(([id, record]) => [id, keepingSetUp(record, this.records.get(id))]));
      applied = editOf(changes);
      return this.commit(changes);
    });
    this.publish();
    return applied;
  }

  /** Returns the inverse. */
  private commit(changes: Changes<ProjectRecord>): Changes<ProjectRecord> {
    const inverse = applyChanges(this.records, changes);
    const toStore = new Map(changes);
    if (![...inverse].every(([id, before]) => movesOnlyPlayhead(before, this.records.get(id)))) {
      const project = editedProject(
        this.records.get(this.projectId) as Project,
        this.records.values(),
        this.author.now(),
      );
      this.records.set(project.id, project);
      toStore.set(project.id, project);
    }
    this.view = viewAfter(this.view, [...inverse.values()], [...toStore.values()]);
    if (!this.erased) this.saver.add(toStore);
    return inverse;
  }

  private publish(): void {
    const versionsThat = (can: 'canUndo' | 'canRedo'): string[] =>
      [...this.histories].filter(([, history]) => history[can]).map(([assetId]) => assetId);
    const [canUndo, canRedo] = [versionsThat('canUndo'), versionsThat('canRedo')];
    this.state.setState({ ...this.view, saving: this.saver.status, canUndo, canRedo });
  }
}
