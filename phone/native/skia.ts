// Skia's JSI objects are the library's own wrappers around CanvasKit, which is the same Skia compiled for WebAssembly.
import { existsSync, readFileSync } from 'node:fs';
import { bundledFile } from './assets';
import { complain, later, toJs } from './device';

const { CanvasKit } = machine;
const RGBA = { colorType: CanvasKit.ColorType.RGBA_8888, colorSpace: CanvasKit.ColorSpace.SRGB };
const SYSTEM_FONT = require.resolve('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf');

/** What each Skia view shows, by its native id. */
const shown = new Map<number, unknown>();

/** Where the native objects differ from the web's. */
function nativeApi() {
  const Skia = require('@shopify/react-native-skia/src/skia/web').JsiSkApi(CanvasKit);
  const { JsiSkSurface } = require('@shopify/react-native-skia/src/skia/web/JsiSkSurface');
  const fromBytes = Skia.Data.fromBytes.bind(Skia.Data);
  // It copies the whole buffer beneath a view.
  Skia.Data.fromBytes = (bytes) => fromBytes(toJs(new Uint8Array(bytes.buffer)));
  Skia.Data.fromURI = (address) =>
    later(() => {
      if (!existsSync(bundledFile(address))) complain(`Skia crashes on the missing file ${address}.`);
      return Skia.Data.fromBytes(toJs(readFileSync(bundledFile(address))));
    });
  // CanvasKit's own surfaces are not premultiplied, which changes what a JPEG makes of transparency.
  Skia.Surface.Make = (width, height) => {
    const pixels = CanvasKit.Malloc(Uint8Array, width * height * 4);
    pixels.toTypedArray().fill(0);
    const format = { ...RGBA, width, height, alphaType: CanvasKit.AlphaType.Premul };
    const surface = new JsiSkSurface(CanvasKit, CanvasKit.MakeRasterDirectSurface(format, pixels, width * 4));
    surface.dispose = () => {
      surface.ref.delete();
      CanvasKit.Free(pixels);
    };
    return surface;
  };
  const systemFonts = Skia.TypefaceFontProvider.Make();
  systemFonts.registerFont(
    Skia.Typeface.MakeFreeTypeFaceFromData(Skia.Data.fromBytes(toJs(readFileSync(SYSTEM_FONT)))),
    'System',
  );
  const makeBuilder = Skia.ParagraphBuilder.Make.bind(Skia.ParagraphBuilder);
  Skia.ParagraphBuilder.Make = (style, fonts = systemFonts) => makeBuilder(style, fonts);
  return Skia;
}

export function skiaModules() {
  delete globalThis.SkiaApi;
  shown.clear();
  function setJsiProperty(id, name, value) {
    if (name !== 'picture') return;
    shown.get(id)?.delete();
    shown.set(id, value?.ref.clone());
  }
  function install() {
    Object.assign(globalThis, { SkiaApi: nativeApi(), SkiaViewApi: { setJsiProperty, requestRedraw() {} } });
    return true;
  }
  return { RNSkiaModule: { install } };
}

/** The pixels of some Skia views laid over each other and over black, a pixel to the point. */
export function photograph(nativeIds: number[], { width, height }) {
  const surface = CanvasKit.MakeSurface(width, height);
  const canvas = surface.getCanvas();
  canvas.clear(CanvasKit.BLACK);
  for (const id of nativeIds) if (shown.get(id)) canvas.drawPicture(shown.get(id));
  const rgba = canvas.readPixels(0, 0, { ...RGBA, width, height, alphaType: CanvasKit.AlphaType.Unpremul });
  surface.dispose();
  const rgb = new Uint8Array(width * height * 3);
  for (let at = 0, from = 0; at < rgb.length; at++, from++) rgb[at] = rgba[from % 4 === 3 ? ++from : from];
  return { width, height, rgb };
}
