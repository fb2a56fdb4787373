import type { Page } from '@playwright/test';
import { button, expect, goToFrame, importClip, test } from './support/app';

/** In the fixtures' sources, a beep of this many seconds starts on every whole second. */
const BEEP = 0.05;

/** Each clip's rate, and the first beep after its first frame, in seconds. trimmed.mp4 starts 0.75 s into its source. */
const CLIPS = [
  { name: 'h264-23976.mp4', fps: 24000 / 1001, beep: 1 },
  { name: 'trimmed.mp4', fps: 24, beep: 0.25 },
  { name: 'fragmented.mp4', fps: 24, beep: 1 },
  { name: 'millisecond-times.mkv', fps: 24000 / 1001, beep: 1 },
  { name: 'vp9.webm', fps: 30000 / 1001, beep: 1 },
  { name: 'prores-422.mov', fps: 24000 / 1001, beep: 1 },
];

interface Voice {
  seconds: number;
  /** Where each beep starts in the buffer, in seconds. */
  onsets: number[];
  /** When each beep leaves the output, on the context's clock. */
  beepTimes: number[];
  stoppedAt: number;
}

interface Log {
  voices: Voice[];
  /** Each frame that the readout named, with the context time of the sound that was being heard. */
  frames: { frame: number; time: number }[];
  now(): number;
}

declare const log: Log;

/** Watches what is scheduled on the real AudioContext, and changes none of it. */
function listen() {
  let context: AudioContext | undefined;
  const record: Log = { voices: [], frames: [], now: () => context?.currentTime ?? 0 };
  Object.assign(window, { log: record });
  const voices = new WeakMap<AudioScheduledSourceNode, Voice>();
  const { start, stop } = AudioBufferSourceNode.prototype;

  AudioBufferSourceNode.prototype.start = function (when = 0, offset = 0) {
    start.call(this, when, offset);
    context = this.context as AudioContext;
    const { sampleRate, duration } = this.buffer!;
    const onsets: number[] = [];
    this.buffer!.getChannelData(0).forEach((level, i) => {
      if (Math.abs(level) > 0.2 && i / sampleRate > (onsets.at(-1) ?? -1) + 0.5) onsets.push(i / sampleRate);
    });
    const beepTimes = onsets.filter((at) => at >= offset).map((at) => when + (at - offset) / this.playbackRate.value);
    const voice = { seconds: duration, onsets, beepTimes, stoppedAt: Infinity };
    voices.set(this, voice);
    record.voices.push(voice);
  };
  AudioBufferSourceNode.prototype.stop = function () {
    stop.call(this);
    voices.get(this)!.stoppedAt = record.now();
  };

  new MutationObserver(() => {
    const frame = Number(document.querySelector('[data-testid="frame-number"]')?.textContent);
    if (!context || frame === record.frames.at(-1)?.frame) return;
    record.frames.push({ frame, time: context.currentTime - context.baseLatency - context.outputLatency });
  }).observe(document, { subtree: true, childList: true, characterData: true });
}

const voices = (page: Page) => page.evaluate(() => log.voices);

/** The frame that was shown as each beep so far was heard. */
const framesAtBeeps = (page: Page) =>
  page.evaluate(() =>
    log.voices
      .flatMap(({ beepTimes, stoppedAt }) => beepTimes.filter((time) => time < Math.min(stoppedAt, log.now() - 0.3)))
      .map((heard) => log.frames.findLast(({ time }) => time <= heard)?.frame ?? NaN),
  );

async function stepSound(page: Page, name: string): Promise<Voice> {
  const before = (await voices(page)).length;
  await button(page, name).click();
  await expect.poll(async () => (await voices(page)).length).toBe(before + 1);
  return (await voices(page))[before];
}

/** The peaks in the library's one waveform file, at 200 a second; none until it is written. */
const storedPeaks = (page: Page) =>
  page.evaluate(async () => {
    const find = async (folder: FileSystemDirectoryHandle): Promise<number[]> => {
      for await (const entry of folder.values()) {
        if (entry.kind === 'directory') {
          const found = await find(entry);
          if (found.length > 0) return found;
        } else if (entry.name === 'waveform') {
          return [...new Uint8Array(await (await entry.getFile()).arrayBuffer()).subarray(12)];
        }
      }
      return [];
    };
    return find(await navigator.storage.getDirectory()).catch((): number[] => []);
  });

test.beforeEach(({ page }) => page.addInitScript(listen));

for (const { name, fps, beep } of CLIPS) {
  test(`${name}: a beep starts on its own frame, in the waveform and in the step sound`, async ({ page }) => {
    await importClip(page, name);
    await expect(page.getByTestId('waveform')).toBeVisible();
    await expect.poll(async () => (await storedPeaks(page)).length).toBeGreaterThan(0);
    expect((await storedPeaks(page)).findIndex((peak, i) => i > 0.1 * 200 && peak > 100)).toBe(beep * 200);

    // The frame in which the beep is 2 ms old holds its start, or is the first that is full of it.
    const frame = Math.floor((beep + 0.002) * fps);
    await goToFrame(page, frame - 1);
    const during = await stepSound(page, 'Next frame');
    expect(during.seconds).toBeCloseTo(1 / fps, 2);
    expect(Math.abs(during.onsets[0] - Math.max(0, beep - frame / fps))).toBeLessThan(0.002);
    await goToFrame(page, frame - 1);
    expect((await stepSound(page, 'Previous frame')).onsets).toEqual([]);
  });
}

for (const { title, keys, from, speed } of [
  { title: 'forward', keys: ['l'], from: 10, speed: 1 },
  { title: 'at double speed', keys: ['l', 'l'], from: 10, speed: 2 },
  { title: 'in reverse', keys: ['j'], from: 100, speed: -1 },
]) {
  test(`playing ${title}, beeps are heard with their frames`, async ({ page }) => {
    await importClip(page, 'trimmed.mp4');
    await button(page, 'Loop').click();
    await goToFrame(page, from);
    for (const key of keys) await page.keyboard.press(key);

    // Beeps start on frames 6, 30, 54 and 78; in reverse their ends come first. A busy machine may miss some.
    const edge = 6 + (speed < 0 ? BEEP * 24 : 0);
    const inSync = (frame: number) => Math.abs(((frame + 0.5 - edge + 36) % 24) - 12) <= 2 * Math.abs(speed);
    await expect.poll(async () => (await framesAtBeeps(page)).filter(inSync).length).toBeGreaterThanOrEqual(3);
    const frames = await framesAtBeeps(page);
    expect(frames.filter(inSync).length, `beeps on frames ${frames}`).toBeGreaterThanOrEqual(frames.length / 2);

    await page.keyboard.press('k');
    await expect(button(page, 'Play')).toBeVisible();
    const sounding = () => page.evaluate(() => log.voices.at(-1)!.stoppedAt === Infinity);
    await expect.poll(sounding).toBe(false);
  });
}

test('mute silences steps and playback, until it is lifted', async ({ page }) => {
  await importClip(page, 'h264-23976.mp4');
  await button(page, 'Mute').click();
  await button(page, 'Next frame').click();
  await button(page, 'Play').click();
  await expect.poll(async () => Number(await page.getByTestId('frame-number').textContent())).toBeGreaterThan(24);
  await page.keyboard.press('k');
  expect(await voices(page)).toEqual([]);

  await button(page, 'Mute').click();
  await stepSound(page, 'Previous frame');
});

test('a clip without audio has no waveform, and makes no sound', async ({ page }) => {
  await importClip(page, 'open-gop.mp4');
  await button(page, 'Next frame').click();
  await expect(page.getByTestId('frame-number')).toHaveText('1');
  await expect(page.getByTestId('waveform')).toHaveCount(0);
  expect(await voices(page)).toEqual([]);
});

test('the picture plays on when the browser cannot decode the sound', async ({ page }) => {
  await page.addInitScript(() => {
    BaseAudioContext.prototype.decodeAudioData = () => Promise.reject(new DOMException('No decoder', 'EncodingError'));
  });
  await importClip(page, 'h264-23976.mp4');
  await button(page, 'Play').click();
  await expect.poll(async () => Number(await page.getByTestId('frame-number').textContent())).toBeGreaterThan(24);
  expect(await voices(page)).toEqual([]);
});
