/** Chinese and Japanese are written without spaces, so each of their characters counts as a word. */
const UNSPACED = '\\u3040-\\u30ff\\u3400-\\u9fff';
const WORD = new RegExp(
  `\\s*(?:[${UNSPACED}][\\u3001\\u3002\\u300d\\uff01\\uff0c\\uff1f!,.?]*|[^\\s${UNSPACED}]+)`,
  'g',
);
const SYLLABIC = new RegExp(`[${UNSPACED}\\uac00-\\ud7af]`, 'g');
const STARTS_UNSPACED = new RegExp(`^[${UNSPACED}]`);

/** Each word keeps the space before it, so joining them gives the text back. */
export function wordsOf(text: string): string[] {
  return text.match(WORD) ?? [];
}

export function joinPhrases(first: string, second: string): string {
  return STARTS_UNSPACED.test(second) ? first + second : `${first} ${second}`;
}

/** For comparing: without case, spaces or punctuation. */
export function bare(text: string): string {
  return text.toLowerCase().replace(/[^\p{L}\p{M}\p{N}]/gu, '');
}

/** About how long a word takes to say, in letters. A digit or a syllable sign stands for several. */
export function spokenLength(word: string): number {
  const letters = bare(word);
  return 1 + letters.length + 3 * (letters.match(/\d/g)?.length ?? 0) + (letters.match(SYLLABIC)?.length ?? 0);
}

export function endsSentence(text: string): boolean {
  return /[.!?…。！？؟।]["'”’»」]?$/.test(text) && !/\b(Mr|Mrs|Ms|Dr|St|vs)\.$/.test(text);
}

export function endsClause(text: string): boolean {
  return /[,;:、，،]$/.test(text);
}
