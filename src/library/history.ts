import { effectiveChanges, type Changes } from '@/notes/edit';

const STEP_LIMIT = 500;

/** Undo and redo. Each step is the changes that would take the records back, or forward again. */
export class History<R> {
  private readonly past: Changes<R>[] = [];
  private future: Changes<R>[] = [];
  private openKey: string | undefined;

  /** `records` is the live set that the steps apply to. */
  constructor(private readonly records: ReadonlyMap<string, R>) {}

  get canUndo(): boolean {
    return this.past.length > 0;
  }

  get canRedo(): boolean {
    return this.future.length > 0;
  }

  /** Takes the inverse of an edit that has just been applied. */
  record(inverse: Changes<R>, mergeKey?: string): void {
    const earlier = mergeKey !== undefined && mergeKey === this.openKey ? this.past.pop()! : [];
    // Merged edits can cancel out, as when a note is started and then dropped.
    const step = effectiveChanges(this.records, new Map([...inverse, ...earlier]));
    if (step.size > 0) this.past.push(step);
    if (this.past.length > STEP_LIMIT) this.past.shift();
    this.openKey = step.size > 0 ? mergeKey : undefined;
    this.future = [];
  }

  /** Hands the nearest step, if there is one, to `apply`, which returns its inverse. */
  travel(direction: 'undo' | 'redo', apply: (step: Changes<R>) => Changes<R>): void {
    const [from, to] = direction === 'undo' ? [this.past, this.future] : [this.future, this.past];
    const step = from.pop();
    if (step) to.push(apply(step));
    this.openKey = undefined;
  }
}
