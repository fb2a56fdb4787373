import type { Note } from '../../records';

export function aNote(fields: Partial<Note> = {}): Note {
  return {
    kind: 'note',
    id: 'a',
    projectId: 'project',
    assetId: 'asset',
    createdAt: '2027-01-01T00:00:00.000Z',
    origin: null,
    index: 0,
    lastIndex: fields.index ?? 0,
    pinNumber: null,
    pinAt: null,
    order: 0,
    label: 0,
    text: '',
    status: 'open',
    reviewer: '',
    resolvedAt: null,
    source: 'manual',
    ...fields,
  };
}
