import type { OpenProject, ProjectState } from './openProject';
import { ProjectSession, type SessionServices } from './projectSession';
import { eraseRecords } from './recovery';
import type { RecordStore } from './storage/recordStore';

interface Entry {
  loading: Promise<ProjectSession>;
  session?: ProjectSession;
  users: number;
}

/** The projects in memory. Each stays until its last user has closed it and its edits are on disk. */
export class Sessions {
  private readonly entries = new Map<string, Entry>();

  constructor(
    private readonly store: RecordStore,
    private readonly services: Omit<SessionServices, 'onClose'>,
    private readonly onChange: (state: ProjectState) => void,
  ) {}

  get hasUnsavedEdits(): boolean {
    return [...this.entries.values()].some(({ session }) => session && session.state.getState().saving !== 'saved');
  }

  open(projectId: string): Promise<OpenProject> {
    const entry = this.entries.get(projectId) ?? this.load(projectId);
    entry.users++;
    return entry.loading;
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
      if (entry.users === 0 && entry.session?.state.getState().saving === 'saved') this.entries.delete(projectId);
    };
    const onClose = (): void => {
      entry.users--;
      dropIfIdle();
    };
    const loading = this.store.ofProject(projectId).then((records) => {
      if (!records.some(({ kind }) => kind === 'project')) throw new Error('This project is not in the library.');
      const session = new ProjectSession(projectId, records, { ...this.services, onClose });
      session.state.subscribe((state) => {
        this.onChange(state);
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
