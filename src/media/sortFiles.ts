import type { LocalFile } from '@/platform/files/port';
import type { MediaPick } from './mediaPick';
import { byName, extensionOf } from './sequence/fileNames';
import { groupPictures } from './sequence/groupPictures';

export interface SortedFiles {
  /** In name order. */
  picks: MediaPick[];
  /** Sound files, which can be attached to a sequence. */
  audio: LocalFile[];
  /** Why some media cannot be imported, for the user. Stray files are left out without a word. */
  refusals: string[];
}

const PICTURE = /^(png|jpe?g|jfif|webp|tiff?|hei[cf])$/;
/** Some of these cannot be read, and probing says why. */
const VIDEO = /^(mp4|m4v|mov|qt|mkv|webm|ts|m2?ts|3gp|avi|mxf|mpe?g|wmv)$/;
const PDF = /^pdf$/;
const AUDIO = /^(wave?|bwf|mp3|m4a|aac|flac|og[ga]|opus)$/;
const REFUSED: readonly [formats: RegExp, advice: string][] = [
  [/^(exr|dpx|cin|hdr|tga|ps[db]|bmp|gif|avif|dng)$/, 'Export as PNG, JPEG, WebP or TIFF, or as a video.'],
  [/^(aif[fc]?|wma)$/, 'Export the sound as WAV.'],
];

/** One for each format, however many files it has. */
function refusalsOf(files: readonly LocalFile[]): string[] {
  return [...new Set(files.map(extensionOf))].flatMap((extension) => {
    const advice = REFUSED.find(([formats]) => formats.test(extension))?.[1];
    if (!advice) return [];
    const [first, ...others] = files.filter((file) => extensionOf(file) === extension);
    const which = `“${first.name}”${others.length > 0 ? ` and ${others.length} more` : ''}`;
    return [`${extension.toUpperCase()} files cannot be imported: ${which}. ${advice}`];
  });
}

/** Finds the clips, sequences and PDFs among picked files, by their names alone. */
export function sortFiles(picked: readonly LocalFile[]): SortedFiles {
  // macOS leaves a "._" twin of every file on other systems' disks.
  const files = byName(picked.filter(({ name }) => !name.startsWith('.')));
  const having = (extensions: RegExp): LocalFile[] => files.filter((file) => extensions.test(extensionOf(file)));
  const isKnown = (file: LocalFile): boolean =>
    [PICTURE, AUDIO, PDF, ...REFUSED.map(([formats]) => formats)].some((known) => known.test(extensionOf(file)));
  // A file picked by itself is no stray: it may be a clip under another name, and probing will tell.
  const clips = picked.length === 1 ? files.filter((file) => !isKnown(file)) : having(VIDEO);
  const pictures = groupPictures(having(PICTURE));
  return {
    picks: byName([
      ...clips.map((file): MediaPick => ({ type: 'video', name: file.name, files: [file] })),
      ...having(PDF).map((file): MediaPick => ({ type: 'pdf', name: file.name, files: [file] })),
      ...pictures.picks,
    ]),
    audio: having(AUDIO),
    refusals: [...refusalsOf(files), ...pictures.refusals],
  };
}
