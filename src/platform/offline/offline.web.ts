import type { OfflinePort } from './port';

/** A first visit fetches the whole build, which must not compete with the first import. */
const FIRST_INSTALL_DELAY_MS = 5000;

function restartInto(worker: ServiceWorker): void {
  worker.addEventListener('statechange', () => worker.state === 'activated' && location.reload());
  worker.postMessage('activate');
}

export const offline: OfflinePort = {
  async keepInstalled(onUpdate) {
    const registration = await navigator.serviceWorker.getRegistration();
    // Without the launcher these fail, and the app goes on as it is.
    const ignore = (): void => {};
    if (!registration) {
      setTimeout(() => navigator.serviceWorker.register('/service-worker.js').catch(ignore), FIRST_INSTALL_DELAY_MS);
      return;
    }
    // The page is about to reload, so nothing else should start.
    if (registration.waiting) return new Promise(() => restartInto(registration.waiting!));

    function watch(): void {
      const worker = registration!.installing;
      worker?.addEventListener('statechange', () => {
        if (worker.state === 'installed' && navigator.serviceWorker.controller) onUpdate(() => restartInto(worker));
      });
    }
    watch();
    registration.addEventListener('updatefound', watch);
    registration.update().catch(ignore);
  },
};
