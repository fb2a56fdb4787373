import { fpsOf } from '@/time/rate';
import { combine } from './combine';
import type { MarkerList } from './markerList';

/** By label: After Effects' default red, yellow, green, blue and purple. */
const LABELS = [1, 2, 9, 8, 10];

/** ExtendScript guesses a file's encoding, so the script is pure ASCII. */
function literal(value: unknown): string {
  const escaped = (unit: string): string => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`;
  return JSON.stringify(value).replace(/[^ -~]/g, escaped);
}

/** An ES3 script that adds composition markers. Users' text goes into string literals alone. */
export function afterEffectsScript(list: MarkerList): string {
  const rows = combine(list.markers).map(({ offset, length, label, texts }) =>
    literal([offset, length, LABELS[label], texts]),
  );
  return `// Adds Frame Review's notes to the active composition as markers. Running it again adds nothing.
(function () {
  // Frames from the composition's start to the clip's first frame. Change it if the clip starts later.
  var FRAME_OFFSET = 0;
  var FPS = ${fpsOf(list.rate)};
  var FIRST_FRAME = ${list.firstFrame};
  // Frames from the clip's start, length in frames, label, notes.
  var MARKERS = [
    ${rows.join(',\n    ')}
  ];

  var comp = app.project.activeItem;
  if (!(comp instanceof CompItem)) {
    alert("Open or select a composition, then run this script again.");
    return;
  }
  var markers = comp.markerProperty;

  function markerAt(time) {
    if (markers.numKeys === 0) return null;
    var key = markers.nearestKeyIndex(time);
    return Math.abs(markers.keyTime(key) - time) < comp.frameDuration / 2 ? markers.keyValue(key) : null;
  }

  function holds(comment, note) {
    return ("\\n" + comment.replace(/\\r\\n?/g, "\\n") + "\\n").indexOf("\\n" + note + "\\n") >= 0;
  }

  function add(frame, length, label, notes) {
    var time = (frame + FRAME_OFFSET) * comp.frameDuration;
    var marker = markerAt(time);
    if (!marker) {
      marker = new MarkerValue("");
      marker.label = label;
    }
    var earlier = marker.comment;
    for (var i = 0; i < notes.length; i++) {
      if (!holds(earlier, notes[i])) marker.comment += (marker.comment ? "\\n" : "") + notes[i];
    }
    if (length > 1) marker.duration = Math.max(marker.duration, length * comp.frameDuration);
    markers.setValueAtTime(time, marker);
  }

  app.beginUndoGroup("Add review markers");
  try {
    for (var m = 0; m < MARKERS.length; m++) add(MARKERS[m][0], MARKERS[m][1], MARKERS[m][2], MARKERS[m][3]);
  } finally {
    app.endUndoGroup();
  }

  var warnings = [];
  if (Math.abs(1 / comp.frameDuration - FPS) > 0.005) {
    warnings.push("The review ran at " + FPS.toFixed(3) + " fps, and this composition does not.");
  }
  var compStart = Math.round(comp.displayStartTime / comp.frameDuration);
  if (FIRST_FRAME !== null && compStart + FRAME_OFFSET !== FIRST_FRAME) {
    warnings.push("The review starts at frame " + FIRST_FRAME + ", and this composition at " + compStart + ".");
  }
  if (warnings.length) alert(warnings.join("\\n") + "\\nThe markers were counted in frames from the composition's start.");
})();
`;
}
