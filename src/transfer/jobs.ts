import { createStore, type StoreApi } from 'zustand/vanilla';

/** A drop that is being received, or a file that is being sent. */
export interface Job {
  id: string;
  direction: 'in' | 'out';
  name: string;
  /** In bytes. */
  size: number;
  /** 0–1. */
  fraction: number;
  /** 'interrupted' can still resume. */
  status: 'moving' | 'interrupted' | 'done' | 'failed';
  problem?: string;
}

const KEPT = 100;

/** The list that the Transfer tab shows, newest first. */
export class Jobs {
  readonly state: StoreApi<readonly Job[]> = createStore<readonly Job[]>(() => []);

  add(job: Pick<Job, 'id' | 'direction' | 'name' | 'size'>): void {
    const others = this.state.getState().filter(({ id }) => id !== job.id);
    this.state.setState([{ ...job, fraction: 0, status: 'moving' }, ...others.slice(0, KEPT - 1)], true);
  }

  /** Changes the list only by whole per cents, so that a fast transfer does not keep the screen busy. */
  advance(id: string, bytesDone: number): void {
    const job = this.state.getState().find((other) => other.id === id);
    const fraction = job?.size ? Math.floor((bytesDone / job.size) * 100) / 100 : 0;
    if (job && (job.fraction !== fraction || job.status !== 'moving')) this.change(id, { fraction, status: 'moving' });
  }

  change(id: string, changes: Partial<Job>): void {
    this.state.setState((jobs) => jobs.map((job) => (job.id === id ? { ...job, ...changes } : job)), true);
  }
}
