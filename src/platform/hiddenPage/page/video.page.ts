import type { Size } from '@/notes/geometry';
import { answerCalls, Remote, type Call, type Line, type Reply } from '../../remote/remote';
import type { LentFile } from '../port';
import { borrowed, servePage, startWorker } from './pageEnd';
import type { DecoderCalls } from './video.worker';

export interface PictureOrder {
  /** The upright picture's, in square pixels. */
  size: Size;
  /** The picture's packet timestamp, in seconds. */
  time: number;
}

export interface PreviewsOrder extends Pick<PictureOrder, 'size'> {
  /** Each picture's packet timestamp, in seconds. */
  times: number[];
  longestSide: number;
  /** Asks for each preview's pixels as well, at this size. */
  sampleSize?: Size;
}

/** A JPEG and its RGBA sample, in base64. */
export interface TextPreview {
  jpeg: string;
  sample?: string;
}

interface Decoder {
  remote: Remote<DecoderCalls>;
  stop(): void;
}

/** By the lent file's id. Each starts when first asked for, so the app need not know that the page was restarted. */
const decoders = new Map<number, Decoder>();

/** Each lent file has a worker: all pages share one thread, where a JPEG is encoded only in idle time. */
function startDecoder(file: LentFile): Decoder {
  const worker = startWorker();
  const send: Line = (message) => worker.postMessage(message);
  const remote = new Remote<DecoderCalls>(send);
  const { read } = borrowed(file);
  function stop(): void {
    worker.terminate();
    decoders.delete(file.id);
    remote.failAll('The decoder stopped.');
  }
  worker.addEventListener('message', ({ data }: MessageEvent<Call | Reply>) =>
    'name' in data ? void answerCalls({ read }, data, send) : remote.receive(data),
  );
  worker.addEventListener('error', stop);
  return { remote, stop };
}

function decoderOf(file: LentFile): Decoder['remote'] {
  if (!decoders.has(file.id)) decoders.set(file.id, startDecoder(file));
  return decoders.get(file.id)!.remote;
}

/** Each lent file takes one call at a time. */
const calls = {
  /** Resolves to an upright PNG, in base64. */
  picture: async (file: LentFile, order: PictureOrder): Promise<string> =>
    decoderOf(file).call('picture', file.size, order),
  previews: async (file: LentFile, order: PreviewsOrder): Promise<TextPreview[]> =>
    decoderOf(file).call('previews', file.size, order),
  closeVideo: async ({ id }: LentFile): Promise<void> => decoders.get(id)?.stop(),
};

export type VideoCalls = typeof calls;

servePage(calls);
