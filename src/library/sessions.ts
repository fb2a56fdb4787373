import type { Edit } from '@/notes/records';
import type { OpenProject, ProjectState } from './openProject';
import { ProjectSession, type SessionServices } from './projectSession';
import type { ProjectRecord } from './records';
import { eraseRecords } from './recovery';
import type { RecordStore } from './storage/recordStore';

export class NoSuchProjectError extends Error {}

interface Entry {
  loading: Promise<ProjectSession>;
  session?: ProjectSession;
  users: number;
}

interface SessionListener {
  /** Awaited before anyone can edit the project. */
  onLoad(projectId: string, records: readonly ProjectRecord[]): Promise<void>;
  onChange(state: ProjectState): void;
}

/** The projects in memory. Each stays until its last user has closed it and its edits are on disk. */
export class Sessions {
  private readonly entries = new Map<string, Entry>();

  constructor(
    private readonly store: RecordStore,
    private readonly services: Omit<SessionServices, 'onClose'>,
    private readonly listener: SessionListener,
  ) {}

  get hasUnsavedEdits(): boolean {
    return [...this.entries.values()].some(({ session }) => session && session.state.getState().saving !== 'saved');
  }

  open(projectId: string): Promise<OpenProject> {
    const entry = this.entries.get(projectId) ?? this.load(projectId);
    entry.users++;
    return entry.loading;
  }

  async using<T>(projectId: string, work: (project: OpenProject) => Promise<T>): Promise<T> {
    const project = await this.open(projectId);
    return work(project).finally(() => project.close());
  }

  /** Makes a change that Undo does not touch, and resolves once it is on disk. */
  change(projectId: string, editOf: (state: ProjectState) => Edit<ProjectRecord>): Promise<void> {
    return this.using(projectId, async (project) => {
      project.apply(editOf(project.state.getState()), { undoable: false });
      await project.flush();
    });
  }

  /** Removes the project's records, with any edits that are still waiting. */
  async erase(projectId: string): Promise<void> {
    const erase = (): Promise<void> => eraseRecords(this.store, projectId);
    const session = await this.entries.get(projectId)?.loading;
    await (session ? session.erase(erase) : erase());
    this.entries.delete(projectId);
  }

  private load(projectId: string): Entry {
    const dropIfIdle = (): void => {
      if (this.entries.get(projectId) !== entry) return;
      if (entry.users === 0 && entry.session?.state.getState().saving === 'saved') this.entries.delete(projectId);
    };
    const onClose = (): void => {
      entry.users--;
      dropIfIdle();
    };
    const loading = this.store.ofProject(projectId).then(async (records) => {
      if (!records.some(({ kind }) => kind === 'project'))
        throw new NoSuchProjectError('This project is not in the library.');
      await this.listener.onLoad(projectId, records);
      const session = new ProjectSession(projectId, records, { ...this.services, onClose });
      session.state.subscribe((state) => {
        this.listener.onChange(state);
        dropIfIdle();
      });
      return (entry.session = session);
    });
    loading.catch(() => this.entries.delete(projectId));
    const entry: Entry = { loading, users: 0 };
    this.entries.set(projectId, entry);
    return entry;
  }
}
