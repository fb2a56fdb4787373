import { blobFile } from '../files/blobFile.web';
import { foldersIn, foldersOf } from './folders.web';
import type { PickerPort } from './port';

function pick(options: { accept?: string; webkitdirectory?: boolean }): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', multiple: true, hidden: true }, options);
  // Safari sends no events to an input outside the document.
  document.body.append(input);
  return new Promise((resolve) => {
    input.onchange = input.oncancel = (): void => {
      resolve(Array.from(input.files ?? []));
      input.remove();
    };
    input.click();
  });
}

/** A browser hands over the user's own files, so there are no copies to remove. */
export const picker: PickerPort = {
  pickFiles: async () => (await pick({})).map(blobFile),
  pickFolder: async () => foldersOf(await pick({ webkitdirectory: true })),
  pickPhotos: async () => (await pick({ accept: 'video/*,image/*' })).map(blobFile),
  discard: (file) => file.discard?.(),
  sweep: () => {},

  watchDrops({ onHover, onDrop }) {
    const watching = new AbortController();
    const on = (type: 'dragover' | 'dragleave' | 'drop', handle: (event: DragEvent) => void): void =>
      window.addEventListener(
        type,
        (event) => {
          if (!event.dataTransfer?.types.includes('Files')) return;
          // Left alone, the browser would replace the app with the dropped file.
          event.preventDefault();
          handle(event);
        },
        { signal: watching.signal },
      );
    on('dragover', () => onHover(true));
    on('dragleave', ({ relatedTarget }) => onHover(relatedTarget !== null));
    on('drop', ({ dataTransfer }) => {
      onHover(false);
      onDrop(foldersIn(dataTransfer!));
    });
    return () => watching.abort();
  },
};
