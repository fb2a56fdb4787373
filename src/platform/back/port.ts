/** While `active`, Android's back button runs `onBack` in place of leaving the screen. The newest caller goes first. */
export type UseBack = (active: boolean, onBack: () => void) => void;
