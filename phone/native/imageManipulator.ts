// expo-image-manipulator, with CanvasKit as the system's codecs.
import { randomUUID } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import { expoModule, inSandbox, later, pathOf, SharedObject, uriOf } from './device';

const { CanvasKit } = machine;

function withDecoded(bytes, use) {
  const image = CanvasKit.MakeImageFromEncoded(bytes);
  if (!image) throw new Error('Could not load the image');
  try {
    return use(image);
  } finally {
    image.delete();
  }
}

/** An image stays encoded until it is saved. */
export class ImageRef extends SharedObject {
  constructor(bytes: Uint8Array, size?: { width: number; height: number }) {
    super();
    Object.assign(this, { bytes }, size ?? withDecoded(bytes, (it) => ({ width: it.width(), height: it.height() })));
  }

  resized({ width, height }) {
    return new ImageRef(this.use().bytes, { width: Math.round(width), height: Math.round(height) });
  }

  saveAsync({ format = 'jpeg', compress = 1 } = {}) {
    const { bytes, width, height } = this.use();
    return later(() => {
      const surface = CanvasKit.MakeSurface(width, height);
      withDecoded(bytes, (image) => {
        const rects = [
          CanvasKit.XYWHRect(0, 0, image.width(), image.height()),
          CanvasKit.XYWHRect(0, 0, width, height),
        ];
        surface
          .getCanvas()
          .drawImageRectOptions(image, ...rects, CanvasKit.FilterMode.Linear, CanvasKit.MipmapMode.None);
      });
      const image = surface.makeImageSnapshot();
      const path = inSandbox('Caches', `${randomUUID()}.${format}`);
      writeFileSync(path, image.encodeToBytes(CanvasKit.ImageFormat[format.toUpperCase()], compress * 100));
      image.delete();
      surface.dispose();
      return { uri: uriOf(path), width, height };
    });
  }
}

class Context extends SharedObject {
  constructor(private source: string | ImageRef) {
    super();
    if (typeof source !== 'string') this.source = source.resized(source);
  }

  resize(size) {
    this.use().size = size;
    return this;
  }

  renderAsync() {
    const { source, size } = this.use();
    return later(() => {
      const image = typeof source === 'string' ? new ImageRef(readFileSync(pathOf(source))) : source;
      return image.resized(size ?? image);
    });
  }
}

export const imageManipulator = () => ({
  ExpoImageManipulator: expoModule({ Context, manipulate: (source) => new Context(source) }),
});
