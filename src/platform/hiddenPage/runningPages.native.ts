import { Asset } from 'expo-asset';
import { createStore } from 'zustand/vanilla';
import type { Calls } from '../remote/remote';
import { PageLink } from './pageLink';

export interface RunningPage extends Pick<PageLink<object>, 'loaded' | 'receive'> {
  key: number;
  /** A file:// address. */
  uri: string;
  end(reason: string): void;
}

/** `HiddenPages` keeps a WebView for each. */
export const runningPages = createStore<readonly RunningPage[]>(() => []);

/** A WebView holds a process of its own, so a page with no files ends after this long. */
const IDLE_MS = 30_000;

let lastKey = 0;

/** Links to a bundled HTML file. Its page starts with the first call, and again after it has ended. */
export function hiddenPage<T extends Calls<T>>(asset: number): PageLink<T> {
  let running: number | null = null;
  let idleTimer: ReturnType<typeof setTimeout> | undefined;
  const link = new PageLink<T>(() => void (running === null && start()), endWhenIdle);

  function endWhenIdle(): void {
    clearTimeout(idleTimer);
    idleTimer = setTimeout(() => link.holdsFiles || end(running, 'The reader was closed.'), IDLE_MS);
  }

  function end(key: number | null, reason: string): void {
    if (running !== key) return;
    running = null;
    runningPages.setState((pages) => pages.filter((page) => page.key !== key), true);
    link.lost(reason);
  }

  async function start(): Promise<void> {
    const key = (running = ++lastKey);
    try {
      const uri = (await Asset.fromModule(asset).downloadAsync()).localUri!;
      if (running !== key) return;
      // A WebView's events may still arrive after its page has ended.
      const page: RunningPage = {
        key,
        uri,
        end: (reason) => end(key, reason),
        loaded: (inject) => running === key && link.loaded(inject),
        receive: (text) => running === key && link.receive(text),
      };
      runningPages.setState((pages) => [...pages, page], true);
    } catch (error) {
      end(key, `The reader did not start. ${(error as Error).message}`);
    }
  }
  return link;
}
