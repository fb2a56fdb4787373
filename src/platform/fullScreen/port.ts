/** Hides the browser's or the system's own bars while `on`. `onLeft` runs when the user brings them back by other means. */
export type UseFullScreen = (on: boolean, onLeft: () => void) => void;
