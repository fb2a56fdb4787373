export interface KeyPress {
  /** As in `KeyboardEvent.key`, with letters in upper case and "Space"; "Mod" is Ctrl or ⌘: "Mod+Shift+Z". */
  chord: string;
  /** The key is being held. */
  repeat: boolean;
}

/** Hears a hardware keyboard while `active`. `onPress` returns whether it used the key, which then does nothing else. */
export type UseKeys = (onPress: (press: KeyPress) => boolean, active: boolean) => void;
