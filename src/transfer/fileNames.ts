/** In code points. */
const NAME_LIMIT = 255;
const HIDDEN = /[\p{Cc}\p{Cs}\u200e\u200f\u202a-\u202e\u2066-\u2069]/gu;

/** A sender's name for a file, fit to show: no folders, controls or direction overrides. It is never used as a path. */
export function shownName(sent: string): string {
  const last = sent.slice(Math.max(sent.lastIndexOf('/'), sent.lastIndexOf('\\')) + 1);
  const name = Array.from(last.replace(HIDDEN, '').trim()).slice(-NAME_LIMIT).join('');
  return /^\.*$/.test(name) ? 'Untitled' : name;
}

/** The value of Content-Disposition, in ASCII, with a plainer name for clients that know no other. */
export function asAttachment(fileName: string): string {
  const name = shownName(fileName);
  const encoded = encodeURIComponent(name).replace(/['()*]/g, (mark) => `%${mark.charCodeAt(0).toString(16)}`);
  return `attachment; filename="${name.replace(/[^\w .()-]/g, '_')}"; filename*=UTF-8''${encoded}`;
}
