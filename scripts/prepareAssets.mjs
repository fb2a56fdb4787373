// Runs each script in prepare/, which copy or bundle into public/generated (web) and assets/generated (all platforms).
import { mkdirSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from './run.mjs';

export async function prepareAssets() {
  for (const folder of ['public/generated', 'assets/generated']) mkdirSync(join(ROOT, folder), { recursive: true });
  for (const name of readdirSync(join(ROOT, 'scripts/prepare'))) await import(`./prepare/${name}`);
}
