import { MissingMediaError } from './openProject';
import { importFile, newDevice, pickedFile, put, settle } from './testing/device';

let device, library;
beforeEach(async () => {
  device = newDevice();
  library = await device.start();
});
afterEach(() => device.stop());

const pictures = (count) =>
  Array.from({ length: count }, (_, i) => pickedFile(`sh.${i + 1}.${i % 2 ? 'JPG' : 'jpeg'}`));
const textOf = async (file) => new TextDecoder().decode(await file.read(0, file.size));
const copied = async () => {
  while (library.hasUnsavedWork()) await settle();
};

test('thousands of pictures are served by position, and opened only when asked for', async () => {
  const shot = await importFile(library, pictures(3000));
  await copied();
  expect(device.discarded).toHaveLength(3000);
  device.opened.length = 0;
  library = await device.start();
  const clip = await (await library.openProject(shot.id)).openClip(shot.assetId);
  expect(device.opened).toHaveLength(3);
  expect(await textOf(await clip.openFile(2999))).toBe('sh.3000.JPG');
  expect((await clip.openFile(10)).name).toMatch(/\.jpeg$/);
});

test('a sequence opens during its copy, never passes for whole when cut short, and relinks among other files', async () => {
  device.holdCopies = true;
  const picked = pictures(9);
  const shot = await importFile(library, picked);
  shot.project.apply(put(shot.note('a')));
  expect(await (await shot.project.openClip(shot.assetId)).openFile(8)).toBe(picked[8]);
  for (let done = 0; done < 8; done++) {
    while (!device.heldCopies[done]) await settle();
    device.heldCopies[done]();
  }
  await settle();

  device.holdCopies = false;
  library = await device.start();
  expect(library.mediaStatus.getState()[shot.assetId]).toBe('missing');
  const project = await library.openProject(shot.id);
  await expect(project.openClip(shot.assetId)).rejects.toBeInstanceOf(MissingMediaError);
  await project.relink(shot.assetId, [
    pickedFile('Thumbs.db'),
    pickedFile('a.1.png'),
    pickedFile('a.2.png'),
    ...pictures(9),
  ]);
  await copied();
  expect(await textOf(await (await project.openClip(shot.assetId)).openFile(8))).toBe('sh.9.jpeg');
});

test('sound is attached, moved, replaced and removed, leaving no file behind', async () => {
  const shot = await importFile(library, pictures(2));
  await copied();
  const bare = [...device.disk.keys()];
  const set = async (choice) => {
    await library.setAudio(shot.id, shot.assetId, choice);
    const { attachedAudio } = await shot.project.openClip(shot.assetId);
    return attachedAudio && [await textOf(attachedAudio.file), attachedAudio.offsetFrames];
  };
  expect(await set({ file: pickedFile('take 1.wav'), offsetFrames: 2 })).toEqual(['take 1.wav', 2]);
  expect(await set({ offsetFrames: -3 })).toEqual(['take 1.wav', -3]);
  expect(await set({ file: pickedFile('take 2.mp3'), offsetFrames: 0 })).toEqual(['take 2.mp3', 0]);
  expect(await set(null)).toBeNull();
  expect([...device.disk.keys()]).toEqual(bare);
});
