export interface OfflinePort {
  /**
   * Keeps the app itself on the device, where it is not there already. `onUpdate` gets a way to restart into a newer
   * version, which is otherwise taken at the next start. Call it only as the one running copy of the app.
   */
  keepInstalled(onUpdate: (restart: () => void) => void): Promise<void>;
}
