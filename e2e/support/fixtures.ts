import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';

export interface VideoTruth {
  /** A whole number or a fraction, such as 24000/1001. */
  rate: string;
  displaySize: [width: number, height: number];
  hasAudio: boolean;
  frameCount: number;
  /** The stamp that each index must show. */
  stamps: number[];
  startTimecode?: string;
  variableRate?: boolean;
  about?: string;
}

/** The path of a committed test file. An absolute path is left as it is. */
export const fixture = (name: string) => resolve(__dirname, '../fixtures', name);

export const truth: {
  /** Patch i is centred at x = (i + 0.5) / 5, y = 0.92. */
  patches: [number, number, number][];
  videos: Record<string, VideoTruth>;
  undecodable: string[];
} = JSON.parse(readFileSync(fixture('truth.json'), 'utf8'));
