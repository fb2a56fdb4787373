/** Resolves once input and drawing have had their chance, which awaiting a settled promise never gives them. */
export type NextTurn = () => Promise<void>;
