import type { OpenBundled } from '@/platform/bundled/port';
import bFrames from '../../../assets/selfTest/bFrames.mp4';
import editList from '../../../assets/selfTest/editList.mp4';
import fractionalRate from '../../../assets/selfTest/fractionalRate.mp4';
import variableRate from '../../../assets/selfTest/variableRate.mp4';
import rotation from '../../../assets/selfTest/rotation.mov';
import truth from '../../../assets/selfTest/truth.json';
import type { StampedClip } from './checkClip';

// e2e/support/media/makeSelfTestClips.mjs makes these, and their truth.
const ASSETS: Record<keyof typeof truth, number> = {
  'bFrames.mp4': bFrames,
  'editList.mp4': editList,
  'fractionalRate.mp4': fractionalRate,
  'variableRate.mp4': variableRate,
  'rotation.mov': rotation,
};

export function bundledClips(openBundled: OpenBundled): StampedClip[] {
  return Object.entries(truth).map(([name, clip]) => ({
    ...clip,
    open: () => openBundled(ASSETS[name as keyof typeof truth], name),
  }));
}
