import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import {
  createRxDatabase,
  normalizeMangoQuery,
  prepareQuery,
  type RxCollection,
  type RxDocumentData,
  type RxJsonSchema,
} from 'rxdb/plugins/core';
import type { Changes } from '@/notes/edit';
import type { DatabasePort } from '@/platform/database/port';
import type { LibraryRecord } from '../records';
import { durableStorage } from './durableStorage';
import { takeTurns } from './inTurn';

interface Envelope {
  id: string;
  kind: LibraryRecord['kind'];
  /** Empty for a record that belongs to no project. */
  projectId: string;
  record: LibraryRecord;
}

const KEY = { type: 'string', maxLength: 100 } as const;

/** RxDB has no transaction across collections, so all records share one. */
export const RECORDS_SCHEMA: RxJsonSchema<Envelope> = {
  version: 0,
  type: 'object',
  primaryKey: 'id',
  properties: { id: KEY, kind: KEY, projectId: KEY, record: { type: 'object' } },
  required: ['id', 'kind', 'projectId', 'record'],
  indexes: ['kind', 'projectId'],
};

export interface RecordStore {
  ofKind<Kind extends LibraryRecord['kind']>(kind: Kind): Promise<Extract<LibraryRecord, { kind: Kind }>[]>;
  ofProject(projectId: string): Promise<Extract<LibraryRecord, { projectId: string }>[]>;
  holdsAny(ids: string[]): Promise<boolean>;
  /** One transaction, on disk when it resolves. */
  write(changes: Changes<LibraryRecord>): Promise<void>;
  close(): Promise<void>;
}

function envelop(record: LibraryRecord): RxDocumentData<Envelope> {
  const projectId = 'projectId' in record ? record.projectId : '';
  // RxDB fills in the revision and the time of writing.
  const bookkeeping = { _deleted: false, _attachments: {}, _rev: '', _meta: { lwt: 0 } };
  return { id: record.id, kind: record.kind, projectId, record, ...bookkeeping };
}

export async function openRecordStore(database: DatabasePort): Promise<RecordStore> {
  const db = await createRxDatabase<{ records: RxCollection<Envelope> }>({
    name: 'frame-review',
    storage: durableStorage(database),
    multiInstance: false,
    // Hermes has no `crypto`. Only attachments would be hashed as anything but text.
    hashFunction: async (text) => bytesToHex(sha256(utf8ToBytes(text as string))),
  });
  await db.addCollections({ records: { schema: RECORDS_SCHEMA } });
  // The collection's own methods cannot put and remove in one write, and would cache every project ever opened.
  const { storageInstance: storage } = db.records;
  const inTurn = takeTurns();

  const find = <Found>(selector: Partial<Pick<Envelope, 'kind' | 'projectId'>>): Promise<Found[]> =>
    inTurn(async () => {
      const query = normalizeMangoQuery(storage.schema, { selector, sort: [{ id: 'asc' }] });
      const { documents } = await storage.query(prepareQuery(storage.schema, query));
      return documents.map(({ record }) => record as Found);
    });

  return {
    ofKind: (kind) => find({ kind }),
    ofProject: (projectId) => find({ projectId }),

    holdsAny: (ids) => inTurn(async () => (await storage.findDocumentsById(ids, false)).length > 0),

    write: (changes) =>
      inTurn(async () => {
        const found = await storage.findDocumentsById([...changes.keys()], false);
        const stored = new Map(found.map((document) => [document.id, document]));
        const rows = [...changes].flatMap(([id, record]) => {
          const previous = stored.get(id);
          const document = record ? envelop(record) : previous && { ...previous, _deleted: true };
          return document ? [{ previous, document }] : [];
        });
        const { error } = await storage.bulkWrite(rows, 'edit');
        if (error.length > 0) throw new Error(`Record ${error[0].documentId} was changed elsewhere.`);
      }),

    close: async () => void (await db.close()),
  };
}
