import type { LocalFile } from '../files/port';
import { answerCalls, Remote, type Call, type Calls, type Line, type Reply } from '../remote/remote';
import { toBase64 } from '@/notes/base64';
import { NO_SCRIPT, PAGE_INBOX, type HostCalls, type LentFile } from './port';

type Readable = Pick<LocalFile, 'size' | 'read'>;

/** The app's end of a hidden page. Calls wait until the page has loaded. */
export class PageLink<T extends Calls<T>> {
  private readonly files = new Map<number, Readable>();
  private lastFileId = 0;
  private unsent: string[] = [];
  private inject: ((script: string) => void) | null = null;
  /** Counts the pages that have ended. Android may report one page's load more than once. */
  private endings = 0;
  private readonly send: Line = (message) => {
    // A WebView that is too old for the page's script still reports a load, and would never answer.
    const refusal = JSON.stringify(JSON.stringify({ id: message.id, failure: NO_SCRIPT } satisfies Reply));
    const script = `self.${PAGE_INBOX}?${PAGE_INBOX}(${JSON.stringify(message)}):ReactNativeWebView.postMessage(${refusal});true`;
    if (this.inject) this.inject(script);
    else this.unsent.push(script);
  };
  private readonly remote = new Remote<T>(this.send);
  private readonly hostCalls: HostCalls = {
    read: async (fileId, start, end) => {
      const file = this.files.get(fileId);
      if (!file) throw new Error('The file has been closed.');
      return toBase64(await file.read(start, end));
    },
  };

  /** `onCall` lets the host start the page when there is work for it, and `onTakeBack` end it when there is none. */
  constructor(
    private readonly onCall: () => void,
    private readonly onTakeBack?: () => void,
  ) {}

  get holdsFiles(): boolean {
    return this.files.size > 0;
  }

  readonly call: Remote<T>['call'] = (name, ...args) => {
    this.onCall();
    return this.remote.call(name, ...args);
  };

  lend(file: Readable): LentFile {
    this.files.set(++this.lastFileId, file);
    return { id: this.lastFileId, size: file.size };
  }

  takeBack({ id }: LentFile): void {
    this.files.delete(id);
    this.onTakeBack?.();
  }

  loaded(inject: (script: string) => void): void {
    this.inject = inject;
    for (const script of this.unsent.splice(0)) inject(script);
  }

  receive(text: string): void {
    const message = JSON.parse(text) as Call | Reply;
    if (!('name' in message)) return this.remote.receive(message);
    // An answer meant for a page that has ended must not reach the next, which counts its calls from 1 again.
    const { endings } = this;
    void answerCalls(this.hostCalls, message, (reply) => this.endings === endings && this.send(reply));
  }

  /** Fails the calls under way. Lent files stay lent, so a new page can carry on. */
  lost(reason: string): void {
    this.endings++;
    this.inject = null;
    this.unsent = [];
    this.remote.failAll(reason);
  }
}
