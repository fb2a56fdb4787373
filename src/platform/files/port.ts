/** A file on this device, picked by the user or stored by the app. */
export interface LocalFile {
  name: string;
  /** In bytes. */
  size: number;
  /** For platform adapters only: a Blob on the web, a URI on iOS and Android. */
  location: Blob | string;
  /** `end` is exclusive. Reads may overlap in time. */
  read(start: number, end: number): Promise<Uint8Array>;
  /** Removes a file that the app holds only until it is imported, such as one that came by Wi-Fi. */
  discard?(): void;
}

export interface Task {
  signal?: AbortSignal;
  /** 0–1. */
  onProgress?: (fraction: number) => void;
  /** Awaited between steps, where the platform takes steps, so that more urgent work can go first. */
  turn?: () => Promise<unknown> | undefined;
}

/** Bytes as text, which is how a phone's sockets hand them over. Native code decodes them. */
export interface Base64 {
  base64: string;
}

/** Fills a file piece by piece. Await each call before the next. One that fails with `STORAGE_FULL` can be repeated. */
export interface FileWriter {
  append(data: Uint8Array | Base64): Promise<void>;
  /** Appends a stored file by reference. Only a file that is put together for a download can. */
  link?(file: LocalFile): void;
  /** The file appears, whole. */
  finish(): Promise<void>;
  /** Drops what was written. It never rejects. */
  abort(): Promise<void>;
}

/** The app's private storage. Paths are relative and use "/"; folders are made as needed. */
export interface FilesPort {
  /** Null when there is no such file, as for a folder. */
  open(path: string): Promise<LocalFile | null>;
  /** The file appears whole or not at all. */
  write(path: string, bytes: Uint8Array): Promise<void>;
  createWriter(path: string): Promise<FileWriter>;
  /** The copy appears whole or not at all. */
  copyIn(file: LocalFile, path: string, task?: Task): Promise<void>;
  /** Removes a file, or a folder with all in it. A missing path is no error. */
  remove(path: string): Promise<void>;
  /** The names of the files and folders in a folder; none when it is missing. */
  list(folder: string): Promise<string[]>;
  freeBytes(): Promise<number>;
}

/** Where files wait until they are whole. What a crash leaves there can be removed at start-up. */
export const PARTIAL_FOLDER = 'partial';

/** Where whole files wait for their import. It goes with the folder above. */
export const INBOX_FOLDER = `${PARTIAL_FOLDER}/inbox`;
