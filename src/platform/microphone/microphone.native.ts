import { Linking } from 'react-native';
import { AudioManager, AudioRecorder } from 'react-native-audio-api';
import { MicrophoneDeniedError, PIECE_SECONDS, type MicrophonePort } from './port';

export const microphone: MicrophonePort = {
  async listen(sampleRate, { onSamples, onLost }) {
    if ((await AudioManager.requestRecordingPermissions()) !== 'Granted') throw new MicrophoneDeniedError();
    // On iOS, expo-video leaves this category alone when it plays, and replaces any other, which ends a recording.
    AudioManager.setAudioSessionOptions({
      iosCategory: 'playAndRecord',
      iosMode: 'default',
      iosOptions: ['defaultToSpeaker', 'allowBluetoothHFP'],
    });
    const recorder = new AudioRecorder();
    const stop = async (): Promise<void> => {
      await recorder.stop();
      recorder.clearOnAudioReady();
      recorder.clearOnError();
      AudioManager.setAudioSessionOptions({ iosCategory: 'playback', iosMode: 'default', iosOptions: [] });
    };

    recorder.onError(onLost);
    recorder.onAudioReady({ sampleRate, bufferLength: sampleRate * PIECE_SECONDS, channelCount: 1 }, ({ buffer }) =>
      onSamples(buffer.getChannelData(0)),
    );
    const started = await recorder.start();
    if (started.status === 'success') return stop;
    await stop();
    throw new Error(started.message);
  },

  openSettings: () => Linking.openSettings(),
};
