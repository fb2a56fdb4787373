// Takes synthetic speech through the web build with real Whisper weights, which it fetches once into .cache/speech.
import './buildWeb.mjs';
import './installBrowser.mjs';
import { smallModel } from '../e2e-speech/support/model.mjs';
import { installDebianPackage } from './debian.mjs';
import { run, succeeds } from './run.mjs';

for (const [program, versionFlag] of [
  ['espeak-ng', '--version'],
  ['ffmpeg', '-version'],
]) {
  if (succeeds(program, [versionFlag], { stdio: 'ignore' }) || installDebianPackage(program)) continue;
  console.error(`The speech tests need ${program}. Install it, and run this again.`);
  process.exit(1);
}

await smallModel();
run(process.execPath, [
  'node_modules/@playwright/test/cli.js',
  'test',
  '--config',
  'e2e-speech',
  ...process.argv.slice(2),
]);
