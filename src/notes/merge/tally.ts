export interface Counts {
  new: number;
  duplicate: number;
  /** Known by id, with other content. */
  conflicting: number;
}

/** What merging one part of a file would do. */
export interface Tally {
  notes: Counts;
  /** Arcs, and drawings without a note. */
  drawings: Counts;
  replies: Counts;
  /** The conflicting notes that differ in their status alone. */
  statusOnly: number;
  /** Added notes, drawings and arcs that lay outside the clip, and move to its nearer end. */
  clamped: number;
  /** Left out, because the file only points to them. */
  linkedImages: number;
  /** Open notes that a response ticked. */
  ticked: number;
  /** Answers to notes that the version does not have. */
  strayAnswers: number;
}

export function emptyTally(): Tally {
  const counts = (): Counts => ({ new: 0, duplicate: 0, conflicting: 0 });
  const others = { statusOnly: 0, clamped: 0, linkedImages: 0, ticked: 0, strayAnswers: 0 };
  return { notes: counts(), drawings: counts(), replies: counts(), ...others };
}
