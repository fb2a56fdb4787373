// The self-test through the phone's adapters. Android's previews come from the real video page.
import { setTimeout } from 'node:timers/promises';
import { device } from './native/device';
import { decoder } from './native/video';
import { install, press, textsOf, withId } from './support/app';

// The stand-ins decode and encode each of the 290 pictures on the processor.
jest.setTimeout(400_000);

async function run() {
  await press('Run self-test');
  do await setTimeout(100);
  while (withId('self-test-verdict').length === 0 && device.complaints.length === 0);
  return [...textsOf('self-test-verdict'), ...textsOf('self-test-details')].join('\n');
}

test('the self-test passes', async () => {
  await install();
  await press('Settings');
  const result = await run();
  expect(result).toContain('Passed: all 290 pictures');
  expect(result.match(/Previews by WebCodecs$/gm) ?? []).toHaveLength(device.os === 'android' ? 5 : 0);
});

test('it fails when the system’s decoder is one frame off', async () => {
  decoder.shift = 1;
  const result = await run();
  expect(result).toContain('Failed: 5 of 5 clips');
  expect(result).toContain(device.os === 'android' ? 'Index 0 shows 7, not 6' : 'gave a different frame');
});
