import { type } from 'arktype';
import type { ProjectRecord } from '../records';

/** Ids and stored names become parts of paths, so they can hold nothing that leaves a folder. */
export const id = type(/^[\w-]{1,100}$/);
const storedName = type(/^[\w-]{1,100}(\.\w{1,8})?$/);
const index = type('number.integer >= 0');
const count = type('number.integer > 0');
const date = type(/^\d{4}-\d\d-\d\dT/);
const color = type(/^#[\da-fA-F]{6}$/);
const point = type({ x: 'number', y: 'number' });
const rate = type({ num: count, den: count });

const inProject = type({ id, projectId: id, createdAt: date });
const inVersion = inProject.merge({ assetId: id });
const carriedFrom = type({
  firstId: 'string',
  assetId: id,
  index,
  verdict: "'changed' | 'unchanged' | 'removed' | 'unsure' | null",
});
const mark = inVersion.merge({
  origin: type({ via: "'merge' | 'carry'", id: 'string', fingerprint: 'string', 'from?': carriedFrom }).or('null'),
});

const project = inProject.merge({
  kind: "'project'",
  name: 'string',
  updatedAt: date,
  currentAssetId: id,
  openNotes: index,
  resolvedNotes: index,
  compare: type({
    assetAId: id,
    assetBId: id,
    mode: "'side' | 'stacked' | 'wipe' | 'diff' | 'flip'",
    offset: 'number.integer',
    wipePos: '0 <= number <= 1',
    gain: count,
    'matchCuts?': 'boolean',
  }).or('null'),
});

const asset = inProject.merge({
  kind: "'asset'",
  name: 'string',
  fileName: 'string',
  facts: {
    type: "'video' | 'sequence' | 'pdf'",
    width: 'number > 0',
    height: 'number > 0',
    frameCount: count,
    codec: 'string',
    hasAudio: 'boolean',
    detectedRate: rate.or('null'),
    variableRate: 'boolean',
    embeddedTimecode: type({ count: 'number.integer', dropFrame: 'boolean' }).or('null'),
    fingerprint: 'string',
  },
  timing: { rate, dropFrame: 'boolean', startFrame: 'number.integer', startTimecode: index },
  audio: type({ fileName: 'string', storedName, offsetFrames: 'number.integer' }).or('null'),
  inIndex: index.or('null'),
  outIndex: index.or('null'),
  playhead: index,
});

const note = mark.merge({
  kind: "'note'",
  index,
  lastIndex: index,
  pinNumber: count.or('null'),
  pinAt: point.or('null'),
  order: 'number',
  label: '0 | 1 | 2 | 3 | 4',
  text: 'string',
  status: "'open' | 'resolved'",
  reviewer: 'string',
  resolvedAt: 'string | null',
  source: "'manual' | 'voice' | 'merge'",
});

const reply = mark.merge({ kind: "'reply'", noteId: id, text: 'string', reviewer: 'string' });

const drawing = mark.merge({
  kind: "'drawing'",
  noteId: id.or('null'),
  index,
  type: "'stroke' | 'arrow' | 'box' | 'text' | 'image'",
  color,
  width: 'number >= 0',
  points: point.merge({ p: 'number' }).array().atLeastLength(1),
  text: 'string | null',
  imageName: storedName.or('null'),
  opacity: '0 <= number <= 1',
});

const arc = mark.merge({ kind: "'arc'", color, points: point.merge({ index }).array() });
const transcript = inVersion.merge({ kind: "'transcript'", language: 'string', resumeSec: 'number | null' });
const caption = inVersion.merge({
  kind: "'caption'",
  transcriptId: id,
  startSec: 'number',
  endSec: 'number',
  text: 'string',
});

const record = type.or(project, asset, note, reply, drawing, arc, transcript, caption);

/** The record, or what is wrong with it. */
export function checkRecord(value: unknown): ProjectRecord | string {
  const checked = record(value);
  return checked instanceof type.errors ? checked[0].message.slice(0, 200) : checked;
}
