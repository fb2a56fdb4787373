import type { Task } from '@/platform/files/port';
import { throwIfAborted } from '../waiting';
import {
  checkClip,
  showsAnotherFrame,
  type ClipResult,
  type DecoderPorts,
  type Reading,
  type StampedClip,
} from './checkClip';
import { spotCheck } from './spotCheck';

export interface SelfTestResult {
  passed: boolean;
  /** Some picture showed another frame's number. */
  mixedFrames: boolean;
  /** A sentence or two. */
  verdict: string;
  /** A paragraph for each clip. */
  details: string;
}

let keep: ((result: SelfTestResult) => Promise<void>) | undefined;

/** Each run awaits `keeper` before it gives its result. */
export function keepResultsWith(keeper: typeof keep): void {
  keep = keeper;
}

/** Wrong pictures listed for each tier of a clip. */
const EXAMPLES = 3;

const isWrong = ({ expected, found }: Reading): boolean => found !== expected;
const readingsOf = ({ readings }: ClipResult): Reading[] => Object.values(readings).flat();
const hasPassed = (clip: ClipResult): boolean => clip.error === undefined && !readingsOf(clip).some(isWrong);

function medianMs(readings: readonly Reading[]): string {
  const ms = readings.map((reading) => reading.ms).sort((a, b) => a - b)[readings.length >> 1];
  return `${ms.toFixed(ms < 10 ? 1 : 0)} ms`;
}

function tally(tier: string, readings: readonly Reading[]): string[] {
  if (readings.length === 0) return [];
  const wrong = readings.filter(isWrong);
  return [
    `${tier}: ${readings.length - wrong.length} of ${readings.length} right`,
    ...wrong
      .slice(0, EXAMPLES)
      .map(({ index, expected, found }) => `  Index ${index} shows ${found ?? 'no stamp'}, not ${expected}`),
  ];
}

function paragraphOf(clip: ClipResult): string {
  const { forward, back, jump, previews } = clip.readings;
  const lines = [...tally('Full pictures', [...forward, ...back, ...jump]), ...tally('Previews', previews)];
  if (clip.error !== undefined) lines.push(`Stopped: ${clip.error}`);
  else {
    lines.push(`Step ${medianMs(forward)}, back ${medianMs(back)}`);
    lines.push(`Jump ${medianMs(jump)}, preview ${medianMs(previews)}`);
  }
  if (clip.madeBy) lines.push(`Full pictures by ${clip.madeBy.pictures}`, `Previews by ${clip.madeBy.previews}`);
  return [`${hasPassed(clip) ? 'PASS' : 'FAIL'} ${clip.title}`, ...lines].join('\n  ');
}

/** Its faults are no part of the verdict, since it is checked again before it is used. */
async function standbyParagraphs(clips: readonly StampedClip[], ports: DecoderPorts): Promise<string[]> {
  const { standby } = ports.video;
  if (!standby) return [];
  const fault = await spotCheck(clips, { ...ports, video: standby.video }).catch((error: Error) => error.message);
  return [`Standby decoder\n  ${fault === null ? 'No wrong frame in a spot check' : `Not used. ${fault}`}`];
}

/** Puts stamped clips through the decoder, and reads from the pixels which frames came out. */
export async function runSelfTest(
  clips: readonly StampedClip[],
  ports: DecoderPorts,
  { signal, onProgress }: Task & { signal: AbortSignal },
): Promise<SelfTestResult> {
  const results: ClipResult[] = [];
  for (const [position, clip] of clips.entries()) {
    const onClipProgress = (fraction: number): void => onProgress?.((position + fraction) / clips.length);
    results.push(await checkClip(clip, ports, { signal, onProgress: onClipProgress }));
  }
  const paragraphs = [...results.map(paragraphOf), ...(await standbyParagraphs(clips, ports))];
  throwIfAborted(signal);
  const failures = results.filter((clip) => !hasPassed(clip)).length;
  const readings = results.flatMap(readingsOf);
  const mixedFrames = readings.some(showsAnotherFrame);
  const consequence = mixedFrames ? ' Videos stay closed here until the self-test passes.' : '';
  const result = {
    passed: failures === 0,
    mixedFrames,
    verdict:
      failures === 0
        ? `Passed: all ${readings.length} pictures showed the right frame.`
        : `Failed: ${failures} of ${clips.length} clips did not show the right frames.${consequence}`,
    details: paragraphs.join('\n\n'),
  };
  await keep?.(result);
  return result;
}
