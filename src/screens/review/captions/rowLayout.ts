/** In points, except `index` and `lines`. */
export interface RowLayout {
  index: number;
  offset: number;
  length: number;
  lines: number;
}

// In points.
const BESIDE_TEXT = 62;
const PADDING = 18;
const TIME_LINE = 17;
const TEXT_LINE = 20;
/** More than an average letter takes, which allows for the room that wrapping wastes. */
const LETTER = 7.4;
const LARGEST_SCALE = 1.6;

/** Capitals are wider, and the signs of East Asian scripts twice as wide. */
function lettersIn(text: string): number {
  return text.length + 0.4 * (text.match(/\p{Lu}/gu)?.length ?? 0) + (text.match(/[\u2e80-\ud7af]/g)?.length ?? 0);
}

/** Settles each row's height beforehand: a list that must measure its rows cannot leap to the two-thousandth. */
export function layOutRows(captions: readonly { text: string }[], width: number, fontScale: number): RowLayout[] {
  const scale = Math.min(fontScale, LARGEST_SCALE);
  const perLine = Math.max(1, width - BESIDE_TEXT) / (LETTER * scale);
  let offset = 0;
  return captions.map(({ text }, index) => {
    const lines = text.split('\n').reduce((sum, line) => sum + Math.max(1, Math.ceil(lettersIn(line) / perLine)), 0);
    const length = Math.ceil(PADDING + scale * (TIME_LINE + lines * TEXT_LINE));
    offset += length;
    return { index, offset: offset - length, length, lines };
  });
}
