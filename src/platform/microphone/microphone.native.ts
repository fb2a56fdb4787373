import { Linking } from 'react-native';
import { AudioManager, AudioRecorder } from 'react-native-audio-api';
import { MicrophoneDeniedError, PIECE_SECONDS, type MicrophonePort } from './port';

export const microphone: MicrophonePort = {
  async listen(sampleRate, { onSamples, onLost }) {
    // On Android even a granted request covers the app for a moment, which pauses playback.
    const granted =
      (await AudioManager.checkRecordingPermissions()) === 'Granted' ||
      (await AudioManager.requestRecordingPermissions()) === 'Granted';
    if (!granted) throw new MicrophoneDeniedError();
    // On iOS, expo-video leaves this category alone when it plays, and replaces any other, which ends a recording.
    AudioManager.setAudioSessionOptions({
      iosCategory: 'playAndRecord',
      iosMode: 'default',
      iosOptions: ['defaultToSpeaker', 'allowBluetoothHFP'],
    });
    const recorder = new AudioRecorder();
    // A call stops the samples on iOS, and raises no error.
    const calls = AudioManager.addSystemEventListener('interruption', ({ type }) => type === 'began' && onLost());
    const stop = async (): Promise<void> => {
      calls.remove();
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
