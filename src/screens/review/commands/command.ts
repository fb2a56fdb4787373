import type { Icon } from '@/ui/theme';
import type { Review } from '../review';

/** One row of the table that drives buttons, keys and the list of keys. */
export interface Command {
  /** The accessible name of its button. */
  name: string;
  icon?: Icon;
  /** As in `KeyboardEvent.key`, with letters in upper case and "Space"; "Mod" is Ctrl or ⌘: "Mod+Shift+Z". */
  keys?: readonly string[];
  /** Whether it runs again while its key or button is held. */
  repeats?: boolean;
  /** A rejection is shown to the user. */
  run(review: Review, how: { repeat: boolean }): void | Promise<void>;
  /** For a toggle. This and `isEnabled` are read again whenever one of the review's stores changes. */
  isOn?(review: Review): boolean;
  isEnabled?(review: Review): boolean;
}
