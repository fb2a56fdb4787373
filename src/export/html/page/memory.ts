import { byId } from './elements';

/** Browsers give all local files one store, so each key names its report. A value each, so that two tabs do not clash. */
const keyOf = (name: string): string => `frame-review/1/${document.body.dataset.report}/${name}`;

/** Some viewers refuse storage, or have none left. The page then says so, and works on. */
function withStorage<T>(work: () => T): T | null {
  try {
    return work();
  } catch {
    byId('unkept').hidden = false;
    return null;
  }
}

export function recall(name: string): string {
  return withStorage(() => localStorage.getItem(keyOf(name))) ?? '';
}

export function remember(name: string, value: string): void {
  withStorage(() => (value ? localStorage.setItem(keyOf(name), value) : localStorage.removeItem(keyOf(name))));
}
