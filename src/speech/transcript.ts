import type { Author, Edit } from '@/notes/records';
import type { Caption, SpeechRecord, Transcript } from '@/notes/speechRecords';
import type { Segment } from '@/platform/whisper/port';
import { lastAtMost, type FrameIndex, type FrameRange } from '@/time/frames';
import type { Timeline } from '@/time/timeline';
import type { Advance } from './transcribe';

/** In characters. */
export const CAPTION_TEXT_LIMIT = 500;

export function transcriptOf(speech: readonly SpeechRecord[], assetId: string): Transcript | undefined {
  return speech.filter((record) => record.kind === 'transcript').find((record) => record.assetId === assetId);
}

/** In the order spoken. */
export function captionsOf(speech: readonly SpeechRecord[], transcript: Transcript | undefined): Caption[] {
  return speech
    .filter((record) => record.kind === 'caption')
    .filter(({ transcriptId }) => transcriptId === transcript?.id)
    .sort((a, b) => a.startSec - b.startSec);
}

export function newTranscript(
  version: Pick<Transcript, 'projectId' | 'assetId'>,
  author: Author,
  language: string,
): Transcript {
  const { projectId, assetId } = version;
  return {
    kind: 'transcript',
    id: author.newId(),
    projectId,
    assetId,
    createdAt: author.now(),
    language,
    resumeSec: 0,
  };
}

/** Stores a chunk's captions. An earlier transcript goes only now, so that a run that fails at once costs nothing. */
export function advanceTranscript(
  speech: readonly SpeechRecord[],
  transcript: Transcript,
  author: Author,
  { phrases, resumeSec, language }: Advance,
): Edit<SpeechRecord> {
  const { id: transcriptId, projectId, assetId } = transcript;
  const captions = phrases.map((phrase): Caption => ({
    kind: 'caption',
    id: author.newId(),
    projectId,
    assetId,
    createdAt: author.now(),
    transcriptId,
    ...phrase,
  }));
  const replaced = speech.filter(
    (record) =>
      record.assetId === assetId && (record.kind === 'caption' ? record.transcriptId : record.id) !== transcriptId,
  );
  return { put: [{ ...transcript, resumeSec, language }, ...captions], remove: replaced.map(({ id }) => id) };
}

/** The frames that show while it is said. `timeline` is at the sound's own rate, as below. */
export function framesOf({ startSec, endSec }: Segment, timeline: Timeline): FrameRange {
  const first = timeline.indexAt(startSec);
  return { first, last: Math.max(first, timeline.indexAt(endSec - 0.001)) };
}

/** The position of the last caption that has begun by a frame, or -1. */
export function lastBegun(captions: readonly Segment[], index: FrameIndex, timeline: Timeline): number {
  return lastAtMost(captions.length, (position) => timeline.indexAt(captions[position].startSec), index);
}

export function captionOn<T extends Segment>(
  captions: readonly T[],
  index: FrameIndex,
  timeline: Timeline,
): T | undefined {
  const caption = captions[lastBegun(captions, index, timeline)];
  return caption && index <= framesOf(caption, timeline).last ? caption : undefined;
}

/** Those that have every word of the query, whatever the case and the accents. */
export function searchCaptions<T extends Segment>(captions: readonly T[], query: string): readonly T[] {
  const plain = (text: string): string =>
    text
      .toLowerCase()
      .normalize('NFD')
      .replace(/[\u0300-\u036f]/g, '');
  const wanted = plain(query).split(/\s+/).filter(Boolean);
  if (wanted.length === 0) return captions;
  return captions.filter(({ text }) => wanted.every((word) => plain(text).includes(word)));
}
