import { counted } from '@/notes/counted';
import type { Size } from '@/notes/geometry';
import type { FileWriter } from '@/platform/files/port';
import type { FrameIndex } from '@/time/frames';
import type { Job, Report } from '../report/report';
import { eachStill, reportSize, scaled } from '../report/stills';
import { mediaFactsOf } from '../report/wording';
import { facts, rule, titleBlock } from './blocks';
import { PdfDocument } from './pdfDocument';
import type { Fonts } from './pdfFont';
import { A4, baseline, lineHeight, MARGIN, STYLES } from './styles';

/** A still and the words that go with it. */
export interface Panel {
  index: FrameIndex;
  heading: string;
  text: string;
}

// In points.
const GUTTER = 18;
const TALLEST = 260;
/** A panel is smaller than a report's picture. */
const PIXEL_SCALE = 0.75;

interface Grid {
  columns: number;
  width: number;
  picture: Size;
}

interface Cell extends Panel {
  number: number;
  pictureId: number;
}

function gridFor(pdf: PdfDocument, shape: Size): Grid {
  const columns = shape.width > shape.height ? 3 : 5;
  const width = (pdf.width - (columns - 1) * GUTTER) / columns;
  return { columns, width, picture: scaled(shape, Math.min(width / shape.width, TALLEST / shape.height)) };
}

/** Each cell's text is set whole, a page at a time, so that it reads and copies in order. */
async function writeRow(pdf: PdfDocument, cells: readonly Cell[], { width, picture }: Grid): Promise<void> {
  const leftOf = (column: number): number => MARGIN.side + column * (width + GUTTER);
  const step = lineHeight(STYLES.reply);
  const texts = cells.map(({ number, heading, text }) => [
    ...pdf.type.wrap(`${number}   ${heading}`, STYLES.strong, width).map((line) => ({ line, style: STYLES.strong })),
    ...pdf.type.wrap(text, STYLES.reply, width).map((line) => ({ line, style: STYLES.reply })),
  ]);
  const longest = (): number => Math.max(...texts.map(({ length }) => length));

  pdf.y += GUTTER;
  await pdf.makeRoom(picture.height + 6 + Math.min(longest(), 4) * step);
  cells.forEach(({ pictureId }, column) => pdf.picture(pictureId, { x: leftOf(column), y: pdf.y, ...picture }));
  pdf.y += picture.height + 6;
  while (longest() > 0) {
    await pdf.makeRoom(step);
    const count = Math.min(longest(), Math.max(1, Math.floor(pdf.room / step)));
    for (const [column, lines] of texts.entries()) {
      for (const [row, { line, style }] of lines.splice(0, count).entries()) {
        await pdf.line(line, { x: leftOf(column), y: pdf.y + row * step + baseline(style), width }, style);
      }
    }
    pdf.y += count * step;
  }
}

/** Stills of the report's one shot in a grid, each with its drawings and its words. */
export async function storyboardPdf(
  { title, date, scope, shots: [shot] }: Report,
  panels: readonly Panel[],
  fonts: Fonts,
  writer: FileWriter,
  job: Job,
): Promise<void> {
  if (panels.length === 0) throw new Error('There are no stills to export.');
  const pdf = new PdfDocument({ title, fonts, paper: A4.sideways }, writer, job);
  const grid = gridFor(pdf, shot.asset.facts);
  await titleBlock(pdf, title, `Storyboard · ${date}`);
  await facts(pdf, [...mediaFactsOf(shot.asset), counted(panels.length, 'still')]);
  pdf.y += 8;
  rule(pdf, 'heavy');

  const row: Cell[] = [];
  const request = {
    shot,
    scope,
    size: scaled(reportSize(shot), PIXEL_SCALE),
    indices: panels.map(({ index }) => index),
  };
  await shot.withMedia((media) =>
    eachStill({ ...request, media }, job, async (still, position) => {
      const number = position + 1;
      row.push({ ...panels[position], number, pictureId: await pdf.addStill(still) });
      if (row.length === grid.columns || number === panels.length) await writeRow(pdf, row.splice(0), grid);
      job.task.onProgress?.(number / panels.length);
    }),
  );
  await pdf.close();
}
