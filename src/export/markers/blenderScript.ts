import { fpsOf } from '@/time/rate';
import type { MarkerList } from './markerList';
import { oneLine } from './text';
import { fullTextOf } from './wording';

/** Blender moves a marker on any later frame back to this one. */
const LAST_FRAME = 1_048_574;

/** The JSON of clean text is a Python literal too. Users' text goes nowhere else. */
export function blenderScript(list: MarkerList): string {
  const { firstFrame } = list;
  const rows = list.markers.map((marker) => {
    const lacks = { color: true, length: true };
    // A name is short, so it leaves the reviewer out.
    const name = oneLine(fullTextOf({ ...marker, reviewer: '' }, lacks));
    return `    ${JSON.stringify([marker.offset, name, fullTextOf(marker, lacks)])},\n`;
  });
  return `# Adds Frame Review's notes to the current scene as timeline markers. Running it again adds nothing.
import bpy

scene = bpy.context.scene

# The scene's frame that shows the clip's first picture. Change it if the clip starts elsewhere.
FIRST_FRAME = ${firstFrame !== null && firstFrame + list.length - 1 <= LAST_FRAME ? firstFrame : 'scene.frame_start'}
FPS = ${fpsOf(list.rate)}
TITLE = ${JSON.stringify(`Notes on ${list.title}`)}
# Frames from the clip's start, name, whole note.
MARKERS = [
${rows.join('')}]


def short(name):
    """Blender keeps 63 bytes of a name."""
    return name.encode()[:63].decode(errors="ignore")


present = {(marker.frame, marker.get("note")) for marker in scene.timeline_markers}
for offset, name, note in MARKERS:
    if (FIRST_FRAME + offset, note) not in present:
        scene.timeline_markers.new(short(name), frame=FIRST_FRAME + offset)["note"] = note

text = bpy.data.texts.get(short(TITLE)) or bpy.data.texts.new(short(TITLE))
text.from_string("".join(f"Frame {FIRST_FRAME + offset}\\n{note}\\n\\n" for offset, name, note in MARKERS))

if abs(scene.render.fps / scene.render.fps_base - FPS) > 0.005:
    print(f"The review ran at {FPS:.3f} fps, and this scene does not. The markers were counted in frames.")
`;
}
