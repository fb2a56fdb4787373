import type { Size } from '@/notes/geometry';
import type { LocalFile } from '@/platform/files/port';
import type { PdfDocument, PdfPort } from '@/platform/pdf/port';
import { scaledBy, shrunkTo } from '@/platform/pictures/fitting';
import { NO_TABLE, UndecodableError, type MediaFacts, type ProbedMedia } from '../facts';
import { fingerprintOf } from '../fingerprint';
import { THUMBNAIL_SIDE, usualSize } from '../frameSize';
import { throwIfAborted } from '../waiting';

/** In pixels: the longer side of a page as a frame. Zooming in draws it again, finer. */
const PAGE_SIDE = 2048;
const PAGES_MEASURED = 9;
const PAGE_LIMIT = 20_000;
/** pdf.js sets aside an array as long as the file. */
const BYTE_LIMIT = 2e9;

/** The shape that most of the first pages have, so that a cover does not set it. */
async function frameOf(pages: PdfDocument): Promise<Size> {
  const first = Array.from({ length: Math.min(PAGES_MEASURED, pages.pageCount) }, (_, index) => pages.pageSize(index));
  const sizes = (await Promise.all(first.map((size) => size.catch(() => [])))).flat();
  if (sizes.length === 0) throw new Error('It holds no pages that can be read.');
  return usualSize(sizes.map((size) => scaledBy(size, PAGE_SIDE / Math.max(size.width, size.height))));
}

/** Reads the first pages only, so that it takes the same time for any length. */
export async function probePdf(
  file: LocalFile,
  pdf: PdfPort,
  signal: AbortSignal = new AbortController().signal,
): Promise<ProbedMedia> {
  let pages: PdfDocument | undefined;
  try {
    if (file.size === 0) throw new Error('It is empty.');
    if (file.size > BYTE_LIMIT) throw new Error(`It is over ${BYTE_LIMIT / 1e9} GB. Split it into parts.`);
    pages = await pdf.open(file);
    if (pages.pageCount > PAGE_LIMIT) throw new Error(`It has more than ${PAGE_LIMIT} pages. Split it into parts.`);
    const frame = await frameOf(pages);
    const facts: MediaFacts = {
      type: 'pdf',
      ...frame,
      frameCount: pages.pageCount,
      codec: 'PDF',
      hasAudio: false,
      detectedRate: null,
      variableRate: false,
      embeddedTimecode: null,
      fingerprint: await fingerprintOf(file),
    };
    const thumbnail = await pages.jpeg({ index: 0, frame: shrunkTo(frame, THUMBNAIL_SIDE) }, signal);
    return { facts, table: NO_TABLE, thumbnail };
  } catch (cause) {
    throwIfAborted(signal);
    throw new UndecodableError((cause as Error).message, { cause });
  } finally {
    pages?.close();
  }
}
