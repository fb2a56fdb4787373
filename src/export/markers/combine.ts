import { groupBy } from '@/notes/groupBy';
import type { Label } from '@/notes/records';
import type { Marker } from './markerList';
import { fullTextOf, nameOf, type Lacks } from './wording';

/** All the notes that start on one frame, for tools that keep one marker there. */
export interface CombinedMarker {
  offset: number;
  /** The longest note's. */
  length: number;
  name: string;
  /** One for each note. */
  texts: string[];
  reviewers: string;
  /** The first open note's. */
  label: Label;
  /** Whether every note is. */
  resolved: boolean;
}

const distinct = (texts: string[]): string => [...new Set(texts)].filter(Boolean).join(', ');

function combinedName(notes: Marker[]): string {
  const pins = notes.map(({ pinNumber }) => pinNumber);
  return pins.length > 1 && !pins.includes(null) ? `Pins ${pins.join(', ')}` : distinct(notes.map(nameOf));
}

export function combine(markers: readonly Marker[], lacks?: Lacks): CombinedMarker[] {
  return [...groupBy(markers, ({ offset }) => offset)].map(([offset, notes]) => {
    const firstOpen = notes.find(({ resolved }) => !resolved);
    const length = notes.reduce((longest, note) => Math.max(longest, note.length), 1);
    const lengthsDiffer = notes.some((note) => note.length !== length);
    return {
      offset,
      length,
      name: combinedName(notes),
      texts: notes.map((note) => fullTextOf(note, { ...lacks, length: lacks?.length || lengthsDiffer })),
      reviewers: distinct(notes.map(({ reviewer }) => reviewer)),
      label: (firstOpen ?? notes[0]).label,
      resolved: !firstOpen,
    };
  });
}
