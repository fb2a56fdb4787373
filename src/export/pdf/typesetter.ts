import { isRightToLeft } from '@/platform/lettering/direction';
import type { LetteringPort, LetterStyle } from '@/platform/lettering/port';
import { plainBreaks } from '../markers/text';
import { advanceOf, type FontName, type Fonts } from './pdfFont';
import { clustersOf, hasRightToLeft, wordsOf } from './scripts';

/** Sizes are in points. */
export interface TextStyle {
  font: FontName;
  size: number;
  /** #RRGGBB. */
  color: string;
}

export interface Line {
  text: string;
  /** Its paragraph's direction. */
  rightToLeft: boolean;
}

/** A stretch of a line that is set in one way: in the embedded font, by the system's text engine, or without ink. */
export interface Run {
  kind: 'font' | 'system' | 'control';
  text: string;
  width: number;
}

const CONTROL = /^\p{Cc}/u;
const CONTROLS = /\p{Cc}/gu;
/** In font sizes. */
const CONTROL_WIDTH = 0.05;
const KEPT_WIDTHS = 20_000;

export function letterStyle({ font, size, color }: TextStyle): LetterStyle {
  return { size, color, bold: font === 'bold' };
}

/** Text engines draw a box for a control character. */
export function printable(text: string): string {
  return text.replace(CONTROLS, '');
}

/** Measures text in any script, and breaks it into lines. */
export class Typesetter {
  private readonly widths = new Map<string, number>();

  constructor(
    /** Null leaves all text to the system's engine. */
    private readonly fonts: Fonts | null,
    private readonly lettering: Pick<LetteringPort, 'measure'>,
  ) {}

  /** From left to right. Where directions mix, the system's engine gets the whole line, since it has to reorder it. */
  runsOf({ text, rightToLeft }: Line, style: TextStyle): Run[] {
    const glyphs = this.fonts?.[style.font].glyphs ?? {};
    const runs: Omit<Run, 'width'>[] = [];
    if (rightToLeft || hasRightToLeft(text)) runs.push({ kind: 'system', text });
    else {
      for (const cluster of clustersOf(text)) {
        const last = runs[runs.length - 1];
        const ownKind = glyphs[cluster] ? 'font' : CONTROL.test(cluster) ? 'control' : 'system';
        const kind = cluster === ' ' && last?.kind === 'system' ? 'system' : ownKind;
        if (last?.kind === kind) last.text += cluster;
        else runs.push({ kind, text: cluster });
      }
    }
    return runs.map((run) => ({ ...run, width: this.runWidth(run, style) }));
  }

  widthOf(text: string, style: TextStyle): number {
    const key = `${style.font} ${style.size} ${text}`;
    let width = this.widths.get(key);
    if (width === undefined) {
      width = this.runsOf({ text, rightToLeft: false }, style).reduce((sum, run) => sum + run.width, 0);
      if (this.widths.size >= KEPT_WIDTHS) this.widths.clear();
      this.widths.set(key, width);
    }
    return width;
  }

  /** Keeps the text's own line breaks. A word that is wider than a line breaks between its characters. */
  wrap(text: string, style: TextStyle, width: number): Line[] {
    const paragraphs = plainBreaks(text).normalize('NFC').replace(/\t/g, '    ').trim().split('\n');
    return paragraphs.flatMap((paragraph) => {
      const pieces = wordsOf(paragraph).flatMap((word) =>
        this.widthOf(word.trimEnd(), style) > width ? clustersOf(word) : [word],
      );
      const lines = [''];
      let used = 0;
      for (const piece of pieces) {
        if (used > 0 && piece !== ' ' && used + this.widthOf(piece.trimEnd(), style) > width) {
          lines.push('');
          used = 0;
        }
        lines[lines.length - 1] += piece;
        used += this.widthOf(piece, style);
      }
      const rightToLeft = isRightToLeft(paragraph);
      return lines.map((line) => ({ text: line.trimEnd(), rightToLeft }));
    });
  }

  /** As much as fits on one line, with an ellipsis for the rest. */
  shorten(text: string, style: TextStyle, width: number): Line {
    const flat = text.replace(/\s+/g, ' ');
    const whole = this.wrap(flat, style, width);
    if (whole.length === 1) return whole[0];
    const [first] = this.wrap(flat, style, width - this.widthOf('…', style));
    return { ...first, text: `${first.text}…` };
  }

  private runWidth({ kind, text }: Omit<Run, 'width'>, style: TextStyle): number {
    if (kind === 'system') return this.lettering.measure(printable(text), letterStyle(style));
    return style.size * (kind === 'font' ? advanceOf(this.fonts![style.font], text) : CONTROL_WIDTH * text.length);
  }
}
