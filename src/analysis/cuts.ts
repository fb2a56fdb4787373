import type { Fingerprints } from '@/media/fingerprints/fingerprints';
import type { FrameIndex } from '@/time/frames';
import { MIDDLE_CELLS, difference, middleOf, type Levels } from './middle';
import { eachOf, type Work } from './slices';

/** In levels. A smaller change is never a cut. */
const LEAST_CHANGE = 5;
/** A cut is measured against the motion this many frames either side, which reaches the next drawing on fours. */
const REACH = 4;
/** In levels. Keeps the noise of a flat picture from counting as a pattern. */
const FLAT_CONTRAST = 3;
/**
 * How many times the motion around it a change must be, where the two pictures are as unlike as this. Between like
 * pictures it must also spread over this share of the cells, which a new pose on the same background does not.
 */
const CUT_RULES = [
  { unlike: 0.6, standsOut: 1.7, spread: 0 },
  { unlike: 0.2, standsOut: 2.5, spread: 0.3 },
  { unlike: 0.04, standsOut: 4, spread: 0.45 },
];
/** In levels, for a cell to count as changed. */
const CELL_CHANGE = 3;
/** A flash's two neighbours differ by less than this share of its difference from either. */
const FLASH_RETURN = 0.4;
/** In levels. A frame that only grows brighter or darker is a flash from here up. */
const LEAST_FLASH = 20;

export interface Breaks {
  cuts: FrameIndex[];
  flashes: FrameIndex[];
}

/** 0 for the same pattern at any brightness and contrast, and about 1 for unrelated ones. */
function unlikeness({ bytes }: Fingerprints, { mean, contrast }: Levels, one: FrameIndex, other: FrameIndex): number {
  let products = 0;
  for (let i = middleOf(one), j = middleOf(other), end = i + MIDDLE_CELLS; i < end;)
    products += bytes[i++] * bytes[j++];
  if (Math.min(contrast[one], contrast[other]) < FLAT_CONTRAST) return 1;
  return 1 - (products / MIDDLE_CELLS - mean[one] * mean[other]) / (contrast[one] * contrast[other]);
}

function spreadAt({ bytes }: Fingerprints, index: FrameIndex): number {
  let changed = 0;
  for (let i = middleOf(index - 1), j = middleOf(index), end = i + MIDDLE_CELLS; i < end; i++, j++) {
    if (Math.abs(bytes[i] - bytes[j]) > CELL_CHANGE) changed++;
  }
  return changed / MIDDLE_CELLS;
}

/** The second largest, since the largest may be another cut. */
function motionAround({ motion }: Levels, index: FrameIndex): number {
  const around = [
    ...motion.subarray(Math.max(0, index - REACH), index),
    ...motion.subarray(index + 1, index + 1 + REACH),
  ];
  return around.sort((a, b) => b - a)[1] ?? 0;
}

export function* findBreaks(prints: Fingerprints, levels: Levels): Work<Breaks> {
  const { motion } = levels;
  const standsOut = (index: FrameIndex, times: number): boolean => motion[index] > times * motionAround(levels, index);
  const isCut = (index: FrameIndex): boolean => {
    if (motion[index] < LEAST_CHANGE || !standsOut(index, CUT_RULES[0].standsOut)) return false;
    const spread = spreadAt(prints, index);
    const unlike = unlikeness(prints, levels, index - 1, index);
    return CUT_RULES.some((rule) => unlike > rule.unlike && spread >= rule.spread && standsOut(index, rule.standsOut));
  };
  const interrupts = (index: FrameIndex): boolean => {
    const jump = Math.min(motion[index], motion[index + 1]);
    return (
      jump >= LEAST_CHANGE &&
      difference(prints, index - 1, index + 1) < FLASH_RETURN * jump &&
      (isCut(index) || (jump >= LEAST_FLASH && standsOut(index, CUT_RULES[1].standsOut)))
    );
  };
  const breaks: Breaks = { cuts: [], flashes: [] };
  let shotResumesAt = -1;
  yield* eachOf(prints.frameCount, (index) => {
    if (index === shotResumesAt) return;
    if (interrupts(index)) {
      breaks.flashes.push(index);
      shotResumesAt = index + 1;
    } else if (isCut(index)) {
      // A shot of one frame is a stray left between two others.
      if (breaks.cuts.at(-1) === index - 1) breaks.flashes.push(index - 1);
      breaks.cuts.push(index);
    }
  });
  return breaks;
}
