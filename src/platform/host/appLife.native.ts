import { AppState } from 'react-native';

let departures = 0;
const waiting: (() => void)[] = [];

AppState.addEventListener('change', (state) => {
  if (state === 'background') departures++;
  if (state === 'active') waiting.splice(0).forEach((wake) => wake());
});

const isAway = (): boolean => AppState.currentState === 'background';

/** Resolves at once, unless the app is in the background. */
export async function whenInFront(): Promise<void> {
  if (isAway()) await new Promise<void>((resolve) => waiting.push(resolve));
}

/**
 * The system takes decoders, the GPU and WebViews from an app in the background. A job that fails there says nothing
 * about its file, so it runs again when the app is back.
 */
export async function acrossBackground<T>(job: (again: boolean) => Promise<T>): Promise<T> {
  for (let again = false; ; again = true) {
    const [before, startedAway] = [departures, isAway()];
    try {
      return await job(again);
    } catch (error) {
      if (!startedAway && departures === before) throw error;
      await whenInFront();
    }
  }
}
