import type { MediaPick } from '@/media/mediaPick';
import { NAME_LIMIT } from './forms';
import type { ProjectCard } from './library';
import type { Asset } from './records';

/** "sh010_v004", "sh010 V4", "sh010v4" and "sh010_v004_comp", but not "nav2". The last one counts. */
const VERSIONED = /^(?:(.*[^\s._-])[\s._-]+|(.*\d))?v(\d{1,4})(?=$|[\s._-])(.*)$/i;

export interface ShotName {
  /** Without extension, frame numbers or version. */
  shot: string;
  version: number | null;
}

/** A file's name without its extension, or a sequence's frame numbers. */
function stemOf(fileName: string): string {
  const bare = fileName.replace(/(?<=.)\.\w+$/, '');
  return bare
    .replace(/[\s._-]*#+/, '')
    .replace(/^[\s._-]+/, '')
    .trim();
}

function split(stem: string): ShotName {
  const [, separated, joined, version, rest] = VERSIONED.exec(stem) ?? [];
  if (version === undefined) return { shot: stem, version: null };
  return { shot: (separated ?? joined ?? '') + rest, version: Number(version) };
}

export const shotNameOf = (fileName: string): ShotName => split(stemOf(fileName));

/** Names that differ only in case, separators or the encoding of accents are one shot. */
export const shotKey = (shot: string): string =>
  shot
    .normalize('NFC')
    .toLowerCase()
    .replace(/[\s._-]+/g, ' ')
    .trim();

/** Pictures that are only numbered take their folder's name. */
export function namedAfterFolder(pick: MediaPick, folder: string): MediaPick {
  return stemOf(pick.name) === '' && folder !== '' ? { ...pick, name: `${folder}.${pick.name}` } : pick;
}

/** The project that a file with a version number seems to belong to; the last edited, if several do. */
export function projectOfShot(cards: readonly ProjectCard[], fileName: string): ProjectCard | undefined {
  const { shot, version } = shotNameOf(fileName);
  if (version === null || shot === '') return undefined;
  const key = shotKey(shot);
  return (
    cards.find(({ project }) => shotKey(split(project.name).shot) === key) ??
    cards.find(({ asset }) => shotKey(shotNameOf(asset.fileName).shot) === key)
  );
}

/** The shot's name, unless a project has that already. */
export function suggestName(fileName: string, cards: readonly ProjectCard[] = []): string {
  const { shot } = shotNameOf(fileName);
  const free = shot !== '' && !cards.some(({ project }) => project.name === shot);
  return [...(free ? shot : stemOf(fileName) || 'Untitled')].slice(0, NAME_LIMIT).join('');
}

/** The number in the file's name if it is free, else the one after the highest. */
export function suggestVersionName(fileName: string, siblings: readonly Pick<Asset, 'name'>[]): string {
  const taken = siblings.map(({ name }) => split(name).version ?? 0);
  const { version } = shotNameOf(fileName);
  return `v${version !== null && !taken.includes(version) ? version : Math.max(siblings.length, ...taken) + 1}`;
}
