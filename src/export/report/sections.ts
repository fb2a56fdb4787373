import { groupBy } from '@/notes/groupBy';
import { annotatedFrames, inFrameOrder, repliesTo } from '@/notes/noteRules';
import { isInScope } from '@/notes/pins';
import type { Markup, Note, Reply, Scope } from '@/notes/records';
import { lastAtMost, type FrameIndex } from '@/time/frames';
import type { Report, Shot } from './report';
import { placeOf } from './wording';

const HELD_OVER_NAMED = 4;

export interface Thread {
  note: Note;
  replies: readonly Reply[];
}

/** One annotated frame. */
export interface Entry {
  index: FrameIndex;
  /** The notes that start here. */
  threads: Thread[];
  /** Accounts for the pins of earlier notes whose range reaches this frame, since the picture shows them too. */
  heldOver: string | null;
}

/** One shot's part of a report. */
export interface Section {
  shot: Shot;
  /** Those in scope. */
  notes: readonly Note[];
  entries: readonly Entry[];
}

/** One picture shows a whole arc, so an arc adds only its last frame, and only if it crosses no other entry. */
export function reportedFrames(markup: Markup, scope: Scope): FrameIndex[] {
  const frames = annotatedFrames({ ...markup, arcs: [] }, scope);
  const arcEnds = markup.arcs.flatMap(({ points }) => {
    if (points.length === 0) return [];
    const last = points[points.length - 1].index;
    return frames[lastAtMost(frames.length, (i) => frames[i], last)] >= points[0].index ? [] : [last];
  });
  return [...new Set([...frames, ...arcEnds])].sort((a, b) => a - b);
}

function describeHeldOver({ asset }: Shot, pins: readonly Note[]): string | null {
  if (pins.length === 0) return null;
  const named = pins
    .slice(0, HELD_OVER_NAMED)
    .map(({ pinNumber, index, lastIndex }) => `pin ${pinNumber} of ${placeOf(asset, index, lastIndex).toLowerCase()}`);
  const rest = pins.length - named.length;
  return `Also shown: ${named.join(', ')}${rest > 0 ? ` and ${rest} more` : ''}.`;
}

function sectionOf(shot: Shot, scope: Scope): Section {
  const notes = inFrameOrder(shot.markup.notes.filter((note) => isInScope(note, scope)));
  const notesAt = groupBy(notes, ({ index }) => index);
  let pins: Note[] = [];
  const entries = reportedFrames(shot.markup, scope).map((index): Entry => {
    const own = notesAt.get(index) ?? [];
    const held = pins.filter(({ lastIndex }) => lastIndex >= index);
    pins = held.concat(own.filter(({ pinNumber }) => pinNumber !== null));
    const threads = own.map((note) => ({ note, replies: repliesTo(shot.markup, note.id) }));
    return { index, threads, heldOver: describeHeldOver(shot, held) };
  });
  return { shot, notes, entries };
}

/** Throws when there is nothing to report. */
export function sectionsOf({ shots, scope }: Report): Section[] {
  const sections = shots.map((shot) => sectionOf(shot, scope));
  if (sections.every(({ entries }) => entries.length === 0)) {
    throw new Error(`There are no ${scope === 'open' ? 'open ' : ''}notes to export.`);
  }
  return sections;
}
