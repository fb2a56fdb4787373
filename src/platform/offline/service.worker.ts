// Serves one whole build from the browser's cache. A newer one waits until the app asks for it.
import { createHandlerBoundToURL, precacheAndRoute, type PrecacheEntry } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';

/** Filled in by the build. */
declare const BUILD_FILES: PrecacheEntry[];
declare function skipWaiting(): Promise<void>;

precacheAndRoute(BUILD_FILES, { ignoreURLParametersMatching: [/./] });
registerRoute(new NavigationRoute(createHandlerBoundToURL('/index.html')));
addEventListener('message', () => void skipWaiting());
