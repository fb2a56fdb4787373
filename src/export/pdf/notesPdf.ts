import { LABEL_COLORS, LABELS, type Note } from '@/notes/records';
import type { FileWriter } from '@/platform/files/port';
import { eachEntry } from '../report/eachEntry';
import type { Job, Report } from '../report/report';
import { sectionsOf, type Section } from '../report/sections';
import { mediaFactsOf, reviewersOf, shotName, subjectOf, subtitleOf, tallyOf } from '../report/wording';
import { details, facts, flow, fullColumn, rule, titleBlock } from './blocks';
import { entryHeight, writeEntry } from './notesEntry';
import { PdfDocument } from './pdfDocument';
import type { Fonts } from './pdfFont';
import { A4, baseline, lineHeight, MARGIN, STYLES } from './styles';

const SHOT_HEADING_HEIGHT = 64;

async function summary(pdf: PdfDocument, notes: readonly Note[], labelNames: readonly string[]): Promise<void> {
  const labels = LABELS.flatMap((label) => {
    const count = notes.filter((note) => note.label === label).length;
    return count > 0 ? [{ text: `${labelNames[label]} (${count})`, dot: LABEL_COLORS[label] }] : [];
  });
  const reviewers = reviewersOf(notes);
  const byline = reviewers.map((text) => ({ text }));
  pdf.y += 3;
  await details(pdf, [{ text: tallyOf(notes), style: STYLES.strong }, ...labels], fullColumn(pdf));
  if (byline.length === 0) return;
  pdf.y += 3;
  await details(pdf, [{ text: 'Reviewed by', style: STYLES.strong }, ...byline], fullColumn(pdf));
}

async function shotTable(pdf: PdfDocument, sections: readonly Section[]): Promise<void> {
  const height = lineHeight(STYLES.body) + 6;
  pdf.y += 10;
  for (const { shot, notes } of sections) {
    await pdf.makeRoom(height);
    rule(pdf, 'light');
    const y = pdf.y + 3 + baseline(STYLES.body);
    const tally = tallyOf(notes);
    const width = pdf.type.widthOf(tally, STYLES.detail);
    await pdf.label(shotName(shot), { x: MARGIN.side, y, width: pdf.width - width - 20 }, STYLES.body);
    await pdf.label(tally, { x: MARGIN.side + pdf.width - width, y, width: pdf.width }, STYLES.detail);
    pdf.y += height;
  }
}

async function shotHeading(pdf: PdfDocument, section: Section): Promise<void> {
  await pdf.makeRoom(SHOT_HEADING_HEIGHT + entryHeight(pdf, section, section.entries[0]));
  if (!pdf.atTop) pdf.y += 18;
  pdf.bookmark(shotName(section.shot));
  await flow(pdf, shotName(section.shot), fullColumn(pdf), STYLES.heading);
  await facts(pdf, [...mediaFactsOf(section.shot.asset), tallyOf(section.notes)]);
}

/** A header, then each annotated frame in order, with its drawings and its notes. */
export async function notesPdf(report: Report, fonts: Fonts, writer: FileWriter, job: Job): Promise<void> {
  const { title, scope, labelNames } = report;
  const sections = sectionsOf(report);
  const playlist = sections.length > 1;
  const pdf = new PdfDocument({ title, fonts, paper: A4.upright }, writer, job);

  await titleBlock(pdf, title, subtitleOf(report));
  await facts(pdf, subjectOf(report));
  const notes = sections.flatMap((section) => section.notes);
  await summary(pdf, notes, labelNames);
  if (playlist) await shotTable(pdf, sections);

  await eachEntry(sections, scope, job, {
    async begin(section) {
      if (playlist) await shotHeading(pdf, section);
      pdf.y += 8;
      rule(pdf, 'heavy');
    },
    entry: (section, entry, still, timecode) => writeEntry(pdf, { section, entry, still, timecode, labelNames }),
  });
  await pdf.close();
}
