// Usage: npm run ios|android [-- ARGUMENTS of `expo run`]. Generates that platform's project, then builds and installs it.
import './installPackages.mjs';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { prepareAssets } from './prepareAssets.mjs';
import { ROOT, expo } from './run.mjs';

const [platform, ...args] = process.argv.slice(2);
const manifestPath = join(ROOT, 'package.json');
const manifest = readFileSync(manifestPath);

await prepareAssets();
// Prebuild would add its template's versions of Expo and React Native to `dependencies`, which are the launcher's alone.
expo(['prebuild', '--platform', platform, '--no-install']);
writeFileSync(manifestPath, manifest);
expo([`run:${platform}`, ...args]);
