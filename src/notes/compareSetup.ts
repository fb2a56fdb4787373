export interface CompareSetup {
  assetBId: string;
  mode: 'side' | 'stacked' | 'wipe' | 'diff';
  /** B's index is A's plus this. */
  offset: number;
  /** 0–1. */
  wipePos: number;
}
