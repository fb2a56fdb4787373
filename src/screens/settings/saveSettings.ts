import type { Library } from '@/library/library';
import type { Settings } from '@/library/settings';
import { createStore } from 'zustand/vanilla';
import { messageOf } from '@/ui/toast';

/** Why the last change to the settings was not stored, if it was not. */
export const settingsProblem = createStore<string | null>(() => null);

export function saveSettings(library: Library, changes: Partial<Settings>): void {
  library.updateSettings(changes).then(
    () => settingsProblem.setState(null),
    (error) => settingsProblem.setState(`Not saved. ${messageOf(error)}`),
  );
}
