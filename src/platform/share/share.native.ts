import { shareAsync } from 'expo-sharing';
import { whenInFront } from '../host/appLife.native';
import type { SharePort } from './port';

export const share: SharePort = {
  async share(file, mimeType) {
    // Android lets no app in the background open a screen, and the library would wait for its answer for ever.
    await whenInFront();
    await shareAsync(file.location as string, { mimeType, dialogTitle: file.name });
  },
};
