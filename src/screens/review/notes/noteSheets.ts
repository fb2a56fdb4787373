import { FilterSheet } from './FilterSheet';
import { NoteSheet } from './NoteSheet';

export const noteSheets = { note: NoteSheet, noteFilters: FilterSheet };
