import { blobFile } from '../../files/blobFile.web';
import type { Answer, FrameOrder, Order } from './messages';
import { openVideoTrack, type VideoTrack } from './videoTrack';

let track: Promise<VideoTrack>;
/** Orders run one after another. */
let queue: Promise<void> = Promise.resolve();
/** Ids count up, so each one up to this is cancelled. */
let cancelledId = -1;
let resume: (() => void) | null = null;

function answer(message: Answer, transfer: Transferable[] = []): void {
  postMessage(message, { transfer });
}

async function fulfil({ id, time, previewSide, sampleSize }: FrameOrder): Promise<void> {
  const turn = async (): Promise<void> => {
    if (previewSide && id > cancelledId) {
      answer({ type: 'turn', id });
      await new Promise<void>((resolve) => (resume = resolve));
    }
    if (id <= cancelledId) throw new Error('Cancelled.');
  };
  try {
    await turn();
    const { decode, uprighter } = await track;
    const decoded = await decode({ time, turn });
    const result = await (previewSide
      ? uprighter.preview(decoded, previewSide, sampleSize)
      : uprighter.bitmap(decoded));
    answer({ type: 'done', id, result }, [result instanceof ImageBitmap ? result : result.jpeg.buffer]);
  } catch (error) {
    answer({ type: 'failed', id, reason: (error as Error).message });
  }
}

addEventListener('message', ({ data: order }: MessageEvent<Order>) => {
  if (order.type === 'open') {
    track = openVideoTrack(blobFile(order.file), order);
    // Each order for a frame reports the failure.
    track.catch(() => undefined);
  } else if (order.type === 'frame') {
    queue = queue.then(() => fulfil(order));
  } else {
    if (order.type === 'cancel') cancelledId = order.id;
    resume?.();
  }
});
