import { unzipSync, zipSync } from 'fflate';
import { readArchive } from '@/library/archive/readArchive';
import { planArchive } from '@/library/archive/writeArchive';
import { delay } from '@/media/waiting';
import { digest, expectSame, refusalOf } from '../checks';
import { markupOf, TIMING } from '../samples';
import { fileOf, newDevice, written } from '../standIns/device';
import { clipFile } from './demuxing';

export async function withProject(device, noteCount) {
  const library = await device.start();
  const file = clipFile('h264-23976.mp4');
  const pick = { type: 'video', name: file.name, files: [file] };
  const id = await library.createProject({
    name: 'Kite 凧',
    timing: TIMING,
    pick,
    probed: await library.inspect(pick),
  });
  const project = await library.openProject(id);
  const assetId = project.state.getState().project.currentAssetId;
  const { notes, replies, drawings, arcs } = markupOf(noteCount, { projectId: id, assetId });
  project.apply({ put: [...notes, ...replies, ...drawings, ...arcs], remove: [] });
  await project.flush();
  while (library.hasUnsavedWork()) await delay(1);
  return { library, project, id, assetId };
}

async function contentsOf(library, id) {
  const { assets, markup } = (await library.openProject(id)).state.getState();
  const { notes, replies, drawings, arcs } = markup[assets[0].id];
  return [...assets, ...notes, ...replies, ...drawings, ...arcs].sort((a, b) => (a.id < b.id ? -1 : 1));
}

async function restored(zip, id) {
  const device = newDevice('second');
  const library = await device.start();
  try {
    await library.restore(await readArchive(fileOf('backup.zip', zip)), {});
    const files = [...device.files.disk].map(([path, bytes]) => `${path}: ${digest(bytes)}`);
    return { records: await contentsOf(library, id), files: files.sort() };
  } finally {
    await device.stop();
  }
}

export const storage = {
  async 'edits, undo and a playlist outlive a restart'() {
    const device = newDevice('first');
    const { library, project, id } = await withProject(device, 12);
    project.apply({ put: [], remove: ['reply'] });
    project.apply({ put: [], remove: ['arc'] });
    project.undo();
    await project.flush();
    await library.createPlaylist('Dailies', [id]);
    const before = await contentsOf(library, id);
    await device.stop();

    const again = await device.start();
    const after = await contentsOf(again, id);
    await device.stop();
    expectSame(after, before);
    expectSame(after.length, 1 + 12 + 12 + 1);
    return [after, again.playlists.getState(), again.cards.getState()[0].project.openNotes];
  },

  async 'an archive restores, also when zipped again, and a damaged one does not'() {
    const device = newDevice('first');
    const { library, id } = await withProject(device, 4);
    const plan = await planArchive(library, id, { withMedia: true });
    const zip = await written((writer) => plan.write(writer, {}));
    const records = await contentsOf(library, id);
    await device.stop();

    const whole = await restored(zip, id);
    expectSame(whole.records, records);
    expectSame(await restored(zipSync(unzipSync(zip), { level: 1 }), id), whole);
    zip[zip.length >> 1] ^= 1;
    return [whole, await refusalOf(() => restored(zip, id))];
  },
};
