import { editedDate } from './editedDate';

test('days are calendar days, and the year shows only when it differs', () => {
  const shown = (...date) => editedDate(new Date(...date).toISOString(), new Date(2027, 2, 1, 0, 5));
  expect(shown(2027, 2, 1, 0, 1)).toBe('Today');
  expect(shown(2027, 1, 28, 23, 59)).toBe('Yesterday');
  expect(shown(2027, 1, 27, 23, 59)).not.toMatch(/Yesterday|2027/);
  expect(shown(2026, 11, 18)).toMatch('2026');
});
