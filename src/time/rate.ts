/** Frames a second, as an exact fraction. */
export interface Rate {
  num: number;
  den: number;
}

export const RATE_LIMITS = { lowest: 0.1, highest: 1000 } as const;

const whole = (num: number): Rate => ({ num, den: 1 });
const ntsc = (nominal: number): Rate => ({ num: nominal * 1000, den: 1001 });

/** The rates that pickers offer. */
export const COMMON_RATES: readonly Rate[] = [
  ntsc(24),
  whole(24),
  whole(25),
  ntsc(30),
  whole(30),
  whole(50),
  ntsc(60),
  whole(60),
];

const NTSC_RATES = [12, 15, 24, 30, 48, 60, 120, 240].map(ntsc);
/** Half the 0.1 % that separates 24 from 23.976. */
const SNAP_TOLERANCE = 0.0005;

export function fpsOf(rate: Rate): number {
  return rate.num / rate.den;
}

/** The whole number of frames that one second of timecode counts: 24 at 23.976. */
export function nominalFps(rate: Rate): number {
  return Math.max(1, Math.round(fpsOf(rate)));
}

export function sameRate(a: Rate, b: Rate): boolean {
  return a.num * b.den === b.num * a.den;
}

/** Only 29.97 and 59.94 have a drop-frame timecode. */
export function canDropFrame(rate: Rate): boolean {
  return sameRate(rate, ntsc(30)) || sameRate(rate, ntsc(60));
}

/** The standard rate that a measured or typed one stands for, else the value itself to three decimals. */
export function snapRate(fps: number, tolerance = SNAP_TOLERANCE): Rate {
  const error = (rate: Rate): number => Math.abs(fpsOf(rate) / fps - 1);
  const [nearest] = [whole(Math.round(fps)), ...NTSC_RATES].sort((a, b) => error(a) - error(b));
  return error(nearest) <= tolerance ? nearest : { num: Math.round(fps * 1000), den: 1000 };
}

/** Reads "24", "23.976", "23,98", "25 fps" or "24000/1001". Null when the text is no rate within the limits. */
export function parseRate(text: string): Rate | null {
  const match = /^(\d{1,9}(?:[.,]\d{1,20})?)(?: ?\/ ?(\d{1,9}))? ?(?:fps)?$/i.exec(text.trim());
  if (!match) return null;
  const fps = Number(match[1].replace(',', '.')) / Number(match[2] ?? 1);
  return fps >= RATE_LIMITS.lowest && fps <= RATE_LIMITS.highest ? snapRate(fps) : null;
}

export function formatRate(rate: Rate): string {
  return String(Number(fpsOf(rate).toFixed(3)));
}
