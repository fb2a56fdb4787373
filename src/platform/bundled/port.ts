import type { LocalFile } from '../files/port';

/** Opens a file that ships with the app, given its import. Discarding it leaves it where it is. */
export type OpenBundled = (asset: number, name: string) => Promise<LocalFile>;
