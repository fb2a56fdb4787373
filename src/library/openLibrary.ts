import { createStore } from 'zustand/vanilla';
import { changesOf, type Changes } from '@/notes/edit';
import type { Author } from '@/notes/records';
import type { Library, ProjectCard } from './library';
import { MediaShelf } from './mediaShelf';
import { newRecords } from './newRecords';
import { exportsFolder, projectFolder, thumbnailPath } from './paths';
import type { Asset, LibraryRecord, Project } from './records';
import { readContents, sweepOrphans } from './recovery';
import type { LibraryServices } from './services';
import { Sessions } from './sessions';
import { DEFAULT_SETTINGS, type Settings } from './settings';

function cardOf(project: Project, assets: readonly Asset[], unsaved = false): ProjectCard {
  return { project, asset: assets.find(({ id }) => id === project.currentAssetId)!, unsaved };
}

function lastEditedFirst(cards: ProjectCard[]): ProjectCard[] {
  return cards.sort((a, b) => Date.parse(b.project.updatedAt) - Date.parse(a.project.updatedAt));
}

export async function openLibrary(services: LibraryServices): Promise<Library> {
  const { store, files, previews, newId, now } = services;
  const contents = await readContents(services);
  const [storedSettings] = await store.ofKind('settings');
  // Leftovers only take up space, so they are no reason to keep the user from their notes.
  await sweepOrphans(services, contents).catch(services.onError);

  const settings = createStore<Settings>(() => ({ ...DEFAULT_SETTINGS, ...storedSettings }));
  const cards = createStore<readonly ProjectCard[]>(() =>
    lastEditedFirst(contents.projects.map((project) => cardOf(project, contents.assets))),
  );
  const changeCards = (change: (cards: readonly ProjectCard[]) => ProjectCard[]): void =>
    cards.setState(lastEditedFirst(change(cards.getState())), true);

  const media = new MediaShelf(services);
  for (const { id } of contents.missing) media.setStatus(id, 'missing');

  const author: Author = {
    newId,
    now,
    get reviewer() {
      return settings.getState().reviewerName.trim();
    },
  };

  /** The disk may be full of previews, which give way to the next attempt. */
  async function write(changes: Changes<LibraryRecord>): Promise<void> {
    try {
      await store.write(changes);
    } catch (error) {
      await media.ensureSpace(0);
      throw error;
    }
  }

  const sessions = new Sessions(store, { author, media, files, write }, ({ project, assets, saving }) =>
    changeCards((all) =>
      all.map((card) => (card.project.id === project.id ? cardOf(project, assets, saving === 'failed') : card)),
    ),
  );

  return {
    cards,
    settings,
    mediaStatus: media.status,
    openProject: (projectId) => sessions.open(projectId),
    readThumbnail: (asset) => media.read(thumbnailPath(asset)),
    ensureSpace: (bytes) => media.ensureSpace(bytes),
    hasUnsavedWork: () => sessions.hasUnsavedEdits || media.isCopying,

    updateSettings(changes) {
      settings.setState(changes);
      return write(new Map([['settings', { ...settings.getState(), kind: 'settings', id: 'settings' }]]));
    },

    async inspect(file, signal) {
      const probed = await services.probe({ type: 'video', name: file.name, files: [file] }, { signal });
      await media.ensureSpace(file.size);
      return probed;
    },

    async createProject(request) {
      const { project, asset } = newRecords(request, author);
      await media.ensureSpace(request.file.size);
      try {
        await media.storeProbed(asset, request.probed);
        await write(changesOf<LibraryRecord>({ put: [project, asset], remove: [] }));
      } catch (error) {
        await files.remove(projectFolder(project.id));
        throw error;
      }
      media.startCopy(asset, request.file);
      changeCards((all) => [cardOf(project, [asset]), ...all]);
      return project.id;
    },

    async renameProject(projectId, name) {
      const open = await sessions.open(projectId);
      open.apply({ put: [{ ...open.state.getState().project, name }], remove: [] }, { undoable: false });
      await open.flush().finally(() => open.close());
    },

    // Records go first: files that outlive them are swept at the next start.
    async deleteProject(projectId) {
      const assets = (await store.ofKind('asset')).filter((asset) => asset.projectId === projectId);
      await sessions.erase(projectId);
      changeCards((all) => all.filter(({ project }) => project.id !== projectId));
      await media.stop(projectId);
      for (const folder of [projectFolder(projectId), exportsFolder(projectId)]) await files.remove(folder);
      for (const { id } of assets) await previews.remove(id);
    },
  };
}
