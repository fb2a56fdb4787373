import type { Segment } from '@/platform/whisper/port';
import { cleanText } from '../markers/text';

/** In characters: a longer cue is set on two lines. */
const LINE = 42;

function clock(ms: number, decimalMark: string): string {
  const parts = [ms / 3_600_000, (ms / 60_000) % 60, (ms / 1000) % 60];
  return (
    parts.map((part) => String(Math.floor(part)).padStart(2, '0')).join(':') +
    decimalMark +
    String(ms % 1000).padStart(3, '0')
  );
}

/** A blank line would end the cue. */
function linesOf(text: string): string[] {
  const lines = cleanText(text)
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean);
  if (lines.length !== 1 || lines[0].length <= LINE) return lines;
  const [line] = lines;
  const offCentre = (at: number): number => Math.abs(at - line.length / 2);
  const [at] = [...line.matchAll(/ /g)].map(({ index }) => index).sort((a, b) => offCentre(a) - offCentre(b));
  return at === undefined ? lines : [line.slice(0, at), line.slice(at + 1)];
}

function cues(segments: readonly Segment[], decimalMark: string, escape: (line: string) => string): string {
  return segments
    .map(({ startSec, endSec, text }) => ({
      start: Math.round(startSec * 1000),
      end: Math.round(endSec * 1000),
      lines: linesOf(text),
    }))
    .filter(({ lines }) => lines.length > 0)
    .map(({ start, end, lines }, position) => {
      const times = [start, Math.max(end, start + 1)].map((ms) => clock(ms, decimalMark));
      return [position + 1, times.join(' --> '), ...lines.map(escape), '', ''].join('\n');
    })
    .join('');
}

/** SRT has no escapes. An invisible word joiner keeps players from reading text as a tag or as a cue's times. */
export function srt(segments: readonly Segment[]): string {
  return cues(segments, ',', (line) => line.replace(/<|\{|--(?=>)/g, '$&\u2060'));
}

export function webVtt(segments: readonly Segment[]): string {
  const escape = (line: string): string => line.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/>/g, '&gt;');
  return `WEBVTT\n\n${cues(segments, '.', escape)}`;
}
