// Runs phone/: the app under jest-expo's iOS and Android presets. Arguments go to jest.
import { installDebianPackage } from './debian.mjs';
import { prepareAssets } from './prepareAssets.mjs';
import { run, succeeds } from './run.mjs';

/** Debian's packages, each with a command that shows it to be there. */
const NEEDS = { ffmpeg: ['ffmpeg', '-version'], 'poppler-utils': ['pdftotext', '-v'] };

for (const [name, [command, flag]] of Object.entries(NEEDS)) {
  if (succeeds(command, [flag], { stdio: 'ignore' }) || installDebianPackage(name)) continue;
  console.error(`The phone tests need what Debian calls ${name}. Install it, then run them again.`);
  process.exit(1);
}

run(process.execPath, ['scripts/installBrowser.mjs']);
await prepareAssets();
run(process.execPath, ['node_modules/jest/bin/jest.js', '--config', 'phone/jest.config.js', ...process.argv.slice(2)]);
