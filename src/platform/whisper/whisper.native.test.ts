import { moveAppTo } from '../host/testing/phoneOs';
import { initWhisper } from 'whisper.rn/index';
import { OutOfMemoryError } from './port';
import { whisper } from './whisper.native';

jest.mock('whisper.rn/index', () => ({ initWhisper: jest.fn() }));

const model = { location: 'file:///data/My%20App/small.bin' };
const settle = () => new Promise((resolve) => setTimeout(resolve));

test('hands over just the 16-bit samples, and reads times as hundredths of a second', async () => {
  const result = { language: 'fr', segments: [{ t0: 150, t1: 425, text: ' Oui.' }] };
  const transcribeData = jest.fn(() => ({ promise: Promise.resolve(result) }));
  initWhisper.mockResolvedValue({ transcribeData });
  const heard = await whisper.open(model).hear(Int16Array.of(1, 2, 3, 4).subarray(1, 3), 'auto');
  expect(heard).toEqual({ language: 'fr', segments: [{ startSec: 1.5, endSec: 4.25, text: ' Oui.' }] });
  expect([...new Int16Array(transcribeData.mock.calls[0][0])]).toEqual([2, 3]);
  expect(initWhisper.mock.lastCall[0].filePath).toBe('file:///data/My App/small.bin');
});

test('closing stops the run, and frees the model only once that has ended', async () => {
  let end;
  const [stop, release] = [jest.fn(), jest.fn()];
  initWhisper.mockResolvedValue({
    release,
    transcribeData: () => ({ stop, promise: new Promise((resolve) => (end = resolve)) }),
  });
  const recogniser = whisper.open(model);
  void recogniser.hear(new Int16Array(2), 'en');
  await settle();
  recogniser.close();
  await settle();
  expect([stop.mock.calls.length, release.mock.calls.length]).toEqual([1, 0]);
  end({ segments: [], isAborted: true });
  await settle();
  expect(release).toHaveBeenCalledTimes(1);
});

test('a run that fails in the background is made again on a fresh model, once the app is back', async () => {
  const release = jest.fn();
  const contextFor = (run) => ({ release, transcribeData: () => ({ promise: run() }) });
  initWhisper
    .mockResolvedValueOnce(contextFor(async () => (moveAppTo('background'), Promise.reject(new Error('Code: -6')))))
    .mockResolvedValueOnce(contextFor(async () => ({ language: 'en', segments: [] })));
  const hearing = whisper.open(model).hear(new Int16Array(2), 'en');
  await settle();
  expect(release).not.toHaveBeenCalled();
  moveAppTo('active');
  expect([await hearing, release.mock.calls.length]).toEqual([{ language: 'en', segments: [] }, 1]);
});

test('a model that does not load counts as out of memory', async () => {
  initWhisper.mockRejectedValue(new Error('Failed to load the model'));
  await expect(whisper.open(model).hear(new Int16Array(2), 'en')).rejects.toBeInstanceOf(OutOfMemoryError);
});
