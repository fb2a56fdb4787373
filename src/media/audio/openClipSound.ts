import { createStore } from 'zustand/vanilla';
import type { AudioPort } from '@/platform/audio/port';
import type { FilesPort, LocalFile } from '@/platform/files/port';
import { Blipper } from './blipper';
import type { ClipSound } from './clipSound';
import { Follower } from './follower';
import { SoundBlocks } from './soundBlocks';
import { openSoundTrack } from './soundTrack';
import { emptyWaveform, takeWaveform } from './takeWaveform';

export interface ClipSoundOptions {
  file: LocalFile;
  /** The movie time of the first picture. */
  originSeconds: number;
  durationSeconds: number;
  waveformPath: string;
  files: FilesPort;
  audio: AudioPort;
}

/** Decodes nothing yet. Null when the file has no sound that can be read. No fault of the sound's reaches the caller. */
export async function openClipSound(options: ClipSoundOptions): Promise<ClipSound | null> {
  const { file, originSeconds, durationSeconds, waveformPath, files, audio } = options;
  const track = await openSoundTrack(file, originSeconds, audio);
  if (!track) return null;

  const closing = new AbortController();
  const { signal } = closing;
  const failed = createStore(() => false);
  const blocks = new SoundBlocks(track, durationSeconds, signal, () => failed.setState(true));
  const follower = new Follower(blocks, audio.output);
  const blipper = new Blipper(blocks, audio.output);
  const waveform = createStore(() => emptyWaveform(durationSeconds));
  let waveformTaken: Promise<void> | undefined;
  let outputFailed = false;

  /** These run inside the picture's loop, which must go on if the sound device fails. */
  const withOutput = (action: () => void): void => {
    if (signal.aborted || outputFailed) return;
    try {
      action();
    } catch {
      outputFailed = true;
      failed.setState(true);
    }
  };
  const stop = (): void =>
    withOutput(() => {
      follower.stop();
      blipper.stop();
    });

  return {
    waveform,
    failed,
    read: (stretch, pace) => track.read(stretch, pace),
    prepareWaveform() {
      if (signal.aborted) return;
      waveformTaken ??= takeWaveform({ waveform, track, files, path: waveformPath, signal }).catch((error: unknown) =>
        console.warn('The waveform could not be loaded or stored.', error),
      );
    },
    follow: (seconds, speed) =>
      withOutput(() => {
        blipper.stop();
        follower.follow(seconds, speed);
      }),
    blip: (seconds, duration) =>
      withOutput(() => {
        follower.stop();
        blipper.blip(seconds, duration);
      }),
    stop,
    async close() {
      stop();
      closing.abort();
      await waveformTaken;
      track.close();
    },
  };
}
