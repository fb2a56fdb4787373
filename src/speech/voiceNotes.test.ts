import { importFile, newDevice, settle } from '@/library/testing/device';
import { VoiceNotes } from './voiceNotes';

const RECORDING = { label: 2, sightings: [[0, 3]], samples: new Int16Array(48_000) };
const until = async (holds) => {
  while (!holds()) await settle();
};

let device, library, shot, stored;
beforeEach(async () => {
  device = newDevice();
  library = await device.start();
  shot = await importFile(library);
  stored = new Map();
});
afterEach(() => device.stop());

/** As at a start of the app. */
function start() {
  const voiceNotes = new VoiceNotes({
    library,
    files: {
      write: async (path, bytes) => void stored.set(path, bytes),
      open: async (path) => ({ read: async () => stored.get(path) }),
      remove: async (path) => void stored.delete(path),
      list: async () => [...stored.keys()].map((path) => path.split('/').pop()),
    },
    transcribe: async ({ onAdvance }) =>
      onAdvance({ phrases: [{ startSec: 0, endSec: 1, text: 'Hold it.' }], resumeSec: null }),
    newId: () => 'take',
    onNotes: () => {},
  });
  return { voiceNotes, version: { projectId: shot.id, assetId: shot.assetId } };
}

test('a recording that a crash cut short becomes notes after the restart', async () => {
  const first = start();
  first.voiceNotes.begin(first.version, () => RECORDING).reached(3);
  await until(() => stored.size > 0);
  const { voiceNotes, version } = start();
  await voiceNotes.recover(version);
  await voiceNotes.retry(voiceNotes.waiting.getState()[0].path);
  expect(shot.notes()).toMatchObject([{ index: 3, label: 2, text: 'Hold it.', source: 'voice' }]);
});

test('a recording stays for as long as its notes are not saved, and no longer', async () => {
  const { voiceNotes, version } = start();
  device.failWrites = true;
  await voiceNotes.begin(version, () => RECORDING).keep();
  await until(() => shot.project.state.getState().saving === 'failed');
  expect([shot.notes().length, stored.size]).toEqual([1, 1]);
  device.failWrites = false;
  await shot.project.flush();
  await until(() => stored.size === 0);
});
