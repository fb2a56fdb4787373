import { Platform } from 'react-native';
import { AudioContext, AudioManager, decodeAudioData } from 'react-native-audio-api';
import { reportInterruption } from './interruptions';
import { OUTPUT_RATE, type AudioPort } from './port';
import { createOutput, samplesOf } from './webAudioApi';

/** In seconds. An estimate for a built-in speaker: the library does not report the device's latency. */
const LATENCY = 0.03;

/** The decoder's thread reads through a bare pointer, so the collector must be kept off these. */
const beingDecoded = new Set<ArrayBuffer>();

// On Android this would take the audio focus, which the system player needs; that player reports calls there.
if (Platform.OS === 'ios') {
  AudioManager.observeAudioInterruptions(true);
  AudioManager.addSystemEventListener('interruption', ({ type }) => type === 'began' && reportInterruption());
  AudioManager.addSystemEventListener(
    'routeChange',
    ({ reason }) => reason === 'OldDeviceUnavailable' && reportInterruption(),
  );
}

export const audio: AudioPort = {
  async decode(file, sampleRate) {
    beingDecoded.add(file);
    try {
      return samplesOf(await decodeAudioData(file, sampleRate));
    } finally {
      beingDecoded.delete(file);
    }
  },
  output: createOutput(
    () => new AudioContext({ sampleRate: OUTPUT_RATE }),
    () => LATENCY,
  ),
};
