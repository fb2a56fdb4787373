import {
  RXDB_VERSION,
  categorizeBulkWriteRows,
  getPrimaryFieldOfPrimaryKey,
  getQueryMatcher,
  getSortComparator,
  type EventBulk,
  type FilledMangoQuery,
  type RxDocumentData,
  type RxStorage,
  type RxStorageChangeEvent,
  type RxStorageInstance,
  type RxStorageInstanceCreationParams,
} from 'rxdb/plugins/core';
import { Subject } from 'rxjs';
import { INDEXED_COLUMNS, type DatabasePort, type Row, type RowFilter, type Table } from '@/platform/database/port';
import { takeTurns } from './inTurn';

/** The indexed column that a selector pins to one value, if there is one. */
function filterFor(selector: object): RowFilter | undefined {
  for (const column of INDEXED_COLUMNS) {
    const value = (selector as Record<string, { $eq?: unknown } | undefined>)[column]?.$eq;
    if (typeof value === 'string') return { column, value };
  }
  return undefined;
}

function instanceOver<Doc>(
  table: Table,
  { databaseName, collectionName, schema, options }: RxStorageInstanceCreationParams<Doc, unknown>,
): RxStorageInstance<Doc, object, unknown> {
  type Stored = RxDocumentData<Doc>;
  const primaryPath = getPrimaryFieldOfPrimaryKey(schema.primaryKey);
  const changes = new Subject<EventBulk<RxStorageChangeEvent<Doc>, unknown>>();
  const inTurn = takeTurns();

  const idOf = (document: Stored): string => document[primaryPath] as string;
  const documentOf = (row: Row): Stored => JSON.parse(row.json) as Stored;
  function rowOf(document: Stored): Row {
    const { kind = '', projectId = '' } = document as Partial<Row>;
    return { id: idOf(document), kind, projectId, json: JSON.stringify(document) };
  }

  async function find(query: FilledMangoQuery<Doc>): Promise<Stored[]> {
    const rows = await inTurn(() => table.scan(filterFor(query.selector)));
    return rows
      .map(documentOf)
      .filter(getQueryMatcher(schema, query))
      .sort(getSortComparator(schema, query))
      .slice(query.skip, query.skip + (query.limit ?? Infinity));
  }

  const instance: RxStorageInstance<Doc, object, unknown> = {
    databaseName,
    collectionName,
    schema,
    options: options as object,
    internals: {},

    bulkWrite: (writes, context) =>
      inTurn(async () => {
        const documents = writes.map(({ document }) => document as Stored);
        const stored = new Map((await table.get(documents.map(idOf))).map((row) => [row.id, documentOf(row)]));
        const { errors, eventBulk } = categorizeBulkWriteRows<Doc>(
          instance,
          primaryPath as never,
          stored,
          writes,
          context,
        );
        if (errors.length === writes.length) return { error: errors };
        // RxDB takes any row without an error as written, so a partial conflict can only be refused by rejecting.
        if (errors.length > 0) throw new Error(`Record ${errors[0].documentId} was changed elsewhere.`);

        await table.commit(
          documents.filter(({ _deleted }) => !_deleted).map(rowOf),
          documents.filter(({ _deleted }) => _deleted).map(idOf),
        );
        const newest = documents[documents.length - 1];
        changes.next({ ...eventBulk, checkpoint: { id: idOf(newest), lwt: newest._meta.lwt } });
        return { error: [] };
      }),

    findDocumentsById: async (ids) => (await inTurn(() => table.get(ids))).map(documentOf),
    query: async ({ query }) => ({ documents: await find(query) }),
    count: async ({ query }) => ({ count: (await find({ ...query, skip: 0, limit: undefined })).length, mode: 'fast' }),
    getAttachmentData: () => Promise.reject(new Error('This storage keeps no attachments.')),
    changeStream: () => changes.asObservable(),
    cleanup: async () => true,

    async close() {
      await inTurn(() => table.close());
      changes.complete();
    },

    async remove() {
      await inTurn(async () =>
        table.commit(
          [],
          (await table.scan()).map(({ id }) => id),
        ),
      );
      await instance.close();
    },
  };
  return instance;
}

/**
 * An RxStorage whose writes are on disk before they are visible. It is stricter than RxDB asks in two ways: a bulk
 * write is stored whole or not at all, and a deleted document leaves no tombstone, since nothing replicates.
 */
export function durableStorage(database: DatabasePort): RxStorage<object, unknown> {
  return {
    name: 'durable',
    rxdbVersion: RXDB_VERSION,
    async createStorageInstance(params) {
      const name = `${params.databaseName}-${params.collectionName}-${params.schema.version}`;
      return instanceOver(await database.openTable(name), params);
    },
  };
}
