import type { Size } from '@/notes/geometry';
import type { FrameIndex } from '@/time/frames';
import { createPdfReader, type OpenPdf, type PdfReader } from '../../pdf/pdfReader';
import type { PageView } from '../../pdf/port';
import { canvasBytes } from '../../pictures/canvasBytes';
import type { Encoding } from '../../pictures/port';
import { drawTiff } from '../../stills/drawTiff';
import { toBase64 } from '@/notes/base64';
import type { LentFile } from '../port';
import { borrowed, embedded, servePage, startWorker } from './pageEnd';

class EmbeddedFiles {
  async fetch({ filename }: { filename: string }): Promise<Uint8Array> {
    return embedded(filename);
  }
}

let reader: PdfReader | undefined;
/** By the lent file's id. Each opens when first asked for, so the app need not know that the page was restarted. */
const documents = new Map<number, Promise<OpenPdf>>();
const drawing = new Map<number, AbortController>();

function documentOf(file: LentFile): Promise<OpenPdf> {
  reader ??= createPdfReader(startWorker(), { BinaryDataFactory: EmbeddedFiles });
  if (!documents.has(file.id)) documents.set(file.id, reader(borrowed(file)));
  return documents.get(file.id)!;
}

const calls = {
  pageCount: async (file: LentFile): Promise<number> => (await documentOf(file)).pageCount,
  pageSize: async (file: LentFile, index: FrameIndex): Promise<Size> => (await documentOf(file)).pageSize(index),
  /** Resolves to base64. The caller chooses the ticket, by which it can cancel. */
  async drawPage(file: LentFile, view: PageView, encoding: Encoding, ticket: number): Promise<string> {
    const control = new AbortController();
    drawing.set(ticket, control);
    try {
      return toBase64(await canvasBytes(await (await documentOf(file)).draw(view, control.signal), encoding));
    } finally {
      drawing.delete(ticket);
    }
  },
  cancel: async (ticket: number): Promise<void> => drawing.get(ticket)?.abort(),
  async closePdf({ id }: LentFile): Promise<void> {
    const opening = documents.get(id);
    documents.delete(id);
    (await opening?.catch(() => null))?.close();
  },
  /** Resolves to an upright PNG, in base64. */
  async drawTiff(file: LentFile): Promise<string> {
    const bytes = await borrowed(file).read(0, file.size);
    return toBase64(await canvasBytes(await drawTiff(bytes.buffer as ArrayBuffer), { format: 'png' }));
  },
};

export type ReaderCalls = typeof calls;

servePage(calls);
