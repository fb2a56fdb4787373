import type { PdfDocument } from './pdfDocument';
import { baseline, COLORS, lineHeight, MARGIN, STYLES } from './styles';
import type { TextStyle } from './typesetter';

export interface Column {
  x: number;
  width: number;
}

export function fullColumn(pdf: PdfDocument): Column {
  return { x: MARGIN.side, width: pdf.width };
}

/** Sets a text line by line, over as many pages as it takes. `beforeLine` is told whether the page has just turned. */
export async function flow(
  pdf: PdfDocument,
  text: string,
  column: Column,
  style: TextStyle,
  beforeLine?: (turned: boolean) => Promise<void>,
): Promise<void> {
  for (const line of pdf.type.wrap(text, style, column.width)) {
    const turned = await pdf.makeRoom(lineHeight(style));
    await beforeLine?.(turned);
    await pdf.line(line, { ...column, y: pdf.y + baseline(style) }, style);
    pdf.y += lineHeight(style);
  }
}

/** Sets short texts side by side, each in its own direction, on as many lines as they need. */
export async function details(
  pdf: PdfDocument,
  items: readonly { text: string; style?: TextStyle; dot?: string }[],
  column: Column,
): Promise<void> {
  const [gap, dotWidth, height] = [11, 10, lineHeight(STYLES.detail)];
  const right = column.x + column.width;
  let x = column.x;
  await pdf.makeRoom(height);
  for (const { text, style = STYLES.detail, dot } of items.filter((item) => item.text.trim() !== '')) {
    if (x > column.x && x + (dot ? dotWidth : 0) + pdf.type.widthOf(text, style) > right) {
      pdf.y += height;
      x = column.x;
      await pdf.makeRoom(height);
    }
    if (dot) {
      pdf.page.disc({ x: x + 3, y: pdf.y + height / 2 }, 3, dot);
      x += dotWidth;
    }
    x = gap + (await pdf.label(text, { x, y: pdf.y + baseline(style), width: right - x }, style));
  }
  pdf.y += height;
}

export function facts(pdf: PdfDocument, texts: readonly string[]): Promise<void> {
  const items = texts.map((text) => ({ text }));
  return details(pdf, items, fullColumn(pdf));
}

export function rule(pdf: PdfDocument, weight: 'heavy' | 'light'): void {
  const [height, color] = weight === 'heavy' ? [1, COLORS.ink] : [0.5, COLORS.rule];
  pdf.page.fill({ ...fullColumn(pdf), y: pdf.y, height }, color);
}

export async function titleBlock(pdf: PdfDocument, title: string, subtitle: string): Promise<void> {
  await flow(pdf, subtitle, fullColumn(pdf), STYLES.detail);
  await flow(pdf, title, fullColumn(pdf), STYLES.title);
}
