import type { FilesPort } from '@/platform/files/port';
import type { VideoPort } from '@/platform/video/port';
import type { DecoderPorts, StampedClip } from './checkClip';
import { keepResultsWith } from './selfTest';
import { spotCheck } from './spotCheck';

/** An empty file. It is no setting, since it belongs to this device and must not travel with a backup. */
const FAILED_PATH = 'failed-self-test';

const FAILED =
  'This device gave wrong frames in the self-test. Update its system or browser, then run the self-test again in Settings.';
const STANDBY_FAILED =
  'Only the system’s decoder can read it here, and that gives wrong frames on this device. Update Android System WebView, or export the clip again as H.264.';

/**
 * Keeps a decoder that mixes frames up away from the user's clips: the main one from a failed self-test until one that
 * passes, and a standby unless it has passed a spot check since the app started.
 */
export function guardedVideo(
  clips: readonly StampedClip[],
  ports: DecoderPorts & { files: FilesPort },
  onError: (error: unknown) => void,
): VideoPort {
  const { video, files } = ports;
  const { standby } = video;
  let standbyFault: Promise<string | null> | undefined;
  standby?.requireProof(async () => {
    standbyFault ??= spotCheck(clips, { ...ports, video: standby.video }).catch((error: unknown) => {
      // A check that could not run, on a full disk for instance, says nothing about the decoder.
      standbyFault = undefined;
      throw error;
    });
    if ((await standbyFault) !== null) throw new Error(STANDBY_FAILED);
  });

  let failed: boolean | undefined;
  keepResultsWith(async ({ mixedFrames, passed }) => {
    if (!mixedFrames && !passed) return;
    failed = mixedFrames;
    await (failed ? files.write(FAILED_PATH, new Uint8Array()) : files.remove(FAILED_PATH)).catch(onError);
  });

  return {
    async open(...request) {
      failed ??= (await files.open(FAILED_PATH)) !== null;
      if (failed) throw new Error(FAILED);
      return video.open(...request);
    },
  };
}
