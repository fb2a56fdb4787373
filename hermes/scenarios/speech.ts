import { monoPcm } from '@/speech/pcm';
import { keptRanges, silenceCuts } from '@/speech/silences';
import { keySentences } from '@/speech/summary';
import { script, soundOfScript, standInWhisper } from '@/speech/testing/speaker';
import { transcribe } from '@/speech/transcribe';
import { searchCaptions } from '@/speech/transcript';
import { bare, endsSentence, wordsOf } from '@/speech/words';
import { Timeline } from '@/time/timeline';
import { digest, expectSame } from '../checks';
import { TIMING } from '../samples';

const SENTENCES = [
  'The shadow under the ball should be a good deal softer.',
  'Okay.',
  'Hold the squash for two frames, because the ball feels weightless.',
  'Der Schatten kommt zu früh, Café-Szene.',
  'ボールの影をもっと柔らかくしてください。',
  'Make the ball leave the frame faster!',
];

export const speech = {
  async 'a transcript keeps every word across chunks, and its silences are cut'() {
    const said = script(Array.from({ length: 14 }, (_, n) => ({ words: 3 + (n % 5), pause: [0.4, 1, 2.5][n % 3] })));
    const phrases = [];
    await transcribe({
      sound: soundOfScript(said, said.at(-1).endSec + 1),
      whisper: standInWhisper(said),
      model: null,
      fromSec: 0,
      earlier: [],
      language: 'auto',
      signal: new AbortController().signal,
      onAdvance: (advance) => phrases.push(...advance.phrases),
    });
    const [heard, spoken] = [phrases, said].map((spans) => spans.map(({ text }) => text.trim()).join(' '));
    expectSame(heard, spoken);
    return [phrases, keptRanges(silenceCuts(phrases, new Timeline(TIMING, 1500)), 1500)];
  },

  'words, search and the summary, in several scripts'() {
    const captions = SENTENCES.map((text, n) => ({ text, startSec: 5 * n, endSec: 5 * n + 4 }));
    expectSame(searchCaptions(captions, 'CAFE'), [captions[3]]);
    return [SENTENCES.map((text) => [wordsOf(text), bare(text), endsSentence(text)]), keySentences(captions)];
  },

  'sound is mixed down for the model': () =>
    digest(monoPcm([0.003, -0.001].map((slope) => new Float32Array(1000).map((_, at) => slope * at * 2)))),
};
