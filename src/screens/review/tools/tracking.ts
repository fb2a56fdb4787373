import { trackPoint, type Track } from '@/analysis/trackPoint';
import { pointOn, withPoints } from '@/notes/arcs';
import { counted } from '@/notes/counted';
import type { Arc, ArcPoint } from '@/notes/records';
import { putting } from '@/notes/tools/presses';
import { pixels } from '@/platform/pixels/pixels';
import type { FrameRange } from '@/time/frames';
import { showMessage } from '@/ui/toast';
import { markupOf, playRangeOf, timelineOf, type Review } from '../review';

/** A tap steps on, so its point lies a frame back, whatever point this frame has. */
function justTapped({ tools, player }: Review, arc: Arc): ArcPoint | undefined {
  const { tool, selection } = tools.getState();
  const before = player.state.getState().target - 1;
  return tool === 'arc' && selection?.index === before ? pointOn(arc, before) : undefined;
}

/** What was put right stays right: a later point is tracked only onwards, and a tap ahead of an arc only back. */
function rangeToTrack(review: Review, arc: Arc, { index }: ArcPoint, tapped: boolean): FrameRange {
  const { first, last } = playRangeOf(review);
  if (index < first || index > last) throw new Error('This point is outside In–Out. Move those, or clear them.');
  if (index !== arc.points[0].index) return { first: index, last };
  return { first, last: tapped && arc.points.length > 1 && index > first ? index : last };
}

/** Says where the point was lost, and goes there unless a cut explains it. */
function reportLoss(review: Review, arc: Arc, { lostBefore, lostAfter }: Track): void {
  const shots = review.stage.state.getState().exposureSheet?.shots ?? [];
  const losses = [
    ...(lostAfter === null ? [] : [{ index: lostAfter, way: '', atCut: shots.includes(lostAfter) }]),
    ...(lostBefore === null ? [] : [{ index: lostBefore, way: ' going back', atCut: shots.includes(lostBefore + 1) }]),
  ];
  const places = losses.map(
    ({ index, way, atCut }) => `${atCut ? 'at the cut ' : ''}on frame ${timelineOf(review).numberOf(index)}${way}`,
  );
  const toMend = losses.find(({ atCut }) => !atCut);
  const trackingLoss = `Lost the point ${places.join(', and ')}.${toMend ? ' Tap it and Track again.' : ''}`;
  review.tools.setState({ trackingLoss, tool: 'arc', selection: { id: arc.id } });
  if (toMend) review.player.seek(toMend.index);
}

/** Follows a point of an arc through In–Out, and adds the result to the arc as one step of Undo. */
export async function trackArc(review: Review, arc: Arc, inHand: ArcPoint): Promise<void> {
  const { tools, project, player, clip } = review;
  const tapped = justTapped(review, arc);
  const point = tapped ?? inHand;
  const range = rangeToTrack(review, arc, point, tapped !== undefined);
  const control = new AbortController();
  const cancel = (): void => control.abort();
  const onProgress = (fraction: number): void => tools.setState({ tracking: { fraction, cancel } });
  player.pause();
  tools.setState({ trackingLoss: null });
  onProgress(0);
  const track = await trackPoint(clip, point, range, pixels, { signal: control.signal, onProgress }).finally(() =>
    tools.setState({ tracking: null }),
  );
  if (track.featureless)
    throw new Error('There is nothing to follow at this point. Put it on a mark, a corner or a small shape.');
  // It may have been edited, or deleted, meanwhile.
  const current = markupOf(review).arcs.find(({ id }) => id === arc.id);
  if (!current) return;
  const byHand = current.points.filter((own) => !arc.points.includes(own));
  project.apply(putting(withPoints(current, [...track.points, ...byHand])));

  if (track.lostAfter !== null || track.lostBefore !== null) reportLoss(review, arc, track);
  else showMessage(`Tracked ${counted(track.points.length, 'frame')}.`);
}
