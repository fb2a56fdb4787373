import type { ClipboardImage, ClipboardPort } from './port';

const isImage = (type: string): boolean => type.startsWith('image/');

function imageOf(blob: Blob): ClipboardImage {
  return { size: blob.size, read: async () => new Uint8Array(await blob.arrayBuffer()) };
}

function explain(advice: string): (error: Error) => never {
  return (error) => {
    throw error.name === 'NotAllowedError'
      ? new Error(`The browser refused access to the clipboard. ${advice}`)
      : error;
  };
}

export const clipboard: ClipboardPort = {
  async readImage() {
    const items = await navigator.clipboard.read().catch(explain('Press Ctrl+V or ⌘V instead.'));
    const item = items.find(({ types }) => types.some(isImage));
    return item ? imageOf(await item.getType(item.types.find(isImage)!)) : null;
  },

  onPaste(listener) {
    function paste(event: ClipboardEvent): void {
      const { files, types } = event.clipboardData!;
      const file = [...files].find(({ type }) => isImage(type));
      const typing = event.target instanceof HTMLInputElement || event.target instanceof HTMLTextAreaElement;
      if (typing && (!file || types.includes('text/plain'))) return;
      if (document.querySelector('[aria-modal="true"]')) return;
      event.preventDefault();
      listener(file ? imageOf(file) : null);
    }
    window.addEventListener('paste', paste);
    return () => window.removeEventListener('paste', paste);
  },

  async copyPng(bytes) {
    const blob = bytes.then((png) => new Blob([png as Uint8Array<ArrayBuffer>], { type: 'image/png' }));
    const written = navigator.clipboard.write([new ClipboardItem({ 'image/png': blob })]);
    // The picture's own failure says more than the clipboard's account of it.
    await Promise.all([blob, written.catch(explain('Allow it in the site’s settings.'))]);
  },

  copyText: (text) => navigator.clipboard.writeText(text).catch(explain('Allow it in the site’s settings.')),
};
