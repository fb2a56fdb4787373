import type { Page } from '@playwright/test';
import { createHash } from 'node:crypto';
import { copyFileSync } from 'node:fs';
import { OFFERED } from '../src/speech/models/catalogue';
import { tinyModel } from '../src/speech/testing/tinyModel';
import {
  button,
  expect,
  field,
  fixture,
  goToFrame,
  importClip,
  readPng,
  stampOnStage,
  stampsIn,
  test,
} from './support/app';
import { download, saveExport } from './support/exports';
import { readPdf } from './support/reportReaders';
import { filesIn, pickFiles } from './support/sources';
import { captionAction, captionRows, chooseModelFile, cuesIn, openCaptions, standIn } from './support/speech';

/** A microphone that is silent until `say` is called, which returns once a phrase and a pause have been recorded. */
async function fakeMicrophone(page: Page) {
  await page.addInitScript(() => {
    navigator.mediaDevices.getUserMedia = async () => {
      if (localStorage.deny) throw new DOMException('', 'NotAllowedError');
      const context = new AudioContext();
      const [tone, gain] = [new OscillatorNode(context), new GainNode(context, { gain: 0 })];
      const out = tone.connect(gain).connect(context.createMediaStreamDestination()) as MediaStreamAudioDestinationNode;
      tone.start();
      addEventListener('say', () =>
        gain.gain.setValueCurveAtTime([0, 0.5, 0.05, 0.5, 0.05, 0.5, 0], context.currentTime, 0.8),
      );
      return out.stream;
    };
  });
  const recorded = async () => Number(/0:(\d\d)/.exec((await page.getByText(/^Recording 0:/).textContent())!)![1]);
  return async function say() {
    const before = await recorded();
    await page.evaluate(() => dispatchEvent(new Event('say')));
    await expect.poll(recorded, { intervals: [100] }).toBeGreaterThanOrEqual(before + 3);
  };
}

const alert = (page: Page, text: string) => page.getByRole('alert').filter({ hasText: text });

test('a clip is captioned, and its captions are used, cut and exported', async ({ page, context }) => {
  const engine = await standIn(page);
  const { answer } = engine;
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await importClip(page, 'spoken.mp4');
  await openCaptions(page, tinyModel());

  await test.step('cancel, failure, success', async () => {
    engine.answer = null;
    await button(page, 'Transcribe').click();
    await expect(page.getByRole('progressbar', { name: 'Transcribing' })).toBeVisible();
    await button(page, 'Cancel transcription').click();
    engine.answer = { error: { message: 'Aborted(OOM)' } };
    await button(page, 'Transcribe').click();
    await expect(alert(page, 'Transcription failed')).toContainText('smaller model');
    engine.answer = answer;
    await button(page, 'Try again').click();
    await expect(captionRows(page)).toHaveCount(4);
  });

  await test.step('search, jump, edit, make a note', async () => {
    await button(page, 'Find in captions').click();
    await field(page, 'Search captions').fill('SKY');
    await captionRows(page).getByText('I like the color of the sky.').click();
    await expect(captionRows(page)).toHaveCount(1);
    await expect.poll(() => stampOnStage(page)).toBe(180);
    await expect(page.getByTestId('caption-overlay')).toHaveText('I like the color of the sky.');
    await button(page, 'Edit caption at 00:00:07:12').click();
    await field(page, 'Caption').fill('I like the <deep> sky.');
    await button(page, 'Make a note').click();
    await button(page, 'Back to notes').click();
    await expect(page.getByTestId('note-row')).toContainText([/180.*I like the <deep> sky\./]);
    await goToFrame(page, 150);
    await expect(page.getByTestId('caption-overlay')).toBeHidden();
  });

  await test.step('subtitles, after a restart', async () => {
    await page.goto('/');
    await page.getByTestId('project-card').click();
    await button(page, 'Captions').click();
    await button(page, 'Caption actions').click();
    const cues = cuesIn((await download(page, 'Export SRT')).bytes);
    expect(cues.map(({ startSec }) => Number(startSec.toFixed(1)))).toEqual([0.5, 2.6, 7.5, 10.5]);
    await button(page, 'Caption actions').click();
    expect(cuesIn((await download(page, 'Export WebVTT')).bytes)[2].text).toBe('I like the &lt;deep&gt; sky.');
  });

  await test.step('silences', async () => {
    await button(page, 'Silences').click();
    await expect(page.getByTestId('silence-row')).toHaveCount(2);
    await expect(page.getByTestId('silence-marks')).toBeVisible();
    const [first, last] = (await page.getByTestId('silence-row').first().getAttribute('aria-label'))!
      .match(/\d+/g)!
      .map(Number);
    // Nothing is said from 4.52 s to 7.5 s, and a cut leaves 0.08 s at each side.
    expect([first, last]).toEqual([111, 177]);
    const edl = (await download(page, 'Export cut EDL')).bytes.toString();
    const timecode = (index: number) => `00:00:0${Math.floor(index / 24)}:${String(index % 24).padStart(2, '0')}`;
    expect(edl.match(/^\d{3} /gm)).toHaveLength(3);
    expect(edl).toMatch(new RegExp(`^002 .* ${timecode(last + 1)} \\S+ ${timecode(first)} `, 'm'));

    await button(page, 'Skip silences').click();
    for (const [from, until, key] of [
      [first - 6, last + 4, 'l'],
      [last + 6, first - 4, 'j'],
    ] as const) {
      await goToFrame(page, from);
      const painted = page.getByTestId('frame-number').evaluate(
        (readout, [from, until]) =>
          new Promise<number[]>((resolve) => {
            const numbers = new Set<number>();
            requestAnimationFrame(function look() {
              const number = Number(readout.textContent);
              numbers.add(number);
              if ((number - until) * (until - from) > 0) resolve([...numbers]);
              else requestAnimationFrame(look);
            });
          }),
        [from, until],
      );
      await page.keyboard.press(key);
      const nearCut = (await painted).filter((number) => number >= first - 1 && number <= last + 1);
      expect(nearCut).toEqual(from < until ? [first - 1, last + 1] : [last + 1, first - 1]);
      await page.keyboard.press('k');
    }
  });

  await test.step('summary card and still-cut PDF', async () => {
    await button(page, 'Summary card').click();
    const card = readPng((await download(page, 'Share image')).bytes);
    await button(page, 'Copy text').click();
    const quotes = [...(await page.evaluate(() => navigator.clipboard.readText())).matchAll(/Frame (\d+) +“(.*)”/g)];
    expect(quotes).toHaveLength(3);
    expect(stampsIn(card)).toEqual(quotes.map(([, frame]) => Number(frame)));
    await button(page, 'Close').click();
    await button(page, 'Transcript').click();
    for (const [, , text] of quotes) await expect(captionRows(page).getByText(text)).toBeVisible();

    await captionAction(page, 'Still-cut PDF');
    const pdf = await readPdf(page, (await download(page, 'Save')).bytes);
    expect(pdf.text).toMatch(/00:00:07:12 · Frame 180\s+I like the <deep> sky\./);
    const frames = [...pdf.text.matchAll(/· Frame (\d+)/g)].map(([, frame]) => Number(frame));
    expect([frames.length, new Set(pdf.pictures.flatMap(stampsIn))]).toEqual([4, new Set(frames)]);
  });
});

test('a sequence’s captions follow its sound’s offset, and go with the file', async ({ page }, info) => {
  await standIn(page);
  const [sound, retake] = ['line.m4a', 'retake.m4a'].map((name) => info.outputPath(name));
  for (const path of [sound, retake]) copyFileSync(fixture('spoken.mp4'), path);
  await pickFiles(page, [...filesIn('sequence-padded'), sound]);
  // Twelve pictures of a second each.
  await field(page, 'Frame rate').fill('1');
  await field(page, 'Audio offset').fill('1');
  await button(page, 'Create project').click();
  await openCaptions(page, tinyModel());
  await button(page, 'Transcribe').click();
  await expect(captionRows(page)).toHaveCount(4);
  async function starts() {
    await button(page, 'Caption actions').click();
    return cuesIn((await download(page, 'Export SRT')).bytes).map(({ startSec }) => Number(startSec.toFixed(1)));
  }
  async function changeAudio(change: () => Promise<void>) {
    for (const name of ['Versions', 'Audio']) await button(page, name).click();
    await change();
    await button(page, 'Save').click();
    await expect(button(page, 'Back to notes')).toBeHidden();
    await button(page, 'Captions').click();
  }
  const before = await starts();
  expect(before.slice(0, 2)).toEqual([1.5, 3.6]);
  const shifted = (by: number) => before.map((sec) => Number((sec + by).toFixed(1)));

  await changeAudio(() => field(page, 'Audio offset').fill('4'));
  expect(await starts()).toEqual(shifted(3).slice(0, 3));
  await page
    .getByRole('button', { name: /^Edit caption at/ })
    .first()
    .click();
  await field(page, 'Caption').fill('Reworded');
  await button(page, 'Done').click();
  await changeAudio(() => field(page, 'Audio offset').fill('0'));
  expect(await starts()).toEqual(shifted(-1));
  await expect(captionRows(page).first()).toContainText('Reworded');

  await changeAudio(async () => {
    await button(page, 'Remove audio').click();
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, 'Attach audio').click()]);
    await chooser.setFiles(retake);
    await expect(field(page, 'Audio offset')).toBeVisible();
  });
  await expect(button(page, 'Transcribe')).toBeVisible();
  await expect(captionRows(page)).toHaveCount(0);
});

test('talk becomes notes on the frames where it began, and a failed recording outlives the app', async ({ page }) => {
  const engine = await standIn(page);
  const say = await fakeMicrophone(page);
  await importClip(page, 'h264-23976-v2.mp4');
  await expect(button(page, 'Captions')).toBeHidden();
  await button(page, 'Talk to notes').click();
  await chooseModelFile(page, tinyModel());
  await button(page, 'Done').click();

  await page.evaluate(() => (localStorage.deny = 'yes'));
  await button(page, 'Talk to notes').click();
  await expect(page.getByRole('dialog', { name: 'The microphone is blocked' })).toContainText('site’s settings');
  await button(page, 'Close').click();
  await page.evaluate(() => localStorage.removeItem('deny'));

  engine.answer = { error: { message: 'The engine broke.' } };
  await goToFrame(page, 10);
  await button(page, 'Talk to notes').click();
  await say();
  // A slip of the finger beside Stop costs nothing.
  await button(page, 'Cancel recording').click();
  await button(page, 'Keep recording').click();
  await goToFrame(page, 50);
  await say();
  await button(page, 'Stop recording').click();
  await expect(alert(page, 'Transcription failed')).toContainText('The recording is kept');

  engine.answer = { result: { segments: [{ t0: 0, t1: 60_000, text: ' Far too fast. Hold this pose.' }] } };
  await page.goto('/');
  await page.getByTestId('project-card').click();
  await button(page, 'Transcribe recording').click();
  await expect(page.getByTestId('note-row')).toHaveCount(2);
  expect(JSON.parse((await saveExport(page, 'Notes JSON')).bytes.toString()).notes).toMatchObject([
    { frame: 10, text: 'Far too fast.', source: 'voice' },
    { frame: 50, text: 'Hold this pose.', source: 'voice' },
  ]);
  await page.goto('/');
  await page.getByTestId('project-card').click();
  await expect(page.getByTestId('note-row')).toHaveCount(2);
  await expect(button(page, 'Transcribe recording')).toBeHidden();
});

test('Settings installs only a whole model, and deletes it', async ({ page }) => {
  const model = tinyModel(100);
  let body = Buffer.from(model).fill(255, 5000, 5001);
  // Only the stand-in model, to the bit, gets the published file's checksum.
  await page.addInitScript(
    ([ours, published]) => {
      const digest = crypto.subtle.digest.bind(crypto.subtle);
      crypto.subtle.digest = async (...args) => {
        const sum = await digest(...args);
        return new Uint8Array(sum).toHex() === ours ? Uint8Array.fromHex(published).buffer : sum;
      };
    },
    [createHash('sha256').update(model).digest('hex'), OFFERED.better.sha256],
  );
  await page.route('https://huggingface.co/**', (route) =>
    route.fulfill({ body, headers: { 'Access-Control-Allow-Origin': '*' } }),
  );
  await page.goto('/');
  await page.getByRole('tab', { name: 'Settings' }).click();
  await button(page, 'Download better model').click();
  await expect(alert(page, 'not a whole model')).toBeVisible();
  await chooseModelFile(page, Buffer.from('Not a model at all'));
  await expect(alert(page, 'not a Whisper model')).toBeVisible();

  body = model;
  await button(page, 'Download better model').click();
  await expect(page.getByText('In use')).toBeVisible();
  await button(page, 'Spoken language: Detect').click();
  await field(page, 'Find a language').fill('jap');
  await button(page, 'Japanese').click();
  await expect(button(page, 'Spoken language: Japanese')).toBeVisible();
  await button(page, 'Delete better model').click();
  await expect(button(page, 'Download better model')).toBeVisible();
});
