import type { Library } from '@/library/library';
import type { OpenProject } from '@/library/openProject';
import type { Asset } from '@/library/records';
import { foldText } from '@/notes/foldText';
import type { Incoming, VersionHints } from '@/notes/merge/incoming';
import type { VersionRef } from './mergeQueue';

export interface Destination {
  project: OpenProject;
  asset: Asset;
  /** Whether the file was written on this very media. */
  matches: boolean;
}

/** The ways to recognise a version, the surest first. A name counts only for a file that has no fingerprint. */
function tests({ assetId, mediaFingerprint, mediaName }: VersionHints): ((asset: Asset) => boolean)[] {
  return [
    ({ id }) => id === assetId,
    ({ facts, fileName }) =>
      mediaFingerprint ? facts.fingerprint === mediaFingerprint : foldText(fileName) === foldText(mediaName).trim(),
  ];
}

export function destinationOf(project: OpenProject, asset: Asset, hints: VersionHints): Destination {
  return { project, asset, matches: tests(hints).some((test) => test(asset)) };
}

/** The project's version that the file was written on, else the preferred one, else its current one. */
export function destinationIn(project: OpenProject, hints: VersionHints, preferredId?: string): Destination {
  const state = project.state.getState();
  const preferred = state.assets.find(({ id }) => id === (preferredId ?? state.project.currentAssetId))!;
  const [match] = tests(hints).flatMap((test) => [preferred, ...state.assets].filter(test));
  return destinationOf(project, match ?? preferred, hints);
}

/** Looks in the project under review, then in the library. With no match it suggests the version under review. */
export async function findDestination(
  hints: Incoming,
  from: VersionRef | null,
  library: Pick<Library, 'cards'>,
  open: (projectId: string) => Promise<OpenProject>,
): Promise<Destination | null> {
  const here = from && destinationIn(await open(from.projectId), hints, from.assetId);
  // Notes suit any project with their media; answers suit only the one that holds their notes.
  if (here?.matches && (hints.kind === 'notes' || here.asset.id === hints.assetId)) return here;
  const cards = library.cards.getState();
  const [card] = [
    ...cards.filter(({ project }) => project.id === hints.projectId),
    ...(here?.matches ? [] : tests(hints).flatMap((test) => cards.filter(({ asset }) => test(asset)))),
  ];
  const elsewhere = card && destinationIn(await open(card.project.id), hints);
  return elsewhere?.matches ? elsewhere : (here ?? elsewhere ?? null);
}
