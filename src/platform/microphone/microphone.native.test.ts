import '../host/testing/phoneOs';
import { AudioManager, AudioRecorder } from 'react-native-audio-api';
import { microphone } from './microphone.native';
import { MicrophoneDeniedError } from './port';

jest.mock('react-native-audio-api', () => ({
  AudioManager: {
    addSystemEventListener: jest.fn(() => ({ remove() {} })),
    checkRecordingPermissions: async () => 'Undetermined',
    requestRecordingPermissions: jest.fn(),
    setAudioSessionOptions: jest.fn(),
  },
  AudioRecorder: jest.fn(),
}));

function device(permission, started = { status: 'success' }) {
  const names = ['stop', 'onError', 'onAudioReady', 'clearOnError', 'clearOnAudioReady'];
  const recorder = { ...Object.fromEntries(names.map((name) => [name, jest.fn()])), start: async () => started };
  AudioManager.requestRecordingPermissions.mockResolvedValue(permission);
  AudioRecorder.mockImplementation(() => recorder);
  return recorder;
}

const category = () => AudioManager.setAudioSessionOptions.mock.lastCall[0].iosCategory;

test('records mono beside playback, and gives the session back', async () => {
  const [recorder, onSamples] = [device('Granted'), jest.fn()];
  const stop = await microphone.listen(16000, { onSamples });
  const [options, deliver] = recorder.onAudioReady.mock.lastCall;
  deliver({ buffer: { getChannelData: () => Float32Array.of(0.5) } });
  expect(options).toEqual({ sampleRate: 16000, bufferLength: 640, channelCount: 1 });
  expect([onSamples.mock.lastCall[0][0], category()]).toEqual([0.5, 'playAndRecord']);
  await stop();
  expect([recorder.stop.mock.calls.length, category()]).toEqual([1, 'playback']);
});

test('a call counts as losing the microphone', async () => {
  const onLost = jest.fn();
  device('Granted');
  await microphone.listen(16000, { onLost });
  const [, interrupt] = AudioManager.addSystemEventListener.mock.lastCall;
  for (const type of ['began', 'ended']) interrupt({ type });
  expect(onLost).toHaveBeenCalledTimes(1);
});

test('tells a refusal from a fault', async () => {
  device('Denied');
  await expect(microphone.listen(16000, {})).rejects.toBeInstanceOf(MicrophoneDeniedError);
  device('Granted', { status: 'error', message: 'No input' });
  await expect(microphone.listen(16000, {})).rejects.toThrow('No input');
  expect(category()).toBe('playback');
});
