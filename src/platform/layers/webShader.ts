import { shallow } from 'zustand/vanilla/shallow';
import { WHOLE } from '@/notes/placing';
import type { Picture } from '../pictures/port';
import type { Scene, Shading } from './picturePort';
import { samplePixels, type SampleWindow } from './webSampling';

interface Sample {
  picture: Picture | undefined;
  key: string;
  pixels: Uint8ClampedArray<ArrayBuffer>;
}

/** Applies looks for one pane. Reading a picture costs more than shading it, so the last scene's pixels are kept. */
export class WebShader {
  /** The next frame's onion skin, a slider and the wipe's divider all read the same pictures again. */
  private samples: Sample[] = [];
  private shadedWhole: { inputs: unknown[]; image: OffscreenCanvas } | null = null;

  shade({ picture, others }: Scene, shading: Shading, window: SampleWindow): ImageData {
    const { grid, crop, size, mirrored, fine } = window;
    const earlier = this.samples;
    this.samples = [{ picture, place: WHOLE }, ...others].map((source) => {
      const key = JSON.stringify([grid.width, grid.height, crop, size, mirrored, fine, source?.place]);
      const kept = earlier.find((sample) => sample.picture === source?.picture && sample.key === key);
      return kept ?? { picture: source?.picture, key, pixels: samplePixels(source, window).data };
    });
    const [own, ...read] = this.samples.map(({ pixels }) => pixels);
    const result = own.slice();
    shading.apply([result, ...read].map(({ buffer }) => new Int32Array(buffer)));
    return new ImageData(result, size.width, size.height);
  }

  /** At the picture's own resolution. Zooming and panning get the same image again. */
  whole(scene: Scene, shading: Shading): OffscreenCanvas {
    const inputs = [shading.key, scene.picture, ...scene.others.map((source) => source?.picture)];
    if (this.shadedWhole && shallow(this.shadedWhole.inputs, inputs)) return this.shadedWhole.image;
    const size = { width: scene.picture.width, height: scene.picture.height };
    const pixels = this.shade(scene, shading, { grid: size, crop: { ...size, x: 0, y: 0 }, size, fine: true });
    const image = new OffscreenCanvas(size.width, size.height);
    image.getContext('2d', { alpha: false })!.putImageData(pixels, 0, 0);
    this.shadedWhole = { inputs, image };
    return image;
  }

  forget(): void {
    this.samples = [];
    this.shadedWhole = null;
  }
}
