import { useDeferredValue, useMemo, useState } from 'react';
import { frameOrderKeeper, noteTest, type NoteFilter } from '@/notes/noteList';
import type { Note } from '@/notes/records';
import { useDesk, useMarkup } from '../review';
import { useLabelNames } from './labels';

export interface Listing {
  filter: NoteFilter & { status: Note['status'] | 'all' };
  /** In frame order. */
  listed: readonly Note[];
  /** Of the notes that pass all but the status filter. */
  counts: Record<Note['status'], number>;
}

/** The list may trail the notes by a moment, so that a keystroke never waits for it. */
export function useListed(): Listing {
  const markup = useDeferredValue(useMarkup());
  const search = useDeferredValue(useDesk((desk) => desk.search ?? ''));
  const status = useDesk(({ scope, resolvedOnly }) => (resolvedOnly ? 'resolved' : scope));
  const labels = useDesk(({ labelFilter }) => labelFilter);
  const reviewers = useDesk(({ reviewerFilter }) => reviewerFilter);
  const labelNames = useLabelNames();
  const [inOrder] = useState(frameOrderKeeper);
  return useMemo(() => {
    const filter: Listing['filter'] = { status, labels, reviewers, search };
    const found = inOrder(markup.notes).filter(noteTest(filter, markup, labelNames));
    const counts = { open: 0, resolved: 0 };
    for (const note of found) counts[note.status]++;
    return { filter, counts, listed: status === 'all' ? found : found.filter((note) => note.status === status) };
  }, [markup, status, labels, reviewers, search, labelNames, inOrder]);
}
