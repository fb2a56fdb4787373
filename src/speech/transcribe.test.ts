import fc from 'fast-check';
import { OutOfMemoryError } from '@/platform/whisper/port';
import { fitWords } from './fitWords';
import { groupWords, phraseOf } from './phrases';
import { spliceWords } from './spliceWords';
import { script, soundOfScript, standInWhisper } from './testing/speaker';
import { CHUNK_TIMEOUT_MS, explainFailure, transcribe } from './transcribe';

async function run(sound, whisper, options = {}) {
  const advances = [];
  const { signal } = new AbortController();
  await transcribe({
    sound,
    whisper,
    model: null,
    fromSec: 0,
    earlier: [],
    language: 'auto',
    signal,
    onAdvance: (step) => advances.push(step),
    ...options,
  });
  return advances.flatMap(({ phrases }) => phrases);
}

const textOf = (spans) => spans.map(({ text }) => text.trim()).join(' ');
const durationOf = (said) => said.at(-1).endSec + 1;
const span = (startSec, endSec, text) => ({ startSec, endSec, text });
const fit = (segments, bursts) =>
  groupWords(
    fitWords(
      segments,
      bursts.map((times) => span(...times)),
    ),
  ).map(phraseOf);

test('no word is lost or doubled where chunks meet, with pauses or without', async () => {
  const sentence = fc.record({ words: fc.integer({ min: 2, max: 40 }), pause: fc.constantFrom(0, 0, 0, 0.4, 1, 9) });
  await fc.assert(
    fc.asyncProperty(fc.array(sentence, { minLength: 6, maxLength: 12 }), async (sentences) => {
      const said = script(sentences);
      const [sound, whisper] = [soundOfScript(said, durationOf(said)), standInWhisper(said)];
      const phrases = await run(sound, whisper);
      expect(textOf(phrases)).toBe(textOf(said));
      phrases.slice(1).forEach(({ startSec }, i) => expect(startSec).toBeGreaterThanOrEqual(phrases[i].endSec));
      expect(Math.max(...sound.reads, ...whisper.calls.map(({ seconds }) => seconds))).toBeLessThan(30);
      expect(whisper.openCount).toBe(0);
    }),
    { seed: 5, numRuns: 15 },
  );
});

test('sentences get the times at which they were said, though the segments abut', async () => {
  const said = script(Array.from({ length: 24 }, (_, i) => ({ words: 3 + (i % 5), pause: [0.4, 1, 2.5][i % 3] })));
  const whisper = standInWhisper(said);
  const phrases = await run(soundOfScript(said, durationOf(said)), whisper);
  expect(phrases).toHaveLength(24);
  for (const { text, startSec, endSec } of phrases) {
    const words = text.split(' ').map((word) => said.find((other) => other.text === ` ${word}`));
    expect(startSec).toBeCloseTo(words[0].startSec, 1);
    expect(endSec).toBeCloseTo(words.at(-1).endSec, 1);
  }
  expect(whisper.calls.map(({ language }) => language).slice(0, 3)).toEqual(['auto', 'de', 'de']);
});

test.each([
  ['a silent slate', 0],
  ['a quieter room', 12],
])('pauses are found under a room’s hiss that follows %s', async (_, levelBefore) => {
  const said = script(Array(4).fill({ words: 5, pause: 2 }), 6);
  const voice = soundOfScript(said, durationOf(said));
  let seed = 1;
  const hiss = (i) => ((seed = (seed * 16_807) % 2_147_483_647) / 2 ** 30 - 1) * (i < 5 * 16_000 ? levelBefore : 300);
  const read = async (...stretch) => (await voice.read(...stretch)).map((level, i) => level || hiss(i));
  const phrases = await run({ ...voice, read }, standInWhisper(said));
  expect(phrases).toEqual(
    [6, 10, 14, 18].map((sec) => span(expect.closeTo(sec, 1), expect.closeTo(sec + 2, 1), expect.any(String))),
  );
});

test.each([
  [14, 0.5],
  [14, 0],
  [9, 0],
  [200, 0],
])('a cancelled run goes on where it stopped, in sentences of %d words %d s apart', async (words, pause) => {
  const said = script(Array(Math.ceil(120 / words)).fill({ words, pause }));
  const [sound, whisper, job] = [soundOfScript(said, durationOf(said)), standInWhisper(said), new AbortController()];
  let first;
  const onAdvance = (advance) => {
    first = advance;
    job.abort();
  };
  await expect(run(sound, whisper, { signal: job.signal, onAdvance })).rejects.toMatchObject({ name: 'AbortError' });
  const rest = await run(sound, whisper, { fromSec: first.resumeSec, earlier: first.phrases });
  expect(textOf([...first.phrases, ...rest])).toBe(textOf(said));
  expect(rest[0].startSec).toBeGreaterThanOrEqual(first.phrases.at(-1).endSec);
});

test.each([
  ['silence', () => 0],
  ['a hiss', (i) => ((Math.imul(i, i) * 7919) % 1999) / 2],
  ['a steady tone', (i) => 9000 * Math.sin(i * 0.39)],
  ['a beep each second', (i) => (i % 16000 < 4000 ? 9000 * Math.sin(i * 0.39) : 0)],
])('%s never reaches the model', async (_, level) => {
  const whisper = standInWhisper([]);
  const read = async (_start, seconds) => Int16Array.from({ length: seconds * 16000 }, (_, i) => level(i));
  expect(await run({ durationSec: 40, read }, whisper)).toEqual([]);
  expect(whisper.calls).toEqual([]);
});

test('what Whisper makes up for a silence, and its descriptions of sounds, are dropped', () => {
  const segments = [span(0, 2, ' [MUSIC] Go left. (laughs)'), span(4, 8, ' Thanks for watching!'), span(9, 11, ' ♪ ♪')];
  expect(
    fit(segments, [
      [0.5, 1.3],
      [9, 11],
    ]),
  ).toEqual([span(0.5, 1.3, 'Go left.')]);
});

test('a cough gets no words, and a silence inside a sentence splits it', () => {
  const segments = [span(0, 9, ' The shadow under the ball should be a good deal softer.')];
  expect(
    fit(segments, [
      [0.2, 1.9],
      [3.5, 3.7],
      [6, 8],
    ]),
  ).toEqual([span(0.2, 1.9, 'The shadow under the ball'), span(6, 8, 'should be a good deal softer.')]);
});

test('over unbroken music, the segments keep their own times', () => {
  const segments = [span(3, 5, ' Who goes there?'), span(14, 16, ' Only a friend.')];
  expect(fit(segments, [[0, 28]])).toEqual([span(3, 5, 'Who goes there?'), span(14, 16, 'Only a friend.')]);
});

test('Japanese is split at its stops, and gains no spaces', () => {
  expect(
    fit(
      [span(0, 6, '影をもっと柔らかく。カメラは左へ。')],
      [
        [0, 2],
        [4, 5.5],
      ],
    ),
  ).toEqual([span(0, 2, '影をもっと柔らかく。'), span(4, 5.5, 'カメラは左へ。')]);
});

test('readings that do not agree are joined at the middle, and one that heard nothing takes nothing away', () => {
  const words = (text, from) => text.split(' ').map((word, i) => span(from + i, from + i + 1, ` ${word}`));
  expect(textOf(spliceWords(words('a b c d e', 9), words('B2 C2 D2 E2 f', 10), 10, 14))).toBe('a b c D2 E2 f');
  expect(textOf(spliceWords(words('a b c d e', 9), [], 10, 14))).toBe('a b c d e');
});

test('an engine that never answers times out, and is closed', async () => {
  jest.useFakeTimers();
  const said = script([{ words: 3, pause: 0 }]);
  const close = jest.fn();
  const failed = expect(
    run(soundOfScript(said, 3), { open: () => ({ hear: () => new Promise(() => {}), close }) }),
  ).rejects.toThrow('took too long');
  await jest.advanceTimersByTimeAsync(CHUNK_TIMEOUT_MS + 1000);
  await failed;
  expect(close).toHaveBeenCalledTimes(1);
  jest.useRealTimers();
});

test('running out of memory suggests the smaller model, unless that is the one in use', () => {
  expect(explainFailure(new OutOfMemoryError(), false)).toContain('smaller model');
  expect(explainFailure(new OutOfMemoryError(), true)).toContain('Close other apps');
});
