import { AlphaType, ColorType, FilterMode, MipmapMode, Skia, TileMode } from '@shopify/react-native-skia';
import type { SkRuntimeEffect, SkShader } from '@shopify/react-native-skia';
import { FULL_WEIGHT, GHOST, OPAQUE, type Look } from './look';

/** By their source. A handful exist, one for each combination of steps. */
const effects = new Map<string, SkRuntimeEffect>();

/** Works in whole levels, which a float holds exactly. */
function sourceOf({ gain, weights, curve, ghosts }: Look): string {
  const ghostNames = ghosts.map((_, at) => `ghost${at}`);
  const pictures = ['frame', ...(gain === null ? [] : ['other']), ...ghostNames];
  const bent = (channel: string): string => `levels(curve.eval(float2(c.${channel} + 0.5, 0.5))).r`;
  return [
    ...pictures.map((name) => `uniform shader ${name}Picture;`),
    curve && 'uniform shader curve;',
    'uniform float gain;',
    'float3 levels(float4 color) { return floor(color.rgb * 255.0 + 0.5); }',
    'float gap(float3 a, float3 b) { float3 d = abs(a - b); return max(d.r, max(d.g, d.b)); }',
    `float3 haunt(float3 c, float apart, float3 tint, float opacity) {
      float strength = clamp((apart - ${GHOST.noise}) * ${GHOST.rise}, 0, ${OPAQUE});
      float cover = floor(strength * opacity / ${OPAQUE});
      return floor((c * (${OPAQUE} - cover) + tint * cover) / ${OPAQUE});
    }`,
    'half4 main(float2 at) {',
    ...pictures.map((name) => `float3 ${name} = levels(${name}Picture.eval(at));`),
    gain === null ? 'float3 c = frame;' : 'float3 c = min(abs(frame - other) * gain, 255);',
    weights && `c = float3(floor((dot(c, float3(${weights})) + ${FULL_WEIGHT / 2}) / ${FULL_WEIGHT}));`,
    curve && `c = float3(${['r', 'g', 'b'].map(bent)});`,
    ...ghosts.map(({ tint, opacity, opposite }, at) => {
      const [own, other] = [ghostNames[at], opposite === null ? 'frame' : ghostNames[opposite]];
      return `c = haunt(c, min(gap(${own}, frame), gap(${own}, ${other})), float3(${tint}), ${opacity});`;
    }),
    'return half4(c / 255.0, 1);',
    '}',
  ]
    .filter(Boolean)
    .join('\n');
}

function curveShader(curve: Uint8Array): SkShader {
  const data = Skia.Data.fromBytes(Uint8Array.from({ length: 1024 }, (_, at) => (at % 4 === 3 ? 255 : curve[at >> 2])));
  const info = { width: 256, height: 1, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Opaque };
  const image = Skia.Image.MakeImage(info, data, 1024)!;
  const shader = image.makeShaderOptions(TileMode.Clamp, TileMode.Clamp, FilterMode.Nearest, MipmapMode.None);
  image.dispose();
  return shader;
}

/** Applies a look to the pictures that it reads. Dispose the result. */
export function lookShader(look: Look, pictures: readonly SkShader[]): SkShader {
  const source = sourceOf(look);
  const effect = effects.get(source) ?? Skia.RuntimeEffect.Make(source)!;
  effects.set(source, effect);
  const curve = look.curve && curveShader(look.curve);
  const shader = effect.makeShaderWithChildren([look.gain ?? 1], curve ? [...pictures, curve] : [...pictures]);
  curve?.dispose();
  return shader;
}
