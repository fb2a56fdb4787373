import { SPEECH_RATE } from '@/platform/whisper/port';

const BASE_LEVEL = 6000;
/** A word's number is written into its samples, as the height of its peak. */
const STEP = 4;

export interface Said {
  text: string;
  startSec: number;
  endSec: number;
}

/** Sentences of numbered words, "waaa waab waac.", with a pause after each. */
export function script(sentences: readonly { words: number; pause: number }[], startSec = 0.5): Said[] {
  const said: Said[] = [];
  for (const { words, pause } of sentences) {
    for (let i = 1; i <= words; i++, startSec += 0.4) {
      const name = [676, 26, 1].map((unit) => String.fromCharCode(97 + (Math.floor(said.length / unit) % 26))).join('');
      said.push({ text: ` w${name}${i === words ? '.' : ''}`, startSec, endSec: startSec + 0.4 });
    }
    startSec += pause;
  }
  return said;
}

/** Each word is a buzz that swells and fades. */
export function soundOfScript(said: readonly Said[], durationSec: number) {
  const reads: number[] = [];
  return {
    durationSec,
    reads,
    async read(startSec: number, seconds: number) {
      reads.push(seconds);
      const samples = new Int16Array(Math.round(seconds * SPEECH_RATE));
      said.forEach((word, number) => {
        const first = Math.round((word.startSec - startSec) * SPEECH_RATE);
        const length = Math.round((word.endSec - word.startSec) * SPEECH_RATE);
        for (let i = Math.max(0, -first); i < length && first + i < samples.length; i++) {
          const soft = i >= 0.4 * length && i < 0.6 * length;
          samples[first + i] = soft ? (i % 2 ? 40 : -40) : (i % 2 ? 1 : -1) * (BASE_LEVEL + STEP * number);
        }
      });
      return samples;
    },
  };
}

/**
 * Stands in for Whisper, with its faults: segments abut, run through pauses and hold two sentences each, and a word
 * that the chunk's edge cuts is misheard.
 */
export function standInWhisper(said: readonly Said[]) {
  const calls: { seconds: number; language: string }[] = [];
  const whisper = {
    calls,
    openCount: 0,
    open() {
      whisper.openCount++;
      return {
        close: () => void whisper.openCount--,
        async hear(samples: Int16Array, language: string) {
          calls.push({ seconds: samples.length / SPEECH_RATE, language });
          const heard = new Map<number, { first: number; count: number }>();
          for (let i = 0; i < samples.length; i++) {
            if (samples[i] < BASE_LEVEL) continue;
            const number = (samples[i] - BASE_LEVEL) / STEP;
            if (!heard.has(number)) heard.set(number, { first: i, count: 0 });
            heard.get(number)!.count++;
          }
          const segments: Said[] = [];
          let stops = 0;
          for (const [number, { first, count }] of heard) {
            const text = count > 0.15 * SPEECH_RATE ? said[number].text : ` garble${calls.length}`;
            if (segments.length === 0 || stops === 2) {
              const startSec = segments.length === 0 ? 0 : first / SPEECH_RATE;
              if (segments.length > 0) segments.at(-1)!.endSec = startSec;
              segments.push({ text: '', startSec, endSec: samples.length / SPEECH_RATE });
              stops = 0;
            }
            segments.at(-1)!.text += text;
            if (text.endsWith('.')) stops++;
          }
          return { segments, language: 'de' };
        },
      };
    },
  };
  return whisper;
}
