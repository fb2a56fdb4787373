import { OUTPUT_RATE, type AudioPort } from './port';
import { createOutput, samplesOf } from './webAudioApi';

export const audio: AudioPort = {
  decode: async (file, sampleRate) => samplesOf(await new OfflineAudioContext(1, 1, sampleRate).decodeAudioData(file)),
  output: createOutput(
    () => new AudioContext({ sampleRate: OUTPUT_RATE }),
    // Safari before 18.4 has no outputLatency.
    (context) => context.baseLatency + (context.outputLatency || 0),
  ),
};
