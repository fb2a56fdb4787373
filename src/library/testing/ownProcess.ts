import { build } from 'esbuild';
import { mkdtempSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Bundles a program for plain Node into a new temporary folder, which the caller removes. */
export async function bundleProgram(entry: string, alias: Record<string, string> = {}) {
  const folder = mkdtempSync(join(tmpdir(), 'frame-review-'));
  const program = join(folder, 'program.cjs');
  // It loads its WebAssembly from beside itself.
  const sqlite = require.resolve('node-sqlite3-wasm');
  await build({
    entryPoints: [entry],
    outfile: program,
    bundle: true,
    platform: 'node',
    resolveExtensions: ['.web.ts', '.ts', '.js', '.json'],
    alias: { ...alias, 'node-sqlite3-wasm': sqlite },
    external: [sqlite],
    logLevel: 'error',
  });
  return { folder, program };
}
