import { canDropFrame, nominalFps, type Rate } from './rate';

export interface TimecodeMode {
  rate: Rate;
  /** Has no effect at a rate without a drop-frame timecode. */
  dropFrame: boolean;
}

export function isDropFrame({ rate, dropFrame }: TimecodeMode): boolean {
  return dropFrame && canDropFrame(rate);
}

/** Labels skipped at the start of each minute but every tenth. */
function droppedLabels(mode: TimecodeMode): number {
  return isDropFrame(mode) ? nominalFps(mode.rate) / 15 : 0;
}

function countAtMinute(minutes: number, mode: TimecodeMode): number {
  return minutes * 60 * nominalFps(mode.rate) - droppedLabels(mode) * (minutes - Math.floor(minutes / 10));
}

/** Labels wrap after this many frames. */
export function framesPerDay(mode: TimecodeMode): number {
  return countAtMinute(24 * 60, mode);
}

/** The label of a frame count since 00:00:00:00. */
export function formatTimecode(count: number, mode: TimecodeMode): string {
  const fps = nominalFps(mode.rate);
  const dropped = droppedLabels(mode);
  const day = framesPerDay(mode);
  const inDay = ((count % day) + day) % day;
  const tenMinutes = countAtMinute(10, mode);
  const shortMinutes =
    9 * Math.floor(inDay / tenMinutes) +
    Math.max(0, Math.floor(((inDay % tenMinutes) - dropped) / (60 * fps - dropped)));
  const label = inDay + dropped * shortMinutes;
  const seconds = Math.floor(label / fps);
  const [hh, mm, ss, ff] = [Math.floor(seconds / 3600), Math.floor(seconds / 60) % 60, seconds % 60, label % fps].map(
    (field) => String(field).padStart(2, '0'),
  );
  return `${hh}:${mm}:${ss}${dropped ? ';' : ':'}${ff}`;
}

/**
 * The frame count of a label. Any of `: ; . ,` separates fields, and leading fields may be left out ("5:12").
 * Null for a label that does not exist, such as one that drop-frame skips.
 */
export function parseTimecode(text: string, mode: TimecodeMode): number | null {
  const label = text.trim();
  if (!/^\d{1,2}(?:[:;.,]\d{1,3}){1,3}$/.test(label)) return null;
  const [frames, seconds, minutes = 0, hours = 0] = label.split(/\D/).map(Number).reverse();
  const fps = nominalFps(mode.rate);
  const skipped = seconds === 0 && minutes % 10 !== 0 && frames < droppedLabels(mode);
  if (frames >= fps || seconds > 59 || minutes > 59 || hours > 23 || skipped) return null;
  return countAtMinute(hours * 60 + minutes, mode) + seconds * fps + frames;
}
