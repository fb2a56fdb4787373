import { ImageFormat, Skia, type SkData } from '@shopify/react-native-skia';
import { countedPicture } from './countedPicture';
import { drawStretched } from './drawStretched';
import { paintImage } from './paintImage';
import type { Picture, PicturesPort } from './port';

/** Takes over the data. */
function encodedPicture(data: SkData): Picture {
  const image = Skia.Image.MakeImageFromEncoded(data);
  data.dispose();
  if (!image) throw new Error('The data holds no picture.');
  return countedPicture({ width: image.width(), height: image.height(), image: () => image }, () => image.dispose());
}

/** Native code decodes the text, which Hermes would be slow at. */
export const base64Picture = (text: string): Picture => encodedPicture(Skia.Data.fromBase64(text));

export const pictures: PicturesPort = {
  // Skia takes a view's whole buffer, whatever its offset and length.
  decode: async (bytes) =>
    encodedPicture(Skia.Data.fromBytes(bytes.length === bytes.buffer.byteLength ? bytes : new Uint8Array(bytes))),

  decodePart: async ({ file, start, end }) => pictures.decode(await file.read(start, end)),

  async encode(source, size, encoding) {
    const image = 'retain' in source ? source.image() : source;
    const scaled = paintImage(size, (canvas) =>
      drawStretched(canvas, image, { x: 0, y: 0, width: size.width, height: size.height }, { fine: true }),
    );
    try {
      return encoding.format === 'png'
        ? scaled.encodeToBytes(ImageFormat.PNG)
        : scaled.encodeToBytes(ImageFormat.JPEG, encoding.quality * 100);
    } finally {
      scaled.dispose();
    }
  },
};
