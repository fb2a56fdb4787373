const LINE_BREAK = /\r\n|[\r\v\f\u0085\u2028\u2029]/g;
/** Controls other than tab and line feed, lone surrogates, and the two characters that XML forbids. */
const UNWRITABLE = /(?![\t\n])[\p{Cc}\p{Cs}\ufffe\uffff]/gu;

/** "\n" for every kind of line break, such as the vertical tab in text from a slide. */
export function plainBreaks(text: string): string {
  return text.replace(LINE_BREAK, '\n');
}

/** Users' text as any format can hold it. */
export function cleanText(text: string): string {
  return plainBreaks(text).replace(UNWRITABLE, '');
}

/** For formats in which a line break or a tab ends a field. */
export function oneLine(text: string): string {
  return cleanText(text)
    .replace(/[\t\n]+/g, ' ')
    .trim();
}
