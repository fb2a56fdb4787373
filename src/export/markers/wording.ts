import { LABEL_COLOR_NAMES } from '@/notes/labelNames';
import type { Marker } from './markerList';

/** By label, as Resolve and OpenTimelineIO call them. */
export const COLOR_NAMES = ['Red', 'Yellow', 'Green', 'Blue', 'Purple'] as const;
/** By label. Avid and locators have no purple. */
export const AVID_COLORS = ['red', 'yellow', 'green', 'blue', 'magenta'] as const;

/** What a format has no field for, and so has to be said in words. */
export interface Lacks {
  color?: boolean;
  length?: boolean;
}

export function nameOf({ pinNumber }: Marker): string {
  return pinNumber === null ? 'Note' : `Pin ${pinNumber}`;
}

/** "Pin 1 (Director, Lighting, resolved)". It always begins with a fixed word, which an EDL relies on. */
export function headingOf(marker: Marker, lacks: Lacks = {}): string {
  const { reviewer, label, labelName, length, resolved } = marker;
  const details = [
    reviewer,
    (lacks.color || labelName !== LABEL_COLOR_NAMES[label]) && labelName,
    lacks.length && length > 1 && `${length} frames`,
    resolved && 'resolved',
  ].filter(Boolean);
  return details.length ? `${nameOf(marker)} (${details.join(', ')})` : nameOf(marker);
}

/** The note's text, then a line for each reply. */
export function bodyOf({ text, replies }: Marker): string {
  const answers = replies.map(({ reviewer, text }) => `Reply${reviewer && ` (${reviewer})`}: ${text}`);
  return [text, ...answers].filter(Boolean).join('\n');
}

export function fullTextOf(marker: Marker, lacks?: Lacks): string {
  return [headingOf(marker, lacks), bodyOf(marker)].filter(Boolean).join(': ');
}
