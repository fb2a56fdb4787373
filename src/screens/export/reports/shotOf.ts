import type { Shot, ShotMedia } from '@/export/report/report';
import type { OpenProject } from '@/library/openProject';
import type { Asset } from '@/library/records';
import type { Clip } from '@/media/clip';
import { Timeline } from '@/time/timeline';
import { assetOf, markupOf } from '../../review/review';
import { overlaysOf } from '../../review/tools/overlays';

function mediaOf(clip: Clip, { timing }: Asset): ShotMedia {
  return {
    timeline: clip.timeline(timing),
    fullPicture(index, signal) {
      // Leaves the processor to the export: nothing is fetched ahead, and the background pass waits as for a user.
      clip.prefetch({ full: [], preview: [] });
      return clip.fullPicture(index, signal);
    },
  };
}

/** A version whose media is gone, or will not open, still has its notes and drawings to show. */
function missingMedia({ timing, facts }: Asset, error: Error): ShotMedia {
  return { timeline: new Timeline(timing, facts.frameCount), fullPicture: () => Promise.reject(error) };
}

/** A version as it is now. Without an open clip, it opens one of its own while it is read. */
export function shotOf(version: { project: OpenProject; assetId: string; clip?: Clip }): Shot {
  const { project, clip } = version;
  const asset = assetOf(version);
  return {
    name: project.state.getState().project.name,
    asset,
    markup: markupOf(version),
    overlays: overlaysOf(project, asset.facts),
    async withMedia(read) {
      if (clip) return read(mediaOf(clip, asset));
      const own = await project.openClip(asset.id).catch((error: Error) => error);
      if (!('close' in own)) return read(missingMedia(asset, own));
      await read(mediaOf(own, asset)).finally(() => own.close());
    },
  };
}
