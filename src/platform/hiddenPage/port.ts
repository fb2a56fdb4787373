// On iOS and Android, work that needs a browser runs in a WebView that nobody sees. Calls cross in both directions as
// JSON text, with bytes in base64. The page has no access to files or the network: it reads what the app lends it.

export interface LentFile {
  id: number;
  /** In bytes. */
  size: number;
}

/** What a page may ask of the app. */
export interface HostCalls {
  /** `end` is exclusive. Resolves to base64. */
  read(fileId: number, start: number, end: number): Promise<string>;
}

/** The page's global function that takes the app's messages. */
export const PAGE_INBOX = 'receiveFromApp';

export const NO_SCRIPT = 'The system’s web view is too old. Update it, and try again.';
