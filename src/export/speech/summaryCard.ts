import { Skia, type SkCanvas, type SkImage } from '@shopify/react-native-skia';
import type { Size } from '@/notes/geometry';
import { paintImage } from '@/platform/pictures/paintImage';
import type { Panel } from '../pdf/storyboardPdf';
import { letterStyle, Typesetter, type TextStyle } from '../pdf/typesetter';
import type { Job, Shot } from '../report/report';
import { eachStill, encodeImage, paintStill, scaled } from '../report/stills';
import { shotName } from '../report/wording';

// In pixels.
const WIDTH = 1200;
const MARGIN = 56;
const GAP = 32;
const STILL = { width: 400, height: 300 };

const BACKGROUND = '#242424';
const TITLE: TextStyle = { font: 'bold', size: 52, color: '#EDEDED' };
const DETAIL: TextStyle = { font: 'regular', size: 30, color: '#A0A0A0' };
const QUOTE: TextStyle = { font: 'regular', size: 38, color: '#EDEDED' };
const LINE_HEIGHT = 1.35;

export interface Card extends Size {
  png: Uint8Array;
}

/** The same card, to paste into a message. */
export function summaryText(shot: Shot, quotes: readonly Panel[]): string {
  return [`${shotName(shot)}: summary`, '', ...quotes.map(({ heading, text }) => `${heading}  “${text}”`)].join('\n');
}

/** Each quote beside its still. */
export async function summaryCard(shot: Shot, quotes: readonly Panel[], job: Job): Promise<Card> {
  const { facts } = shot.asset;
  const size = scaled(facts, Math.min(STILL.width / facts.width, STILL.height / facts.height));
  const type = new Typesetter(null, job.lettering);
  const strokes: ((canvas: SkCanvas) => void)[] = [];

  /** Returns where the text ends. */
  function set(text: string, style: TextStyle, left: number, top: number): number {
    const lines = type.wrap(text, style, WIDTH - MARGIN - left);
    const step = LINE_HEIGHT * style.size;
    lines.forEach((line, row) => {
      const x = line.rightToLeft ? WIDTH - MARGIN - type.widthOf(line.text, style) : left;
      const look = { ...letterStyle(style), rightToLeft: line.rightToLeft };
      strokes.push((canvas) => job.lettering.draw(canvas, line.text, { x, y: top + row * step + style.size }, look));
    });
    return top + lines.length * step;
  }

  const images: SkImage[] = [];
  try {
    let bottom = set(
      'Summary, quoted from the transcript',
      DETAIL,
      MARGIN,
      set(shotName(shot), TITLE, MARGIN, MARGIN - 12),
    );
    const request = { shot, size, scope: 'open', indices: quotes.map(({ index }) => index) } as const;
    await shot.withMedia((media) =>
      eachStill({ ...request, media }, job, async (still, position) => {
        const [image, top, left] = [paintStill(still, 'picture'), Math.round(bottom + GAP), MARGIN + size.width + GAP];
        const { heading, text } = quotes[position];
        images.push(image);
        strokes.push((canvas) => canvas.drawImage(image, MARGIN, top));
        bottom = Math.max(top + size.height, set(`“${text}”`, QUOTE, left, set(heading, DETAIL, left, top - 6)));
        job.task.onProgress?.((position + 1) / quotes.length);
      }),
    );
    const card = { width: WIDTH, height: Math.ceil(bottom + MARGIN) };
    const image = paintImage(card, (canvas) => {
      canvas.clear(Skia.Color(BACKGROUND));
      for (const stroke of strokes) stroke(canvas);
    });
    return { ...card, png: await encodeImage(image, { format: 'png' }, job) };
  } finally {
    for (const image of images) image.dispose();
  }
}
