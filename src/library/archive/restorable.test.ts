import fc from 'fast-check';
import { InvalidFileError } from '@/notes/merge/schemas';
import { fileAnnotation, fileNote, newDesk, plainFile } from '@/notes/merge/testing/desks';
import { checkRecord } from './recordShapes';

const date = fc.constantFrom(
  null,
  '2027-01-01',
  '2027-01-01 9:00',
  '9999-12-31T23:59:59-23:00',
  '0000-01-01T00:00+23:00',
);
const frame = fc.oneof(fc.integer({ min: -5, max: 120 }), fc.constant(999_999_990));
const number = fc.oneof(fc.constantFrom(0, 1, 10, 1e308, -1e308), fc.double({ min: 0, max: 1, noNaN: true }));
const points = fc.array(fc.record({ frame, x: fc.constant(-50), y: fc.constant(0.5) }), { minLength: 1, maxLength: 3 });
const color = fc.constantFrom('#fff', '#11223344', 'red');
const some = (fields) => fc.record(fields, { requiredKeys: [] });
const id = fc.constantFrom('n', '../x', 'é');

const file = fc.record({
  fps: fc.constantFrom(0, 0.001, 24, 1000),
  notes: fc.array(
    some({
      id,
      frame,
      lastFrame: frame,
      order: number,
      pinNumber: fc.constantFrom(1, 1e300),
      createdAt: date,
      resolvedAt: date,
    }).map(fileNote),
    { maxLength: 2 },
  ),
  annotations: fc.array(
    some({
      id,
      frame,
      color,
      points,
      noteId: id,
      type: fc.constantFrom('arrow', 'box', 'text', 'pin'),
      createdAt: date,
    }).map(fileAnnotation),
    { maxLength: 2 },
  ),
  arcs: fc.array(fc.record({ id, color, points, createdAt: date }), { maxLength: 1 }),
});

test('nothing that a merge lets in makes a later backup unrestorable', () => {
  let stored = 0;
  const property = fc.property(file, (fields) => {
    let records = [];
    try {
      records = newDesk('own').merge(plainFile(fields)).edit.put;
    } catch (error) {
      if (!(error instanceof InvalidFileError)) throw error;
    }
    stored += records.length;
    for (const record of records)
      expect(checkRecord(JSON.parse(JSON.stringify(record)))).toMatchObject({ id: record.id });
  });
  fc.assert(property, { seed: 1, numRuns: 1500 });
  expect(stored).toBeGreaterThan(100);
});
