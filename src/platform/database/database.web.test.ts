import 'fake-indexeddb/auto';
import { forceCloseDatabase } from 'fake-indexeddb';
import { database } from './database.web';

const row = (id) => ({ id, kind: 'note', projectId: 'p', json: '{}' });

/** A table with one row, whose connection the browser has then closed. */
async function cutOff(name) {
  const opening = jest.spyOn(indexedDB, 'open');
  const table = await database.openTable(name);
  await table.commit([row('a')], []);
  forceCloseDatabase(opening.mock.results.at(-1).value.result);
  return table;
}

test('a connection that the browser closed is made again', async () => {
  const table = await cutOff('closed');
  await table.commit([row('b')], []);
  expect(await table.scan()).toEqual([row('a'), row('b')]);
});

test('a library that the browser cleared is not started afresh behind the open one', async () => {
  const table = await cutOff('cleared');
  await new Promise((resolve) => (indexedDB.deleteDatabase('cleared').onsuccess = resolve));
  await expect(table.commit([row('b')], [])).rejects.toThrow('The browser has cleared the library');
});
