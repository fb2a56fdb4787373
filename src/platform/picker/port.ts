import type { LocalFile } from '../files/port';

/** The user has refused the app access to Photos. */
export class PhotosDeniedError extends Error {}

export interface DropListener {
  onHover(hovering: boolean): void;
  onDrop(files: LocalFile[]): void;
}

/** Picking resolves with no files when it is cancelled. A picked file stays readable until it is discarded. */
export interface PickerPort {
  pickFiles(): Promise<LocalFile[]>;
  /** Videos only. Rejects with `PhotosDeniedError` when access is refused. */
  pickPhotos(): Promise<LocalFile[]>;
  /** Reports files dragged over the window, where there is one. Returns a function that stops it. */
  watchDrops?(listener: DropListener): () => void;
  /** Removes the copy that picking made, if it made one. The user's own file is never touched. */
  discard(file: LocalFile): void;
  /** Removes all such copies. */
  sweep(): void;
}
