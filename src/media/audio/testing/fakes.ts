import { AudioSample, AudioSampleSource, BufferTarget, MovOutputFormat, Output } from 'mediabunny';
import { OUTPUT_RATE } from '@/platform/audio/port';

export function localFile(bytes) {
  return { name: 'clip.mov', size: bytes.length, location: '', read: async (start, end) => bytes.slice(start, end) };
}

/** A MOV file whose only track is mono PCM, with the level `levelAt(seconds)`. */
export async function pcmMovie(seconds, levelAt, codec = 'pcm-f32') {
  const output = new Output({ format: new MovOutputFormat(), target: new BufferTarget() });
  const source = new AudioSampleSource({ codec });
  output.addAudioTrack(source);
  await output.start();
  for (let second = 0; second < seconds; second++) {
    const data = new Float32Array(OUTPUT_RATE).map((_, i) => levelAt(second + i / OUTPUT_RATE));
    const sample = new AudioSample({
      data,
      format: 'f32',
      numberOfChannels: 1,
      sampleRate: OUTPUT_RATE,
      timestamp: second,
    });
    await source.add(sample);
    sample.close();
  }
  await output.finalize();
  return localFile(new Uint8Array(output.target.buffer));
}

/** Reads a mono WAV file by its header, and resamples to the nearest sample. */
async function decodeWav(file, sampleRate) {
  const wav = Buffer.from(file);
  if (wav.toString('latin1', 0, 4) !== 'RIFF') throw new Error('Unable to decode audio data');
  const [format, rate, width] = [wav.readUInt16LE(20), wav.readUInt32LE(24), wav.readUInt16LE(34) / 8];
  const levelAt = (at) => {
    if (format === 3) return wav.readFloatLE(at);
    return width === 1 ? wav[at] / 128 - 1 : wav.readIntLE(at, width) / 2 ** (8 * width - 1);
  };
  const length = Math.floor(((wav.readUInt32LE(40) / width) * sampleRate) / rate);
  return [new Float32Array(length).map((_, i) => levelAt(44 + width * Math.floor((i * rate) / sampleRate)))];
}

/** A device whose clock the test moves, and which can say what is heard at any moment. */
export function fakeAudio(latency = 0) {
  const audio = {
    time: 100,
    voices: [],
    decode: jest.fn(decodeWav),
    output: {
      wake: () => {},
      now: () => audio.time,
      latency: () => latency,
      play(samples, cue = { when: audio.time, offset: 0, speed: 1 }) {
        const voice = { ...cue, levels: samples[0], stoppedAt: Infinity };
        audio.voices.push(voice);
        return { stop: () => (voice.stoppedAt = Math.min(voice.stoppedAt, audio.time)) };
      },
    },
    /** The level of each voice that reaches the ear now. */
    heard() {
      const left = audio.time - latency;
      return audio.voices
        .filter(({ when, stoppedAt }) => when <= left && left < stoppedAt)
        .map(({ levels, when, offset, speed }) => levels[Math.floor((offset + (left - when) * speed) * OUTPUT_RATE)])
        .filter((level) => level !== undefined);
    },
  };
  return audio;
}

export function fakeFiles() {
  const stored = new Map();
  return {
    stored,
    open: async (path) => (stored.has(path) ? localFile(stored.get(path)) : null),
    write: async (path, bytes) => void stored.set(path, bytes),
  };
}
