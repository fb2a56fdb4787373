import type { Edit } from '@/notes/records';
import type { ApplyOptions, ProjectState } from './openProject';
import { ProjectSession, type SessionServices } from './projectSession';
import type { Asset, ProjectRecord } from './records';
import { eraseRecords } from './recovery';
import type { RecordStore } from './storage/recordStore';

export class NoSuchProjectError extends Error {}

interface Entry {
  loading: Promise<ProjectSession>;
  session?: ProjectSession;
  users: number;
}

interface SessionListener {
  /** Awaited before anyone can edit the project, once in a run of the app. */
  onFirstLoad(projectId: string, records: readonly ProjectRecord[]): Promise<void>;
  onChange(state: ProjectState): void;
  onError(error: unknown): void;
}

/** The projects in memory. Each stays until its last user has closed it and its edits are on disk. */
export class Sessions {
  private readonly entries = new Map<string, Entry>();
  private readonly loadedBefore = new Set<string>();

  constructor(
    private readonly store: RecordStore,
    private readonly services: Omit<SessionServices, 'onClose'>,
    private readonly listener: SessionListener,
  ) {}

  get hasUnsavedEdits(): boolean {
    return [...this.entries.values()].some(({ session }) => session && session.state.getState().saving !== 'saved');
  }

  open(projectId: string): Promise<ProjectSession> {
    const entry = this.entries.get(projectId) ?? this.load(projectId);
    entry.users++;
    return entry.loading;
  }

  async using<T>(projectId: string, work: (project: ProjectSession) => Promise<T>): Promise<T> {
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

  /** Removes the project's records, with any edits that are still waiting. Resolves to the versions that it had. */
  erase(projectId: string): Promise<readonly Asset[]> {
    return this.using(projectId, async (session) => {
      await session.erase(() => eraseRecords(this.store, projectId));
      this.entries.delete(projectId);
      return session.state.getState().assets;
    });
  }

  private applyLate(projectId: string, edit: Edit<ProjectRecord>, options?: ApplyOptions): void {
    this.using(projectId, async (project) => project.apply(edit, options)).catch((error) => {
      if (!(error instanceof NoSuchProjectError)) this.listener.onError(error);
    });
  }

  private load(projectId: string): Entry {
    const dropIfIdle = (): void => {
      const { session, users } = entry;
      if (this.entries.get(projectId) !== entry || users > 0 || session?.state.getState().saving !== 'saved') return;
      this.entries.delete(projectId);
      session.retire((edit, options) => this.applyLate(projectId, edit, options));
    };
    const onClose = (): void => {
      entry.users--;
      dropIfIdle();
    };
    const loading = this.store.ofProject(projectId).then(async (records) => {
      if (!records.some(({ kind }) => kind === 'project'))
        throw new NoSuchProjectError('This project is not in the library.');
      if (!this.loadedBefore.has(projectId)) await this.listener.onFirstLoad(projectId, records);
      this.loadedBefore.add(projectId);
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
