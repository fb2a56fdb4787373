import { fromBase64 } from '@/notes/base64';
import { readerPage } from '../hiddenPage/readerPage.native';
import { acrossBackground } from '../host/appLife.native';
import { base64Picture } from '../pictures/pictures.native';
import { PREVIEW_ENCODING, type Encoding } from '../pictures/port';
import type { PageView, PdfPort } from './port';

let lastTicket = 0;

export const pdf: PdfPort = {
  async open(file) {
    const lent = readerPage.lend(file);
    const close = (): void =>
      void readerPage
        .call('closePdf', lent)
        .catch(console.warn)
        .finally(() => readerPage.takeBack(lent));
    const draw: typeof drawOnce = (...request) => acrossBackground(() => drawOnce(...request));
    async function drawOnce(view: PageView, encoding: Encoding, signal: AbortSignal): Promise<string> {
      if (signal.aborted) throw new Error('The request was cancelled.');
      const ticket = ++lastTicket;
      const cancel = (): void => void readerPage.call('cancel', ticket).catch(console.warn);
      signal.addEventListener('abort', cancel);
      return readerPage
        .call('drawPage', lent, view, encoding, ticket)
        .finally(() => signal.removeEventListener('abort', cancel));
    }
    try {
      return {
        pageCount: await acrossBackground(() => readerPage.call('pageCount', lent)),
        pageSize: (index) => acrossBackground(() => readerPage.call('pageSize', lent, index)),
        picture: async (view, signal) => base64Picture(await draw(view, { format: 'png' }, signal)),
        jpeg: async (view, signal) => fromBase64(await draw(view, PREVIEW_ENCODING, signal)),
        close,
      };
    } catch (error) {
      close();
      throw error;
    }
  },
};
