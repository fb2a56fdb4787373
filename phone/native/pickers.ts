// The system's pickers and share sheet.
import { randomUUID } from 'node:crypto';
import { copyFileSync, mkdirSync, readFileSync, statSync } from 'node:fs';
import { basename, extname, join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { device, inSandbox, pathOf, uriOf } from './device';
import { withSystemSheet } from './presenter';

const GLANCE_MS = 50;

export const user = {
  /** The paths for each picker that will open. None cancels it. */
  picks: [] as (string[] | Promise<string[]>)[],
  shared: [] as { name: string; mimeType: string; bytes: Uint8Array }[],
};

export const userPicks = (): Promise<string[]> =>
  withSystemSheet('picker', () => setTimeout(GLANCE_MS, user.picks.shift() ?? []));

function copied(path: string, folder: string, name: string) {
  mkdirSync(inSandbox(folder), { recursive: true });
  copyFileSync(path, inSandbox(folder, name));
  return uriOf(inSandbox(folder, name));
}

const generatedName = (path) => randomUUID() + extname(path);

function documentOf(path: string, copyToCache: boolean) {
  const name = basename(path);
  const uri = copyToCache
    ? copied(path, 'Caches/DocumentPicker', generatedName(path))
    : device.os === 'ios'
      ? copied(path, join('tmp', 'app.framereview-Inbox'), name)
      : `content://com.android.providers.downloads.documents/document/${name}`;
  return { uri, name, size: statSync(path).size };
}

export const pickerModules = () => ({
  ExpoDocumentPicker: {
    async getDocumentAsync({ copyToCacheDirectory }) {
      const assets = (await userPicks()).map((path) => documentOf(path, copyToCacheDirectory));
      return assets.length ? { canceled: false, assets } : { canceled: true, assets: null };
    },
  },
  ImagePicker: {
    async launchImageLibrary(_, answer) {
      const assets = (await userPicks()).map((path) => ({
        uri: copied(path, device.os === 'ios' ? 'tmp' : 'Caches', generatedName(path)),
        fileName: basename(path),
        type: `${/\.(mp4|mov)$/.test(path) ? 'video' : 'image'}/${extname(path).slice(1)}`,
      }));
      answer(assets.length ? { assets } : { didCancel: true });
    },
  },
  ExpoSharing: {
    shareAsync: (uri, { mimeType }) =>
      withSystemSheet('share sheet', async () => {
        await setTimeout(GLANCE_MS);
        user.shared.push({ name: basename(pathOf(uri)), mimeType, bytes: readFileSync(pathOf(uri)) });
      }),
  },
});
