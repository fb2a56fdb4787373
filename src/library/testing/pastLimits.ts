// Gives each reader an input past one of its limits, and prints the refusals. It runs under a cap on memory.
import { strToU8, zipSync } from 'fflate';
import { readFileSync } from 'node:fs';
import { readEdits } from '@/media/container/edits';
import { probeMedia } from '@/media/readers';
import { sortFiles } from '@/media/sortFiles';
import { fileOf } from '@/media/testing/fakes';
import { fileAnnotation, fileNote, plainFile, read } from '@/notes/merge/testing/desks';
import { toDataUri } from '@/notes/embeddedImage';
import { readArchive } from '../archive/readArchive';

const MOST = 0xffffffff;

/** It claims a size, and holds zeros but for some bytes at one place. */
const hollow = (name, size, bytes = new Uint8Array(), place = 0) => ({
  name,
  size,
  async read(start, end) {
    const piece = new Uint8Array(end - start);
    const held = bytes.subarray(Math.max(0, start - place), Math.max(0, end - place));
    if (held.length > 0) piece.set(held, Math.max(0, place - start));
    return piece;
  },
});
const probe = (files, ports = {}) => probeMedia(sortFiles(files).picks[0], ports);

/** The clip with words changed, each given by its box and its offset from the box's type. */
function clipWith(...changes) {
  const bytes = readFileSync(process.argv[2]);
  for (const [box, offset, word] of changes)
    bytes.writeUInt32BE(word, bytes.indexOf(box, bytes.lastIndexOf('moov')) + offset);
  return hollow('clip.mp4', 1e10, bytes);
}

/** An archive whose manifest is so much white space, and says that it is `claimed` bytes long. */
function archiveClaiming(claimed, length) {
  const zip = Buffer.from(zipSync({ 'frame-review.json': new Uint8Array(length).fill(32) }));
  zip.writeUInt32LE(claimed, zip.lastIndexOf('PK\x01\x02') + 24);
  return readArchive(fileOf(zip));
}

function hugeDirectory() {
  const end = Buffer.from(zipSync({ a: strToU8('') })).subarray(-22);
  end.writeUInt32LE(3e9, 12);
  return readArchive(hollow('a.zip', 4e9, end, 4e9 - end.length));
}

const hugePng = Buffer.from('89504e470d0a1a0a0000000d494844520000ffff0000ffff', 'hex');
const notes = (fields) => read(plainFile(fields));

const CASES = {
  frames: () =>
    probe([clipWith(['stts', 12, MOST], ['ctts', 12, MOST], ['stsz', 8, 1], ['stsz', 12, MOST], ['stsc', 16, MOST])]),
  edits: () => readEdits(clipWith(['elst', 8, 10_001]), 1),
  side: () => probe([clipWith(['avc1', 28, 0x50000100])]),
  sequence: () => probe([1, 2, 3, 90_000_000].map((number) => hollow(`shot.${number}.png`, 1))),
  pdfBytes: () => probe([hollow('boards.pdf', 2e9 + 1)]),
  pdfPages: () => probe([hollow('boards.pdf', 1)], { pdf: { open: async () => ({ pageCount: 20_001, close() {} }) } }),
  entries: () => notes({ notes: Array(200_001).fill(0) }),
  points: () => notes({ annotations: [fileAnnotation({ points: Array(100_001).fill(0) })] }),
  text: () => notes({ notes: [fileNote({ text: 'x'.repeat(1e7) })] }),
  name: () => notes({ assetName: 'x'.repeat(1e7) }),
  image: () => notes({ annotations: [fileAnnotation({ type: 'image', imageUri: toDataUri(hugePng) })] }),
  nesting: () =>
    read(
      `{"schema":1,"assetName":"","fps":24,"startFrame":0,"annotations":[],"notes":${'['.repeat(2e5)}${']'.repeat(2e5)}}`,
    ),
  archiveRecords: () => archiveClaiming(2 ** 28 + 1, 10),
  archiveBomb: () => archiveClaiming(10, 2 ** 24),
  archiveDirectory: hugeDirectory,
};

async function main() {
  const refusals = {};
  for (const [name, attempt] of Object.entries(CASES)) {
    refusals[name] = await Promise.resolve()
      .then(attempt)
      .then(
        () => 'accepted',
        (error) => error.message,
      );
  }
  console.log(JSON.stringify({ refusals, peakMiB: process.resourceUsage().maxRSS / 1024 }));
}

void main();
