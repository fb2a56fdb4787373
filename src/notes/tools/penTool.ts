import { clamp } from '@/time/frames';
import { distance, ontoPicture } from '../frameRect';
import type { ScreenPoint } from '../geometry';
import type { Edit, InkPoint } from '../records';
import type { Contact } from './pointers';
import { putting, spotAt } from './presses';
import type { Tool } from './tool';

/** What a finger or a mouse presses with: it draws the chosen width exactly. */
export const EVEN_PRESSURE = 0.5;
/** In points. Nearer samples add nothing but bytes. */
const LEAST_STEP = 1.5;
/** In points. Ink that trails the pen by less than this is steadied; a quick hand needs no help. */
const STEADIED_WITHIN = 10;
const LEAST_PULL = 0.3;

const round = (value: number, parts: number): number => Math.round(value * parts) / parts;

export const penTool: Tool = (host, start) => {
  const stroke = host.newDrawing('stroke', host.pause());
  const inkAt = (at: ScreenPoint, pressure: number): InkPoint => {
    const { x, y } = ontoPicture(at, host.frame());
    return { x: round(x, 1e5), y: round(y, 1e5), p: round(pressure, 100) };
  };
  let nib = { x: start.x, y: start.y, pressure: start.pressure ?? EVEN_PRESSURE };
  const points = [inkAt(nib, nib.pressure)];
  let touchedPicture = spotAt(host, start) !== null;

  function follow(at: Contact): void {
    const gap = distance(nib, at);
    if (gap < LEAST_STEP / LEAST_PULL) return;
    const pull = clamp(gap / STEADIED_WITHIN, LEAST_PULL, 1);
    const towards = (from: number, to: number): number => from + (to - from) * pull;
    const pressure = towards(nib.pressure, at.pressure ?? nib.pressure);
    nib = { x: towards(nib.x, at.x), y: towards(nib.y, at.y), pressure };
    points.push(inkAt(nib, pressure));
    touchedPicture ||= spotAt(host, nib) !== null;
  }

  /** The ink always ends under the pen, however far the steadied line trails. */
  function reaching(at: Contact): Edit {
    const tip = distance(nib, at) > 0 ? [inkAt(at, nib.pressure)] : [];
    return putting({ ...stroke, points: [...points, ...tip] });
  }

  if (touchedPicture) host.preview(reaching(start));
  return {
    marks: true,
    move(at) {
      at.passed?.forEach(follow);
      follow(at);
      if (touchedPicture) host.preview(reaching(at));
    },
    release: (at) => (touchedPicture ? host.apply(reaching(at)) : host.stopWriting()),
    cancel: () => host.preview(null),
  };
};
