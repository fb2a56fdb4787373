import type { Author, Edit } from '@/notes/records';
import type { Library } from './library';
import type { MediaShelf } from './mediaShelf';
import { newAsset } from './newRecords';
import { recordsOf, type ProjectView } from './projectView';
import type { Asset, ProjectRecord } from './records';
import type { Sessions } from './sessions';

type VersionActions = Pick<Library, 'addVersion' | 'switchVersion' | 'renameVersion' | 'removeVersion' | 'setAudio'>;

function assetIn({ assets }: ProjectView, assetId: string): Asset {
  const asset = assets.find(({ id }) => id === assetId);
  if (!asset) throw new Error('This version is no longer in the project.');
  return asset;
}

/** Removes a version and all that is on it. The latest other version takes its place. */
export function withoutVersion(view: ProjectView, assetId: string): Edit<ProjectRecord> {
  const { project, assets } = view;
  const latest = assets.filter(({ id }) => id !== assetId).pop();
  if (!latest) throw new Error('This is the project’s only version. Delete the project instead.');
  const currentAssetId = project.currentAssetId === assetId ? latest.id : project.currentAssetId;
  const compare = project.compare?.assetBId === assetId ? null : project.compare;
  const own = recordsOf(view).filter((record) => 'assetId' in record && record.assetId === assetId);
  return { put: [{ ...project, currentAssetId, compare }], remove: [assetId, ...own.map(({ id }) => id)] };
}

/** Captions belong to one sound file, and go with it. */
function withAudio(view: ProjectView, assetId: string, audio: Asset['audio']): Edit<ProjectRecord> {
  const asset = assetIn(view, assetId);
  const sameFile = audio?.storedName === asset.audio?.storedName;
  const stale = sameFile ? [] : view.speech.filter((record) => record.assetId === assetId);
  return { put: [{ ...asset, audio }], remove: stale.map(({ id }) => id) };
}

export function versionActions(services: {
  sessions: Sessions;
  media: MediaShelf;
  author: Author;
  /** Resolves once new files are safe from the sweep at start-up. */
  swept: Promise<void>;
}): VersionActions {
  const { sessions, media, author, swept } = services;

  return {
    addVersion: (projectId, request) =>
      sessions.using(projectId, async (open) => {
        await swept;
        const bare = newAsset(request, { projectId, siblings: open.state.getState().assets }, author);
        const asset = await media.prepare(bare, request).catch(async (error) => {
          await media.remove(bare);
          throw error;
        });
        media.startCopy(asset, request);
        const project = { ...open.state.getState().project, currentAssetId: asset.id };
        open.apply({ put: [asset, project], remove: [] }, { undoable: false });
        // The version is there either way: a failed write shows as "Not saved", and is tried again.
        await open.flush().catch(() => {});
      }),

    switchVersion: (projectId, assetId) =>
      sessions.change(projectId, (state) => ({
        put: [{ ...state.project, currentAssetId: assetIn(state, assetId).id }],
        remove: [],
      })),

    renameVersion: (projectId, assetId, name) =>
      sessions.change(projectId, (state) => ({ put: [{ ...assetIn(state, assetId), name }], remove: [] })),

    // Records go first: files that outlive them are swept.
    removeVersion: (projectId, assetId) =>
      sessions.using(projectId, async (open) => {
        const asset = assetIn(open.state.getState(), assetId);
        await sessions.change(projectId, (state) => withoutVersion(state, assetId));
        await media.remove(asset);
      }),

    setAudio: (projectId, assetId, choice) =>
      sessions.using(projectId, async (open) => {
        const before = assetIn(open.state.getState(), assetId);
        const audio = await media.storeAudio(before, choice);
        await sessions.change(projectId, (state) => withAudio(state, assetId, audio));
        await media.audioChanged(before, choice);
      }),
  };
}
