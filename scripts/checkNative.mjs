// Checks what can be checked of iOS and Android without their SDKs. Arguments go to `expo export`.
import './installPackages.mjs';
import { cpSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { checkAndroidProject } from './nativeChecks/android.mjs';
import { checkBundle } from './nativeChecks/bundle.mjs';
import { checkIosProject } from './nativeChecks/ios.mjs';
import { linkedPackages } from './nativeChecks/linkedPackages.mjs';
import { prepareAssets } from './prepareAssets.mjs';
import { ROOT, expo } from './run.mjs';

const BUNDLES = join(ROOT, '.cache/native');

/** Prebuild rewrites package.json and adds two folders, so it works on a copy. */
function generateProjects() {
  const copy = mkdtempSync(join(tmpdir(), 'frame-review-prebuild-'));
  process.on('exit', () => rmSync(copy, { recursive: true, force: true }));
  for (const name of ['app.json', 'package.json', 'assets', 'plugins']) {
    cpSync(join(ROOT, name), join(copy, name), { recursive: true });
  }
  symlinkSync(join(ROOT, 'node_modules'), join(copy, 'node_modules'), 'junction');
  expo(['prebuild', '--no-install'], copy);
  return copy;
}

function exportBundles() {
  // Hermes ships no compiler for Arm Linux.
  const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  const platforms = ['--platform', 'ios', '--platform', 'android'];
  expo(['export', ...platforms, '--source-maps', '--output-dir', BUNDLES, ...bytecode, ...process.argv.slice(2)]);
}

await prepareAssets();
const linked = { ios: linkedPackages('ios'), android: linkedPackages('android') };
const projects = generateProjects();
await checkIosProject(join(projects, 'ios'));
await checkAndroidProject(join(projects, 'android'), linked.android);
exportBundles();
for (const platform of ['ios', 'android']) checkBundle(BUNDLES, platform, linked[platform]);
console.log('The iOS and Android projects and bundles pass their checks.');
