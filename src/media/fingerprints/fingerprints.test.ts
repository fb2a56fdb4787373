import { PreviewStore } from '../previews/previewStore';
import { fakeClip, memoryDisk } from '../testing/fakes';
import { RECORD_BYTES, type Fingerprints } from './fingerprints';

const pass = (ms: number) => jest.advanceTimersByTimeAsync(ms);
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** The fake's frame i is a flat grey of i mod 250. */
function expectEveryFrame(prints: Fingerprints | null, frameCount: number) {
  const frames = Array.from({ length: frameCount }, (_, index) => index);
  expect(frames.map((index) => prints!.bytes[index * RECORD_BYTES])).toEqual(frames.map((index) => index % 250));
  expect(frames.filter((index) => prints!.step(index, 'middle') !== 1)).toEqual(frames.filter((i) => i % 250 === 0));
}

test('every frame gets one where previews cover only a part, and they outlast the previews', async () => {
  const disk = memoryDisk(150e6);
  const previews = new PreviewStore(disk.files);
  const first = await fakeClip({ frameCount: 2000, previews, files: disk.files });
  first.clip.prepare({ playhead: 1000 });
  await pass(3000);
  expect(first.clip.hasPreview(0)).toBe(false);
  expect(first.previewed).toHaveLength(42);
  expectEveryFrame(first.clip.fingerprints.state.getState().whole, 2000);
  await first.clip.close();
  await previews.evict(Infinity);

  const second = await fakeClip({ frameCount: 2000, previews, files: disk.files });
  expectEveryFrame(await second.clip.fingerprints.whole(), 2000);
  expect(second.previewed).toEqual([]);
});

test('a closed version resumes where it stopped, takes a damaged file again, and makes no previews', async () => {
  const { files, stored } = memoryDisk(1e12);
  const first = await fakeClip({ frameCount: 1000, files });
  const interrupted = expect(first.clip.fingerprints.whole()).rejects.toThrow('Cancelled');
  await pass(20 * 18 + 10);
  await Promise.all([first.clip.close(), pass(100), interrupted]);
  stored.set('a/fingerprints/0.v1', new Uint8Array(7));

  const second = await fakeClip({ frameCount: 1000, files });
  const progress: number[] = [];
  const [whole] = await Promise.all([
    second.clip.fingerprints.whole({ onProgress: (at) => progress.push(at) }),
    pass(1000),
  ]);
  expectEveryFrame(whole, 1000);
  expect(second.previewed.slice(14)).toEqual([672, 720, 864, 912, 960]);
  expect(progress).toEqual([...progress].sort((a, b) => a - b));
  expect(progress.at(-1)).toBe(1);
  expect(second.clip.preparation.getState().ready).toEqual([]);
});

test('neither damaged frames nor a full disk keep them from being whole', async () => {
  const files = { ...memoryDisk(0).files, write: () => Promise.reject(new Error('No space')) };
  const { clip } = await fakeClip({ frameCount: 200, damaged: 95, files });
  const [whole] = await Promise.all([clip.fingerprints.whole(), pass(1000)]);
  expect([47, 48, 95, 96].map((index) => whole.hasPicture(index))).toEqual([true, false, false, true]);
});
