import type { LocalFile } from '../../files/port';
import { answerCalls, Remote, type Call, type Calls, type Line, type Reply } from '../../remote/remote';
import { fromBase64 } from '@/notes/base64';
import { PAGE_INBOX, type HostCalls, type LentFile } from '../port';

declare const ReactNativeWebView: { postMessage(text: string): void };

/** The app encodes each piece on its JavaScript thread. */
const PIECE_BYTES = 512 * 1024;

const send: Line = (message) => ReactNativeWebView.postMessage(JSON.stringify(message));
const host = new Remote<HostCalls>(send);

/** A page on file:// can fetch nothing, so each file lies in an element of its own, in base64. */
export function embedded(name: string): Uint8Array<ArrayBuffer> {
  const element = document.getElementById(name);
  if (!element) throw new Error(`${name} is not part of the app.`);
  return fromBase64(element.textContent) as Uint8Array<ArrayBuffer>;
}

let workerAddress: string | undefined;

export function startWorker(): Worker {
  return new Worker(
    (workerAddress ??= URL.createObjectURL(new Blob([embedded('worker.js')], { type: 'text/javascript' }))),
  );
}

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
