import { createStore, type StoreApi } from 'zustand/vanilla';
import type { PicturePoint } from '@/notes/geometry';

export type ToolName = 'select' | 'pin';

export interface ToolState {
  tool: ToolName;
  /** The pin that is being dragged, and where it is for now. */
  heldPin: { noteId: string; at: PicturePoint } | null;
}

export function createToolState(): StoreApi<ToolState> {
  return createStore<ToolState>(() => ({ tool: 'select', heldPin: null }));
}
