import { createStore } from 'zustand/vanilla';
import { byName } from '@/media/sequence/fileNames';
import { changesOf, type Changes } from '@/notes/edit';
import type { Author } from '@/notes/records';
import { clamp } from '@/time/frames';
import type { Library, ProjectCard } from './library';
import type { LibraryRecord, Playlist, ProjectRecord } from './records';
import { takeTurns } from './storage/inTurn';

type Playlists = Pick<
  Library,
  'playlists' | 'createPlaylist' | 'changePlaylist' | 'movePlaylist' | 'deletePlaylist'
> & {
  forgetProject(projectId: string): Promise<void>;
  /** Stores new playlists in one transaction with the records of their projects. */
  addPlaylists(
    lists: readonly Pick<Playlist, 'name' | 'projectIds'>[],
    records: readonly ProjectRecord[],
  ): Promise<void>;
};

/** The list with one item moved, no further than its ends. */
export function moved<T>(list: readonly T[], item: T, places: number): T[] {
  const from = list.indexOf(item);
  if (from < 0) return [...list];
  const result = list.filter((other) => other !== item);
  result.splice(clamp(from + places, 0, result.length), 0, item);
  return result;
}

/** The playlist that a project is being reviewed in: the one asked for, else the newest that holds it. */
export function playlistHolding(playlists: readonly Playlist[], projectId: string, wantedId?: string): Playlist | null {
  const holding = playlists.filter(({ projectIds }) => projectIds.includes(projectId));
  holding.sort((a, b) => (a.createdAt < b.createdAt ? 1 : -1));
  return holding.find(({ id }) => id === wantedId) ?? holding[0] ?? null;
}

function keeping(playlist: Playlist, keep: (projectId: string) => boolean): Playlist {
  return playlist.projectIds.every(keep) ? playlist : { ...playlist, projectIds: playlist.projectIds.filter(keep) };
}

export function openPlaylists(
  stored: Playlist[],
  projectIds: ReadonlySet<string>,
  author: Author,
  write: (changes: Changes<LibraryRecord>) => Promise<void>,
): Playlists {
  const playlists = createStore<readonly Playlist[]>(() =>
    stored.sort((a, b) => a.order - b.order).map((playlist) => keeping(playlist, (id) => projectIds.has(id))),
  );
  const inTurn = takeTurns();

  /** A change shows once it is on disk. */
  const change = (
    next: (all: readonly Playlist[]) => Playlist[],
    records: readonly ProjectRecord[] = [],
  ): Promise<void> =>
    inTurn(async () => {
      const before = playlists.getState();
      const after = next(before).map((playlist, order) =>
        playlist.order === order ? playlist : { ...playlist, order },
      );
      const put = [...after.filter((playlist) => !before.includes(playlist)), ...records];
      const remove = before.map(({ id }) => id).filter((id) => !after.some((playlist) => playlist.id === id));
      if (put.length + remove.length === 0) return;
      await write(changesOf({ put, remove }));
      playlists.setState(after, true);
    });

  function newPlaylist(name: string, shots: readonly string[]): Playlist {
    return {
      kind: 'playlist',
      id: author.newId(),
      name,
      createdAt: author.now(),
      order: 0,
      projectIds: [...new Set(shots)],
    };
  }

  return {
    playlists,
    async createPlaylist(name, shots) {
      const playlist = newPlaylist(name, shots);
      await change((all) => [playlist, ...all]);
      return playlist.id;
    },
    addPlaylists: (lists, records) =>
      change((all) => [...all, ...lists.map((list) => newPlaylist(list.name, list.projectIds))], records),
    changePlaylist: (id, changesTo) =>
      change((all) => all.map((playlist) => (playlist.id === id ? { ...playlist, ...changesTo(playlist) } : playlist))),
    movePlaylist: (id, places) =>
      change((all) =>
        moved(
          all,
          all.find((playlist) => playlist.id === id)!,
          places,
        ),
      ),
    deletePlaylist: (id) => change((all) => all.filter((playlist) => playlist.id !== id)),
    forgetProject: (projectId) => change((all) => all.map((playlist) => keeping(playlist, (id) => id !== projectId))),
  };
}

/** The playlist's shots, in its order. */
export function cardsIn({ projectIds }: Playlist, cards: readonly ProjectCard[]): ProjectCard[] {
  const byId = new Map(cards.map((card) => [card.project.id, card]));
  return projectIds.flatMap((id) => byId.get(id) ?? []);
}

export function inNameOrder(projectIds: readonly string[], cards: readonly ProjectCard[]): string[] {
  const projects = cards.map(({ project }) => project).filter(({ id }) => projectIds.includes(id));
  return byName(projects).map(({ id }) => id);
}

/** The folder's name, else today's date, with a number if a playlist has that name. */
export function suggestPlaylistName(folderName: string, playlists: readonly Playlist[]): string {
  const today = new Date().toLocaleDateString(undefined, { day: 'numeric', month: 'short' });
  const base = folderName || `Dailies ${today}`;
  let name = base;
  for (let count = 2; playlists.some((playlist) => playlist.name === name); count++) name = `${base} (${count})`;
  return name;
}
