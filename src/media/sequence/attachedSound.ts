import { fpsOf } from '@/time/rate';
import type { ClipSound } from '../audio/clipSound';
import { openClipSound } from '../audio/openClipSound';
import { fingerprintOf } from '../fingerprint';
import type { ClipRequest } from '../mediaPick';
import type { MediaPorts } from '../mediaPorts';

const WAVEFORM = 'waveform-';

/** Lays the attached file along the sequence. Null without one, or when it cannot be read. */
export async function openAttachedSound(
  { attachedAudio, facts, folder }: ClipRequest,
  { files, audio }: Pick<MediaPorts, 'files' | 'audio'>,
): Promise<ClipSound | null> {
  if (!attachedAudio) return null;
  const { file, offsetFrames, rate } = attachedAudio;
  // A waveform holds for one file, offset and rate alone.
  const waveformName = WAVEFORM + [await fingerprintOf(file), offsetFrames, rate.num, rate.den].join('_');
  for (const name of await files.list(folder)) {
    if (name.startsWith(WAVEFORM) && name !== waveformName) await files.remove(`${folder}/${name}`);
  }
  return openClipSound({
    file,
    originSeconds: -offsetFrames / fpsOf(rate),
    durationSeconds: facts.frameCount / fpsOf(rate),
    waveformPath: `${folder}/${waveformName}`,
    files,
    audio,
  });
}
