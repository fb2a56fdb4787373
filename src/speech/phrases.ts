import type { Segment } from '@/platform/whisper/port';
import { isSilence } from './silences';
import { endsClause, endsSentence } from './words';

/** In characters: two subtitle lines. */
const LONGEST = 84;

const textOf = (words: readonly Segment[]): string =>
  words
    .map(({ text }) => text)
    .join('')
    .trim();

/** Halves a long run near its middle, at a comma or a breath if there is one. */
function shortened(words: Segment[]): Segment[][] {
  if (words.length === 1 || textOf(words).length <= LONGEST) return [words];
  const merits = words.slice(1).map((word, before) => {
    const natural = endsClause(words[before].text) || word.startSec - words[before].endSec > 0.1;
    return (natural ? 0.3 : 0) - Math.abs((before + 1) / words.length - 0.5);
  });
  const at = merits.indexOf(Math.max(...merits)) + 1;
  return [...shortened(words.slice(0, at)), ...shortened(words.slice(at))];
}

/** Groups timed words as captions are read: a sentence at most, and never across a silence. */
export function groupWords(words: readonly Segment[]): Segment[][] {
  const runs: Segment[][] = [];
  words.forEach((word, position) => {
    const before = words[position - 1];
    if (!before || endsSentence(before.text) || isSilence(before, word)) runs.push([word]);
    else runs[runs.length - 1].push(word);
  });
  return runs.flatMap(shortened);
}

export function phraseOf(words: readonly Segment[]): Segment {
  const [startSec, endSec] = [words[0].startSec, words[words.length - 1].endSec].map(
    (time) => Math.round(time * 1000) / 1000,
  );
  return { startSec, endSec, text: textOf(words) };
}
