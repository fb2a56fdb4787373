import type { PdfDocument } from '@/platform/pdf/port';
import type { FrameSource } from '@/platform/video/port';
import type { Clip } from '../clip';
import { FingerprintTaker } from '../fingerprints/fingerprintTaker';
import type { ClipRequest } from '../mediaPick';
import type { MediaPorts } from '../mediaPorts';
import { previewsOneByOne } from '../previews/previewsOneByOne';
import { TieredClip, type ClipParts } from '../tiers/tieredClip';

/** Draws any part of a page at any size, until its clip is closed. */
export type Pages = Pick<PdfDocument, 'picture' | 'jpeg'>;

class PdfClip extends TieredClip {
  constructor(
    parts: ClipParts,
    readonly pages: Pages,
  ) {
    super(parts);
  }
}

/** Null for video and sequences. */
export function pagesOf(clip: Clip): Pages | null {
  return clip instanceof PdfClip ? clip.pages : null;
}

export async function openPdfClip(request: ClipRequest, ports: MediaPorts): Promise<Clip> {
  const { facts, assetId, openFile } = request;
  const shelf = await ports.previews.shelfOf(assetId);
  const pages = await ports.pdf.open(await openFile(0));
  const source: FrameSource = {
    picture: (index, signal) => pages.picture({ index, frame: { width: facts.width, height: facts.height } }, signal),
    previews: previewsOneByOne(facts, (index, frame, signal) => pages.jpeg({ index, frame }, signal)),
    close: pages.close,
  };
  const taker = new FingerprintTaker(request, ports);
  return new PdfClip({ facts, source, sound: null, shelf, taker, pictures: ports.pictures }, pages);
}
