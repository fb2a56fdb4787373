import type { StoreApi } from 'zustand/vanilla';

export interface StageControl {
  readonly state: StoreApi<object>;
}
