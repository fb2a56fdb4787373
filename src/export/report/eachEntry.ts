import type { Scope } from '@/notes/records';
import type { Job } from './report';
import type { Entry, Section } from './sections';
import { eachStill, reportSize, type Still } from './stills';

export interface SectionWriter {
  begin(section: Section): Promise<void> | void;
  /** `timecode` is null for a page. */
  entry(section: Section, entry: Entry, still: Still, timecode: string | null): Promise<void>;
  end?(): void;
}

/** Walks the sections that have something to show, and reports the progress. */
export async function eachEntry(
  sections: readonly Section[],
  scope: Scope,
  job: Job,
  writer: SectionWriter,
): Promise<void> {
  const total = sections.reduce((sum, { entries }) => sum + entries.length, 0);
  let done = 0;
  for (const section of sections.filter(({ entries }) => entries.length > 0)) {
    const { shot, entries } = section;
    const indices = entries.map(({ index }) => index);
    await writer.begin(section);
    await shot.withMedia((media) =>
      eachStill({ shot, media, scope, size: reportSize(shot), indices }, job, async (still, position) => {
        const timecode = shot.asset.facts.type === 'pdf' ? null : media.timeline.timecodeOf(indices[position]);
        await writer.entry(section, entries[position], still, timecode);
        job.task.onProgress?.(++done / total);
      }),
    );
    writer.end?.();
  }
}
