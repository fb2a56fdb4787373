import { NOTE_TEXT_LIMIT } from '@/notes/records';
import type { Segment } from '@/platform/whisper/port';
import { lastAtMost, type FrameIndex } from '@/time/frames';
import type { Sighting } from './recording';
import { isSilence } from './silences';
import { endsSentence, joinPhrases } from './words';

export interface Remark {
  index: FrameIndex;
  text: string;
}

/** In seconds. Whoever begins to speak this soon means the frame on which they pressed the button. */
const DRAWING_BREATH = 2;

/** A remark begins after a sentence or a silence. All that is said in a row about one frame is one remark. */
export function remarksOf(phrases: readonly Segment[], sightings: readonly Sighting[]): Remark[] {
  const shownAt = (sec: number): FrameIndex => sightings[lastAtMost(sightings.length, (i) => sightings[i][0], sec)][1];
  const remarks: Remark[] = [];
  phrases.forEach((phrase, position) => {
    const [before, remark] = [phrases[position - 1], remarks.at(-1)];
    if (!remark) {
      const index = phrase.startSec < DRAWING_BREATH ? sightings[0][1] : shownAt(phrase.startSec);
      return remarks.push({ index, text: phrase.text });
    }
    const index = endsSentence(before.text) || isSilence(before, phrase) ? shownAt(phrase.startSec) : remark.index;
    const text = joinPhrases(remark.text, phrase.text);
    if (index === remark.index && text.length <= NOTE_TEXT_LIMIT) remark.text = text;
    else remarks.push({ index, text: phrase.text });
  });
  return remarks;
}
