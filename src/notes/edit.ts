import type { Edit } from './records';

interface Identified {
  id: string;
}

/** What each id becomes; null removes it. Laying one map over another gives the effect of both. */
export type Changes<R> = ReadonlyMap<string, R | null>;

export function changesOf<R extends Identified>({ put, remove }: Edit<R>): Changes<R> {
  return new Map<string, R | null>([
    ...put.map((record) => [record.id, record] as const),
    ...remove.map((id) => [id, null] as const),
  ]);
}

export function editOf<R>(changes: Changes<R>): Edit<R> {
  return {
    put: [...changes.values()].filter((record) => record !== null),
    remove: [...changes.keys()].filter((id) => changes.get(id) === null),
  };
}

/** Those of the changes that would make a difference to the records. */
export function effectiveChanges<R>(records: ReadonlyMap<string, R>, changes: Changes<R>): Changes<R> {
  return new Map(
    [...changes].filter(([id, record]) => JSON.stringify(record) !== JSON.stringify(records.get(id) ?? null)),
  );
}

/** Changes the records in place, and returns the changes that would restore them. */
export function applyChanges<R>(records: Map<string, R>, changes: Changes<R>): Changes<R> {
  const inverse = new Map<string, R | null>();
  for (const [id, record] of changes) {
    inverse.set(id, records.get(id) ?? null);
    if (record) records.set(id, record);
    else records.delete(id);
  }
  return inverse;
}
