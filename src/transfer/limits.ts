export const FILE_LIMIT_BYTES = 4 * 2 ** 30;
/** In one drop. */
export const FILE_COUNT_LIMIT = 50_000;
/** Drops that have begun and not finished. */
export const OPEN_DROP_LIMIT = 32;
export const WRONG_PIN_LIMIT = 5;
/** Of a request's line and headers. */
export const HEAD_LIMIT_BYTES = 16 * 2 ** 10;
/** Of the list of a drop's files. */
export const LIST_LIMIT_BYTES = 16 * 2 ** 20;
export const CONNECTION_LIMIT = 64;
/** So that one computer cannot shut the others out. */
export const CONNECTIONS_PER_PEER = 32;
/** For a request's whole head. */
export const HEAD_TIMEOUT_MS = 10_000;
export const IDLE_TIMEOUT_MS = 30_000;
export const LINK_LIFETIME_MS = 30_000;
