import type { Segment } from '@/platform/whisper/port';
import { bare, endsSentence, joinPhrases, wordsOf } from './words';

/** In seconds: after a longer gap, or past this many characters, a sentence without a stop is over too. */
const LONGEST_GAP = 2;
const LONGEST_SENTENCE = 160;
const MOST_SENTENCES = 6;
/** Words shorter than this are mostly grammar, in any language that is written in letters. */
const SHORTEST_TERM = 4;

export function sentencesOf(captions: readonly Segment[]): Segment[] {
  const sentences: Segment[] = [];
  for (const { startSec, endSec, text } of captions) {
    const open = sentences.at(-1);
    if (
      open &&
      !endsSentence(open.text) &&
      open.text.length < LONGEST_SENTENCE &&
      startSec - open.endSec <= LONGEST_GAP
    )
      Object.assign(open, { endSec, text: joinPhrases(open.text, text) });
    else sentences.push({ startSec, endSec, text });
  }
  return sentences;
}

function termsOf(text: string): string[] {
  const terms = wordsOf(text)
    .map(bare)
    .filter((word) => word.length >= SHORTEST_TERM || word >= '\u3400');
  return [...new Set(terms)];
}

/**
 * Picks the sentences that cover most of what the transcript keeps returning to, in the order spoken and word for word.
 * A term counts less once a chosen sentence has it, so that the picks do not repeat each other.
 */
export function keySentences(captions: readonly Segment[]): Segment[] {
  const sentences = sentencesOf(captions).map((sentence) => ({ sentence, terms: termsOf(sentence.text) }));
  const counts = new Map<string, number>();
  for (const { terms } of sentences) for (const term of terms) counts.set(term, (counts.get(term) ?? 0) + 1);
  // A term that is in nearly every sentence says as little as one that is in one.
  const weights = new Map(
    [...counts].map(([term, count]) => [term, Math.log(1 + count) ** 2 * Math.log(1 + sentences.length / count) ** 2]),
  );

  const wanted = Math.min(MOST_SENTENCES, Math.max(3, Math.ceil(sentences.length / 4)));
  const chosen: Segment[] = [];
  for (let left = sentences; chosen.length < wanted && left.length > 0;) {
    const scores = left.map(
      ({ terms }) => terms.reduce((sum, term) => sum + weights.get(term)!, 0) / Math.sqrt(terms.length + 2),
    );
    const { sentence, terms } = left[scores.indexOf(Math.max(...scores))];
    chosen.push(sentence);
    for (const term of terms) weights.set(term, weights.get(term)! / 4);
    left = left.filter((other) => other.sentence.text !== sentence.text);
  }
  return chosen.sort((a, b) => a.startSec - b.startSec);
}
