import { createStore } from 'zustand/vanilla';

/** How many Review screens are up. */
export const reviewScreens = createStore<number>(() => 0);
