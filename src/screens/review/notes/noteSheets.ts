import { NoteSheet } from './NoteSheet';

export const noteSheets = { note: NoteSheet };
