import type { Rect } from '@/notes/frameRect';
import type { ScreenPoint, Size } from '@/notes/geometry';
import type { FileWriter } from '@/platform/files/port';
import { Output } from '../report/output';
import type { Job } from '../report/report';
import { encodeImage, paintStill, REPORT_JPEG, type Still } from '../report/stills';
import { PdfFile, ref, textString } from './pdfFile';
import { advanceOf, PdfFont, type FontName, type Fonts } from './pdfFont';
import { PdfPage } from './pdfPage';
import { visualOrder } from './scripts';
import { COLORS, MARGIN, STYLES } from './styles';
import { inkBox, paintRun } from './systemText';
import { Typesetter, type Line, type Run, type TextStyle } from './typesetter';

/** Labels, names and the footer recur, and share one image each. */
const KEPT_RUNS = 2000;

export interface DocumentSetup {
  title: string;
  /** In points. */
  paper: Size;
  fonts: Fonts;
}

/** Where a line goes: its column, and its baseline. */
export interface LinePlace extends ScreenPoint {
  width: number;
}

/** A PDF that is filled from top to bottom. Only the current page is in memory. */
export class PdfDocument {
  readonly type: Typesetter;
  /** The width between the margins. */
  readonly width: number;
  page: PdfPage;
  /** How far down the page is filled. */
  y = MARGIN.top;
  private readonly output: Output;
  private readonly file: PdfFile;
  private readonly fonts: Record<FontName, PdfFont>;
  private readonly ids: { pages: number; fonts: number; page: number };
  /** `number` is the stream with the page's number, which waits for the count of pages. */
  private readonly finished: { id: number; number: number }[] = [];
  private readonly bookmarks: { title: string; target: string }[] = [];
  private readonly runImages = new Map<string, number>();

  constructor(
    private readonly setup: DocumentSetup,
    writer: FileWriter,
    private readonly job: Job,
  ) {
    const { fonts, paper } = setup;
    this.output = new Output(writer, job.task.signal);
    this.file = new PdfFile(this.output);
    this.type = new Typesetter(fonts, job.lettering);
    this.width = paper.width - 2 * MARGIN.side;
    this.page = new PdfPage(paper.height);
    this.fonts = { regular: new PdfFont(fonts.regular), bold: new PdfFont(fonts.bold), mono: new PdfFont(fonts.mono) };
    this.ids = { pages: this.file.reserve(), fonts: this.file.reserve(), page: this.file.reserve() };
  }

  get atTop(): boolean {
    return this.y === MARGIN.top;
  }

  /** The height that is left on this page. */
  get room(): number {
    return this.setup.paper.height - MARGIN.bottom - this.y;
  }

  /** Turns the page unless that much room is left. Resolves to whether it did. */
  async makeRoom(height: number): Promise<boolean> {
    await this.output.breathe();
    if (this.atTop || height <= this.room) return false;
    await this.endPage();
    this.ids.page = this.file.reserve();
    this.page = new PdfPage(this.setup.paper.height);
    this.y = MARGIN.top;
    return true;
  }

  /** Lists this place in the reader's sidebar. */
  bookmark(title: string): void {
    this.bookmarks.push({
      title,
      target: `[${ref(this.ids.page)} /FitH ${Math.round(this.setup.paper.height - this.y)}]`,
    });
  }

  /** Stores the still with its drawings. Resolves to the id for `picture`. */
  async addStill(still: Still): Promise<number> {
    return this.addJpeg(await encodeImage(paintStill(still, 'picture'), REPORT_JPEG, this.job), still);
  }

  /** A hairline sets a white picture off from the paper. */
  picture(id: number, box: Rect): void {
    this.page.image(id, box, 'picture');
    this.page.outline(box, COLORS.rule);
  }

  /** Sets a line against the side of its column from which it is read. */
  async line(line: Line, place: LinePlace, style: TextStyle): Promise<void> {
    const runs = this.type.runsOf(line, style);
    let x = line.rightToLeft ? place.x + place.width - runs[0].width : place.x;
    for (const run of runs) {
      await this.run(run, line.rightToLeft, { x, y: place.y }, style);
      x += run.width;
    }
  }

  /** Sets a short text from `x` rightwards, cut to the width if need be. Resolves to where it ends. */
  async label(text: string, place: LinePlace, style: TextStyle): Promise<number> {
    const line = this.type.shorten(text, style, place.width);
    const width = this.type.widthOf(line.text, style);
    await this.line(line, { ...place, width }, style);
    return place.x + width;
  }

  async close(): Promise<void> {
    const { file, ids, finished, setup } = this;
    await this.endPage();
    for (const [at, { number }] of finished.entries()) {
      const page = new PdfPage(setup.paper.height);
      const text = `${at + 1} / ${finished.length}`;
      const x = MARGIN.side + this.width - this.type.widthOf(text, STYLES.footer);
      page.text(this.fonts.regular.encode(text), { x, y: setup.paper.height - MARGIN.footer }, STYLES.footer);
      file.stream('', new TextEncoder().encode(`\n${page.content}`), number);
      await this.output.breathe();
    }
    const fonts = Object.entries(this.fonts).map(([name, font]) => `/${name} ${ref(font.write(file))}`);
    file.object(`<< ${fonts.join(' ')} >>`, ids.fonts);
    const kids = finished.map(({ id }) => ref(id)).join(' ');
    const box = `[0 0 ${setup.paper.width} ${setup.paper.height}]`;
    file.object(`<< /Type /Pages /Count ${finished.length} /Kids [${kids}] /MediaBox ${box} >>`, ids.pages);
    const catalog = file.object(
      `<< /Type /Catalog /Pages ${ref(ids.pages)} ${this.writeBookmarks()} /ViewerPreferences << /DisplayDocTitle true >> >>`,
    );
    await file.close(catalog, file.object(`<< /Title ${textString(setup.title)} /Producer (Frame Review) >>`));
  }

  /** What the embedded fonts cannot set is an image, under hidden text that can be selected and searched. */
  private async run(run: Run, rightToLeft: boolean, at: ScreenPoint, style: TextStyle): Promise<void> {
    const font = this.fonts[style.font];
    if (run.kind === 'font') return this.page.text(font.encode(run.text), at, style);
    if (run.width === 0) return;
    if (run.kind === 'system') {
      const box = inkBox(run, style);
      this.page.image(
        await this.runImage(run, rightToLeft, style),
        { ...box, x: at.x + box.x, y: at.y + box.y },
        'ink',
      );
    }
    const stretch = run.width / (advanceOf(this.setup.fonts[style.font], run.text) * style.size);
    this.page.text(font.encode(visualOrder(run.text, rightToLeft)), at, style, stretch);
  }

  private async runImage(run: Run, rightToLeft: boolean, style: TextStyle): Promise<number> {
    const key = JSON.stringify([run.text, rightToLeft, style]);
    if (!this.runImages.has(key)) {
      if (this.runImages.size >= KEPT_RUNS) this.runImages.clear();
      const image = paintRun(run, rightToLeft, style, this.job.lettering);
      const size = { width: image.width(), height: image.height() };
      this.runImages.set(key, this.addJpeg(await encodeImage(image, REPORT_JPEG, this.job), size));
    }
    return this.runImages.get(key)!;
  }

  private addJpeg(jpeg: Uint8Array, { width, height }: Size): number {
    const format = '/ColorSpace /DeviceRGB /BitsPerComponent 8 /Filter /DCTDecode /Interpolate true';
    return this.file.stream(`/Type /XObject /Subtype /Image /Width ${width} /Height ${height} ${format}`, jpeg);
  }

  private async endPage(): Promise<void> {
    const { file, ids, page, setup } = this;
    const footer = { x: MARGIN.side, y: setup.paper.height - MARGIN.footer, width: 0.8 * this.width };
    await this.label(setup.title, footer, STYLES.footer);
    const number = file.reserve();
    const contents = `[${ref(file.textStream(page.content))} ${ref(number)}]`;
    const resources = `<< /Font ${ref(ids.fonts)} ${page.resources} >>`;
    file.object(`<< /Type /Page /Parent ${ref(ids.pages)} /Resources ${resources} /Contents ${contents} >>`, ids.page);
    this.finished.push({ id: ids.page, number });
  }

  /** Returns the catalog's entry for them. */
  private writeBookmarks(): string {
    const { file, bookmarks } = this;
    if (bookmarks.length === 0) return '';
    const root = file.reserve();
    const ids = bookmarks.map(() => file.reserve());
    const link = (key: string, id: number | undefined): string => (id ? `/${key} ${ref(id)}` : '');
    bookmarks.forEach(({ title, target }, at) => {
      const links = [link('Parent', root), link('Prev', ids[at - 1]), link('Next', ids[at + 1])].join(' ');
      file.object(`<< /Title ${textString(title)} /Dest ${target} ${links} >>`, ids[at]);
    });
    file.object(`<< ${link('First', ids[0])} ${link('Last', ids[ids.length - 1])} /Count ${ids.length} >>`, root);
    return link('Outlines', root);
  }
}
