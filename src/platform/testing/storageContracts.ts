import { database } from '../database/database';
import { files } from '../files/files';
import { PARTIAL_FOLDER } from '../files/port';
import { bytesOf, outcomeOf, type Clause } from './contract';

const AWKWARD = '{"text":"\'; DROP -- “手” 🎬\\n"}';

const row = (id, fields = {}) => ({ id, kind: 'note', projectId: 'a', json: '{}', ...fields });
const idsOf = (rows) => rows.map(({ id }) => id).sort();
const stored = async (path) => [...(await bytesOf(await files.open(path)))];

export const storageContracts: Clause[] = [
  [
    'database: rows are replaced, removed, found by id or column, and there after reopening',
    async () => {
      const first = await database.openTable('kept');
      await first.commit([row('1'), row('2'), row('3', { kind: 'asset', projectId: 'b' })], []);
      await first.commit([row('1', { json: AWKWARD })], ['2', 'never']);
      await first.close();
      const table = await database.openTable('kept');
      const byColumn = async (column, value) => idsOf(await table.scan({ column, value }));
      return [
        await table.get(['1', '2']),
        idsOf(await table.scan()),
        await byColumn('kind', 'asset'),
        await byColumn('projectId', 'a'),
      ];
    },
    [[row('1', { json: AWKWARD })], ['1', '3'], ['3'], ['1']],
  ],
  [
    'database: a commit that fails halfway changes nothing, and the next works',
    async () => {
      const table = await database.openTable('failing');
      await table.commit([row('1')], []);
      const outcome = await outcomeOf(table.commit([row('2'), {}], ['1']));
      await table.commit([row('3')], []);
      return [outcome, idsOf(await table.scan())];
    },
    ['rejected', ['1', '3']],
  ],
  [
    'files: a write replaces the file, and reads may overlap or run past the end',
    async () => {
      await files.write('a/b/c.bin', Uint8Array.of(9));
      await files.write('a/b/c.bin', Uint8Array.of(7, 0, 1, 2, 3, 7).subarray(1, 5));
      const file = await files.open('a/b/c.bin');
      const reads = await Promise.all([file.read(2, 99), file.read(0, 2), file.read(4, 5)]);
      return reads.map((bytes) => [...bytes]);
    },
    [[2, 3], [0, 1], []],
  ],
  [
    'files: a file written in pieces appears only when finished, even an empty one',
    async () => {
      const [writer, empty, dropped] = await Promise.all(['w/1', 'w/2', 'w/3'].map(files.createWriter));
      await writer.append(Uint8Array.of(1));
      await writer.append({ base64: 'AgM=' });
      await dropped.append(Uint8Array.of(1));
      const early = await files.open('w/1');
      await Promise.all([writer.finish(), empty.finish(), dropped.abort()]);
      return [
        early,
        await stored('w/1'),
        await stored('w/2'),
        await files.open('w/3'),
        await files.list(PARTIAL_FOLDER),
      ];
    },
    [null, [1, 2, 3], [], null, []],
  ],
  [
    'files: a cancelled copy leaves nothing, and a finished one is whole',
    async () => {
      await files.write('source.bin', Uint8Array.of(1, 2));
      const source = await files.open('source.bin');
      const outcome = await outcomeOf(files.copyIn(source, 'in/copy.bin', { signal: AbortSignal.abort() }));
      const left = [await files.open('in/copy.bin'), await files.list(PARTIAL_FOLDER)];
      await files.copyIn(source, 'in/copy.bin');
      return [outcome, left, await stored('in/copy.bin')];
    },
    ['rejected', [null, []], [1, 2]],
  ],
  [
    'files: names are kept as they are given',
    async () => {
      const names = ['50% #1?.txt', 'a%20b.txt', 'sh010 ボール [v2].txt'];
      for (const name of names) await files.write(`names/${name}`, Uint8Array.of(1));
      return [(await files.list('names')).sort(), (await files.open(`names/${names[0]}`)).name];
    },
    [['50% #1?.txt', 'a%20b.txt', 'sh010 ボール [v2].txt'], '50% #1?.txt'],
  ],
  [
    'files: files, folders and missing paths can all be removed, and a folder is no file',
    async () => {
      for (const path of ['r/one', 'r/deep/two', 'r/three']) await files.write(path, Uint8Array.of(1));
      for (const path of ['r/one', 'r/deep', 'r/never']) await files.remove(path);
      return [
        await files.list('r'),
        await files.list('r/deep'),
        await files.open('r'),
        (await files.freeBytes()) > 1e6,
      ];
    },
    [['three'], [], null, true],
  ],
];
