// react-native-audio-api's JSI objects: a decoder, a silent output with a running clock, and a microphone.
import { performance } from 'node:perf_hooks';
import { later } from './device';
import { decodeSound } from './ffmpeg';

export const sound = {
  /** The samples of each voice that was started. */
  played: [] as Float32Array[][],
  permission: 'Granted',
};

const bufferOf = (channels: Float32Array[], sampleRate: number) => ({
  length: channels[0].length,
  duration: channels[0].length / sampleRate,
  numberOfChannels: channels.length,
  sampleRate,
  channels,
  getChannelData: (channel) => channels[channel],
});

const aParameter = () => ({ value: 1, setValueAtTime() {}, checkCurveExclusion: () => ({ status: 'success' }) });

function createBufferSource() {
  let buffer;
  return {
    detune: aParameter(),
    playbackRate: aParameter(),
    setBuffer: (given) => (buffer = given),
    start: () => sound.played.push(buffer.channels),
    connect() {},
    stop() {},
  };
}

function createAudioContext(sampleRate) {
  const made = performance.now();
  const context = {
    sampleRate,
    state: 'suspended',
    destination: {},
    get currentTime() {
      return (performance.now() - made) / 1000;
    },
    resume: () => later(() => (context.state = 'running')),
    suspend: () => later(() => (context.state = 'suspended')),
    createBufferSource,
  };
  return context;
}

let listeners = [];

export const interruptSound = () =>
  listeners.forEach((listener) => listener.event === 'interruption' && listener({ type: 'began' }));

/** One word: a tone that swells from 0.3 s to 0.9 s, so that it is not taken for a beep. */
const voiceAt = (seconds: number) => (seconds > 0.3 && seconds < 0.9 ? (seconds - 0.2) * Math.sin(2500 * seconds) : 0);

export function audioModules() {
  listeners = [];
  function createAudioRecorder() {
    let wanted;
    let timer;
    let heard = 0;
    const hum = () => {
      const levels = Float32Array.from({ length: wanted.bufferLength }, () => voiceAt(heard++ / wanted.sampleRate));
      listeners[wanted.callbackId]({ buffer: bufferOf([levels], wanted.sampleRate) });
    };
    const succeed = (change) => (change(), { status: 'success' });
    return {
      setOnAudioReady: (options) => succeed(() => (wanted = options)),
      start: () =>
        later(() => succeed(() => (timer = setInterval(hum, (1000 * wanted.bufferLength) / wanted.sampleRate)))),
      stop: () => later(() => succeed(() => clearInterval(timer))),
      clearOnAudioReady() {},
      setOnError() {},
      clearOnError() {},
    };
  }
  const install = () =>
    Object.assign(globalThis, {
      createAudioContext,
      createAudioRecorder,
      createAudioBuffer: (count, length, rate) =>
        bufferOf(
          Array.from({ length: count }, () => new Float32Array(length)),
          rate,
        ),
      createAudioDecoder: () => ({
        decodeWithMemoryBlock: (bytes, rate) => later(async () => bufferOf(await decodeSound(bytes, rate), rate)),
      }),
      AudioEventEmitter: {
        addAudioEventListener: (event, listener) => String(listeners.push(Object.assign(listener, { event })) - 1),
        removeAudioEventListener: (_, id) => delete listeners[id],
      },
    });
  return {
    AudioAPIModule: {
      install,
      requestRecordingPermissions: () => later(() => sound.permission),
      checkRecordingPermissions: () => later(() => sound.permission),
      setAudioSessionOptions() {},
      setAudioSessionActivity: () => later(() => {}),
      observeAudioInterruptions() {},
      disableSessionManagement() {},
    },
  };
}
