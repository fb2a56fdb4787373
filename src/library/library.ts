import type { StoreApi } from 'zustand/vanilla';
import type { OpenProject } from './openProject';
import type { Asset, Project, Settings } from './records';

export interface ProjectCard {
  project: Project;
  /** The current version, whose notes are counted. */
  asset: Asset;
  versionCount: number;
  openNotes: number;
  resolvedNotes: number;
}

export interface Library {
  /** Last edited first. */
  readonly cards: StoreApi<readonly ProjectCard[]>;
  readonly settings: StoreApi<Settings>;
  updateSettings(changes: Partial<Settings>): Promise<void>;
  /** Everyone who opens one project shares one instance. */
  openProject(projectId: string): Promise<OpenProject>;
  /** Makes room, by evicting previews if it must. Rejects with a message that shows the free space. */
  ensureSpace(bytes: number): Promise<void>;
}
