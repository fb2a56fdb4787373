import { blobFile } from '../files/blobFile.web';
import type { LocalFile } from '../files/port';
import type { PickerPort } from './port';

function pick(accept: string): Promise<LocalFile[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', multiple: true, hidden: true, accept });
  // Safari sends no events to an input outside the document.
  document.body.append(input);
  return new Promise((resolve) => {
    input.onchange = input.oncancel = (): void => {
      resolve(Array.from(input.files ?? [], blobFile));
      input.remove();
    };
    input.click();
  });
}

/** A browser hands over the user's own files, so there are no copies to remove. */
export const picker: PickerPort = {
  pickFiles: () => pick(''),
  pickPhotos: () => pick('video/*'),
  discard: () => {},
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
      onDrop(Array.from(dataTransfer!.files, blobFile));
    });
    return () => watching.abort();
  },
};
