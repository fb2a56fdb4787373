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

let lastKey = 0;

/** Links to a bundled HTML file. Its page starts with the first call, and again after the system has ended it. */
export function hiddenPage<T extends Calls<T>>(asset: number): PageLink<T> {
  let running: number | null = null;
  const link = new PageLink<T>(() => void (running === null && start()));

  async function start(): Promise<void> {
    const key = (running = ++lastKey);
    function end(reason: string): void {
      if (running !== key) return;
      running = null;
      runningPages.setState((pages) => pages.filter((page) => page.key !== key), true);
      link.lost(reason);
    }
    try {
      const uri = (await Asset.fromModule(asset).downloadAsync()).localUri!;
      const page = { key, uri, end, loaded: link.loaded.bind(link), receive: link.receive.bind(link) };
      runningPages.setState((pages) => [...pages, page], true);
    } catch (error) {
      end(`The reader did not start. ${(error as Error).message}`);
    }
  }
  return link;
}
