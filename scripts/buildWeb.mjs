// Exports the web app to dist/, unless dist/ was built from these very sources or APP_DIST names another build.
import './installPackages.mjs';
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, readdirSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { prepareAssets } from './prepareAssets.mjs';
import { ROOT, expo, run } from './run.mjs';

const FILES = [
  'app.json',
  'index.ts',
  'package-lock.json',
  'public/index.html',
  'public/manifest.json',
  'scripts/buildServiceWorker.mjs',
  'tsconfig.json',
];
const FOLDERS = ['assets', 'patches', 'scripts/prepare', 'src'];
const BUILT_FROM = join(ROOT, 'dist/.sources');

function hashSources() {
  const inFolders = FOLDERS.flatMap((folder) =>
    readdirSync(join(ROOT, folder), { recursive: true, encoding: 'utf8' }).map((name) => join(folder, name)),
  );
  const hash = createHash('sha256');
  for (const name of [...FILES, ...inFolders].sort()) {
    const path = join(ROOT, name);
    if (statSync(path).isFile() && !/\.test\.tsx?$|^assets.generated/.test(name))
      hash.update(name).update(readFileSync(path));
  }
  return hash.digest('hex');
}

const sources = hashSources();
const current = existsSync(BUILT_FROM) && readFileSync(BUILT_FROM, 'utf8') === sources;

if (!current && !process.env.APP_DIST) {
  console.log('Building the app. The first time takes a few minutes.');
  rmSync(BUILT_FROM, { force: true });
  await prepareAssets();
  expo(['export', '--platform', 'web', '--output-dir', 'dist']);
  run(process.execPath, ['scripts/buildServiceWorker.mjs', 'dist']);
  writeFileSync(BUILT_FROM, sources);
}
