import { Skia, type SkImage } from '@shopify/react-native-skia';
import { throwIfAborted } from '@/media/waiting';
import type { Size } from '@/notes/geometry';
import type { Scope } from '@/notes/records';
import { paintImage } from '@/platform/pictures/paintImage';
import type { Encoding, Picture } from '@/platform/pictures/port';
import { nextTurn } from '@/platform/turn/turn';
import type { Overlay } from '@/render/overlay';
import type { FrameIndex } from '@/time/frames';
import type { Job, Shot, ShotMedia } from './report';
import { placeOf } from './wording';

/** The longer side of a report's pictures, in pixels. A page has small print, which needs more. */
const REPORT_SIDE = { frame: 1280, page: 1800 };
/** In points. Stills are seen small, on paper or a phone, so their pins are sized for a picture this large. */
const VIEWED_SIDE = 640;
export const REPORT_JPEG: Encoding = { format: 'jpeg', quality: 0.86 };

/** One frame at an export's size. It is lent, for as long as the callback runs. */
export interface Still extends Size {
  clean: SkImage;
  overlay: Overlay | null;
}

export interface StillsRequest {
  shot: Shot;
  media: ShotMedia;
  scope: Scope;
  size: Size;
  /** Ascending order is fastest. */
  indices: readonly FrameIndex[];
}

export function scaled({ width, height }: Size, scale: number): Size {
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

/** Small pictures are enlarged too, so that their drawings and pins stay sharp. */
export function reportSize({ asset: { facts } }: Shot): Size {
  return scaled(facts, REPORT_SIDE[facts.type === 'pdf' ? 'page' : 'frame'] / Math.max(facts.width, facts.height));
}

/** Paints the still's drawings over its picture, or over nothing. Dispose the result. */
export function paintStill({ clean, overlay, width, height }: Still, backdrop: 'picture' | 'none'): SkImage {
  return paintImage({ width, height }, (canvas) => {
    if (backdrop === 'picture') canvas.drawImage(clean, 0, 0);
    const zoom = Math.max(1, Math.max(width, height) / VIEWED_SIDE);
    canvas.scale(zoom, zoom);
    overlay?.paint(canvas, { x: 0, y: 0, width: width / zoom, height: height / zoom });
  });
}

/** Takes over the image. */
export function encodeImage(image: SkImage, encoding: Encoding, { pictures }: Job): Promise<Uint8Array> {
  return pictures
    .encode(image, { width: image.width(), height: image.height() }, encoding)
    .finally(() => image.dispose());
}

function missingPicture(place: string, { width, height }: Size, { lettering }: Job): SkImage {
  const line = `${place} is missing or cannot be read`;
  const style = { size: Math.min(width / 28, height / 4), color: '#A0A0A0' };
  return paintImage({ width, height }, (canvas) => {
    canvas.clear(Skia.Color('#242424'));
    lettering.draw(canvas, line, { x: (width - lettering.measure(line, style)) / 2, y: height / 2 }, style);
  });
}

/** Hands over each frame in turn, from its full picture. The decoder works on the next one meanwhile. */
export async function eachStill(
  { shot, media, scope, size, indices }: StillsRequest,
  job: Job,
  take: (still: Still, position: number) => Promise<void>,
): Promise<void> {
  const { signal } = job.task;
  const fetchAt = (position: number): Promise<Picture | Error> | null =>
    position < indices.length ? media.fullPicture(indices[position], signal).catch((error: Error) => error) : null;

  function cleanImage(picture: Picture | Error, index: FrameIndex): SkImage {
    if ('release' in picture) {
      try {
        return job.shrink(picture, size);
      } finally {
        picture.release();
      }
    }
    if (signal?.aborted || picture.name === 'AbortError') throw picture;
    job.onMissingPicture();
    return missingPicture(placeOf(shot.asset, index), size, job);
  }

  let coming = fetchAt(0);
  try {
    for (const [position, index] of indices.entries()) {
      const picture = await coming!;
      coming = fetchAt(position + 1);
      // Lets that request reach the decoder, and the screen respond, before this picture's work begins.
      await nextTurn();
      const clean = cleanImage(picture, index);
      let overlay: Overlay | null = null;
      try {
        throwIfAborted(signal);
        overlay = await shot.overlays(shot.markup, index, scope);
        await take({ ...size, clean, overlay }, position);
      } finally {
        overlay?.release();
        clean.dispose();
      }
    }
  } finally {
    void coming?.then((unused) => 'release' in unused && unused.release());
  }
}
