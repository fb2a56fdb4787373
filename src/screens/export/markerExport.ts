import { playlistCsv } from '@/export/markers/csv';
import { markerList, type MarkerList } from '@/export/markers/markerList';
import { markerFile, type MarkerFile } from '@/export/markers/targets';
import { throwIfAborted } from '@/media/waiting';
import type { Task } from '@/platform/files/port';
import { parseTimecode } from '@/time/timecode';
import type { Timeline } from '@/time/timeline';
import { assetOf, markupOf, timelineOf, type Review } from '../review/review';
import { coveredPlaylist, startText, type ExportRequest } from './request';
import { shotsOf } from './shots';

export async function markerExport(review: Review, request: ExportRequest, task: Task): Promise<MarkerFile> {
  const { library } = review;
  const { target, scope } = request;

  function listOf(version: Pick<Review, 'project' | 'assetId'>, timeline: Timeline, start: number): MarkerList {
    const { name, fileName, facts } = assetOf(version);
    const title = `${version.project.state.getState().project.name} ${name}`;
    const { labelNames } = library.settings.getState();
    return markerList({ title, fileName, facts, timeline, markup: markupOf(version), labelNames }, { scope, start });
  }

  if (!coveredPlaylist(request)) {
    const asset = assetOf(review);
    const start = parseTimecode(startText(request, asset), asset.timing)!;
    return markerFile(target, target.write(listOf(review, timelineOf(review), start)));
  }

  const shots = shotsOf(review, request);
  const lists: MarkerList[] = [];
  for (const [position, { projectId, assetId, clip }] of shots.entries()) {
    throwIfAborted(task.signal);
    const project = await library.openProject(projectId);
    try {
      const asset = assetOf({ project, assetId });
      if (asset.facts.type === 'pdf') continue;
      const timeline = clip?.timeline(asset.timing) ?? (await project.timelineOf(asset.id));
      lists.push(listOf({ project, assetId }, timeline, asset.timing.startTimecode));
    } finally {
      project.close();
      task.onProgress?.((position + 1) / shots.length);
    }
  }
  return markerFile(target, playlistCsv(lists));
}
