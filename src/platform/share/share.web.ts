import type { SharePort } from './port';

/** The browser reads the address some time after the click, and never says when. */
const ADDRESS_LIFETIME_MS = 60_000;

export const share: SharePort = {
  async share(file, mimeType) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([file.location], { type: mimeType }));
    link.download = file.name;
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), ADDRESS_LIFETIME_MS);
  },
};
