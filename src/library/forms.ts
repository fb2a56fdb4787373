import { type, type ArkErrors } from 'arktype';
import type { MediaFacts } from '@/media/facts';
import { START_FRAME_LIMIT } from '@/time/frames';
import { RATE_LIMITS, canDropFrame, formatRate, parseRate, type Rate } from '@/time/rate';
import { formatTimecode, parseTimecode } from '@/time/timecode';
import type { Timing } from '@/time/timeline';
import type { Asset } from './records';

/** In code points, for a project's name and a reviewer's. */
export const NAME_LIMIT = 120;

/** A timing as it is typed. */
export interface TimingDraft {
  rate: string;
  startFrame: string;
  startTimecode: string;
  /** Kept while the rate has no drop-frame timecode, in case it changes to one that has. */
  dropFrame: boolean;
}

export interface Checked<T> {
  /** Null when there are errors. */
  value: T | null;
  /** Messages for the user, by field. A lone value's is under ''. */
  errors: Partial<Record<string, string>>;
}

const projectName = type('string').pipe((text, context) => {
  const name = text.trim();
  if (name === '') return context.error({ message: 'Type a name.' });
  return [...name].length <= NAME_LIMIT ? name : context.error({ message: `Use at most ${NAME_LIMIT} characters.` });
});

const rate = type('string').pipe(
  (text, context) =>
    parseRate(text) ??
    context.error({
      message: `Type a rate from ${RATE_LIMITS.lowest} to ${RATE_LIMITS.highest}, such as 24 or 23.976.`,
    }),
);

const startFrame = type('string').pipe((text, context) =>
  /^\d+$/.test(text.trim()) && Number(text) <= START_FRAME_LIMIT
    ? Number(text)
    : context.error({ message: `Type a whole number from 0 to ${START_FRAME_LIMIT}.` }),
);

const AUDIO_OFFSET_LIMIT = 99999;

const audioOffset = type('string').pipe((text, context) => {
  const typed = text.trim().replace('−', '-');
  return /^[-+]?\d+$/.test(typed) && Math.abs(Number(typed)) <= AUDIO_OFFSET_LIMIT
    ? Number(typed)
    : context.error({ message: `Type a whole number of frames from −${AUDIO_OFFSET_LIMIT} to ${AUDIO_OFFSET_LIMIT}.` });
});

const timing = type({ rate, startFrame, startTimecode: 'string', dropFrame: 'boolean' }).pipe((fields, context) => {
  const mode = { rate: fields.rate, dropFrame: fields.dropFrame && canDropFrame(fields.rate) };
  const startTimecode = parseTimecode(fields.startTimecode, mode);
  if (startTimecode !== null) return { ...mode, startFrame: fields.startFrame, startTimecode };
  return context.error({
    path: ['startTimecode'],
    message: `Type a timecode that exists at ${formatRate(mode.rate)} fps, such as 01:00:00:00.`,
  });
});

function checked<T>(result: T | ArkErrors): Checked<T> {
  if (!(result instanceof type.errors)) return { value: result, errors: {} };
  return { value: null, errors: Object.fromEntries([...result].map(({ path, message }) => [path.join('.'), message])) };
}

export const checkName = (text: string): Checked<string> => checked<string>(projectName(text));
export const checkRate = (text: string): Checked<Rate> => checked<Rate>(rate(text));
export const checkStartFrame = (text: string): Checked<number> => checked<number>(startFrame(text));
export const checkAudioOffset = (text: string): Checked<number> => checked<number>(audioOffset(text));
export const checkTiming = (draft: TimingDraft): Checked<Timing> => checked<Timing>(timing({ ...draft }));

/** Drop-frame follows the media's own timecode, and is otherwise on wherever the rate has it. */
function prefersDropFrame({ embeddedTimecode }: MediaFacts): boolean {
  return embeddedTimecode?.dropFrame ?? true;
}

function suggestStartFrame({ type, firstNumber }: MediaFacts, earlier?: Asset): number {
  if (type === 'pdf') return 1;
  if (firstNumber !== undefined && firstNumber >= 0 && firstNumber <= START_FRAME_LIMIT) return firstNumber;
  if (earlier && earlier.facts.type !== 'pdf') return earlier.timing.startFrame;
  return type === 'sequence' ? 1 : 0;
}

/** What the media does not state follows `earlier`, the version that it comes after. */
export function suggestTiming(facts: MediaFacts, defaultRate: Rate, earlier?: Asset): Timing {
  const rate = facts.detectedRate ?? earlier?.timing.rate ?? defaultRate;
  const dropFrame = prefersDropFrame(facts) && canDropFrame(rate);
  return {
    rate,
    dropFrame,
    startFrame: suggestStartFrame(facts, earlier),
    startTimecode: facts.embeddedTimecode?.count ?? 0,
  };
}

export function draftOf(current: Timing, facts: MediaFacts): TimingDraft {
  return {
    rate: formatRate(current.rate),
    startFrame: String(current.startFrame),
    startTimecode: formatTimecode(current.startTimecode, current),
    dropFrame: canDropFrame(current.rate) ? current.dropFrame : prefersDropFrame(facts),
  };
}
