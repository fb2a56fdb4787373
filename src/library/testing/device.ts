import 'fake-indexeddb/auto';
import { IDBFactory } from 'fake-indexeddb';
import { sortFiles } from '@/media/sortFiles';
import { database } from '@/platform/database/database.web';
import { STORAGE_FULL } from '@/platform/files/storageFull';
import { openLibrary } from '../openLibrary';
import { openRecordStore } from '../storage/recordStore';

export const TIMING = { rate: { num: 24, den: 1 }, dropFrame: false, startFrame: 0, startTimecode: 0 };

export function pickedFile(name, content = name) {
  const bytes = new TextEncoder().encode(content);
  return { name, size: bytes.length, location: name, read: async (start, end) => bytes.slice(start, end) };
}

export const settle = () => new Promise((resolve) => setTimeout(resolve, 20));

/** A device whose disk outlives the app, and can be made to fail or to hold a copy back. */
export function newDevice() {
  globalThis.indexedDB = new IDBFactory();
  const disk = new Map();
  const under = (folder) => [...disk.keys()].filter((path) => `${path}/`.startsWith(`${folder}/`));
  let [ids, seconds, store] = [0, 0, null];

  const device = {
    disk,
    free: 1e9,
    previewBytes: 0,
    failWrites: false,
    /** As a browser's: it refuses writes while there are previews, whatever it says is free. */
    fullOfPreviews: false,
    /** While it is set, listing the projects' folders waits for it. */
    listing: null,
    holdCopies: false,
    /** Each ends a held copy: with an error, or without. */
    heldCopies: [],
    commits: 0,
    kindsRead: new Set(),
    discarded: [],
    errors: [],
    removedPreviews: [],
    opened: [],
    closedClips: 0,
    stop: async () => store?.close(),

    async start() {
      await device.stop();
      store = await openRecordStore({ openTable });
      return openLibrary({
        store,
        files,
        picker: { discard: ({ name }) => device.discarded.push(name), sweep: () => {} },
        previews: {
          evict: async () => void ([device.free, device.previewBytes] = [device.free + device.previewBytes, 0]),
          remove: async (assetId) => void device.removedPreviews.push(assetId),
          sweep: async () => {},
        },
        probe: async ({ type, files: [file] }) => ({
          facts: {
            type,
            frameCount: file.size,
            width: 16,
            height: 9,
            fingerprint: String(await file.read(0, file.size)),
          },
          table: Uint8Array.of(1),
          thumbnail: Uint8Array.of(2),
        }),
        openClip: async (request) => ({
          ...request,
          file: await request.openFile(0),
          close: async () => void device.closedClips++,
        }),
        newId: () => `id${++ids}`,
        now: () => new Date(++seconds * 1000).toISOString(),
        onError: (error) => device.errors.push(error.message),
      });
    },

    storedRecords: (projectId) => store.ofProject(projectId),
  };

  function refuseIfFull() {
    if (device.fullOfPreviews && device.previewBytes > 0) throw new Error(STORAGE_FULL);
  }

  async function openTable(name) {
    const table = await database.openTable(name);
    return {
      ...table,
      async scan(filter) {
        const rows = await table.scan(filter);
        for (const { kind } of rows) device.kindsRead.add(kind);
        return rows;
      },
      async commit(put, remove) {
        if (device.failWrites) throw new Error('The disk failed.');
        refuseIfFull();
        device.commits++;
        await table.commit(put, remove);
      },
    };
  }

  const files = {
    async open(path) {
      device.opened.push(path);
      return disk.has(path) ? pickedFile(path, disk.get(path)) : null;
    },
    async write(path, bytes) {
      refuseIfFull();
      disk.set(path, new TextDecoder().decode(bytes));
    },
    async copyIn(file, path, { signal }) {
      if (device.holdCopies) {
        await new Promise((resolve, reject) => {
          device.heldCopies.push((error) => (error ? reject(error) : resolve()));
          signal?.addEventListener('abort', () => reject(signal.reason));
        });
      }
      await files.write(path, await file.read(0, file.size));
    },
    remove: async (path) => under(path).forEach((found) => disk.delete(found)),
    async list(folder) {
      if (folder === 'projects') await device.listing;
      return [...new Set(under(folder).map((path) => path.slice(folder.length + 1).split('/')[0]))];
    },
    freeBytes: async () => device.free,
  };
  return device;
}

/** A file is taken for a clip, and a list of them for a sequence. */
export async function inspected(library, picked) {
  const pick = Array.isArray(picked)
    ? sortFiles(picked).picks[0]
    : { type: 'video', name: picked.name, files: [picked] };
  return { timing: TIMING, pick, probed: await library.inspect(pick) };
}

export async function importFile(library, file = pickedFile('shot.mov')) {
  const id = await library.createProject({
    name: file.name ?? 'sequence',
    ...(await inspected(library, file)),
  });
  const project = await library.openProject(id);
  const assetId = project.state.getState().project.currentAssetId;
  return {
    id,
    assetId,
    project,
    asset: () => project.state.getState().assets[0],
    notes: () => project.state.getState().markup[assetId].notes,
    note: (noteId, fields = {}) => ({
      kind: 'note',
      id: noteId,
      projectId: id,
      assetId,
      createdAt: '',
      status: 'open',
      text: '',
      ...fields,
    }),
  };
}

export const put = (...records) => ({ put: records, remove: [] });
export const remove = (...ids) => ({ put: [], remove: ids });
