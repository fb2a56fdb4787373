import { lastAtMost, type FrameIndex } from '@/time/frames';
import { showMessage } from '@/ui/toast';
import type { Review } from '../review';

/** Goes to the nearest of `stops`, which ascend, that lies that way; or says that there is no such `thing`. */
export function jump({ player }: Review, stops: readonly FrameIndex[], direction: 1 | -1, thing: string): void {
  // From the target, so that quick presses add up while a picture is still on its way.
  const { target } = player.state.getState();
  const upTo = (limit: number): number => lastAtMost(stops.length, (at) => stops[at], limit);
  const found: FrameIndex | undefined = stops[direction > 0 ? upTo(target) + 1 : upTo(target - 1)];
  if (found === undefined) showMessage(`No ${thing} ${direction > 0 ? 'after' : 'before'} this one.`);
  else player.seek(found);
}
