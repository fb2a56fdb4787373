// whisper.rn's JSI functions. It knows no language: it "hears" each stretch of sound, in hundredths of a second.
import { existsSync } from 'node:fs';
import { later } from './device';

const SAMPLES_PER_CENTISECOND = 160;
const UNUSED = `whisperGetConstants whisperReleaseAllContexts whisperTranscribeFile whisperBench whisperToggleNativeLog
  parakeetInitContext parakeetReleaseContext parakeetReleaseAllContexts parakeetTranscribeFile parakeetTranscribeData
  parakeetAbortTranscribe whisperInitVadContext whisperReleaseVadContext whisperReleaseAllVadContexts
  whisperVadDetectSpeech whisperVadDetectSpeechFile`.split(/\s+/);

function segmentsIn(samples: Int16Array) {
  const segments = [];
  samples.forEach((level, at) => {
    if (Math.abs(level) < 1000) return;
    const time = Math.floor(at / SAMPLES_PER_CENTISECOND);
    if (time - segments.at(-1)?.t1 < 20) segments.at(-1).t1 = time + 1;
    else segments.push({ t0: time, t1: time + 1, text: ' sound' });
  });
  return segments;
}

const bindings = {
  ...Object.fromEntries(UNUSED.map((name) => [name, async () => {}])),
  whisperInitContext: (contextId, { filePath }) =>
    later(() => {
      if (!existsSync(filePath)) throw new Error('Failed to load the model');
      return { contextId, contextPtr: 1, gpu: false };
    }),
  whisperTranscribeData: (_, { language }, data) =>
    later(() => ({ language, result: '', isAborted: false, segments: segmentsIn(new Int16Array(data)) })),
  whisperAbortTranscribe: () => later(() => {}),
  whisperReleaseContext: () => later(() => {}),
};

export const whisperModules = () => ({
  RNWhisper: { install: () => later(() => !!Object.assign(globalThis, bindings)) },
});
