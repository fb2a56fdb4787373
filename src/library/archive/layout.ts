export const ARCHIVE_FORMAT = 'frame-review-archive';
export const ARCHIVE_VERSION = 1;
export const MANIFEST_PATH = 'frame-review.json';
/** Of one project's records, or the manifest. Ten thousand notes take 4 MB. */
export const JSON_LIMIT_BYTES = 256 * 2 ** 20;

export const recordsPath = (projectId: string): string => `records/${projectId}.json`;

/** A version's media, by its path in the project's folder. The rest of that folder is small, and always goes along. */
export const isMedia = (path: string): boolean => /^[^/]+\/(media\.\w+$|pictures(\/|$))/.test(path);

/** Media, attached sound and pasted images. The rest, such as a waveform, may be replaced at any time. */
export const isWrittenOnce = (path: string): boolean => isMedia(path) || /^images\/|^[^/]+\/audio-/.test(path);
