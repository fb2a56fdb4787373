import type { LocalFile } from '../../files/port';
import { answerCalls, Remote, type Call, type Calls, type Line, type Reply } from '../../remote/remote';
import { fromBase64 } from '../../clipboard/base64';
import { PAGE_INBOX, type HostCalls, type LentFile } from '../port';

declare const ReactNativeWebView: { postMessage(text: string): void };

/** The app encodes each piece on its JavaScript thread. */
const PIECE_BYTES = 512 * 1024;

const send: Line = (message) => ReactNativeWebView.postMessage(JSON.stringify(message));
const host = new Remote<HostCalls>(send);

export function borrowed({ id, size }: LentFile): Pick<LocalFile, 'size' | 'read'> {
  return {
    size,
    async read(start, end) {
      const bytes = new Uint8Array(Math.max(0, Math.min(end, size) - start));
      for (let at = 0; at < bytes.length; at += PIECE_BYTES) {
        const pieceEnd = start + Math.min(at + PIECE_BYTES, bytes.length);
        bytes.set(fromBase64(await host.call('read', id, start + at, pieceEnd)), at);
      }
      return bytes;
    },
  };
}

/** A page's script calls this once, with what the app may call. */
export function servePage<T extends Calls<T>>(calls: T): void {
  const receive = (message: Call | Reply): void =>
    'name' in message ? void answerCalls(calls, message, send) : host.receive(message);
  Object.assign(window, {
    [PAGE_INBOX]: receive,
    // A page that nobody sees may get no display frames, and pdf.js draws in them.
    requestAnimationFrame: (draw: FrameRequestCallback) => setTimeout(() => draw(performance.now())),
    cancelAnimationFrame: (timer: number) => clearTimeout(timer),
  });
}
