import { PIN_RADIUS } from '../pins';
import { pinNear } from './hits';
import { panning, pressPin, spotAt, tapOrDrag } from './presses';
import type { Tool } from './tool';

/** Pauses on touch, but places the pin on release, so that the first finger of a pinch leaves none. */
export const pinTool: Tool = (host, at) => {
  host.pause();
  const pin = pinNear(host, at, PIN_RADIUS);
  if (pin) return pressPin(host, pin, at);
  const spot = spotAt(host, at);
  return tapOrDrag(at, () => (spot ? host.addPin(spot) : host.stopWriting()), panning(host, at));
};
