import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Drawing } from '@/notes/records';
import type { Selection } from '@/notes/tools/tool';

export type ToolName = 'select' | 'pen' | 'arrow' | 'box' | 'text' | 'pin' | 'arc' | 'laser' | 'eraser';

/** As fractions of the picture's longer side. */
export const WIDTHS = { Fine: 0.0025, Medium: 0.0045, Bold: 0.009, Marker: 0.018 };

export interface ToolState {
  tool: ToolName;
  width: number;
  /** White or black, in place of the label's colour. */
  neutralInk: string | null;
  selection: Selection | null;
  /** The text label whose words are being typed. It is stored once it has any. */
  label: Drawing | null;
  /** Whether the arrow keys move a pointer over the picture. */
  keyPointer: boolean;
  /** Set while a point is being tracked; `fraction` is 0–1. */
  tracking: { fraction: number; cancel(): void } | null;
  /** Where the last tracking lost its point, for the user. */
  trackingLoss: string | null;
}

/** The next shot or version opens with the same tool in hand. */
let inHand: Pick<ToolState, 'tool' | 'width'> = { tool: 'select', width: WIDTHS.Medium };

export function createToolState(): StoreApi<ToolState> {
  const state = createStore<ToolState>(() => ({
    ...inHand,
    neutralInk: null,
    selection: null,
    label: null,
    keyPointer: false,
    tracking: null,
    trackingLoss: null,
  }));
  state.subscribe(({ selection, trackingLoss }, before) => {
    // The notice is about the arc that was selected.
    if (trackingLoss && trackingLoss === before.trackingLoss && selection?.id !== before.selection?.id)
      state.setState({ trackingLoss: null });
  });
  state.subscribe(({ tool, width }) => (inHand = { tool, width }));
  return state;
}
