import { FilterMode, ImageFormat, MipmapMode, Skia } from '@shopify/react-native-skia';
import { countedPicture } from './countedPicture';
import { paintImage } from './paintImage';
import type { PicturesPort } from './port';

export const pictures: PicturesPort = {
  async decode(bytes) {
    const data = Skia.Data.fromBytes(bytes);
    const image = Skia.Image.MakeImageFromEncoded(data);
    data.dispose();
    if (!image) throw new Error('The data holds no picture.');
    return countedPicture({ width: image.width(), height: image.height(), image: () => image }, () => image.dispose());
  },

  async encode(source, size, encoding) {
    const image = 'retain' in source ? source.image() : source;
    const whole = { x: 0, y: 0, width: image.width(), height: image.height() };
    const scaled = paintImage(size, (canvas) =>
      canvas.drawImageRectOptions(
        image,
        whole,
        { x: 0, y: 0, width: size.width, height: size.height },
        FilterMode.Linear,
        MipmapMode.Linear,
      ),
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
