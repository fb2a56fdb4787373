import type { Rect } from '@/notes/frameRect';
import type { ScreenPoint } from '@/notes/geometry';
import { num, ref } from './pdfFile';
import type { TextStyle } from './typesetter';

/** Of the radius: how far a Bézier curve's handles reach in a quarter circle. */
const HANDLE = 0.5523;

function rgb(color: string): string {
  return [1, 3, 5].map((at) => num(parseInt(color.slice(at, at + 2), 16) / 255)).join(' ');
}

const numbers = (...values: number[]): string => values.map(num).join(' ');

/** One page's drawing. Places are in points from its top left corner. */
export class PdfPage {
  private readonly operators: string[] = [];
  private readonly images = new Set<number>();

  constructor(private readonly height: number) {}

  get content(): string {
    return this.operators.join('\n');
  }

  /** The resources that the content names, apart from its fonts. */
  get resources(): string {
    const images = [...this.images].map((id) => `/I${id} ${ref(id)}`).join(' ');
    return `/XObject << ${images} >> /ExtGState << /Ink << /BM /Darken >> >>`;
  }

  fill({ x, y, width, height }: Rect, color: string): void {
    this.operators.push(`${rgb(color)} rg ${numbers(x, this.height - y - height, width, height)} re f`);
  }

  outline({ x, y, width, height }: Rect, color: string): void {
    this.operators.push(`${rgb(color)} RG 0.5 w ${numbers(x, this.height - y - height, width, height)} re S`);
  }

  disc(centre: ScreenPoint, r: number, color: string): void {
    const [x, y, h] = [centre.x, this.height - centre.y, r * HANDLE];
    const quarters = [
      numbers(x + r, y + h, x + h, y + r, x, y + r),
      numbers(x - h, y + r, x - r, y + h, x - r, y),
      numbers(x - r, y - h, x - h, y - r, x, y - r),
      numbers(x + h, y - r, x + r, y - h, x + r, y),
    ];
    this.operators.push(`${rgb(color)} rg ${numbers(x + r, y)} m ${quarters.join(' c ')} c f`);
  }

  /** As `ink`, the image's white hides nothing beneath it. */
  image(id: number, { x, y, width, height }: Rect, as: 'picture' | 'ink'): void {
    const matrix = numbers(width, 0, 0, height, x, this.height - y - height);
    this.images.add(id);
    this.operators.push(`q ${as === 'ink' ? '/Ink gs ' : ''}${matrix} cm /I${id} Do Q`);
  }

  /** `at` is the left end of the baseline. With `hiddenStretch` the text has no ink, and is that many times as wide. */
  text(encoded: string, at: ScreenPoint, { font, size, color }: TextStyle, hiddenStretch?: number): void {
    const mode = hiddenStretch === undefined ? '0 Tr 100 Tz' : `3 Tr ${num(100 * hiddenStretch)} Tz`;
    const place = numbers(at.x, this.height - at.y);
    this.operators.push(`BT ${rgb(color)} rg /${font} ${num(size)} Tf ${mode} ${place} Td ${encoded} Tj ET`);
  }
}
