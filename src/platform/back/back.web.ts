import type { UseBack } from './port';

/** A browser's back button belongs to its history. */
export const useBack: UseBack = () => {};
