import type { ProbedMedia } from '@/media/facts';
import type { MediaPick } from '@/media/mediaPick';
import type { LocalFile } from '@/platform/files/port';
import type { Rate } from '@/time/rate';
import { suggestTiming } from './forms';
import type { Library, ProjectCard } from './library';
import type { Asset } from './records';
import { projectOfShot, shotKey, shotNameOf, suggestName } from './shotNames';

/** What one of many picked clips could be a new version of. */
export type Offer = { name: string } & ({ projectId: string } | { earlier: MediaPick });

/** A project in the library, else an earlier version among the same picks. */
export function offerFor(pick: MediaPick, picks: readonly MediaPick[], cards: readonly ProjectCard[]): Offer | null {
  const project = projectOfShot(cards, pick.name)?.project;
  if (project) return { name: project.name, projectId: project.id };
  const { shot, version } = shotNameOf(pick.name);
  if (version === null || shot === '') return null;
  const earlier = picks.slice(0, picks.indexOf(pick)).find(({ name }) => {
    const other = shotNameOf(name);
    return other.version !== null && other.version < version && shotKey(other.shot) === shotKey(shot);
  });
  return earlier ? { name: shot, earlier } : null;
}

export interface DailiesShot {
  pick: MediaPick;
  probed: ProbedMedia;
  audio: LocalFile | undefined;
  /** The project that it is a new version of, if it is one. */
  projectId: string | undefined;
}

export interface DailiesTiming {
  /** For pictures, which state none. */
  rate: Rate;
  /** For clips. Null leaves each its own default. */
  startFrame: number | null;
}

/** Resolves to the shot's project, and to whether the files were taken over: what is there already is not added twice. */
export async function importShot(
  library: Library,
  { pick, probed, audio, projectId }: DailiesShot,
  { rate, startFrame }: DailiesTiming,
): Promise<{ projectId: string; taken: boolean }> {
  const cards = library.cards.getState();
  const card = cards.find(({ project }) => project.id === projectId);
  const current = card?.asset;
  const isSame = ({ facts, fileName }: Asset): boolean =>
    facts.fingerprint === probed.facts.fingerprint && fileName === pick.name;
  // A clip that was offered as a version, and kept apart, is wanted as a project of its own.
  const elsewhere = projectOfShot(cards, pick.name) ? [] : cards.map(({ asset }) => asset);
  const known = (card?.assets ?? elsewhere).find(isSame);
  if (known) {
    if (current && known.id !== current.id) await library.switchVersion(known.projectId, known.id);
    return { projectId: known.projectId, taken: false };
  }

  const timing = suggestTiming(probed.facts, rate, current);
  if (pick.type === 'video' && startFrame !== null) timing.startFrame = startFrame;
  const version = { pick, probed, timing, audio: audio && { file: audio, offsetFrames: 0 } };
  if (!current)
    return { projectId: await library.createProject({ ...version, name: suggestName(pick.name, cards) }), taken: true };
  await library.addVersion(current.projectId, version);
  return { projectId: current.projectId, taken: true };
}
