/** The columns besides `id` by which rows can be found without reading the rest. */
export const INDEXED_COLUMNS = ['kind', 'projectId'] as const;

export interface Row {
  id: string;
  kind: string;
  projectId: string;
  json: string;
}

export interface RowFilter {
  column: (typeof INDEXED_COLUMNS)[number];
  value: string;
}

/** Callers start one operation at a time. */
export interface Table {
  /** Leaves out ids that have no row. */
  get(ids: readonly string[]): Promise<Row[]>;
  scan(filter?: RowFilter): Promise<Row[]>;
  /** One transaction. Resolves once it is on disk; after a rejection nothing has changed. */
  commit(put: readonly Row[], remove: readonly string[]): Promise<void>;
  close(): Promise<void>;
}

export interface DatabasePort {
  /** Makes the table if it is new. */
  openTable(name: string): Promise<Table>;
}
