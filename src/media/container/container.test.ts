import fc from 'fast-check';
import { readFileSync } from 'node:fs';
import { fixture } from '../../../e2e/support/fixtures';
import { framesPerDay } from '@/time/timecode';
import { fileOf } from '../testing/fakes';
import { readEdits } from './edits';
import { readEmbeddedTimecode } from './embeddedTimecode';

const RATE = { num: 30000, den: 1001 };
const PARSED = /moov|trak|tkhd|mvhd|edts|elst|mdia|mdhd|minf|stbl|stsd|tmcd|stco/g;
const MOST_READS = 2000;
const WORDS = [0, 1, 7, 8, 0x7fffffff, 0x80000000, 0xffffffff];

/** The file with some words changed in and around the boxes that we parse, and perhaps cut short. */
function damaged(name) {
  const good = readFileSync(fixture(name));
  const boxes = [...good.toString('latin1').matchAll(PARSED)].map(({ index }) => index - 4);
  // The timecode itself is the first sample of the last track.
  const spots = [...boxes, good.readUInt32BE(good.lastIndexOf('stco') + 12)];
  const place = fc.tuple(fc.constantFrom(...spots), fc.oneof(fc.constant(0), fc.nat(48))).map(([box, at]) => box + at);
  const change = fc.tuple(place, fc.oneof(fc.constantFrom(...WORDS), fc.nat(64), fc.nat(0xffffffff)));
  const cut = fc.oneof({ weight: 4, arbitrary: fc.constant(Infinity) }, place);
  return fc.tuple(fc.array(change, { maxLength: 3 }), cut).map(([changes, end]) => {
    const bytes = Buffer.from(good);
    for (const [at, word] of changes) if (at + 4 <= bytes.length) bytes.writeUInt32BE(word, at);
    return { bytes: bytes.subarray(0, end), [fc.toStringMethod]: () => JSON.stringify({ changes, end }) };
  });
}

/** It refuses to be read outside itself, or without end. */
function strictFile(bytes) {
  const file = fileOf(bytes);
  let reads = 0;
  const read = (start, end) => {
    if (!(start >= 0 && start < end && end <= bytes.length) || ++reads > MOST_READS) throw new TypeError('Bad read');
    return file.read(start, end);
  };
  return { ...file, read };
}

test('a damaged tmcd track gives a timecode that exists, or none', async () => {
  const counts = new Set();
  const property = fc.asyncProperty(damaged('timecode-drop.mov'), async ({ bytes }) => {
    const timecode = await readEmbeddedTimecode(strictFile(bytes), RATE);
    counts.add(timecode?.count);
    if (!timecode) return;
    const { count, dropFrame } = timecode;
    expect([Number.isInteger(count), count >= 0, count < framesPerDay({ rate: RATE, dropFrame })]).not.toContain(false);
  });
  await fc.assert(property, { seed: 1, numRuns: 1000 });
  expect(counts.size).toBeGreaterThan(5);
});

test('a damaged edit list gives segments that follow one another, or a sentence about the file', async () => {
  const outcomes = new Set();
  const property = fc.asyncProperty(damaged('trimmed.mp4'), async ({ bytes }) => {
    const segments = await readEdits(strictFile(bytes), 1).catch((error) => {
      expect(error.message).toMatch(/^Its edit list .*\.$/);
      return void outcomes.add(error.message);
    });
    let end = 0;
    for (const { movieStart, packetStart, duration } of segments ?? []) {
      expect([movieStart >= end, Number.isFinite(packetStart), duration >= 0]).not.toContain(false);
      end = movieStart + duration;
    }
  });
  await fc.assert(property, { seed: 1, numRuns: 1000 });
  expect(outcomes.size).toBe(3);
});
