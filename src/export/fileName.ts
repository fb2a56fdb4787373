/** In UTF-8 bytes. Two names and an ending stay well inside the 255 that file systems allow. */
const NAME_LIMIT = 100;

/** What some file system or file URI gives a meaning to, then controls, lone surrogates and direction overrides. */
const UNSAFE = /[<>:"/\\|?*%#\s\p{Cc}\p{Cs}\u200e\u200f\u202a-\u202e\u2066-\u2069]+/gu;
/** Windows takes these for devices, whatever follows the dot. */
const DEVICE = /^(con|prn|aux|nul|com\d|lpt\d)\./i;

function shorten(name: string): string {
  const encoder = new TextEncoder();
  const characters = Array.from(name).slice(0, NAME_LIMIT);
  while (encoder.encode(characters.join('')).length > NAME_LIMIT) characters.pop();
  return characters.join('');
}

function safeName(name: string): string {
  return (
    shorten(
      name
        .replace(UNSAFE, ' ')
        .replace(/^[ .-]+/, '')
        .replace(DEVICE, '$1 '),
    ).trimEnd() || 'Untitled'
  );
}

/** "sh010 ball drop_v3_1036.png". Users' names may hold anything; `ending` is the app's own. */
export function exportFileName(names: readonly string[], ending: string): string {
  return [...names.map(safeName), ending].join('_');
}
