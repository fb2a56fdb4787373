import { loopGif } from '@/export/gif/loopGif';
import { htmlReport } from '@/export/html/htmlReport';
import { notesPdf } from '@/export/pdf/notesPdf';
import type { Fonts } from '@/export/pdf/pdfFont';
import { storyboardPdf, type Panel } from '@/export/pdf/storyboardPdf';
import type { Job, Report, Shot } from '@/export/report/report';
import { shotName } from '@/export/report/wording';
import type { Library } from '@/library/library';
import type { OpenProject } from '@/library/openProject';
import type { Clip } from '@/media/clip';
import { counted } from '@/notes/counted';
import type { Scope } from '@/notes/records';
import type { FileWriter, Task } from '@/platform/files/port';
import { lettering } from '@/platform/lettering/lettering';
import { pictures } from '@/platform/pictures/pictures';
import { shrink } from '@/platform/shrink/shrink';
import type { Review } from '../../review/review';
import { shotOf } from './shotOf';

export interface ShotRef {
  projectId: string;
  assetId: string;
  /** The version's clip, if it is open already. It is left open. */
  clip?: Clip;
}

export interface ExportTask extends Task {
  /** Told, in words for the user, of a flaw in a file that was written all the same. */
  onWarning?(message: string): void;
}

export interface ReportOptions {
  title: string;
  scope: Scope;
}

/** Loaded when first needed, so that the fonts do not weigh on start-up. */
async function loadFonts(): Promise<Fonts> {
  return (await import('../../../../assets/generated/report.fonts')).default;
}

/** A frame that cannot be read costs no notes, but the user must know before sending the file on. */
async function run(task: ExportTask, work: (job: Job) => Promise<void>): Promise<void> {
  let missing = 0;
  await work({ pictures, lettering, shrink, task, onMissingPicture: () => missing++ });
  if (missing > 0)
    task.onWarning?.(`${counted(missing, 'picture')} could not be read. The export marks each such place.`);
}

function reportOf(shots: readonly Shot[], { title, scope }: ReportOptions, library: Library): Report {
  const date = new Date().toLocaleDateString('en-GB', { day: 'numeric', month: 'long', year: 'numeric' });
  return { title, scope, date, shots, labelNames: library.settings.getState().labelNames };
}

async function withShots(
  refs: readonly ShotRef[],
  library: Library,
  work: (shots: Shot[], projects: OpenProject[]) => Promise<void>,
): Promise<void> {
  const projects: OpenProject[] = [];
  try {
    for (const { projectId } of refs) projects.push(await library.openProject(projectId));
    const shots = refs.map((ref, at) => shotOf({ ...ref, project: projects[at] }));
    await work(shots, projects);
  } finally {
    for (const project of projects) project.close();
  }
}

export function writeNotesPdf(
  refs: readonly ShotRef[],
  options: ReportOptions,
  library: Library,
  writer: FileWriter,
  task: ExportTask,
): Promise<void> {
  return withShots(refs, library, (shots) =>
    run(task, async (job) => notesPdf(reportOf(shots, options, library), await loadFonts(), writer, job)),
  );
}

export function writeHtmlReport(
  refs: readonly ShotRef[],
  options: ReportOptions,
  library: Library,
  writer: FileWriter,
  task: ExportTask,
): Promise<void> {
  return withShots(refs, library, async (shots, [{ author }]) => {
    const { default: code } = await import('../../../../assets/generated/report.page');
    const report = { ...reportOf(shots, options, library), id: author.newId() };
    await run(task, (job) => htmlReport(report, code, writer, job));
  });
}

export function writeLoopGif(review: Review, scope: Scope, writer: FileWriter, task: ExportTask): Promise<void> {
  return run(task, (job) => loopGif(shotOf(review), scope, writer, job));
}

export function writeStoryboardPdf(
  review: Review,
  panels: readonly Panel[],
  writer: FileWriter,
  task: ExportTask,
): Promise<void> {
  const shot = shotOf(review);
  const report = reportOf([shot], { title: shotName(shot), scope: 'all' }, review.library);
  return run(task, async (job) => storyboardPdf(report, panels, await loadFonts(), writer, job));
}
