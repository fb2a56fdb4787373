import type { FileWriter, LocalFile } from '../files/port';

export interface SharePort {
  /** Hands a stored file to the share sheet, or downloads it on the web, under its own name. */
  share(file: LocalFile, mimeType: string): Promise<void>;
  /** Makes the file in memory, for when the app's storage fails. A phone's share sheet takes only stored files. */
  shareUnstored?(name: string, mimeType: string, write: (writer: FileWriter) => Promise<void>): Promise<void>;
}
