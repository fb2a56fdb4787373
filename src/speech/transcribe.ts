import { createPacer } from '@/media/audio/pacer';
import { abortError, throwIfAborted } from '@/media/waiting';
import type { LocalFile } from '@/platform/files/port';
import {
  OutOfMemoryError,
  SPEECH_RATE,
  type Recogniser,
  type Segment,
  type WhisperPort,
} from '@/platform/whisper/port';
import { findBursts, type Burst } from './bursts';
import { fitWords } from './fitWords';
import { groupWords, phraseOf } from './phrases';
import { moved } from './soundTime';
import { spliceWords, wordsAfter } from './spliceWords';

export interface Sound {
  durationSec: number;
  read(startSec: number, durationSec: number): Promise<Int16Array<ArrayBuffer>>;
}

/** What one chunk has added. To go on later, pass `resumeSec`, `language` and all the phrases back in. */
export interface Advance {
  phrases: Segment[];
  /** Null at the end. */
  resumeSec: number | null;
  language: string;
}

export interface Transcription {
  sound: Sound;
  fromSec: number;
  /** The phrases before `fromSec`, in order. */
  earlier: readonly Segment[];
  language: string;
  whisper: WhisperPort;
  model: LocalFile;
  signal: AbortSignal;
  onAdvance(advance: Advance): void;
}

/** Whisper's window is 30 seconds, and costs the same however little is in it. */
const CHUNK_SEC = 29;
/** A chunk ends in a pause if there is one after this. */
const SHORTEST_CHUNK_SEC = 18;
/** Where there is no pause, this much is heard twice. */
const OVERLAP_SEC = 5;
/** Quiet that is kept around speech. A shorter gap may lie inside a word, so no chunk ends in one. */
const MARGIN_SEC = 0.2;
/** whisper.cpp skips anything shorter than a second. */
const FEWEST_SAMPLES = 1.2 * SPEECH_RATE;
/** A guess at the language from fewer words is not kept. */
const WORDS_TO_DETECT = 4;
export const CHUNK_TIMEOUT_MS = 5 * 60_000;

/** Where to end a full chunk so that no word is cut: in its last pause. Null when that comes too early. */
function lastPause(bursts: readonly Burst[]): number | null {
  // Speech may begin in the last instants, too briefly to count as a burst.
  const pauses = [...bursts.map(({ startSec }) => startSec), CHUNK_SEC - MARGIN_SEC]
    .map((endSec, position) => ({ startSec: bursts[position - 1]?.endSec ?? 0, endSec }))
    .filter(({ startSec, endSec }) => endSec - startSec > MARGIN_SEC)
    .map(({ startSec, endSec }) => Math.max(endSec - MARGIN_SEC, (startSec + endSec) / 2));
  return pauses.filter((sec) => sec >= SHORTEST_CHUNK_SEC).at(-1) ?? null;
}

function inTime<T>(work: Promise<T>, signal: AbortSignal): Promise<T> {
  return new Promise((resolve, reject) => {
    const end = (settle: () => void): void => {
      clearTimeout(timer);
      signal.removeEventListener('abort', cancel);
      settle();
    };
    const cancel = (): void => end(() => reject(abortError()));
    const timer = setTimeout(() => end(() => reject(new Error('The speech engine took too long.'))), CHUNK_TIMEOUT_MS);
    signal.addEventListener('abort', cancel);
    work.then(
      (value) => end(() => resolve(value)),
      (error) => end(() => reject(error)),
    );
  });
}

/** The last words before `sec`, if a run stopped there in unbroken speech, where their times are only estimates. */
function wordsRunningInto(sec: number, phrases: readonly Segment[]): Segment[] {
  if (sec - (phrases.at(-1)?.endSec ?? -Infinity) > MARGIN_SEC / 4) return [];
  return phrases.filter(({ endSec }) => endSec > sec - OVERLAP_SEC).flatMap((phrase) => fitWords([phrase], [phrase]));
}

/** Holds one chunk of sound at a time, whatever the length. Whisper never hears a stretch in which nothing stands out. */
export async function transcribe(job: Transcription): Promise<void> {
  const { sound, signal } = job;
  const pace = createPacer(signal);
  let recogniser: Recogniser | undefined;
  let { language } = job;

  async function hear(samples: Int16Array, bursts: readonly Burst[]): Promise<Segment[]> {
    if (bursts.length === 0) return [];
    const fromSec = Math.max(0, bursts[0].startSec - MARGIN_SEC);
    const toSec = bursts[bursts.length - 1].endSec + MARGIN_SEC;
    const speech = samples.subarray(Math.round(fromSec * SPEECH_RATE), Math.round(toSec * SPEECH_RATE));
    const padded = new Int16Array(Math.max(speech.length, FEWEST_SAMPLES));
    padded.set(speech);
    throwIfAborted(signal);
    recogniser ??= job.whisper.open(job.model);
    const heard = await inTime(recogniser.hear(padded, language), signal);
    const words = fitWords(moved(heard.segments, fromSec), bursts);
    if (language === 'auto' && words.length >= WORDS_TO_DETECT) language = heard.language;
    return words;
  }

  try {
    // Words near an end that was no pause wait for the next chunk's reading of them.
    let waiting: Segment[] = [];
    let stored = wordsRunningInto(job.fromSec, job.earlier);
    for (let atSec = Math.max(0, job.fromSec - (stored.length > 0 ? OVERLAP_SEC : 0)), ended = false; !ended;) {
      const lengthSec = Math.min(CHUNK_SEC, sound.durationSec - atSec);
      ended = lengthSec < CHUNK_SEC || atSec + lengthSec >= sound.durationSec;
      const samples = await sound.read(atSec, lengthSec);
      const bursts = await findBursts(samples, pace);
      const pauseSec = ended ? lengthSec : lastPause(bursts);
      const endSec = pauseSec ?? lengthSec;
      const chunk = samples.subarray(0, Math.round(endSec * SPEECH_RATE));
      const heard = moved(
        await hear(
          chunk,
          bursts.filter(({ startSec }) => startSec < endSec),
        ),
        atSec,
      );
      throwIfAborted(signal);

      const fresh = stored.length > 0 ? wordsAfter(stored, heard, atSec) : heard;
      stored = [];
      const groups = groupWords(waiting.length > 0 ? spliceWords(waiting, fresh, atSec, atSec + OVERLAP_SEC) : fresh);
      atSec += pauseSec ?? CHUNK_SEC - OVERLAP_SEC;
      const settled = groups.filter((words) => pauseSec !== null || words[words.length - 1].endSec < atSec - 1);
      waiting = groups.slice(settled.length).flat();
      const resumeSec = ended ? null : Math.min(atSec, waiting[0]?.startSec ?? atSec);
      job.onAdvance({ phrases: settled.map(phraseOf), resumeSec, language });
    }
  } catch (error) {
    throw signal.aborted ? abortError() : error;
  } finally {
    recogniser?.close();
  }
}

/** For the user, after "Transcription failed". */
export function explainFailure(error: unknown, usingSmallest: boolean): string {
  if (!(error instanceof OutOfMemoryError)) return error instanceof Error ? error.message : String(error);
  return usingSmallest
    ? 'The device ran out of memory. Close other apps or tabs, then try again.'
    : 'The device ran out of memory. Choose the smaller model, then try again.';
}
