import { createStore } from 'zustand/vanilla';
import { changesOf } from '@/notes/edit';
import type { Author } from '@/notes/records';
import { restoreArchive, type RestoreServices } from './archive/restoreArchive';
import type { Library, ProjectCard } from './library';
import { makingRoom } from './makingRoom';
import { MediaShelf } from './mediaShelf';
import { newAsset, newProject } from './newRecords';
import { exportsFolder, projectFolder, thumbnailPath } from './paths';
import { openPlaylists } from './playlists';
import { viewOf } from './projectView';
import type { Asset, LibraryRecord, Project } from './records';
import { readContents } from './recovery';
import { Saver } from './saver';
import type { LibraryServices } from './services';
import { Sessions } from './sessions';
import { DEFAULT_SETTINGS, type Settings } from './settings';
import { takeTurns } from './storage/inTurn';
import { bytesOf } from './storedMedia';
import { sweepOrphans, sweepProject, sweepProjects, sweepScratch } from './sweep';
import { versionActions } from './versions';

function cardOf(project: Project, assets: readonly Asset[], unsaved = false): ProjectCard {
  return {
    project,
    asset: assets.find(({ id }) => id === project.currentAssetId)!,
    assets,
    unsaved,
  };
}

function lastEditedFirst(cards: ProjectCard[]): ProjectCard[] {
  // ISO dates sort as text.
  return cards.sort(
    ({ project: a }, { project: b }) => Number(a.updatedAt < b.updatedAt) - Number(a.updatedAt > b.updatedAt),
  );
}

export async function openLibrary(ports: LibraryServices): Promise<Library> {
  const services = makingRoom(ports);
  const { store, files, newId, now, onError } = services;
  const { write } = store;
  const [{ contents, missing }, [storedSettings], storedPlaylists] = await Promise.all([
    readContents(services),
    store.ofKind('settings'),
    store.ofKind('playlist'),
    // Leftovers only take up space, so they are no reason to keep the user from their notes.
    sweepScratch(services).catch(onError),
  ]);
  /** A new project or version waits for this, or its files would be taken for orphans. */
  const swept = sweepOrphans(services, contents).catch(onError);

  const settings = createStore<Settings>(() => ({ ...DEFAULT_SETTINGS, ...storedSettings }));
  const settingsSaver = new Saver(write, () => {});
  const cards = createStore<readonly ProjectCard[]>(() =>
    lastEditedFirst(contents.map(({ project, assets }) => cardOf(project, assets))),
  );
  const changeCards = (change: (cards: readonly ProjectCard[]) => ProjectCard[]): void =>
    cards.setState(lastEditedFirst(change(cards.getState())), true);

  const media = new MediaShelf(services);
  for (const id of missing) media.setStatus(id, 'missing');

  const author: Author = {
    newId,
    now,
    get reviewer() {
      return settings.getState().reviewerName.trim();
    },
  };

  const sessions = new Sessions(
    store,
    { author, media, files, write },
    {
      onError,
      onFirstLoad: (projectId, records) => sweepProject(files, projectId, records).catch(onError),
      onChange({ project, assets, saving }) {
        const card = cardOf(project, assets, saving === 'failed');
        changeCards((all) => all.map((other) => (other.project.id === project.id ? card : other)));
      },
    },
  );
  const projectIds = new Set(contents.map(({ project }) => project.id));
  const { forgetProject, addPlaylists, ...playlists } = openPlaylists(storedPlaylists, projectIds, author, write);
  swept.then(() => sweepProjects(files, contents, sessions)).catch(onError);

  const restoring: RestoreServices = {
    files,
    newId,
    holdsAny: store.holdsAny,
    ensureSpace: (bytes) => media.ensureSpace(bytes),
    async adopt(projects, lists) {
      for (const assetId of projects.flatMap(({ withoutMedia }) => withoutMedia)) await media.markMissing(assetId);
      await addPlaylists(
        lists,
        projects.flatMap(({ records }) => records),
      );
      const views = projects.map(({ records }) => viewOf(records));
      changeCards((all) => [...views.map(({ project, assets }) => cardOf(project, assets)), ...all]);
    },
  };
  const restoreInTurn = takeTurns();

  return {
    ...playlists,
    ...versionActions({ sessions, media, author, swept }),
    files,
    cards,
    settings,
    mediaStatus: media.status,
    openProject: (projectId) => sessions.open(projectId),
    restore: (archive, task) => restoreInTurn(() => swept.then(() => restoreArchive(archive, task, restoring))),
    readThumbnail: (asset) => media.read(thumbnailPath(asset)),
    ensureSpace: (bytes) => media.ensureSpace(bytes),
    hasUnsavedWork: () => sessions.hasUnsavedEdits || media.isCopying || settingsSaver.status !== 'saved',

    updateSettings(changes) {
      settings.setState(changes);
      settingsSaver.add(new Map([['settings', { ...settings.getState(), kind: 'settings', id: 'settings' }]]));
      return settingsSaver.flush();
    },

    async inspect(pick, signal) {
      const probed = await services.probe(pick, { signal });
      await media.ensureSpace(bytesOf(pick));
      return probed;
    },

    async createProject(request) {
      await swept;
      const bare = newAsset(request, { projectId: newId(), siblings: [] }, author);
      const project = newProject(request.name, bare);
      try {
        const asset = await media.prepare(bare, request);
        await write(changesOf<LibraryRecord>({ put: [project, asset], remove: [] }));
        media.startCopy(asset, request);
        changeCards((all) => [cardOf(project, [asset]), ...all]);
      } catch (error) {
        await media.remove(bare);
        await files.remove(projectFolder(project.id));
        throw error;
      }
      return project.id;
    },

    renameProject: (projectId, name) =>
      sessions.change(projectId, ({ project }) => ({ put: [{ ...project, name }], remove: [] })),

    // Records go first: files that outlive them are swept at the next start.
    async deleteProject(projectId) {
      const assets = await sessions.erase(projectId);
      changeCards((all) => all.filter(({ project }) => project.id !== projectId));
      await forgetProject(projectId).catch(onError);
      for (const asset of assets) await media.remove(asset);
      for (const folder of [projectFolder(projectId), exportsFolder(projectId)]) await files.remove(folder);
    },
  };
}
