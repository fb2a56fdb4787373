// The web's decoder for one clip, which reads its file through the hidden page.
import { toBase64 } from '@/notes/base64';
import type { Size } from '@/notes/geometry';
import type { LocalFile } from '../../files/port';
import { canvasBytes } from '../../pictures/canvasBytes';
import { answerCalls, Remote, type Call, type Line, type Reply } from '../../remote/remote';
import { openVideoTrack, type VideoTrack } from '../../video/worker/videoTrack';
import type { PictureOrder, PreviewsOrder, TextPreview } from './video.page';

/** Pictures kept from before the last one asked for, so that a step back need not start from the keyframe. */
const HISTORY_BYTES = 32 * 2 ** 20;

const send: Line = (message) => postMessage(message);
const page = new Remote<Pick<LocalFile, 'read'>>(send);
let track: Promise<VideoTrack> | undefined;

/** The app takes its turns between calls, and cancels by ending this worker. */
const turn = async (): Promise<void> => {};

function trackOf(fileSize: number, size: Size, historyBytes: number): Promise<VideoTrack> {
  const read: LocalFile['read'] = (start, end) => page.call('read', start, end);
  return (track ??= openVideoTrack({ size: fileSize, read }, { size, historyBytes }));
}

const calls = {
  async picture(fileSize: number, { size, time }: PictureOrder): Promise<string> {
    const { decode, uprighter } = await trackOf(fileSize, size, HISTORY_BYTES);
    const bitmap = await uprighter.bitmap(await decode({ time, turn }));
    const canvas = new OffscreenCanvas(bitmap.width, bitmap.height);
    canvas.getContext('bitmaprenderer')!.transferFromImageBitmap(bitmap);
    return toBase64(await canvasBytes(canvas, { format: 'png' }));
  },

  async previews(fileSize: number, { size, times, longestSide, sampleSize }: PreviewsOrder): Promise<TextPreview[]> {
    const { decode, uprighter } = await trackOf(fileSize, size, 0);
    const previews: TextPreview[] = [];
    for (const time of times) {
      const decoded = await decode({ time, turn });
      const { jpeg, sample } = await uprighter.preview(decoded, longestSide, sampleSize);
      previews.push({ jpeg: toBase64(jpeg), sample: sample && toBase64(new Uint8Array(sample)) });
    }
    return previews;
  },
};

export type DecoderCalls = typeof calls;

addEventListener('message', ({ data }: MessageEvent<Call | Reply>) =>
  'name' in data ? void answerCalls(calls, data, send) : page.receive(data),
);
