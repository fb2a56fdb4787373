import { getImageAsync, setImageAsync, setStringAsync } from 'expo-clipboard';
import { fromBase64, toBase64 } from '@/notes/base64';
import type { ClipboardPort } from './port';

/** Images cross to the native side as base64, and come back as data addresses. */
export const clipboard: ClipboardPort = {
  async readImage() {
    const image = await getImageAsync({ format: 'png' });
    if (!image) return null;
    const base64 = image.data.slice(image.data.indexOf(',') + 1);
    return { size: base64.length * 0.75, read: async () => fromBase64(base64) };
  },
  copyPng: async (bytes) => setImageAsync(toBase64(await bytes)),
  copyText: async (text) => void (await setStringAsync(text)),
};
