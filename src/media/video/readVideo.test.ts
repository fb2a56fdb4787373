import { readFileSync } from 'node:fs';
import { truth, fixture } from '../../../e2e/support/fixtures';
import { formatTimecode } from '@/time/timecode';
import { fileOf } from '../testing/fakes';
import { readVideo } from './readVideo';
import { decodeTable, encodeTable } from './storedTable';

const read = (bytes: Buffer) => readVideo(fileOf(new Uint8Array(bytes)));

/** A 24 fps clip with other edits, each a first picture (null for a gap) and a length in pictures. */
function withEdits(edits: [number | null, number][]) {
  const bytes = readFileSync(fixture('bt601.mp4'));
  const at = bytes.lastIndexOf('elst') - 4;
  const firstTick = bytes.readInt32BE(at + 20);
  const ticksPerPicture = bytes.readUInt32BE(bytes.lastIndexOf('mdhd') + 16) / 24;
  const entries = Buffer.alloc(12 * edits.length);
  edits.forEach(([first, length], i) => {
    entries.writeUInt32BE(Math.ceil((length * 1000) / 24), 12 * i);
    entries.writeInt32BE(first === null ? -1 : firstTick + first * ticksPerPicture, 12 * i + 4);
    entries.writeUInt32BE(0x10000, 12 * i + 8);
  });
  for (const box of ['moov', 'trak', 'edts', 'elst']) {
    const sizeAt = bytes.lastIndexOf(box, at + 4) - 4;
    bytes.writeUInt32BE(bytes.readUInt32BE(sizeAt) + entries.length - 12, sizeAt);
  }
  bytes.writeUInt32BE(edits.length, at + 12);
  return Buffer.concat([bytes.subarray(0, at + 16), entries, bytes.subarray(at + 28)]);
}

test.each(Object.entries(truth.videos))('%s has the stated frames, rate, size and timecode', async (name, expected) => {
  const { facts, table } = await read(readFileSync(fixture(name)));
  const [num, den = 1] = expected.rate.split('/').map(Number);
  expect(facts).toMatchObject({
    frameCount: expected.frameCount,
    detectedRate: { num, den },
    variableRate: expected.variableRate ?? false,
    hasAudio: expected.hasAudio,
    width: expected.displaySize[0],
    height: expected.displaySize[1],
  });
  const start = facts.embeddedTimecode;
  expect(start ? formatTimecode(start.count, { rate: { num, den }, ...start }) : undefined).toBe(
    expected.startTimecode,
  );
  expect(decodeTable(encodeTable(table), facts.frameCount)).toEqual(table);
});

test('an edit list can trim the end, reorder stretches and begin with a gap', async () => {
  const { facts, table } = await read(
    withEdits([
      [null, 12],
      [50, 4],
      [7, 2],
    ]),
  );
  // The demuxer's clock puts the first edit's picture at the end of the gap.
  expect([...table.packetTimes].map((time) => Math.round(time * 24) + 50 - 12)).toEqual([50, 51, 52, 53, 7, 8]);
  expect(facts).toMatchObject({ detectedRate: { num: 24, den: 1 }, variableRate: false });
});

test.each([
  ['empty.mp4', 'empty'],
  ['text.mp4', 'not an MP4'],
  ['cut-short.mp4', 'end is missing'],
])('%s is refused with its cause', async (name, cause) => {
  await expect(read(readFileSync(fixture(name)))).rejects.toThrow(cause);
});
