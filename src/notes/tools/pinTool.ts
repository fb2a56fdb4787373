import { toPicture } from '../frameRect';
import { PIN_RADIUS } from '../pins';
import { pinNear, pressPicture, pressPin } from './presses';
import type { Tool } from './tool';

/** Pauses on touch, but places the pin on release, so that the first finger of a pinch leaves none. */
export const pinTool: Tool = (host, at) => {
  host.pause();
  const pin = pinNear(host, at, PIN_RADIUS);
  if (pin) return pressPin(host, pin, at);
  const spot = toPicture(at, host.frame());
  const onPicture = [spot.x, spot.y].every((part) => part >= 0 && part <= 1);
  return pressPicture(host, at, () => (onPicture ? host.addPin(spot) : host.stopWriting()));
};
