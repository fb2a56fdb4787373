/** What the library needs from the browser or the operating system around the app. */
export interface HostPort {
  /** Resolves once this is the only running copy of the app. `onWait` runs if another has to close first. */
  claimLibrary(onWait: () => void): Promise<void>;
  /** Keeps stored data on this device alone. Resolves to false when the host may still clear it to make room. */
  protectStorage(): Promise<boolean>;
  /** Has the user confirm closing the app while `hasUnsavedWork`, where the host allows that. */
  guardClosing?(hasUnsavedWork: () => boolean): void;
  /** Calls `release` whenever the system wants memory back, where it says so. */
  onMemoryShort?(release: () => void): void;
}
