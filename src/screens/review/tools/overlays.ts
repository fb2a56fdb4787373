import type { OpenProject } from '@/library/openProject';
import type { Size } from '@/notes/geometry';
import { lettering } from '@/platform/lettering/lettering';
import { pictures } from '@/platform/pictures/pictures';
import type { Picture } from '@/platform/pictures/port';
import { overlayOf, type OverlaySource } from '@/render/overlay';
import { pinTypeface } from './pinTypeface';

/** Null when the image is gone or damaged, which spoils nothing else on its frame. */
export async function loadImage(project: OpenProject, name: string): Promise<Picture | null> {
  const bytes = await project.readImage(name).catch(() => null);
  return bytes && pictures.decode(bytes).catch(() => null);
}

/** Paints the markup of a version whose picture has that size, for exports. */
export function overlaysOf(project: OpenProject, size: Size): OverlaySource {
  return async (markup, index, scope) => {
    const typeface = await pinTypeface();
    return overlayOf(
      { size, typeface, lettering, loadImage: (name) => loadImage(project, name) },
      markup,
      index,
      scope,
    );
  };
}
