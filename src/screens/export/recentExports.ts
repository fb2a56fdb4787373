import { createStore } from 'zustand/vanilla';

export interface RecentExport {
  name: string;
  /** For `files.open`. The file goes when its project is deleted. */
  path: string;
  mimeType: string;
}

/** The files exported since start-up, newest first. A name appears once. */
export const recentExports = createStore<readonly RecentExport[]>(() => []);

export function recordExport(made: RecentExport): void {
  recentExports.setState((earlier) => [made, ...earlier.filter(({ name }) => name !== made.name)], true);
}
