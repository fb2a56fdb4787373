// ffmpeg plays the part of the system's decoders.
import { spawn } from 'node:child_process';
import { Buffer } from 'node:buffer';
import { createHash } from 'node:crypto';
import { mkdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

function ffmpeg(args: string[], input?: Uint8Array): Promise<{ output: Buffer; log: string }> {
  return new Promise((resolve, reject) => {
    const child = spawn('ffmpeg', ['-hide_banner', '-nostats', ...args]);
    const [output, log] = [child.stdout, child.stderr].map((stream) => {
      const pieces = [];
      stream.on('data', (piece) => pieces.push(piece));
      return pieces;
    });
    child.stdin.on('error', () => {}).end(input);
    child.on('error', reject);
    child.on('close', (status) =>
      status ? reject(new Error('Cannot Decode')) : resolve({ output: Buffer.concat(output), log: log.join('') }),
    );
  });
}

export interface Movie {
  /** In seconds, after the edit list. */
  starts: number[];
  duration: number;
  /** Upright, in the decoder's own pixels. */
  png(index: number): Buffer;
}

const movies = new Map<string, Promise<Movie>>();

async function decodeMovie(path: string, folder: string): Promise<Movie> {
  mkdirSync(folder);
  const pictures = ['-pix_fmt', 'rgb24', '-compression_level', '1', '-start_number', '0', join(folder, '%d.png')];
  const { log } = await ffmpeg(['-copyts', '-i', path, '-vf', 'showinfo', '-fps_mode', 'passthrough', ...pictures]);
  const tick = 1 / Number(/time_base: 1\/(\d+)/.exec(log)[1]);
  const starts = [...log.matchAll(/ n: *\d+ pts: *(-?\d+)/g)].map(([, ticks]) => ticks * tick);
  const duration = starts.at(-1) + (starts.at(-1) - starts.at(-2) || 1 / 24);
  return { starts, duration, png: (index) => readFileSync(join(folder, `${index}.png`)) };
}

/** Copies of one file are decoded once. */
export function movieAt(path: string): Promise<Movie> {
  const key = createHash('md5').update(readFileSync(path)).digest('hex');
  if (!movies.has(key)) movies.set(key, decodeMovie(path, join(machine.folder, key)));
  return movies.get(key);
}

/** One array of levels for each channel. */
export async function decodeSound(bytes: Uint8Array, sampleRate: number): Promise<Float32Array[]> {
  const { output, log } = await ffmpeg(['-i', '-', '-ar', `${sampleRate}`, '-f', 'f32le', '-'], bytes);
  const count = /pcm_f32le, \d+ Hz, (mono|1 channels)/.test(log) ? 1 : 2;
  const levels = new Float32Array(new Uint8Array(output).buffer);
  return Array.from({ length: count }, (_, channel) => levels.filter((_, at) => at % count === channel));
}
