import type { MarkupRecord } from '../records';

/** The id that a record had where it was first written. */
export function rootId(record: MarkupRecord): string {
  return record.origin?.id ?? record.id;
}

/** Finds the records of one kind that an incoming one is a copy of, in constant time. */
export class Lineage<R extends MarkupRecord> {
  private readonly byId = new Map<string, R>();
  private readonly byContent = new Map<string, R>();
  private readonly byArrival = new Map<string, R>();

  add(record: R, fingerprint: string): void {
    const { id, origin } = record;
    this.byId.set(id, record);
    this.byContent.set(`${fingerprint}\n${id}`, record);
    if (!origin) return;
    if (!this.byId.has(origin.id)) this.byId.set(origin.id, record);
    this.byContent.set(`${fingerprint}\n${origin.id}`, record);
    this.byArrival.set(`${origin.fingerprint}\n${origin.id}`, record);
  }

  /** The record with that id, else a copy of it. */
  withId(id: string): R | undefined {
    return this.byId.get(id);
  }

  isRelated(incoming: R): boolean {
    return this.byId.has(incoming.id) || this.byId.has(rootId(incoming));
  }

  /** A relative that now has this fingerprint. */
  alike(incoming: R, fingerprint: string): R | undefined {
    const find = (id: string): R | undefined => this.byContent.get(`${fingerprint}\n${id}`);
    return find(incoming.id) ?? find(rootId(incoming));
  }

  /** The copy that an earlier merge made of it, whatever has been done to that copy since. */
  arrivedAs(incoming: R, fingerprint: string): R | undefined {
    return this.byArrival.get(`${fingerprint}\n${rootId(incoming)}`);
  }
}
