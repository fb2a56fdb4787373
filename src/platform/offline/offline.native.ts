import type { OfflinePort } from './port';

/** The system installs and updates a phone's app. */
export const offline: OfflinePort = { keepInstalled: async () => {} };
