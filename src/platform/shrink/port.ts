import type { SkImage } from '@shopify/react-native-skia';
import type { Size } from '@/notes/geometry';
import type { Picture } from '../pictures/port';

/** Stretches a picture to `size` over black, averaging its pixels, as a CPU image. Dispose the result. */
export type Shrink = (picture: Picture, size: Size) => SkImage;
