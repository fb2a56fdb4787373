import { files } from './files.native';
import { sandbox } from './testing/expoFileSystem';

jest.mock('expo-file-system', () => jest.requireActual('./testing/expoFileSystem'));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
afterAll(() => sandbox.delete());

test('a write replaces the file, and reads may overlap or run past the end', async () => {
  await files.write('a/b/c.bin', Uint8Array.of(9));
  await files.write('a/b/c.bin', Uint8Array.of(0, 1, 2, 3));
  const file = await files.open('a/b/c.bin');
  const reads = await Promise.all([file.read(2, 99), file.read(0, 2), file.read(4, 5)]);
  expect(reads.map((bytes) => [...bytes])).toEqual([[2, 3], [0, 1], []]);
});

test('a cancelled copy leaves nothing, and a finished one is whole', async () => {
  await files.write('source.bin', Uint8Array.of(1, 2));
  const source = await files.open('source.bin');
  await expect(files.copyIn(source, 'in/copy.bin', { signal: AbortSignal.abort() })).rejects.toThrow('cancelled');
  expect([await files.open('in/copy.bin'), await files.list('partial')]).toEqual([null, []]);
  await files.copyIn(source, 'in/copy.bin');
  expect((await files.open('in/copy.bin')).size).toBe(2);
});

test('files, folders and missing paths can all be removed', async () => {
  for (const path of ['r/one', 'r/deep/two', 'r/three']) await files.write(path, Uint8Array.of(1));
  for (const path of ['r/one', 'r/deep', 'r/never']) await files.remove(path);
  expect([await files.list('r'), await files.list('r/deep')]).toEqual([['three'], []]);
});
