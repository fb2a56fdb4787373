import type { LocalFile } from '../files/port';

/** Opens a file that ships with the app, given its `require`. Discarding it leaves it where it is. */
export type OpenBundled = (asset: number, name: string) => Promise<LocalFile>;
