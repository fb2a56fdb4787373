import type { Size } from '@/notes/geometry';
import { groupBy } from '@/notes/groupBy';
import { inFrameOrder } from '@/notes/noteRules';
import { isInScope } from '@/notes/pins';
import type { Label, Markup, Scope } from '@/notes/records';
import type { FrameNumber } from '@/time/frames';
import type { TimecodeMode } from '@/time/timecode';
import type { Timeline } from '@/time/timeline';
import { cleanText, oneLine } from './text';

/** One note on an editor's timeline. Its text is clean, and its names are one line each. */
export interface Marker {
  /** In frames from the timeline's start, like `length`. */
  offset: number;
  length: number;
  pinNumber: number | null;
  text: string;
  reviewer: string;
  label: Label;
  labelName: string;
  resolved: boolean;
  replies: readonly { reviewer: string; text: string }[];
}

/** What every marker format is written from. */
export interface MarkerList extends TimecodeMode, Size {
  title: string;
  fileName: string;
  /** The timeline's start, in frames since 00:00:00:00. */
  start: number;
  /** In frames. No marker ends after it. */
  length: number;
  /** Null for a video that counts from 0, whose numbers mean nothing to another tool. */
  firstFrame: FrameNumber | null;
  /** In timeline order. */
  markers: readonly Marker[];
}

export interface MarkerSource {
  title: string;
  fileName: string;
  facts: Size & { type: string };
  timeline: Timeline;
  markup: Pick<Markup, 'notes' | 'replies'>;
  labelNames: readonly string[];
}

/** Where the rate varies, a marker lies at its picture's time on the nominal rate, as it would in an editor. */
export function markerList(source: MarkerSource, { scope, start }: { scope: Scope; start: number }): MarkerList {
  const { facts, timeline, markup, labelNames } = source;
  const { rate, dropFrame, startFrame } = timeline.timing;
  const replies = groupBy(markup.replies, ({ noteId }) => noteId);
  const markers = inFrameOrder(markup.notes.filter((note) => isInScope(note, scope))).map((note): Marker => {
    const offset = timeline.offsetOf(timeline.clamp(note.index));
    return {
      offset,
      length: Math.max(1, timeline.offsetOf(timeline.clamp(note.lastIndex) + 1) - offset),
      pinNumber: note.pinNumber,
      text: cleanText(note.text),
      reviewer: oneLine(note.reviewer),
      label: note.label,
      labelName: oneLine(labelNames[note.label]),
      resolved: note.status === 'resolved',
      replies: (replies.get(note.id) ?? []).map(({ reviewer, text }) => ({
        reviewer: oneLine(reviewer),
        text: cleanText(text),
      })),
    };
  });
  return {
    title: oneLine(source.title),
    fileName: oneLine(source.fileName),
    width: facts.width,
    height: facts.height,
    rate,
    dropFrame,
    start,
    length: Math.max(timeline.offsetOf(timeline.frameCount), timeline.offsetOf(timeline.lastIndex) + 1),
    firstFrame: facts.type === 'video' && startFrame === 0 ? null : startFrame,
    markers,
  };
}
