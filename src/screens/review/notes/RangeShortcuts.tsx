import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { setNoteRange } from '@/notes/noteRules';
import type { Note } from '@/notes/records';
import type { FrameRange } from '@/time/frames';
import { Chip, ChipRow } from '@/ui/Chip';
import { markupOf, useAsset, useReview, useTimeline } from '../review';
import { useUnit } from './places';

/** One tap to the ranges that are at hand: as far as the playhead, and In to Out. */
export function RangeShortcuts({ note }: { note: Note }): ReactElement | null {
  const review = useReview();
  const timeline = useTimeline();
  const unit = useUnit();
  const { inIndex, outIndex } = useAsset();
  const resting = useStore(review.player.state, ({ shown, speed }) => (speed === 0 ? shown?.index : undefined));

  const offers: [string, FrameRange][] = [];
  if (resting !== undefined && resting !== note.index) {
    const verb = resting > note.index && resting < note.lastIndex ? 'End on' : 'Extend to';
    const range = { first: Math.min(resting, note.index), last: resting < note.index ? note.lastIndex : resting };
    offers.push([`${verb} ${unit} ${timeline.numberOf(resting)}`, range]);
  }
  if (inIndex !== null && outIndex !== null && inIndex <= outIndex)
    offers.push(['Cover In to Out', { first: inIndex, last: outIndex }]);
  const changes = offers.filter(([, { first, last }]) => first !== note.index || last !== note.lastIndex);

  if (changes.length === 0) return null;
  return (
    <ChipRow>
      {changes.map(([name, range]) => (
        <Chip
          key={name}
          name={name}
          onPress={() => review.project.apply(setNoteRange(markupOf(review), note, range))}
        />
      ))}
    </ChipRow>
  );
}
