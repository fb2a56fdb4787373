import type { LoopMode } from '@/media/playback/playerState';
import type { Label, Scope } from '@/notes/records';
import type { SheetName } from './sheets/OpenSheet';

/** The choices that the stage, the notes panel and the transport share. */
export interface Desk {
  /** For new notes and pins. */
  label: Label;
  /** The note being written. Setting it focuses the Note field, and new drawings on its frames belong to it. */
  writingNoteId: string | null;
  /** Which notes' pins and drawings show. */
  scope: Scope;
  /** The name of the sheet or menu that is open over Review. */
  sheet: SheetName | null;
  /** Only the stage and the transport show. */
  fullScreen: boolean;
  notesOpen: boolean;
  /** The Notes panel lists resolved notes alone. */
  resolvedOnly: boolean;
  /** What the Notes panel searches for; null while its search is closed. */
  search: string | null;
  /** The Notes panel lists only these, or all when there are none. */
  labelFilter: readonly Label[];
  reviewerFilter: readonly string[];
  /** Null unless several notes are being chosen. */
  chosenNoteIds: readonly string[] | null;
  /** The note whose menu the 'note' sheet shows. */
  menuNoteId: string | null;
  /** Asks the Note field to take the focus; the field clears it. */
  wantsNoteField: boolean;
  /** A field outside any sheet has the focus. */
  typing: boolean;
  /** The reviewer chose not to give a name for now. */
  nameDeclined: boolean;
  /** The speed that Play uses, times the clip's rate. */
  pace: number;
  loop: LoopMode;
  muted: boolean;
}

export const NO_FILTERS = { search: null, labelFilter: [], reviewerFilter: [] } satisfies Partial<Desk>;

export const FRESH_DESK: Desk = {
  ...NO_FILTERS,
  chosenNoteIds: null,
  label: 0,
  writingNoteId: null,
  scope: 'all',
  sheet: null,
  fullScreen: false,
  notesOpen: true,
  resolvedOnly: false,
  menuNoteId: null,
  wantsNoteField: false,
  typing: false,
  nameDeclined: false,
  pace: 1,
  loop: 'off',
  muted: false,
};
