import type { TextStyle } from './typesetter';

// In points.
export const A4 = { upright: { width: 595, height: 842 }, sideways: { width: 842, height: 595 } };
/** `footer` is its baseline's height above the paper's edge. */
export const MARGIN = { side: 42, top: 40, bottom: 48, footer: 26 };

export const COLORS = { ink: '#161616', muted: '#666666', rule: '#D9D9D9', paper: '#FFFFFF', resolved: '#1B7A45' };

const { ink, muted, resolved } = COLORS;

export const STYLES = {
  title: { font: 'bold', size: 22, color: ink },
  heading: { font: 'bold', size: 14, color: ink },
  number: { font: 'bold', size: 13, color: ink },
  body: { font: 'regular', size: 10, color: ink },
  reply: { font: 'regular', size: 9, color: ink },
  strong: { font: 'bold', size: 8.5, color: ink },
  detail: { font: 'regular', size: 8.5, color: muted },
  resolved: { font: 'bold', size: 8.5, color: resolved },
  timecode: { font: 'mono', size: 8.5, color: muted },
  footer: { font: 'regular', size: 7.5, color: muted },
} satisfies Record<string, TextStyle>;

export function lineHeight({ size }: TextStyle): number {
  return 1.45 * size;
}

/** How far below the top of its line a text's baseline lies. */
export function baseline({ size }: TextStyle): number {
  return 1.08 * size;
}
