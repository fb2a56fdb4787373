/** An encoded image. Its size is known before it is read, so that a huge one can be refused. */
export interface ClipboardImage {
  /** In bytes. */
  size: number;
  read(): Promise<Uint8Array>;
}

export interface ClipboardPort {
  /** Null when the clipboard holds no image. The system may first ask the user. */
  readImage(): Promise<ClipboardImage | null>;
  /**
   * Hears the browser's own Paste, which needs no permission; null stands for a paste without an image. Text pasted
   * into a field is not reported. Returns the function that stops it.
   */
  onPaste?(listener: (image: ClipboardImage | null) => void): () => void;
  /** Takes a promise, because browsers allow copying only at the moment of the click or key. */
  copyPng(bytes: Promise<Uint8Array>): Promise<void>;
  copyText(text: string): Promise<void>;
}
