import type { Note } from '@/notes/records';

export function OriginLine(_: { note: Note }): null {
  return null;
}

export function OriginRow(_: { note: Note; onLeave(): void }): null {
  return null;
}
