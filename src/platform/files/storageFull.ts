/** Browsers word it in many ways or not at all, and an error from a worker keeps only its message. */
export const STORAGE_FULL = 'The storage is full. Delete a project or other files, then try again.';

export const isStorageFull = (error: unknown): boolean => error instanceof Error && error.message === STORAGE_FULL;

/** Passes other errors on as they are. */
export function namingFullStorage(cause: unknown): unknown {
  return (cause as Error | null)?.name === 'QuotaExceededError' ? new Error(STORAGE_FULL, { cause }) : cause;
}
