export const RESPONSE_KIND = 'frame-review-response';

/** The answer to one note. Notes with neither a tick nor a reply may be left out. */
export interface ResponseItem {
  /** The note's `id`. */
  noteId: string;
  ticked: boolean;
  /** At most `NOTE_TEXT_LIMIT` code points; empty for none. */
  reply: string;
}

export interface ResponseShot {
  projectId: string;
  assetId: string;
  /** The version's `facts.fingerprint`, which finds it on another device. */
  mediaFingerprint: string;
  /** For people: "sh010 v3". */
  name: string;
  items: ResponseItem[];
}

/**
 * What the recipient of an HTML report saves, as UTF-8 JSON in a `.json` file. An answer has no id of its own: the note,
 * the name and the words identify it, so saving or merging it again adds nothing.
 */
export interface ResponseFile {
  kind: typeof RESPONSE_KIND;
  schema: 1;
  /** The recipient's name; may be empty. */
  responder: string;
  /** ISO 8601. */
  savedAt: string;
  shots: ResponseShot[];
}
