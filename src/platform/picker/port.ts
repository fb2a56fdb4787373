import type { LocalFile } from '../files/port';

/** The user has refused the app access to Photos. */
export class PhotosDeniedError extends Error {}

/** Files that lie side by side. */
export interface PickedFolder {
  /** Empty for files that were picked one by one. */
  name: string;
  files: LocalFile[];
}

/** Ten minutes at 60 fps is 36,000 pictures. A whole drive, picked by mistake, is refused quickly. */
const FOLDER_FILE_LIMIT = 100_000;

export function checkFileCount(count: number): void {
  if (count > FOLDER_FILE_LIMIT) throw new Error('This folder holds more than 100,000 files. Choose a smaller one.');
}

export interface DropListener {
  onHover(hovering: boolean): void;
  onDrop(reading: Promise<PickedFolder[]>): void;
}

/** Picking resolves with no files when it is cancelled. A picked file stays readable until it is discarded. */
export interface PickerPort {
  pickFiles(): Promise<LocalFile[]>;
  /** The chosen folder and those inside it. */
  pickFolder(): Promise<PickedFolder[]>;
  /** Videos and stills. Rejects with `PhotosDeniedError` when access is refused. */
  pickPhotos(): Promise<LocalFile[]>;
  /** Reports files dragged over the window, or opened with the app on a phone. Returns a function that stops it. */
  watchDrops?(listener: DropListener): () => void;
  /** Removes the copy that picking or a transfer made, if there is one. The user's own file is never touched. */
  discard(file: LocalFile): void;
  /** Removes all such copies. */
  sweep(): void;
}
