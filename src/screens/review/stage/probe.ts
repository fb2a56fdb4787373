import type { Part } from '@/media/playback/playerState';
import { toPicture } from '@/notes/frameRect';
import type { PicturePoint, ScreenPoint, Size } from '@/notes/geometry';
import { readPixel } from '@/platform/layers/readPixel';
import { clamp } from '@/time/frames';
import type { Review } from '../review';
import { shownB } from './drawStage';
import { paneAt, placeOfB } from './panes';

/** Moves the pixel readout to a point of the stage, or as near as the picture allows. */
export function moveProbe({ stage }: Review, to: ScreenPoint): void {
  const state = stage.state.getState();
  const pane = paneAt(state, to);
  if (!pane) return;
  const { x, y } = toPicture(to, pane.frame);
  stage.state.setState({ probe: { side: pane.side, at: { x: clamp(x, 0, 1), y: clamp(y, 0, 1) } } });
}

function cellOf({ x, y }: PicturePoint, { width, height }: Size): [column: number, row: number] {
  return [Math.min(width - 1, Math.floor(x * width)), Math.min(height - 1, Math.floor(y * height))];
}

/** None from a preview, whose levels are not the frame's own. */
function levelsAt(part: Part | null | undefined, at: PicturePoint): number[] {
  const inside = at.x >= 0 && at.x <= 1 && at.y >= 0 && at.y <= 1;
  return inside && part?.picture && part.quality === 'full' ? readPixel(part.picture, ...cellOf(at, part.picture)) : [];
}

function describe(levels: number[]): string {
  return ['R', 'G', 'B'].map((name, at) => `${name} ${String(levels[at] ?? '–').padStart(3)}`).join('  ');
}

/** The probed pixel's place and its levels before any filter, a line each. */
export function readoutText({ stage, player, clip }: Review): string {
  const state = stage.state.getState();
  const { shown } = player.state.getState();
  const { at } = state.probe;
  const [column, row] = cellOf(at, clip.facts);
  const [place, a] = [`x ${column}  y ${row}`, levelsAt(shown, at)];
  if (!state.compare) return `${place}\n${describe(a)}`;
  const { x, y, width, height } = placeOfB(state);
  const b = levelsAt(shownB(shown, state), { x: (at.x - x) / width, y: (at.y - y) / height });
  return `${place}\nA: ${describe(a)}\nB: ${describe(b)}`;
}
