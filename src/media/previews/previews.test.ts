import { fakeClip, memoryDisk } from '../testing/fakes';
import { PreviewStore } from './previewStore';

const pass = (ms: number) => jest.advanceTimersByTimeAsync(ms);
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the pass begins at the playhead and the notes, and resumes after a restart', async () => {
  const { files } = memoryDisk(1e12);
  const first = await fakeClip({ previews: new PreviewStore(files), files });
  first.clip.prepare({ playhead: 250, annotated: [10] });
  await pass(90);
  expect(first.previewed).toEqual([192, 240, 288, 0]);
  await Promise.all([first.clip.close(), pass(100)]);

  const second = await fakeClip({ previews: new PreviewStore(files), files });
  second.clip.prepare({ playhead: 0 });
  await pass(1000);
  expect(second.previewed).toEqual([48, 96, 144, 336, 384, 432, 480]);
  expect(second.clip.preparation.getState()).toEqual({ ready: [{ first: 0, last: 499 }], progress: null });
});

test('previews keep to a tenth of the space, follow the playhead, and give way to the open clip', async () => {
  const disk = memoryDisk(150e6);
  const previews = new PreviewStore(disk.files);
  const long = await fakeClip({ frameCount: 5000, previews });
  for (const playhead of [0, 4000]) {
    long.clip.prepare({ playhead });
    await pass(2000);
    expect(long.clip.hasPreview(playhead)).toBe(true);
    expect(long.clip.preparation.getState().progress).toBeNull();
    expect(disk.used()).toBeLessThanOrEqual(15e6);
  }
  const short = await fakeClip({ frameCount: 200, assetId: 'b', previews });
  short.clip.prepare({});
  await pass(2000);
  expect(short.clip.preparation.getState().ready).toEqual([{ first: 0, last: 199 }]);
  expect(disk.used()).toBeLessThanOrEqual(15e6);

  await previews.evict(Infinity);
  expect(disk.used()).toBe(0);
});

test('after a restart, a jump finds its preview’s file already open', async () => {
  const { files } = memoryDisk(1e12);
  for (let start = 0; start < 2; start++) {
    const { clip, stampOf } = await fakeClip({ previews: new PreviewStore(files) });
    clip.prepare({});
    await pass(2000);
    const open = jest.spyOn(files, 'open');
    const [frame] = await Promise.all([clip.frame(333, new AbortController().signal), pass(10)]);
    expect([frame.quality, stampOf(frame.picture), open.mock.calls]).toEqual(['preview', 333, []]);
    open.mockRestore();
  }
});
