// The ports' contracts against the native adapters. e2e/ports.spec.ts runs them against the web's.
import { copyFileSync } from 'node:fs';
import { basename } from 'node:path';
import { exchange } from '../e2e/support/exchange';
import { fixture } from '../e2e/support/fixtures';
import { inSandbox, newSandbox, uriOf } from './native/device';
import { user } from './native/pickers';
import { startProcess } from './runtime/process';

newSandbox();
startProcess();
const { contracts } = require('@/platform/testing/contracts');

function localFile(name: string) {
  const path = inSandbox('tmp', basename(name));
  copyFileSync(fixture(name), path);
  return require('@/platform/files/diskFile').diskFile(new (require('expo-file-system').File)(uriOf(path)));
}

const outside = {
  exchange,
  fixture: async (name) => localFile(name),
  willPick: async (names) => void user.picks.push(names.map(fixture)),
  async sharedBy(share) {
    await share();
    const { name, bytes } = user.shared.pop();
    return { name, text: bytes.toString() };
  },
};

beforeAll(() => {
  const { HiddenPages } = require('@/platform/hiddenPage/HiddenPages');
  require('@testing-library/react-native/pure').render(require('react').createElement(HiddenPages));
});

for (const [title, observe, expected] of contracts)
  test(title, async () => expect(await observe(outside)).toEqual(expected));

// Chromium's side of this one needs the real model: see `npm run test:speech`.
test('whisper: 16-bit samples go in, and seconds come out', async () => {
  const recogniser = require('@/platform/whisper/whisper').whisper.open(localFile('text.mp4'));
  const { segments } = await recogniser.hear(new Int16Array(48_000).fill(9000, 16_000, 24_000), 'en');
  recogniser.close();
  expect(segments).toMatchObject([{ startSec: 1, endSec: 1.5 }]);
});
