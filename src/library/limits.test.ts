import { execFileSync } from 'node:child_process';
import { rmSync } from 'node:fs';
import { fixture } from '../../e2e/support/fixtures';
import { bundleProgram } from './testing/ownProcess';

const HEAP_MIB = 128;
const PROCESS_MIB = 400;

const REFUSALS = {
  frames: 'more than 6000000 frames',
  edits: 'more than 10000 edits',
  side: 'over 16384 pixels',
  sequence: 'the limit is 200000',
  pdfBytes: 'over 2 GB',
  pdfPages: 'more than 20000 pages',
  entries: 'notes must be at most length 200000',
  points: 'points must be at most length 100000',
  text: 'at most 2000 characters',
  name: 'assetName must be at most length 1000',
  image: 'at most 100 megapixels',
  nesting: 'notes[0].',
  archiveRecords: 'over the limit of 256 MiB',
  archiveBomb: 'is damaged',
  archiveDirectory: 'too many files',
};

test('input past each limit is refused by name, without the memory or the time that reading it would take', async () => {
  const { folder, program } = await bundleProgram(require.resolve('./testing/pastLimits'));
  try {
    const flags = [`--max-old-space-size=${HEAP_MIB}`, program, fixture('bt601.mp4')];
    const { refusals, peakMiB } = JSON.parse(execFileSync(process.execPath, flags, { timeout: 25_000 }).toString());
    expect(Object.keys(refusals)).toEqual(Object.keys(REFUSALS));
    for (const [name, cause] of Object.entries(REFUSALS)) expect(refusals[name]).toContain(cause);
    expect(peakMiB).toBeLessThan(PROCESS_MIB);
  } finally {
    rmSync(folder, { recursive: true });
  }
});
