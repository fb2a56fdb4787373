import { SaveFormat } from 'expo-image-manipulator';
import type { Size } from '@/notes/geometry';
import type { LocalFile } from '../files/port';
import { readerPage } from '../hiddenPage/readerPage.native';
import { acrossBackground } from '../host/appLife.native';
import { countedPicture } from '../pictures/countedPicture';
import { fittedIn, sameSize, scaledBy } from '../pictures/fitting';
import { drawStretched } from '../pictures/drawStretched';
import { paintImage } from '../pictures/paintImage';
import { base64Picture, pictures } from '../pictures/pictures.native';
import { PREVIEW_ENCODING, type Picture } from '../pictures/port';
import { savedBytes, withSystemImage } from '../pictures/systemImage.native';
import type { StillsPort } from './port';
import { UNREADABLE, stillFormat } from './stillFormat';

/** A PNG that the system has decoded, turned upright and, given a frame, resized to fit it. */
function throughSystem(file: LocalFile, frame?: Size): Promise<Uint8Array> {
  return withSystemImage(file.location as string, (whole) =>
    withSystemImage(
      whole,
      (image) => savedBytes(image, { format: SaveFormat.PNG }),
      frame && scaledBy(fittedIn(frame, whole), 1),
    ),
  );
}

/** Hermes would take seconds over a TIFF, and hold the screen meanwhile. */
async function throughHiddenPage(file: LocalFile): Promise<Picture> {
  const lent = readerPage.lend(file);
  return base64Picture(
    await acrossBackground(() => readerPage.call('drawTiff', lent)).finally(() => readerPage.takeBack(lent)),
  );
}

/** Skia honours EXIF itself, but lacks HEIC and TIFF, and would shrink a large picture on the JavaScript thread. */
async function decode(file: LocalFile, shrinkTo?: Size): Promise<Picture> {
  const format = await stillFormat(file);
  if (format === 'tiff') return throughHiddenPage(file);
  try {
    return await pictures.decode(
      await (format === 'heic' || shrinkTo ? throughSystem(file, shrinkTo) : file.read(0, file.size)),
    );
  } catch (cause) {
    throw new Error(UNREADABLE, { cause });
  }
}

/** Takes over the picture. */
function fit(picture: Picture, frame: Size): Picture {
  if (sameSize(picture, frame)) return picture;
  try {
    const image = paintImage(frame, (canvas) =>
      drawStretched(canvas, picture.image(), fittedIn(frame, picture), { fine: true }),
    );
    return countedPicture({ ...frame, image: () => image }, () => image.dispose());
  } finally {
    picture.release();
  }
}

export const stills: StillsPort = {
  async measure(file) {
    const { width, height, release } = await decode(file);
    release();
    return { width, height };
  },
  picture: async (file, frame) => fit(await decode(file), frame),
  async jpeg(file, frame) {
    const picture = fit(await decode(file, frame), frame);
    return pictures.encode(picture, frame, PREVIEW_ENCODING).finally(picture.release);
  },
};
