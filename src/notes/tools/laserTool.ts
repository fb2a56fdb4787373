import { toPicture } from '../frameRect';
import type { PicturePoint, ScreenPoint } from '../geometry';
import type { Tool } from './tool';

/** Neither pauses nor stores anything. */
export const laserTool: Tool = (host, start) => {
  const shine = (at: ScreenPoint): void => host.shine(toPicture(at, host.frame()));
  const stop = (): void => host.shine(null);
  shine(start);
  return { marks: true, move: shine, release: stop, cancel: stop };
};

/** In milliseconds. */
const AFTERGLOW = 800;

export interface Glow extends PicturePoint {
  /** 1 where the laser is, falling to 0. */
  strength: number;
}

/** Where the laser has been of late. Times are in milliseconds. */
export class LaserTrail {
  private sweeps: { at: PicturePoint; time: number }[][] = [];
  private on = false;

  shine(at: PicturePoint | null, time: number): void {
    const sweep = this.sweeps[this.sweeps.length - 1];
    // The spot has been lit until now, however long it has rested.
    if (this.on) sweep[sweep.length - 1].time = time;
    if (at && this.on) sweep.push({ at, time });
    else if (at) this.sweeps.push([{ at, time }]);
    this.on = at !== null;
  }

  /** Each sweep that still glows, with its head last. */
  glowAt(now: number): Glow[][] {
    if (this.on) {
      const sweep = this.sweeps[this.sweeps.length - 1];
      sweep[sweep.length - 1].time = now;
    }
    this.sweeps = this.sweeps
      .map((sweep) => sweep.filter(({ time }) => now - time < AFTERGLOW))
      .filter((sweep) => sweep.length > 0);
    return this.sweeps.map((sweep) => sweep.map(({ at, time }) => ({ ...at, strength: 1 - (now - time) / AFTERGLOW })));
  }
}
