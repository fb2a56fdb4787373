// Speech with known words and times. Usage, for the committed fixture: node spokenClip.mjs FILE.
// Needs espeak-ng and ffmpeg.
import { execFileSync } from 'node:child_process';
import { rmSync, writeFileSync } from 'node:fs';
import { encode, ffmpeg, h264, words } from './clip.mjs';

const RATE = 22050;
const WAV_HEADER_BYTES = 44;

/** Each line begins at its second. There are silences after the second line and the third. */
export const SHORT_SCRIPT = [
  [0.5, 'The camera should move to the left.'],
  [2.6, 'Please make the light a little warmer.'],
  [7.5, 'I like the color of the sky.'],
  [10.5, 'We need more time for the music.'],
];

function say(text, voice) {
  const wav = execFileSync('espeak-ng', ['-v', voice, '-s', '150', '--stdout', text]);
  const samples = Array.from({ length: (wav.length - WAV_HEADER_BYTES) >> 1 }, (_, i) =>
    wav.readInt16LE(WAV_HEADER_BYTES + 2 * i),
  );
  const loud = (level) => Math.abs(level) > 100;
  return samples.slice(samples.findIndex(loud), samples.findLastIndex(loud) + 1);
}

/**
 * Writes a sound file, and returns when each line is said. A line whose second is null follows the one before at once.
 * `noise` is the height of a hiss under it all, out of 32,768.
 */
export function speak(path, script, { seconds, voice = 'en-us', noise = 0 }) {
  const sound = new Int16Array(Math.round(seconds * RATE));
  let endSec = 0;
  const lines = script.map(([at, text]) => {
    const [startSec, samples] = [at ?? endSec + 0.05, say(text, voice)];
    sound.set(samples, Math.round(startSec * RATE));
    endSec = startSec + samples.length / RATE;
    return { text, startSec, endSec };
  });
  let seed = 1;
  const hiss = () => ((seed = (seed * 16_807) % 2_147_483_647) / 2_147_483_647 - 0.5) * 2 * noise;
  writeFileSync(
    `${path}.raw`,
    sound.map((level) => 0.7 * level + hiss()),
  );
  ffmpeg([...words(`-f s16le -ar ${RATE} -i`), `${path}.raw`, ...words('-ar 48000'), path]);
  rmSync(`${path}.raw`);
  return lines;
}

/** The same, under stamped pictures at 24 fps. */
export function spokenClip(path, script, options) {
  const [sound, pictures] = [`${path}.wav`, `${path}.pictures.mp4`];
  const lines = speak(sound, script, options);
  encode(pictures, { codec: h264('-crf 36'), frames: options.seconds * 24, size: [320, 180] });
  ffmpeg(['-i', pictures, '-i', sound, ...words('-c:v copy -c:a aac -b:a 48k'), path]);
  for (const scratch of [sound, pictures]) rmSync(scratch);
  return lines;
}

if (process.argv[1]?.endsWith('spokenClip.mjs'))
  console.log(spokenClip(process.argv[2], SHORT_SCRIPT, { seconds: 13 }));
