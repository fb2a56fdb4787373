import { clamp, type FrameIndex } from '@/time/frames';
import type { Steps } from '../merge/steps';
import type { Verdict } from '../records';
import type { Cargo } from './cargo';

/** A frame of the old version, and the frame of the new one that it goes to. */
export interface Move {
  from: FrameIndex;
  to: FrameIndex;
}

/** Where each old frame is in the new version. A removed one's index is where it would have been. */
export interface Places {
  placeOf(index: FrameIndex): { index: FrameIndex; status: 'sure' | 'unsure' | 'removed' };
}

export interface Proposal {
  id: string;
  cargo: Cargo;
  /** Null while its place is sure and its pictures are yet to be compared. */
  verdict: Verdict | null;
  /** Whether the whole picture's brightness or colour differs, which alone is no change. */
  regraded: boolean;
  /** One for each frame of a range or point of an arc that has a place, in order. Never empty. */
  moves: readonly Move[];
  /** How many of its frames have none. */
  framesLost: number;
  /** In frames, by the user. */
  nudge: number;
  /** False at first wherever the frame is a guess. */
  carried: boolean;
}

/** In frames: a range stretches over this much new footage, as when a hold is lengthened, before it counts as split. */
const STRETCH = 24;

function framesOf({ index, markup: { notes, arcs } }: Cargo): FrameIndex[] {
  if (arcs.length > 0) return arcs[0].points.map((point) => point.index);
  return Array.from({ length: (notes[0]?.lastIndex ?? index) - index + 1 }, (_, i) => index + i);
}

/** Splits where the new cut reorders the frames, or puts other footage between them. */
function piecesOf(moves: readonly Move[]): Move[][] {
  const pieces: Move[][] = [];
  moves.forEach((move, i) => {
    const before = moves[i - 1];
    const follows = before && move.to >= before.to && move.to - before.to <= move.from - before.from + STRETCH;
    if (follows) pieces[pieces.length - 1].push(move);
    else pieces.push([move]);
  });
  return pieces;
}

function propose(cargo: Cargo, places: Places): Proposal {
  const frames = framesOf(cargo);
  const fresh = { id: cargo.id, cargo, regraded: false, nudge: 0, carried: false };
  const surviving = frames.filter((from) => places.placeOf(from).status !== 'removed');
  if (surviving.length === 0) {
    const shift = places.placeOf(frames[0]).index - frames[0];
    return { ...fresh, verdict: 'removed', moves: frames.map((from) => ({ from, to: from + shift })), framesLost: 0 };
  }
  const pieces = piecesOf(surviving.map((from) => ({ from, to: places.placeOf(from).index })));
  const moves = pieces.reduce((longest, piece) => (piece.length > longest.length ? piece : longest));
  const framesLost = frames.length - moves.length;
  // A doubtful frame inside a range moves neither of its ends, but every point of an arc is placed.
  const placed = cargo.markup.arcs.length > 0 ? moves : [moves[0], moves[moves.length - 1]];
  if (pieces.length > 1 || placed.some(({ from }) => places.placeOf(from).status !== 'sure'))
    return { ...fresh, verdict: 'unsure', moves, framesLost };
  const retimed = framesLost > 0 || moves.some(({ from, to }) => to - from !== moves[0].to - moves[0].from);
  return { ...fresh, verdict: retimed ? 'changed' : null, moves, framesLost, carried: true };
}

export function* proposeCarry(cargo: readonly Cargo[], places: Places): Steps<Proposal[]> {
  const proposals: Proposal[] = [];
  for (const item of cargo) {
    proposals.push(propose(item, places));
    yield proposals.length / cargo.length;
  }
  return proposals;
}

/** Its first frame in the new version. */
export function placeOf({ moves, nudge }: Proposal): FrameIndex {
  return moves[0].to + nudge;
}

export function lastPlaceOf({ moves, nudge }: Proposal, frameCount: number): FrameIndex {
  return Math.min(moves[moves.length - 1].to + nudge, frameCount - 1);
}

/** Choosing a frame is also choosing to carry it. */
export function placedOn(proposal: Proposal, index: FrameIndex, frameCount: number): Proposal {
  return { ...proposal, nudge: clamp(index, 0, frameCount - 1) - proposal.moves[0].to, carried: true };
}
