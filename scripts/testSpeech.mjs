// Takes synthetic speech through the web build with real Whisper weights, which it fetches once into .cache/speech.
import './buildWeb.mjs';
import './installBrowser.mjs';
import { smallModel } from '../e2e-speech/support/model.mjs';
import { needProgram } from './debian.mjs';
import { run } from './run.mjs';

needProgram('espeak-ng');
needProgram('ffmpeg', '-version');

await smallModel();
run(process.execPath, [
  'node_modules/@playwright/test/cli.js',
  'test',
  '--config',
  'e2e-speech',
  ...process.argv.slice(2),
]);
