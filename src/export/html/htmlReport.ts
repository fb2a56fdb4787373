import { toDataUri } from '@/notes/embeddedImage';
import type { FileWriter } from '@/platform/files/port';
import { eachEntry } from '../report/eachEntry';
import { Output } from '../report/output';
import type { Job, Report } from '../report/report';
import { sectionsOf } from '../report/sections';
import { encodeImage, paintStill, REPORT_JPEG, type Still } from '../report/stills';
import {
  closing,
  ENTRY_CLOSING,
  entryOpening,
  opening,
  SHOT_CLOSING,
  shotOpening,
  thread,
  type EntryPictures,
  type PageCode,
} from './htmlParts';
import type { Html } from './markup';

/** The drawings are an image of their own, so that the page can hide them. */
async function picturesOf(still: Still, job: Job): Promise<EntryPictures> {
  const { width, height, clean, overlay } = still;
  const [picture, drawings] = await Promise.all([
    job.pictures.encode(clean, still, REPORT_JPEG),
    overlay && encodeImage(paintStill(still, 'none'), { format: 'png' }, job),
  ]);
  return { width, height, picture: toDataUri(picture), drawings: drawings && toDataUri(drawings) };
}

/** One page that needs nothing beside it. It reads without its script, which adds filters, ticks and replies. */
export async function htmlReport(
  report: Report & { id: string },
  code: PageCode,
  writer: FileWriter,
  job: Job,
): Promise<void> {
  const sections = sectionsOf(report);
  const output = new Output(writer, job.task.signal);
  const add = ({ source }: Html): void => output.add(source);
  add(opening(report, sections, report.id, code));
  await eachEntry(sections, report.scope, job, {
    begin: (section) => add(shotOpening(section, sections.length > 1)),
    async entry({ shot: { asset } }, entry, still, timecode) {
      const pictures = await picturesOf(still, job);
      add(entryOpening(asset, entry, timecode, pictures));
      for (const [position, each] of entry.threads.entries()) {
        add(thread(asset, each, position, report.labelNames));
        await output.breathe();
      }
      add(ENTRY_CLOSING);
      await output.breathe();
    },
    end: () => add(SHOT_CLOSING),
  });
  add(closing(code));
  await output.flush();
}
