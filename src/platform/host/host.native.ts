import { Directory, Paths } from 'expo-file-system';
import { AppState, Platform } from 'react-native';
import { filesRoot } from '../files/files.native';
import type { HostPort } from './port';

async function keepOutOfICloud(): Promise<void> {
  // Android's manifest switches backups off.
  if (Platform.OS !== 'ios') return;
  // Linked on iOS alone, so Android must never load it.
  const { default: blobUtil } = await import('react-native-blob-util');
  for (const folder of [filesRoot, new Directory(Paths.document, 'SQLite')]) {
    folder.create({ idempotent: true });
    // The library puts the scheme back.
    await blobUtil.ios.excludeFromBackupKey(folder.uri.replace('file://', ''));
  }
}

export const host: HostPort = {
  // A phone runs one copy of an app. Files can arrive before any project does; `protectStorage` reports a failure.
  claimLibrary: () => keepOutOfICloud().catch(console.warn),

  async protectStorage() {
    await keepOutOfICloud();
    return true;
  },

  onMemoryShort(release) {
    // Only iOS warns. Both systems end the largest apps in the background first.
    AppState.addEventListener('memoryWarning', release);
    AppState.addEventListener('change', (state) => state === 'background' && release());
  },
};
