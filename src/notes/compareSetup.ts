import type { FrameIndex } from '@/time/frames';

export type CompareMode = 'side' | 'stacked' | 'wipe' | 'diff' | 'flip';

export interface CompareSetup {
  /** The version that was under review when this was set up. */
  assetAId: string;
  assetBId: string;
  mode: CompareMode;
  /** B's index is A's plus this. */
  offset: number;
  /** B's frame is the one that has A's picture, and the offset is set aside. */
  matchCuts?: boolean;
  /** 0–1, across the stage. */
  wipePos: number;
  /** Multiplies the difference. A whole number. */
  gain: number;
}

export const OFFSET_LIMIT = 9999;

/** The frame of B that goes with a frame of A. It may lie outside B. */
export function indexInB(index: FrameIndex, { offset }: Pick<CompareSetup, 'offset'>): FrameIndex {
  return index + offset;
}

/** Null unless the text is a whole number within the limit. */
export function parseOffset(text: string): number | null {
  const typed = text.trim().replace('−', '-');
  return /^[-+]?\d+$/.test(typed) && Math.abs(Number(typed)) <= OFFSET_LIMIT ? Number(typed) || 0 : null;
}

/** The remembered set-up, as far as it still suits this version. `assetIds` are the project's, oldest first. */
export function setupFor(assetAId: string, assetIds: readonly string[], remembered: CompareSetup | null): CompareSetup {
  const setup = { mode: 'side' as const, wipePos: 0.5, gain: 1, ...remembered, assetAId };
  const exists = (id: string): boolean => assetIds.includes(id);
  if (remembered?.assetAId === assetAId && exists(remembered.assetBId)) return remembered;
  if (remembered?.assetBId === assetAId && exists(remembered.assetAId)) {
    return { ...setup, assetBId: remembered.assetAId, offset: -remembered.offset || 0 };
  }
  return { ...setup, assetBId: assetIds.filter((id) => id !== assetAId).at(-1) ?? assetAId, offset: 0 };
}
