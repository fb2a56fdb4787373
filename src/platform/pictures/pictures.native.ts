import { Skia } from '@shopify/react-native-skia';
import { countedPicture } from './countedPicture';
import type { PicturesPort } from './port';

export const pictures: PicturesPort = {
  async decode(bytes) {
    const data = Skia.Data.fromBytes(bytes);
    const image = Skia.Image.MakeImageFromEncoded(data);
    data.dispose();
    if (!image) throw new Error('The data holds no picture.');
    return countedPicture({ width: image.width(), height: image.height(), image: () => image }, () => image.dispose());
  },
};
