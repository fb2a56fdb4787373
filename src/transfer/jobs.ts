import { createStore, type StoreApi } from 'zustand/vanilla';
import type { PickedFolder } from '@/platform/picker/port';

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
  status: 'moving' | 'interrupted' | 'done' | 'failed' | 'deleted';
  problem?: string;
  /** What was received, and is neither in the library nor on a sheet. */
  waiting?: readonly PickedFolder[];
}

const KEPT = 100;

/** The list that the Transfer tab shows, newest first. */
export class Jobs {
  readonly state: StoreApi<readonly Job[]> = createStore<readonly Job[]>(() => []);

  add(job: Pick<Job, 'id' | 'direction' | 'name' | 'size'>): void {
    const others = this.state.getState().filter(({ id }) => id !== job.id);
    // A received file is reached through its row, so none of those is dropped.
    const kept = others.filter(
      ({ direction, status }, position) => position < KEPT - 1 || (direction === 'in' && status !== 'failed'),
    );
    this.state.setState([{ ...job, fraction: 0, status: 'moving' }, ...kept], true);
  }

  find(id: string): Job | undefined {
    return this.state.getState().find((job) => job.id === id);
  }

  /** Changes the list only by whole per cents, so that a fast transfer does not keep the screen busy. */
  advance(id: string, bytesDone: number): void {
    const job = this.find(id);
    const fraction = job?.size ? Math.floor((bytesDone / job.size) * 100) / 100 : 0;
    if (job && (job.fraction !== fraction || job.status !== 'moving')) this.change(id, { fraction, status: 'moving' });
  }

  change(id: string, changes: Partial<Job>): void {
    this.state.setState((jobs) => jobs.map((job) => (job.id === id ? { ...job, ...changes } : job)), true);
  }
}
