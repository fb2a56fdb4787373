import type { OpenProject } from '@/library/openProject';
import { FrameMap } from '@/notes/merge/frameMap';
import type { Incoming } from '@/notes/merge/incoming';
import { MergePlan, type MergeChoices } from '@/notes/merge/mergePlan';
import type { Steps } from '@/notes/merge/steps';
import type { Tally } from '@/notes/merge/tally';
import { sameRate, type Rate } from '@/time/rate';
import type { Destination } from './destinations';

/** A notes file, or one shot of a response file. */
export interface Part {
  fileName: string;
  incoming: Incoming;
  /** Null until the user chooses one; such a part is left out. */
  destination: Destination | null;
  /** Where the rates differ, keep each frame's position and not its time. */
  keepFrames: boolean;
}

export interface Preview {
  /** One for each part; null for those without a destination. */
  tallies: (Tally | null)[];
  /** One for each version that gets something. */
  plans: { project: OpenProject; plan: MergePlan }[];
}

/** Null when the rates agree, or when either side has pages, which have no time. */
export function differingRates({ incoming, destination }: Part): { from: Rate; to: Rate } | null {
  if (incoming.kind !== 'notes' || !incoming.rate || !destination || destination.asset.facts.type === 'pdf')
    return null;
  const to = destination.asset.timing.rate;
  return sameRate(incoming.rate, to) ? null : { from: incoming.rate, to };
}

/** Parts for one version share a plan, so that what two files both hold is added once. */
export function* previewMerge(parts: readonly Part[], choices: MergeChoices): Steps<Preview> {
  const plans = new Map<string, Preview['plans'][number]>();
  const tallies: Preview['tallies'] = parts.map(() => null);
  // Responses go last, as they may answer notes that come in with them.
  for (const kind of ['notes', 'response']) {
    for (const [position, part] of parts.entries()) {
      const { incoming, destination } = part;
      if (incoming.kind !== kind || !destination) continue;
      const { project, asset } = destination;
      const plan =
        plans.get(asset.id)?.plan ??
        (yield* MergePlan.start(project.state.getState().markup[asset.id], project.author, choices));
      plans.set(asset.id, { project, plan });
      const frames = new FrameMap(asset.facts.frameCount, part.keepFrames ? null : differingRates(part));
      tallies[position] = yield* incoming.kind === 'notes'
        ? plan.addNotes(incoming, frames)
        : plan.addResponse(incoming);
    }
  }
  return { tallies, plans: [...plans.values()] };
}
