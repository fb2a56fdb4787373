export interface Download {
  /** The byte at which it begins: 0 when the server would not resume. */
  start: number;
  /** The whole file's, in bytes, by the server's word; null when it gives none. */
  size: number | null;
  /** Resolves to null at the end. */
  next(): Promise<Uint8Array | null>;
}

export interface DownloadPort {
  open(url: string, from: number, signal: AbortSignal): Promise<Download>;
}
