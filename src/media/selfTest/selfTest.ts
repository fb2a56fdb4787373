import type { Task } from '@/platform/files/port';
import { checkClip, type ClipResult, type DecoderPorts, type Reading, type StampedClip } from './checkClip';

export interface SelfTestResult {
  passed: boolean;
  /** One sentence. */
  verdict: string;
  /** A paragraph for each clip. */
  details: string;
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
  if (clip.previewsMadeBy) lines.push(`Previews by ${clip.previewsMadeBy}`);
  return [`${hasPassed(clip) ? 'PASS' : 'FAIL'} ${clip.title}`, ...lines].join('\n  ');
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
  const failures = results.filter((clip) => !hasPassed(clip)).length;
  return {
    passed: failures === 0,
    verdict:
      failures === 0
        ? `Passed: all ${results.flatMap(readingsOf).length} pictures showed the right frame.`
        : `Failed: ${failures} of ${clips.length} clips did not show the right frames.`,
    details: results.map(paragraphOf).join('\n\n'),
  };
}
