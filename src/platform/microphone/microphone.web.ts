import { MicrophoneDeniedError, PIECE_SECONDS, type MicrophonePort } from './port';

/** Runs on the audio thread, so a busy page loses no sound. */
const collector = (length: number): string => `
registerProcessor('collector', class extends AudioWorkletProcessor {
  piece = [];
  process([[samples = []]]) {
    this.piece.push(...samples);
    if (this.piece.length >= ${length}) this.port.postMessage(Float32Array.from(this.piece.splice(0)));
    return true;
  }
});`;

export const microphone: MicrophonePort = {
  async listen(sampleRate, { onSamples, onLost }) {
    const stream = await navigator.mediaDevices.getUserMedia({ audio: true }).catch((error: DOMException) => {
      throw error.name === 'NotAllowedError' ? new MicrophoneDeniedError() : error;
    });
    const [track] = stream.getAudioTracks();
    const context = new AudioContext({ sampleRate });
    const stop = (): Promise<void> => {
      track.stop();
      return context.close();
    };
    try {
      await context.audioWorklet.addModule(
        `data:text/javascript,${encodeURIComponent(collector(sampleRate * PIECE_SECONDS))}`,
      );
      const mono = { numberOfOutputs: 0, channelCount: 1, channelCountMode: 'explicit' } as const;
      const node = new AudioWorkletNode(context, 'collector', mono);
      node.port.onmessage = ({ data }: MessageEvent<Float32Array>): void => onSamples(data);
      context.createMediaStreamSource(stream).connect(node);
    } catch (error) {
      await stop();
      throw error;
    }
    track.onended = onLost;
    return stop;
  },
};
