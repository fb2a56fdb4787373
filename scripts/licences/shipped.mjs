// Finds the packages whose code or files reach users. Where package.json lists a package says nothing about that.
import { buildSync } from 'esbuild';
import { execFileSync } from 'node:child_process';
import { readFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT, expo } from '../run.mjs';

const BUNDLES = join(ROOT, '.cache/licences');
/** What scripts/prepare bundles with esbuild, outside the app's own bundles. */
const SIDE_ENTRY = /(\.page|\.worker|pdfReader|page\/main)\.ts$/;
/** What it copies as it is. */
const COPIED = ['canvaskit-wasm', 'pdfjs-dist', '@fugood/node-whisper-wasm'];

function filesUnder(folder, pattern) {
  const names = readdirSync(folder, { recursive: true, encoding: 'utf8' });
  return names.filter((name) => pattern.test(name.replaceAll('\\', '/'))).map((name) => join(folder, name));
}

function inAppBundles() {
  const platforms = ['web', 'ios', 'android'].flatMap((platform) => ['--platform', platform]);
  expo(['export', ...platforms, '--no-minify', '--no-bytecode', '--source-maps', '--output-dir', BUNDLES]);
  return filesUnder(BUNDLES, /\.js\.map$/).flatMap((file) =>
    JSON.parse(readFileSync(file, 'utf8')).sections.flatMap(({ map }) => map.sources),
  );
}

function inSideBundles() {
  const entryPoints = filesUnder(join(ROOT, 'src'), SIDE_ENTRY);
  const options = { absWorkingDir: ROOT, outdir: BUNDLES, format: 'esm', logLevel: 'error' };
  return Object.keys(
    buildSync({ ...options, entryPoints, bundle: true, write: false, metafile: true }).metafile.inputs,
  );
}

/** A native module is linked whether or not any JavaScript imports it. */
function linked(platform) {
  const cli = join(ROOT, 'node_modules/expo/bin/autolinking');
  const ask = (command) =>
    JSON.parse(execFileSync(process.execPath, [cli, command, '--platform', platform, '--json'], { cwd: ROOT }));
  return [
    ...ask('resolve').modules.map(({ packageName }) => packageName),
    ...Object.keys(ask('react-native-config').dependencies),
  ];
}

/** Folders, relative to node_modules. */
export function shippedPackages() {
  const FOLDER = /node_modules\/((?:.*node_modules\/)?(?:@[^/]+\/)?[^/]+)/;
  const bundled = [...inAppBundles(), ...inSideBundles()].flatMap(
    (path) => FOLDER.exec(path.replaceAll('\\', '/'))?.[1] ?? [],
  );
  return [...new Set([...bundled, ...COPIED, ...linked('ios'), ...linked('android')])];
}
