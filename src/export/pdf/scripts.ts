import { isRightToLeft } from '@/platform/lettering/direction';

/**
 * A flag or any one character. Then whatever a zero-width joiner or an Indic virama ties to it, and its marks, skin
 * tone and tags.
 */
const CLUSTER =
  /(?:[\u{1f1e6}-\u{1f1ff}]{2}|[^])(?:[\u200d\u094d\u09cd\u0acd\u0b4d\u0c4d\u0ccd\u0d4d\u0dca\u17d2]+[^ ]|[\p{M}\u200c\u200d\u{1f3fb}-\u{1f3ff}\u{e0020}-\u{e007f}])*/gu;

/** Chinese, Japanese and emoji, which may break anywhere. */
const UNSPACED = /^[\u2e80-\u9fff\uf900-\ufaff\uff00-\uffef\ud83c-\ud8bf]/;
const NEVER_FIRST = /^[ 、。，．・：；？！）」』】〕》〉ー々ぁぃぅぇぉっゃゅょァィゥェォッャュョ,.;:!?)\]…]/;
const NEVER_LAST = /[（「『【〔《〈([]$/;

/** What a reader takes for one character. Hermes has no `Intl.Segmenter`. */
export function clustersOf(text: string): string[] {
  return text.match(CLUSTER) ?? [];
}

/** The pieces between which a line may break. Each keeps the spaces that follow it. */
export function wordsOf(text: string): string[] {
  const words: string[] = [];
  let before = '';
  for (const cluster of clustersOf(text)) {
    const unspaced = (UNSPACED.test(before) || UNSPACED.test(cluster)) && !NEVER_FIRST.test(cluster);
    const breaks = before === ' ' ? cluster !== ' ' : unspaced && !NEVER_LAST.test(before);
    if (breaks || words.length === 0) words.push(cluster);
    else words[words.length - 1] += cluster;
    before = cluster;
  }
  return words;
}

export function hasRightToLeft(text: string): boolean {
  return /[\u0590-\ufefc]/.test(text) && Array.from(text).some(isRightToLeft);
}

/**
 * A line's characters from left to right, which is how PDF readers expect them. It serves the hidden text alone, so it
 * leaves out the finer points of the bidirectional algorithm.
 */
export function visualOrder(line: string, rightToLeft: boolean): string {
  const characters = Array.from(line);
  const strong = characters.map((one) => (/[\p{L}\p{N}]/u.test(one) ? isRightToLeft(one) : null));
  const runs: { backwards: boolean; characters: string[] }[] = [];
  let before = rightToLeft;
  characters.forEach((character, at) => {
    const after = strong.slice(at).find((direction) => direction !== null) ?? rightToLeft;
    const backwards = strong[at] ?? (before === after ? after : rightToLeft);
    before = strong[at] ?? before;
    if (runs[runs.length - 1]?.backwards !== backwards) runs.push({ backwards, characters: [] });
    runs[runs.length - 1].characters.push(character);
  });
  const texts = runs.map((run) => (run.backwards ? run.characters.reverse() : run.characters).join(''));
  return (rightToLeft ? texts.reverse() : texts).join('');
}
