import { formatTimecode, isDropFrame, type TimecodeMode } from '@/time/timecode';
import { oneLine } from './text';

/** Event numbers have three digits. */
export const EVENT_LIMIT = 999;

/** A cut. Positions are in frames since 00:00:00:00. */
export interface EdlEvent {
  /** At most eight characters, without spaces. */
  reel: string;
  /** "B" is picture and sound. */
  track: 'V' | 'B' | 'AA/V';
  sourceIn: number;
  recordIn: number;
  /** In frames. */
  length: number;
  /** The lines below the event. None may begin with a digit, which would make it an event. */
  comments: readonly string[];
}

function eventLines(event: EdlEvent, number: number, mode: TimecodeMode): string[] {
  const { reel, track, sourceIn, recordIn, length, comments } = event;
  const times = [sourceIn, sourceIn + length, recordIn, recordIn + length].map((count) => formatTimecode(count, mode));
  const columns = `${String(number).padStart(3, '0')}  ${reel.padEnd(8)} ${track.padEnd(5)} C       `;
  return [`${columns} ${times.join(' ')}  `, ...comments.map(oneLine), ''];
}

/** An edit decision list. Store it as UTF-8 without a byte order mark. */
export function cmx3600(title: string, events: readonly EdlEvent[], mode: TimecodeMode): string {
  return [
    `TITLE: ${oneLine(title)}`,
    `FCM: ${isDropFrame(mode) ? 'DROP FRAME' : 'NON-DROP FRAME'}`,
    '',
    ...events.flatMap((event, position) => eventLines(event, position + 1, mode)),
    '',
  ].join('\r\n');
}
