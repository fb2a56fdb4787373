// The web's decoder for one clip, which reads its file through the hidden page.
import { toBase64 } from '@/notes/base64';
import type { LocalFile } from '../../files/port';
import { answerCalls, Remote, type Call, type Line, type Reply } from '../../remote/remote';
import { openVideoTrack, type VideoTrack } from '../../video/worker/videoTrack';
import type { PreviewsOrder, TextPreview } from './video.page';

const send: Line = (message) => postMessage(message);
const page = new Remote<Pick<LocalFile, 'read'>>(send);
let track: Promise<VideoTrack> | undefined;

const calls = {
  async previews(fileSize: number, { size, times, longestSide, sampleSize }: PreviewsOrder): Promise<TextPreview[]> {
    const read: LocalFile['read'] = (start, end) => page.call('read', start, end);
    const { decode, uprighter } = await (track ??= openVideoTrack({ size: fileSize, read }, { size, historyBytes: 0 }));
    const previews: TextPreview[] = [];
    for (const time of times) {
      // The app takes its turns between batches, and cancels by ending this worker.
      const decoded = await decode({ time, turn: async () => {} });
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
