import type { SharePort } from './port';

/** The browser reads the address some time after the click, and never says when. */
const ADDRESS_LIFETIME_MS = 60_000;

function download(name: string, type: string, parts: BlobPart[]): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob(parts, { type }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), ADDRESS_LIFETIME_MS);
}

export const share: SharePort = {
  share: async (file, mimeType) => download(file.name, mimeType, [file.location]),

  async shareUnstored(name, mimeType, write) {
    const parts: BlobPart[] = [];
    await write({
      append: async (data) => void parts.push('base64' in data ? Uint8Array.fromBase64(data.base64) : data.slice()),
      link: (file) => void parts.push(file.location),
      finish: async () => {},
      abort: async () => {},
    });
    download(name, mimeType, parts);
  },
};
