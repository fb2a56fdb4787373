// Runs in a browser or the hidden page. scripts/prepare/readers.mjs bundles it, so the app imports only its types.
import {
  getDocument,
  PDFDataRangeTransport,
  PDFWorker,
  VerbosityLevel,
  type PDFDocumentProxy,
  type PDFPageProxy,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
import { cellsWithin } from '@/notes/frameRect';
import type { Size } from '@/notes/geometry';
import type { LocalFile } from '../files/port';
import { fittedIn } from '../pictures/fitting';
import type { PageView, PdfDocument } from './port';

type Source = Pick<LocalFile, 'size' | 'read'>;
/** Says where the bundled fonts, character maps and decoders are. */
type Resources = NonNullable<Parameters<typeof getDocument>[0]>;

export interface OpenPdf extends Pick<PdfDocument, 'pageCount' | 'pageSize' | 'close'> {
  draw(view: PageView, signal: AbortSignal): Promise<OffscreenCanvas>;
}

export type PdfReader = (file: Source) => Promise<OpenPdf>;

const PIECE_BYTES = 512 * 1024;
/** Pages whose decoded pictures stay in memory, so that zooming in on one does not decode them again. */
const PAGES_KEPT = 3;
const REASONS: Record<string, string> = {
  PasswordException: 'It is password-protected. Save a copy without the password, and import that.',
  InvalidPDFException: 'It is damaged, or not a PDF.',
};

async function drawPage(
  page: PDFPageProxy,
  { frame, region }: PageView,
  signal: AbortSignal,
): Promise<OffscreenCanvas> {
  signal.throwIfAborted();
  const view = region ?? { ...frame, x: 0, y: 0 };
  const result = new OffscreenCanvas(view.width, view.height);
  const context = result.getContext('2d', { willReadFrequently: true })!;
  const natural = page.getViewport({ scale: 1 });
  const fitted = fittedIn(frame, natural);
  const [x, y] = [fitted.x - view.x, fitted.y - view.y];
  const paper = cellsWithin({ ...fitted, x, y }, view);
  if (!paper) return result;

  // pdf.js whitens all of its canvas, and its soft masks need one that belongs to a document.
  const canvas = Object.assign(document.createElement('canvas'), { width: paper.width, height: paper.height });
  const scale = fitted.width / natural.width;
  const task = page.render({
    canvas,
    viewport: page.getViewport({ scale, offsetX: x - paper.x, offsetY: y - paper.y }),
  });
  const cancel = (): void => task.cancel();
  signal.addEventListener('abort', cancel);
  try {
    await task.promise;
    context.drawImage(canvas, paper.x, paper.y);
    return result;
  } finally {
    signal.removeEventListener('abort', cancel);
    // Safari counts a canvas against its limit until it is collected.
    canvas.width = 0;
  }
}

/** Feeds pdf.js from a file. It cannot be told that a read failed, and would wait for ever, so `guard` rejects. */
class FilePieces extends PDFDataRangeTransport {
  private readonly waiting = new Set<(error: Error) => void>();
  private failure: Error | null = null;

  constructor(private readonly file: Source) {
    super(file.size, null);
  }

  override requestDataRange(start: number, end: number): void {
    this.file
      .read(start, end)
      .then((bytes) => this.onDataRange(start, bytes))
      .catch((failure: Error) => {
        this.failure = failure;
        this.waiting.forEach((reject) => reject(failure));
      });
  }

  guard<T>(work: Promise<T>): Promise<T> {
    return new Promise((resolve, reject) => {
      if (this.failure) reject(this.failure);
      this.waiting.add(reject);
      void work.then(resolve, reject).finally(() => this.waiting.delete(reject));
    });
  }
}

/** All documents share the worker, which runs pdf.js's own worker script. */
export function createPdfReader(port: Worker, resources: Resources): PdfReader {
  const verbosity = VerbosityLevel.ERRORS;
  const worker = PDFWorker.create({ port, verbosity });
  return async (file) => {
    const range = new FilePieces(file);
    const loading = getDocument({
      ...resources,
      worker,
      range,
      verbosity,
      rangeChunkSize: PIECE_BYTES,
      disableAutoFetch: true,
      disableStream: true,
      // The bundled fonts look the same on every device.
      useSystemFonts: false,
    });
    const close = (): void => void loading.destroy().catch(console.warn);
    const pdf: PDFDocumentProxy = await range.guard(loading.promise).catch((cause: Error) => {
      close();
      throw new Error(REASONS[cause.name] ?? cause.message, { cause });
    });

    const kept = new Set<PDFPageProxy>();
    function keep(page: PDFPageProxy): PDFPageProxy {
      kept.delete(page);
      kept.add(page);
      const [oldest] = kept;
      if (kept.size > PAGES_KEPT && kept.delete(oldest)) oldest.cleanup();
      return page;
    }
    return {
      pageCount: pdf.numPages,
      async pageSize(index): Promise<Size> {
        const { width, height } = (await range.guard(pdf.getPage(index + 1))).getViewport({ scale: 1 });
        return { width, height };
      },
      draw: (view, signal) =>
        range.guard(pdf.getPage(view.index + 1).then((page) => drawPage(keep(page), view, signal))),
      close,
    };
  };
}
