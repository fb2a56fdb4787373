import type { Guides } from '@/render/guides';
import type { Channel, Filters } from '@/render/look';

/** How the picture is shown. It is never stored or exported. A switch that is off keeps its values. */
export interface View {
  onion: boolean;
  /** Either way. */
  onionReach: number;
  /** Whether the reach counts drawings, once those are known, and not frames. */
  onionByDrawing: boolean;
  grayscale: boolean;
  silhouette: boolean;
  /** 0–255. */
  threshold: number;
  mirror: boolean;
  /** Switches `exposure`, `gamma` and `channel`. */
  graded: boolean;
  exposure: number;
  gamma: number;
  channel: Channel | null;
  guided: boolean;
  guides: Guides;
  readout: boolean;
  /** Whether the exposure sheet is open. */
  timing: boolean;
}

export type Switch = { [Key in keyof View]: View[Key] extends boolean ? Key : never }[keyof View];

export const WITH_OPTIONS: readonly Switch[] = ['onion', 'silhouette', 'graded', 'guided'];

export const UNGRADED = { exposure: 0, gamma: 1, channel: null } as const;

export const PLAIN_VIEW: View = {
  onion: false,
  onionReach: 1,
  onionByDrawing: true,
  grayscale: false,
  silhouette: false,
  threshold: 128,
  mirror: false,
  graded: false,
  ...UNGRADED,
  guided: false,
  guides: { thirds: true, centre: true, action: true, title: true, mask: null },
  readout: false,
  timing: false,
};

export function filtersOf(view: View): Filters {
  const { exposure, gamma, channel } = view.graded ? view : UNGRADED;
  return { grayscale: view.grayscale, threshold: view.silhouette ? view.threshold : null, exposure, gamma, channel };
}
