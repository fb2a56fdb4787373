import { pinNear, pressPicture, pressPin } from './presses';
import type { Tool } from './tool';

/** In points: half a touch target, which is more than the pin shows. */
const REACH = 22;

/** Panning leaves playback running; touching a pin stops it. */
export const selectTool: Tool = (host, at) => {
  const pin = pinNear(host, at, REACH);
  if (!pin) return pressPicture(host, at, () => host.stopWriting());
  host.pause();
  return pressPin(host, pin, at);
};
