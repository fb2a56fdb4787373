import { shareAsync } from 'expo-sharing';
import type { SharePort } from './port';

export const share: SharePort = {
  share: (file, mimeType) => shareAsync(file.location as string, { mimeType, dialogTitle: file.name }),
};
