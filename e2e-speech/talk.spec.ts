import { resolve } from 'node:path';
import { button, expect, goToFrame, importClip, test } from '../e2e/support/app';
import { saveExport } from '../e2e/support/exports';
import { speak } from '../e2e/support/media/spokenClip.mjs';
import { chooseModelFile } from '../e2e/support/speech';
import config from '../playwright.config';
import { smallModel } from './support/model.mjs';
import { LINES } from './support/script';
import { wordErrorRate } from './support/words';

const VOICE = resolve('.cache/speech/voice.wav');
const args = ['--use-fake-device-for-media-stream', `--use-file-for-fake-audio-capture=${VOICE}%noloop`];

test.use({ permissions: ['microphone'], launchOptions: { ...config.use!.launchOptions, args } });

test('each remark into the microphone lands on the frame where it began', async ({ page }) => {
  const model = await smallModel();
  speak(
    VOICE,
    [
      [0.7, LINES[0]],
      [7, LINES[1]],
      [13, LINES[3]],
    ],
    { seconds: 17 },
  );
  const recorded = (seconds: number) =>
    expect
      .poll(async () => Number((await page.getByText(/^Recording 0:/).textContent())!.slice(-2)), { intervals: [100] })
      .toBeGreaterThanOrEqual(seconds);

  await importClip(page, 'spoken.mp4');
  await button(page, 'Talk to notes').click();
  await chooseModelFile(page, model);
  await button(page, 'Done').click();
  await goToFrame(page, 12);
  await button(page, 'Talk to notes').click();
  // Each move is made in the middle of a remark, which must stay where it began.
  await recorded(1);
  await goToFrame(page, 100);
  await recorded(8);
  await goToFrame(page, 200);
  await recorded(14);
  await button(page, 'Next frame').click();
  await recorded(16);
  await button(page, 'Stop recording').click();

  await expect(button(page, 'Cancel writing notes')).toBeVisible();
  await expect(button(page, 'Cancel writing notes')).toBeHidden({ timeout: 0 });
  const { notes } = JSON.parse((await saveExport(page, 'Notes JSON')).bytes.toString());
  console.log(notes.map(({ frame, text }) => `${frame} ${text}`).join('\n'));
  expect(notes).toMatchObject([12, 100, 200].map((frame) => ({ frame, source: 'voice' })));
  const rates = [0, 1, 3].map((line, i) => wordErrorRate(LINES[line], notes[i].text));
  expect(Math.max(...rates)).toBeLessThan(0.5);
  expect((rates[0] + rates[1] + rates[2]) / 3).toBeLessThan(0.25);
});
