import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibrary } from 'react-native-image-picker';
import { File, Paths, sandbox } from '../files/testing/expoFileSystem';
import { picker } from './picker.native';
import { PhotosDeniedError } from './port';

jest.mock('expo-file-system', () => jest.requireActual('../files/testing/expoFileSystem'));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));
// Tests are compiled as for the web, which redirects imports from react-native.
jest.mock('react-native-web/dist/exports/Platform', () => ({ OS: 'ios' }));
afterAll(() => sandbox.delete());

test('the pickers’ copies keep their names for the user, and go when discarded or swept', async () => {
  const copies = ['sh 010 100%.mov', 'IMG_1.MOV'].map((name) => new File(sandbox, name));
  for (const copy of copies) await copy.write(Uint8Array.of(7));
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: copies[0].uri, name: copies[0].name }] });
  launchImageLibrary.mockResolvedValue({ assets: [{ uri: copies[1].uri, fileName: copies[1].name }] });

  const picked = [...(await picker.pickFiles()), ...(await picker.pickPhotos())];
  expect(picked.map(({ name, size }) => [name, size])).toEqual(copies.map(({ name }) => [name, 1]));
  expect(picked[0].location).toMatch(/picked.[\w-]+\.mov$/);
  expect(copies.map(({ exists }) => exists)).toEqual([false, false]);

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
