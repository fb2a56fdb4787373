import {
  ClipOp,
  FilterMode,
  MipmapMode,
  Skia,
  TileMode,
  type SkCanvas,
  type SkShader,
} from '@shopify/react-native-skia';
import type { Rect } from '@/notes/frameRect';
import { partOf, WHOLE } from '@/notes/placing';
import type { Scene, Source } from '@/platform/layers/picturePort';
import type { Look } from './look';
import { lookShader } from './lookShader';
import { paintPicture } from './paintPicture';

function sourceShader(source: Source | null, frame: Rect, filter: FilterMode, mipmap: MipmapMode): SkShader {
  if (!source) return Skia.Shader.MakeColor(Skia.Color('black'));
  const { picture, place } = source;
  const { x, y, width, height } = partOf(frame, place);
  const matrix = Skia.Matrix([width / picture.width, 0, x, 0, height / picture.height, y, 0, 0, 1]);
  // Beside a picture of another shape there is black.
  const edge = place.width < 1 || place.height < 1 ? TileMode.Decal : TileMode.Clamp;
  const shader = picture.image().makeShaderOptions(edge, edge, filter, mipmap, matrix);
  matrix.dispose();
  return shader;
}

function paintShaded(canvas: SkCanvas, { picture, others, frame, crisp, moving, exact }: Scene, look: Look): void {
  // Blending pixels before subtracting would give levels that no pixel has. Pictures of two sizes have to be blended.
  const unblended = exact && others.every((other) => !other || other.picture.width === picture.width);
  const filter = crisp || unblended ? FilterMode.Nearest : FilterMode.Linear;
  const mipmap = moving || unblended ? MipmapMode.None : MipmapMode.Linear;
  const sources = [{ picture, place: WHOLE }, ...others].map((source) => sourceShader(source, frame, filter, mipmap));
  const shader = lookShader(look, sources);
  const paint = Skia.Paint();
  paint.setShader(shader);
  canvas.drawRect(frame, paint);
  for (const used of [paint, shader, ...sources]) used.dispose();
}

/** Paints one pane of the stage. */
export function paintScene(canvas: SkCanvas, scene: Scene, look: Look | null): void {
  const { picture, frame, visible, crisp, moving } = scene;
  canvas.save();
  canvas.clipRect(visible, ClipOp.Intersect, false);
  if (frame.mirrored) {
    canvas.translate(2 * frame.x + frame.width, 0);
    canvas.scale(-1, 1);
  }
  if (look) paintShaded(canvas, scene, look);
  else paintPicture(canvas, picture, frame, { crisp, fine: !moving });
  canvas.restore();
}
