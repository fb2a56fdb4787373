import { type, type ArkErrors } from 'arktype';
import { START_FRAME_LIMIT } from '@/time/frames';
import { RATE_LIMITS } from '@/time/rate';
import { LABEL_COLOR_NAMES } from '../labelNames';
import { LABEL_COLORS, NOTE_TEXT_LIMIT } from '../records';

/** For each list of a file. */
const ENTRY_LIMIT = 200_000;
const POINT_LIMIT = 100_000;
/** Ink may run off the picture, but a coordinate further out than this was given in pixels. */
const FARTHEST = 50;

const COLOR_NAMES = new Map([
  ...LABEL_COLOR_NAMES.map((name, label) => [name.toLowerCase(), LABEL_COLORS[label]] as const),
  ['white', '#FFFFFF'],
  ['black', '#000000'],
]);

/** Its message says what is wrong with a file, for the user. */
export class InvalidFileError extends Error {}

const id = type('0 < string <= 200');
const name = type('string <= 1000');
const frame = type.keywords.number.integer.atLeast(-START_FRAME_LIMIT).atMost(10 * START_FRAME_LIMIT);
const coordinate = type('number').narrow(
  (value, context) => Math.abs(value) <= FARTHEST || context.mustBe('a fraction of the picture, from 0 to 1'),
);
const text = type('string').narrow(
  (value, context) =>
    value.length <= NOTE_TEXT_LIMIT ||
    (value.length <= 2 * NOTE_TEXT_LIMIT && Array.from(value).length <= NOTE_TEXT_LIMIT) ||
    context.reject({ expected: `at most ${NOTE_TEXT_LIMIT} characters`, actual: '' }),
);
const date = type('string <= 100').narrow(
  (value, context) =>
    (/^\d{4}-\d\d-\d\d/.test(value) && /^\d{4}-/.test(new Date(value).toJSON() ?? '')) ||
    context.mustBe('a date such as 2027-01-06T09:30:00Z'),
);
const color = type('string <= 100').pipe((value, context) => {
  const digits = /^#([\da-f]{3}|[\da-f]{6}(?=(?:[\da-f]{2})?$))(?:[\da-f]{2})?$/i.exec(value)?.[1];
  if (digits) return `#${digits.length === 3 ? digits.replace(/./g, '$&$&') : digits}`.toUpperCase();
  return COLOR_NAMES.get(value.toLowerCase()) ?? context.error('a colour such as #F2555A');
});
/** Its entries are checked one at a time, which keeps each step short and stops at the first fault. */
const list = type('unknown[]').atMostLength(ENTRY_LIMIT);

const identity = { id, 'originId?': id.or('null'), 'createdAt?': date.or('null') } as const;

export const headerSchema = type({
  schema: '1',
  assetName: name,
  fps: type('number').atLeast(0).atMost(RATE_LIMITS.highest),
  startFrame: frame,
  'rate?': { num: '0 < number.integer <= 1000000000', den: '0 < number.integer <= 1000000000' },
  'mediaKind?': "'video' | 'sequence' | 'pdf'",
  'mediaFingerprint?': name,
  'labelNames?': name.array().exactlyLength(LABEL_COLORS.length),
  notes: list,
  annotations: list,
  'replies?': list,
  'arcs?': list,
});

export const noteSchema = type({
  ...identity,
  frame,
  'lastFrame?': frame.or('null'),
  'pinNumber?': type('number.integer >= 1').or('null'),
  'order?': 'number',
  label: '0 <= number.integer <= 4',
  text,
  status: "'open' | 'resolved'",
  reviewer: name,
  'resolvedAt?': date.or('null'),
  'source?': "'manual' | 'voice' | 'merge'",
});

export const annotationSchema = type({
  ...identity,
  'noteId?': id.or('null'),
  frame,
  type: "'stroke' | 'arrow' | 'box' | 'text' | 'pin' | 'image'",
  color,
  'width?': '0 <= number <= 10',
  'opacity?': '0 <= number <= 1',
  points: type('unknown[]').atLeastLength(1).atMostLength(POINT_LIMIT),
  'text?': text.or('null'),
  'imageUri?': 'string | null',
});

export const inkPointSchema = type({ x: coordinate, y: coordinate, 'p?': '0 <= number <= 10' });
export const replySchema = type({ ...identity, noteId: id, text, reviewer: name });
export const arcSchema = type({ ...identity, color, points: list.atLeastLength(1) });
export const arcPointSchema = type({ frame, x: coordinate, y: coordinate });

export const responseSchema = type({ schema: '1', responder: name, savedAt: date, shots: list.atMostLength(10_000) });
export const shotSchema = type({ projectId: id, assetId: id, mediaFingerprint: name, name, items: list });
export const itemSchema = type({ noteId: id, ticked: 'boolean', reply: text });

/** The value, or an error that names the field. `place` says where it lies in the file: "notes[3]". */
export function valid<T>(result: T | ArkErrors, place = ''): T {
  if (!(result instanceof type.errors)) return result as T;
  const [{ path, problem, data }] = result;
  const field = [place, ...path.map(String)].filter(Boolean).join('.');
  // Arktype repeats the key of a choice between words, and gives a wrong kind of value by its kind alone.
  const cause = problem
    .replace(/^\w+ (?=must be)/, '')
    .replace(/\(was a (?:string|number)\)/, () => `(was ${JSON.stringify(data).slice(0, 60)})`);
  throw new InvalidFileError(`${field} ${cause.slice(0, 160)}.`);
}
