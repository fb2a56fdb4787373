// Checks what can be checked of iOS and Android without their SDKs. Arguments go to `expo export`.
import './installPackages.mjs';
import assert from 'node:assert/strict';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { prepareAssets } from './prepareAssets.mjs';
import { ROOT, expo } from './run.mjs';

/** Prebuild rewrites package.json and adds two folders, so it works on a copy. */
function checkNativeProjects() {
  const copy = mkdtempSync(join(tmpdir(), 'frame-review-prebuild-'));
  process.on('exit', () => rmSync(copy, { recursive: true, force: true }));
  for (const name of ['app.json', 'package.json', 'assets']) {
    cpSync(join(ROOT, name), join(copy, name), { recursive: true });
  }
  symlinkSync(join(ROOT, 'node_modules'), join(copy, 'node_modules'), 'junction');
  expo(['prebuild', '--no-install'], copy);

  const manifest = readFileSync(join(copy, 'android/app/src/main/AndroidManifest.xml'), 'utf8');
  const permissions = [...manifest.matchAll(/<uses-permission android:name="([^"]+)"[^>]*>/g)]
    .filter(([element]) => !element.includes('tools:node="remove"'))
    .map(([, name]) => name);
  assert.deepEqual(permissions, ['android.permission.INTERNET']);
  assert.match(manifest, /android:allowBackup="false"/);
  assert.doesNotMatch(manifest, /foregroundServiceType/);

  const plist = readFileSync(join(copy, 'ios/FrameReview/Info.plist'), 'utf8');
  assert.deepEqual(plist.match(/NS\w+UsageDescription/g), ['NSPhotoLibraryUsageDescription']);
  assert.doesNotMatch(plist, /<string>audio<\/string>/);
}

function checkBundles() {
  // Hermes ships no compiler for Arm Linux.
  const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  const platforms = ['--platform', 'ios', '--platform', 'android'];
  expo(['export', ...platforms, '--output-dir', '.cache/native', ...bytecode, ...process.argv.slice(2)]);
}

await prepareAssets();
checkNativeProjects();
checkBundles();
console.log('iOS and Android bundle, and their projects ask only for the expected permissions.');
