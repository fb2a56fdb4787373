import type { Rect } from '@/notes/frameRect';
import { fitted, partOf, WHOLE } from '@/notes/placing';

/** Width over height. */
export const MASKS = { '2.39': 2.39, '1.85': 1.85, '16:9': 16 / 9, '4:5': 4 / 5, '1:1': 1, '9:16': 9 / 16 } as const;

export interface Guides {
  thirds: boolean;
  centre: boolean;
  action: boolean;
  title: boolean;
  mask: keyof typeof MASKS | null;
}

/** In points, at any zoom. */
const CROSS_ARM = 12;

const outline = ({ x, y, width, height }: Rect): string => `M${x} ${y}h${width}v${height}h${-width}z`;

function safeArea(rect: Rect, percent: number): string {
  const [size, margin] = [percent / 100, (100 - percent) / 200];
  return outline(partOf(rect, { x: margin, y: margin, width: size, height: size }));
}

/** SVG paths: lines to stroke, and the mask to fill even-odd. The lines divide what the mask leaves open. */
export function guidePaths(
  frame: Rect,
  guides: Guides,
  percents: { safeAction: number; safeTitle: number },
): { lines: string; mask: string } {
  const open = partOf(frame, guides.mask ? fitted({ width: MASKS[guides.mask], height: 1 }, frame) : WHOLE);
  const { x, y, width, height } = open;
  const third = (n: number): string => `M${x + (n * width) / 3} ${y}v${height}M${x} ${y + (n * height) / 3}h${width}`;
  const [middleX, middleY] = [x + width / 2, y + height / 2];
  const lines = [
    guides.thirds && third(1) + third(2),
    guides.centre &&
      `M${middleX - CROSS_ARM} ${middleY}h${2 * CROSS_ARM}M${middleX} ${middleY - CROSS_ARM}v${2 * CROSS_ARM}`,
    guides.action && safeArea(open, percents.safeAction),
    guides.title && safeArea(open, percents.safeTitle),
  ];
  return { lines: lines.filter(Boolean).join(''), mask: guides.mask ? outline(frame) + outline(open) : '' };
}
