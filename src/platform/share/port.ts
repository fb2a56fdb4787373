import type { LocalFile } from '../files/port';

export interface SharePort {
  /** Hands a stored file to the share sheet, or downloads it on the web, under its own name. */
  share(file: LocalFile, mimeType: string): Promise<void>;
}
