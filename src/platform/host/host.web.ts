import type { HostPort } from './port';

const LOCK = 'frame-review-library';

export const host: HostPort = {
  claimLibrary: (onWait) =>
    new Promise((resolve, reject) => {
      if (!isSecureContext) throw new Error('A browser stores files only for pages on localhost or HTTPS.');
      // The browser releases the lock with the page.
      const holdForever = (): Promise<never> => {
        resolve();
        return new Promise(() => {});
      };
      navigator.locks
        .request(LOCK, { ifAvailable: true }, (lock) => {
          if (lock) return holdForever();
          onWait();
          return navigator.locks.request(LOCK, holdForever);
        })
        .catch(reject);
    }),

  protectStorage: () => navigator.storage.persist(),

  guardClosing(hasUnsavedWork) {
    window.addEventListener('beforeunload', (event) => {
      if (hasUnsavedWork()) event.preventDefault();
    });
  },
};
