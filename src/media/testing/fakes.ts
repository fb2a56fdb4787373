import type { FilesPort, LocalFile } from '@/platform/files/port';
import { countedPicture } from '@/platform/pictures/countedPicture';
import type { Picture } from '@/platform/pictures/port';
import type { FrameSource } from '@/platform/video/port';
import type { ClipSound } from '../audio/clipSound';
import type { MediaFacts } from '../facts';
import { FingerprintTaker } from '../fingerprints/fingerprintTaker';
import type { MediaPorts } from '../mediaPorts';
import { CHUNK_FRAMES, chunkOf } from '../previews/chunkFile';
import { PreviewStore } from '../previews/previewStore';
import { TieredClip } from '../tiers/tieredClip';
import { delay, throwIfAborted } from '../waiting';

export const fileOf = (bytes: Uint8Array): LocalFile => ({
  name: 'clip',
  size: bytes.length,
  location: '',
  read: async (start, end) => bytes.slice(start, end),
});

export function memoryDisk(capacity: number) {
  const stored = new Map<string, Uint8Array>();
  const used = () => [...stored.values()].reduce((sum, bytes) => sum + bytes.length, 0);
  const under = (folder: string) => [...stored.keys()].filter((path) => `${path}/`.startsWith(`${folder}/`));
  const files = {
    open: async (path: string) => (stored.has(path) ? fileOf(stored.get(path)!) : null),
    write: async (path: string, bytes: Uint8Array) => void stored.set(path, bytes),
    remove: async (path: string) => under(path).forEach((each) => stored.delete(each)),
    list: async (folder: string) => [
      ...new Set(under(folder).map((path) => path.slice(folder.length + 1).split('/')[0])),
    ],
    freeBytes: async () => capacity - used(),
  } as FilesPort;
  return { files, stored, used };
}

/** A 1080p clip whose pictures know their index, and whose decoder takes a while. */
export async function fakeClip({
  frameCount = 500,
  assetId = 'a',
  damaged = -1,
  previews = new PreviewStore(memoryDisk(1e12).files),
  files = memoryDisk(1e12).files,
  sound = null as ClipSound | null,
} = {}) {
  const live = new Map<Picture['image'], number>();
  const picture = (index: number, width: number, height: number) => {
    const image = (() => undefined) as unknown as Picture['image'];
    live.set(image, index);
    return countedPicture({ width, height, image }, () => live.delete(image));
  };
  const previewed: number[] = [];
  const source: FrameSource = {
    async picture(index, signal) {
      await delay(5 + (index % 7) * 3);
      throwIfAborted(signal);
      if (index === damaged) throw new Error('Its data is damaged.');
      return picture(index, 1920, 1080);
    },
    async previews({ range, turn, sampling }) {
      await turn();
      await delay(20);
      if (range.first <= damaged && damaged <= range.last) throw new Error('Its data is damaged.');
      previewed.push(chunkOf(range.last) * CHUNK_FRAMES);
      for (let index = range.first; sampling && index <= range.last; index++) {
        sampling.take(index, new Uint8Array(sampling.size.width * sampling.size.height * 4).fill(index % 250));
      }
      return Array.from(
        { length: range.last - range.first + 1 },
        (_, i) => new Uint8Array(new Uint32Array(12_000).fill(range.first + i).buffer),
      );
    },
    close: () => undefined,
  };
  const facts = { frameCount, width: 1920, height: 1080, detectedRate: { num: 24, den: 1 } } as MediaFacts;
  const clip = new TieredClip({
    facts,
    taker: new FingerprintTaker({ facts, folder: assetId }, { files } as MediaPorts),
    source,
    sound,
    shelf: await previews.shelfOf(assetId),
    pictures: {
      async decodePart({ file, start, end }) {
        const bytes = await file.read(start, end);
        await delay(4);
        return picture(new Uint32Array(bytes.buffer)[0], 1280, 720);
      },
    },
  });
  /** Undefined once the picture has been freed. */
  const stampOf = (shown: Picture) => live.get(shown.image);
  return { clip, live, previewed, stampOf };
}
