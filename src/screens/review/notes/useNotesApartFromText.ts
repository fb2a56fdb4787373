import { useRef } from 'react';
import { useStore } from 'zustand';
import { shallow } from 'zustand/shallow';
import type { Note } from '@/notes/records';
import { markupOf, useReview } from '../review';

function sameApartFromText(a: readonly Note[], b: readonly Note[]): boolean {
  const same = (note: Note, at: number): boolean => note === b[at] || shallow({ ...note, text: b[at].text }, b[at]);
  return a === b || (a.length === b.length && a.every(same));
}

/** The notes, with text that may be out of date: typing re-renders nothing that reads them this way. */
export function useNotesApartFromText(): readonly Note[] {
  const review = useReview();
  const kept = useRef<readonly Note[]>([]);
  return useStore(review.project.state, () => {
    const { notes } = markupOf(review);
    if (!sameApartFromText(notes, kept.current)) kept.current = notes;
    return kept.current;
  });
}
