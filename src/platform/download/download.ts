import type { DownloadPort } from './port';

const PARTIAL_CONTENT = 206;

/** One adapter serves all platforms: on iOS and Android, Expo installs a `fetch` whose body streams. */
export const download: DownloadPort = {
  async open(url, from, signal) {
    const headers: Record<string, string> = from > 0 ? { Range: `bytes=${from}-` } : {};
    const response = await fetch(url, { headers, signal, credentials: 'omit' });
    if (!response.ok) throw new Error(`The server answered with status ${response.status}.`);
    const start = response.status === PARTIAL_CONTENT ? from : 0;
    const length = response.headers.get('Content-Length');
    const reader = response.body!.getReader();
    return {
      start,
      size: length === null ? null : start + Number(length),
      next: async () => (await reader.read()).value ?? null,
    };
  },
};
