// Prints the stored records, then the number of each edit as it is saved, until it is killed.
import { database } from '@/platform/database/database.native';
import { openRecordStore } from '../recordStore';
import { nthEdit } from './edits';

const print = (value) => new Promise((resolve) => process.stdout.write(`${JSON.stringify(value)}\n`, resolve));

void openRecordStore(database).then(async (store) => {
  const records = await store.ofProject('p');
  await print(records);
  for (let n = (records.find(({ id }) => id === 'count')?.n ?? 0) + 1; ; n++) {
    await store.write(nthEdit(n));
    await print(n);
  }
});
