import { readFileSync } from 'node:fs';
import { openClipSound } from './openClipSound';
import { fakeAudio, fakeFiles, localFile, pcmMovie } from './testing/fakes';

const SECONDS = 40;
const TICK = 0.0166;
const fixture = (name) => localFile(new Uint8Array(readFileSync(`${__dirname}/../../../e2e/fixtures/${name}`)));
const turn = () => new Promise((resolve) => setTimeout(resolve));
const until = async (done) => {
  while (!done()) await turn();
};

/** Its level is its time ÷ 100, so any sample tells where it came from. */
let ramp;
let opened;
let warn;

beforeAll(async () => {
  ramp = await pcmMovie(SECONDS, (seconds) => seconds / 100);
});
beforeEach(() => {
  opened = [];
  warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
});
afterEach(async () => {
  await Promise.all(opened.map((sound) => sound?.close()));
  warn.mockRestore();
});

async function open({ audio = fakeAudio(), files = fakeFiles(), ...rest } = {}) {
  const defaults = { file: ramp, originSeconds: 0, durationSeconds: SECONDS, waveformPath: 'waveform' };
  const sound = await openClipSound({ ...defaults, audio, files, ...rest });
  opened.push(sound);
  return { sound, audio, files };
}

/** Shows `count` display frames, and returns how far the sound was from the picture at each, in real seconds. */
async function play({ sound, audio }, from, speed, count, clockRate = 1) {
  const errors = [];
  for (let tick = 0; tick < count; tick++) {
    const seconds = from + tick * TICK * speed;
    sound.follow(seconds, speed);
    await turn();
    const heard = audio.heard();
    errors.push(heard.length === 1 ? Math.abs((heard[0] * 100 - seconds) / speed) : Infinity);
    audio.time += TICK * clockRate;
  }
  return errors;
}
const worstOnceStarted = (errors) => Math.max(...errors.slice(30));

describe('playback', () => {
  test.each([0.25, 0.5, 1, 2, 4, -0.25, -1, -4])('at %d× is heard with its picture, despite latency', async (speed) => {
    const clip = await open({ audio: fakeAudio(0.15) });
    expect(worstOnceStarted(await play(clip, 20 - speed, speed, 100))).toBeLessThan(0.001);
  });

  test('follows a loop’s jump and a turn', async () => {
    const clip = await open();
    await play(clip, 10, 1, 20);
    expect(worstOnceStarted(await play(clip, 3, 1, 40))).toBeLessThan(0.001);
    expect(worstOnceStarted(await play(clip, 3 + 40 * TICK, -1, 40))).toBeLessThan(0.001);
  });

  test('does not drift away on a device whose clock runs fast', async () => {
    const errors = await play(await open(), 0, 1, 400, 1.02);
    expect(Math.max(...errors.filter(Number.isFinite))).toBeLessThan(0.03);
    expect(errors.filter(Number.isFinite).length).toBeGreaterThan(350);
  });

  test('is not restarted by a clock that moves in steps', async () => {
    const { sound, audio } = await open();
    for (let tick = 0; tick < 50; tick++) {
      audio.time = 100 + Math.floor((tick * TICK) / 0.02) * 0.02;
      sound.follow(tick * TICK, 1);
      await turn();
    }
    expect(audio.voices.map(({ stoppedAt }) => stoppedAt)).toEqual([Infinity]);
  });

  test('stays silent when stopped before the sound has been decoded', async () => {
    const { sound, audio } = await open();
    sound.follow(4.1, 1);
    sound.stop();
    sound.blip(4.5, 0.04);
    await until(() => audio.voices.length > 0);
    expect(audio.voices.map(({ levels }) => levels.length)).toEqual([1920]);
  });

  test('stops by itself when the picture does', async () => {
    const clip = await open();
    await play(clip, 0, 1, 30);
    expect(clip.audio.heard()).toHaveLength(1);
    await until(() => clip.audio.heard().length === 0);
  });
});

describe('blips', () => {
  const blip = async ({ sound, audio }, seconds) => {
    const before = audio.voices.length;
    sound.blip(seconds, 0.04);
    await until(() => audio.voices.length > before);
    return audio.voices.at(-1).levels;
  };

  test('hold the frame’s own sound, counted from the first picture, also across two blocks', async () => {
    const levels = await blip(await open({ originSeconds: 0.5 }), 1.98);
    expect(levels[480] * 100).toBeCloseTo(2.49, 4);
    expect(levels[1440] * 100).toBeCloseTo(2.51, 4);
  });

  test('skip to the newest during a scrub, and cut off the one before', async () => {
    const clip = await open();
    await blip(clip, 1);
    for (let seconds = 4; seconds < 30; seconds += 2) clip.sound.blip(seconds, 0.04);
    expect((await blip(clip, 31))[960] * 100).toBeCloseTo(31.02, 4);
    expect(clip.audio.voices.map(({ stoppedAt }) => stoppedAt)).toEqual([100, Infinity]);
    expect(clip.audio.decode).toHaveBeenCalledTimes(3);
  });

  test('keep only recent sound in memory', async () => {
    const clip = await open();
    for (let seconds = 1; seconds < SECONDS; seconds += 2) await blip(clip, seconds);
    clip.audio.decode.mockClear();
    await blip(clip, SECONDS - 1);
    expect(clip.audio.decode).toHaveBeenCalledTimes(0);
    await blip(clip, 1);
    expect(clip.audio.decode).toHaveBeenCalledTimes(1);
  });

  test.each(['pcm-s16', 'pcm-s16be', 'pcm-s24be', 'pcm-s32be', 'pcm-f32be', 'pcm-u8', 'pcm-s8'])(
    'keep the level of %s',
    async (codec) => {
      const clip = await open({ file: await pcmMovie(1, () => -0.3, codec), durationSeconds: 1 });
      expect(Math.abs((await blip(clip, 0.5))[960] + 0.3)).toBeLessThan(0.01);
    },
  );
});

describe('the waveform', () => {
  const complete = async ({ sound }) => {
    sound.prepareWaveform();
    await until(() => sound.waveform.getState().filled === SECONDS * 200);
    await sound.close();
    return sound.waveform.getState().peaks;
  };

  test('is taken once, and then read from its file', async () => {
    const first = await open();
    expect(first.audio.decode).not.toHaveBeenCalled();
    const peaks = await complete(first);
    expect([peaks[0], peaks[20 * 200], peaks.at(-1)]).toEqual([0, 51, 102]);
    const second = await open({ files: first.files });
    expect(await complete(second)).toEqual(peaks);
    expect(second.audio.decode).not.toHaveBeenCalled();
  });

  test('resumes where a closed clip left off', async () => {
    const first = await open();
    first.sound.waveform.subscribe(({ filled }) => filled > 0 && void first.sound.close());
    first.sound.prepareWaveform();
    await until(() => first.files.stored.size > 0);
    const second = await open({ files: first.files });
    expect(await complete(second)).toEqual(await complete(await open()));
    expect(second.audio.decode).toHaveBeenCalledTimes(3);
  });

  test.each([
    ['another version', (bytes) => bytes.map((byte, at) => (at === 4 ? 2 : at < 12 ? byte : 255))],
    ['a stump', (bytes) => bytes.slice(0, 5)],
  ])('is taken again when its file is %s', async (_, spoil) => {
    const first = await open();
    const peaks = await complete(first);
    first.files.stored.set('waveform', spoil(first.files.stored.get('waveform')));
    expect(await complete(await open({ files: first.files }))).toEqual(peaks);
  });

  test('goes on past a damaged stretch', async () => {
    const clip = await open();
    clip.audio.decode.mockRejectedValueOnce(new Error('Damaged'));
    const peaks = await complete(clip);
    expect([peaks[9 * 200], peaks[20 * 200]]).toEqual([0, 51]);
  });
});

describe('faults never reach the picture', () => {
  test.each(['one-frame.mp4', 'text.mp4', 'empty.mp4'])('%s has no sound', async (name) => {
    expect((await open({ file: fixture(name) })).sound).toBeNull();
  });

  test('a track without a decoder is silent, and stores no waveform', async () => {
    const clip = await open({ file: fixture('h264-2997.mp4'), durationSeconds: 63 });
    clip.sound.prepareWaveform();
    await play(clip, 0, 1, 3);
    await until(() => clip.audio.decode.mock.calls.length >= 4);
    await clip.sound.close();
    expect([clip.audio.voices.length, clip.files.stored.size]).toEqual([0, 0]);
    expect(clip.sound.failed.getState()).toBe(true);
  });

  test('a device that cannot start is tried once', async () => {
    const { sound, audio } = await open();
    audio.output.wake = jest.fn(() => {
      throw new Error('No device');
    });
    sound.follow(0, 1);
    sound.blip(0, 0.04);
    expect(audio.output.wake).toHaveBeenCalledTimes(1);
    expect(sound.failed.getState()).toBe(true);
  });
});
