import 'fake-indexeddb/auto';
import fc from 'fast-check';
import { fillWithDefaultSettings, normalizeMangoQuery, prepareQuery } from 'rxdb/plugins/core';
import { getRxStorageMemory } from 'rxdb/plugins/storage-memory';
import { database } from '@/platform/database/database.web';
import { durableStorage } from './durableStorage';
import { RECORDS_SCHEMA } from './recordStore';

const schema = fillWithDefaultSettings(RECORDS_SCHEMA);
const IDS = ['a', 'b', 'c', 'd', 'e'];
let serial = 0;

const open = (storage, databaseName) =>
  storage.createStorageInstance({ databaseName, collectionName: 'records', schema, options: {}, multiInstance: false });

function documentOf(fields) {
  const bookkeeping = { _deleted: false, _attachments: {}, _rev: `${++serial}-x`, _meta: { lwt: serial } };
  return { kind: 'note', projectId: 'p', record: {}, ...bookkeeping, ...fields };
}

const [kind, projectId] = [fc.constantFrom('note', 'drawing'), fc.constantFrom('p', 'q')];
const fields = fc.record({
  id: fc.constantFrom(...IDS),
  kind,
  projectId,
  record: fc.record({ text: fc.string({ unit: 'binary' }) }, { noNullPrototype: true }),
  _deleted: fc.boolean(),
});
const query = fc.record(
  {
    selector: fc.record({ kind, projectId: fc.oneof(projectId, fc.record({ $ne: projectId })) }, { requiredKeys: [] }),
    sort: fc.constantFrom([{ id: 'asc' }], [{ id: 'desc' }], [{ kind: 'desc' }, { id: 'asc' }]),
    skip: fc.nat(2),
    limit: fc.integer({ min: 1, max: 3 }),
  },
  { requiredKeys: ['selector', 'sort'] },
);
const step = fc.record({
  batch: fc.uniqueArray(fields, { minLength: 1, selector: ({ id }) => id }),
  stale: fc.boolean(),
  reopen: fc.boolean(),
  query,
});

test('random operations give the same answers as RxDB’s memory storage, across reopening', async () => {
  const property = fc.asyncProperty(fc.array(step, { maxLength: 15, size: 'max' }), async (steps) => {
    const name = `db${++serial}`;
    const model = await open(getRxStorageMemory(), name);
    let ours = await open(durableStorage(database), name);

    for (const { batch, stale, reopen, query } of steps) {
      const stored = await model.findDocumentsById(IDS, false);
      // The two differ on purpose where only part of a batch conflicts, so a stale write goes alone.
      const rows = (stale ? batch.slice(0, 1) : batch).map((fields) => {
        const previous = stored.find(({ id }) => id === fields.id);
        return { document: documentOf(fields), previous: previous && stale ? { ...previous, _rev: '0-x' } : previous };
      });
      const [expected, actual] = await Promise.all(
        [model, ours].map(async (instance) => {
          const events = [];
          const listening = instance.changeStream().subscribe((bulk) => events.push(...bulk.events));
          const { error } = await instance.bulkWrite(rows, 'test');
          listening.unsubscribe();
          await instance.cleanup(0);
          return { error, events };
        }),
      );
      expect(actual).toEqual(expected);

      if (reopen) ours = await ours.close().then(() => open(durableStorage(database), name));
      const prepared = prepareQuery(schema, normalizeMangoQuery(schema, JSON.parse(JSON.stringify(query))));
      expect(await ours.query(prepared)).toEqual(await model.query(prepared));
      expect(await ours.count(prepared)).toEqual(await model.count(prepared));
      expect(await ours.findDocumentsById(IDS, true)).toEqual(await model.findDocumentsById(IDS, true));
    }
    await Promise.all([model.remove(), ours.remove()]);
  });
  await fc.assert(property, { seed: 1, numRuns: 60 });
});

test('one conflict keeps the whole batch out', async () => {
  const ours = await open(durableStorage(database), 'conflict');
  const first = documentOf({ id: 'a' });
  await ours.bulkWrite([{ document: first }], 'test');
  const batch = ['b', 'a'].map((id) => ({ document: documentOf({ id }) }));
  await expect(ours.bulkWrite(batch, 'test')).rejects.toThrow('Record a');
  expect(await ours.findDocumentsById(IDS, true)).toEqual([first]);
});

test('a write that fails part-way is neither stored nor announced', async () => {
  const ours = await open(durableStorage(database), 'failure');
  const announced = jest.fn();
  ours.changeStream().subscribe(announced);
  const unstorable = documentOf({ id: 'b', kind: () => {} });
  await expect(ours.bulkWrite([{ document: documentOf({ id: 'a' }) }, { document: unstorable }], '')).rejects.toThrow();
  expect(await ours.findDocumentsById(IDS, true)).toEqual([]);
  expect(announced).not.toHaveBeenCalled();
});
