import fc from 'fast-check';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { rmSync } from 'node:fs';
import { createInterface } from 'node:readline';
import { applyChanges } from '@/notes/edit';
import { bundleProgram } from '../testing/ownProcess';
import { nthEdit } from './testing/edits';

const KILLS = Number(process.env.KILLS ?? 6);
const LONGEST_LIFE_MS = 150;

const byId = (records) => Object.fromEntries([...records].map((record) => [record.id, record]));

/** What the writer found when it opened the database, and the last edit that it reported as saved. */
async function runAndKill({ folder, program }, lifeMs) {
  const child = spawn(process.execPath, [program], { cwd: folder, stdio: ['ignore', 'pipe', 'inherit'] });
  const lines = [];
  createInterface(child.stdout).on('line', (line) => {
    if (lines.push(line) === 1) setTimeout(() => child.kill('SIGKILL'), lifeMs);
  });
  expect(await once(child, 'close')).toEqual([null, 'SIGKILL']);
  const [found, ...saved] = lines.map((line) => JSON.parse(line));
  return { found: byId(found), lastSaved: saved.at(-1) };
}

test(
  'a killed process leaves in SQLite every edit that it reported as saved, and no part of another',
  async () => {
    const writer = await bundleProgram(require.resolve('./testing/writeForever'), {
      'expo-sqlite': require.resolve('./testing/expoSqlite'),
    });
    const expected = new Map();
    let [applied, saved] = [0, 0];
    try {
      // One run more, to look at what the last kill left.
      for (const lifeMs of fc.sample(fc.noBias(fc.nat(LONGEST_LIFE_MS)), { seed: 1, numRuns: KILLS + 1 })) {
        const { found, lastSaved } = await runAndKill(writer, lifeMs);
        const count = found.count?.n ?? 0;
        expect([saved, saved + 1]).toContain(count);
        while (applied < count) applyChanges(expected, nthEdit(++applied));
        expect(found).toEqual(byId(expected.values()));
        saved = lastSaved ?? count;
      }
      expect(applied).toBeGreaterThan(0);
    } finally {
      rmSync(writer.folder, { recursive: true });
    }
  },
  KILLS * 10_000,
);
