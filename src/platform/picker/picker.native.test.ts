import { Platform } from '../host/testing/phoneOs';
import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibrary } from 'react-native-image-picker';
import { Directory, File, Paths, sandbox } from '../files/testing/expoFileSystem';
import { picker } from './picker.native';
import { PhotosDeniedError } from './port';

jest.mock('expo-file-system', () => jest.requireActual('../files/testing/expoFileSystem'));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));
Platform.OS = 'android';
afterAll(() => sandbox.delete());

test('the pickers’ copies keep their names for the user, and go when discarded or swept', async () => {
  const copies = ['sh 010 100%.mov', 'IMG_1.MOV'].map((name) => new File(sandbox, name));
  for (const copy of copies) await copy.write(Uint8Array.of(7));
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: copies[0].uri, name: copies[0].name }] });
  launchImageLibrary.mockResolvedValue({ assets: [{ uri: copies[1].uri, fileName: copies[1].name }] });

  const spare = new File(Paths.cache, 'rn_image_picker_lib_temp_1.mov');
  await spare.write(Uint8Array.of(7));
  const picked = [...(await picker.pickFiles()), ...(await picker.pickPhotos())];
  expect(picked.map(({ name, size }) => [name, size])).toEqual(copies.map(({ name }) => [name, 1]));
  expect(picked[0].location).toMatch(/picked.[\w-]+\.mov$/);
  expect([...copies, spare].map(({ exists }) => exists)).toEqual([false, false, false]);

  picker.discard(picked[0]);
  expect(picked.map(({ location }) => new File(location).exists)).toEqual([false, true]);
  picker.sweep();
  expect(Paths.cache.list()).toEqual([]);
});

test('cancelling gives no files, and a refusal is told apart from other errors', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  launchImageLibrary
    .mockResolvedValueOnce({ didCancel: true })
    .mockResolvedValueOnce({ errorCode: 'permission' })
    .mockResolvedValueOnce({ errorCode: 'others', errorMessage: 'Not downloaded' });
  expect([await picker.pickFiles(), await picker.pickPhotos()]).toEqual([[], []]);
  await expect(picker.pickPhotos()).rejects.toBeInstanceOf(PhotosDeniedError);
  await expect(picker.pickPhotos()).rejects.toThrow('Not downloaded');
});

test('videos that have overwritten each other are refused', async () => {
  const edited = { uri: new File(sandbox, 'FullSizeRender.mov').uri };
  launchImageLibrary.mockResolvedValue({ assets: [edited, edited] });
  await expect(picker.pickPhotos()).rejects.toThrow('one at a time');
});

test('stills from Photos are numbered in the order of the pick', async () => {
  const types = ['image/heic', 'video/mp4', 'image/jpg'];
  const assets = types.map((type, i) => ({ type, uri: new File(sandbox, `copy${i}`).uri, fileName: `F${9 - i}.mp4` }));
  for (const { uri } of assets) await new File(uri).write(Uint8Array.of(7));
  launchImageLibrary.mockResolvedValue({ assets });
  expect((await picker.pickPhotos()).map(({ name }) => name)).toEqual(['Photo 1.heic', 'F8.mp4', 'Photo 2.jpg']);
});

test('a folder’s files are read where they lie, and discarding never touches them', async () => {
  const paths = ['day/a.mov', 'day/sh010/1.png', 'day/sh010/._1.png', 'day/.trash/2.png'];
  const originals = paths.map((path) => new File(sandbox, path));
  for (const file of originals) {
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    await file.write(Uint8Array.of(7));
  }
  Directory.pickDirectoryAsync = jest
    .fn()
    .mockResolvedValueOnce(new Directory(sandbox, 'day'))
    .mockRejectedValueOnce({ code: 'ERR_FILE_PICKING_CANCELLED' })
    .mockRejectedValueOnce({ code: 'ERR_PICKER_CANCELLED' });

  const folders = await picker.pickFolder();
  expect(folders.map(({ name, files }) => [name, ...files.map((file) => file.name)])).toEqual([
    ['day', 'a.mov'],
    ['sh010', '1.png'],
  ]);
  for (const { files } of folders) files.forEach(picker.discard);
  picker.sweep();
  expect(originals.every(({ exists }) => exists)).toBe(true);
  expect([await picker.pickFolder(), await picker.pickFolder()]).toEqual([[], []]);
});
