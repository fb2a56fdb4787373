import { loadAsync } from 'expo-font';
import { createStore } from 'zustand/vanilla';
import type { Library } from '@/library/library';
import { offline } from '@/platform/offline/offline';
import { store } from '@/platform/store/store';
import { watchPurchases } from '@/pro/purchases';
import { fontFiles } from '@/ui/fontFiles';
import { messageOf, showMessage } from '@/ui/toast';
import { startLibrary } from './startLibrary';

export type StartUp =
  { phase: 'opening' | 'openElsewhere' } | { phase: 'failed'; reason: string } | { phase: 'ready'; library: Library };

/** Outside React, since Android can remount the app while the library is still open. */
export const startUp = createStore<StartUp>(() => ({ phase: 'opening' }));

export async function start(): Promise<void> {
  const enter = (state: StartUp): void => startUp.setState(state, true);
  enter({ phase: 'opening' });
  try {
    await loadAsync(fontFiles);
    const library = await startLibrary(() => enter({ phase: 'openElsewhere' }));
    await offline.keepInstalled((run) =>
      showMessage('A new version of Frame Review is ready.', { name: 'Restart', run }),
    );
    watchPurchases(store, library);
    enter({ phase: 'ready', library });
  } catch (error) {
    enter({ phase: 'failed', reason: messageOf(error) });
  }
}
