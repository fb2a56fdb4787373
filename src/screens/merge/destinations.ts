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

function matchAmong(assets: readonly Asset[], hints: VersionHints): Asset | undefined {
  return tests(hints).flatMap((test) => assets.filter(test))[0];
}

export function destinationOf(project: OpenProject, asset: Asset, hints: VersionHints): Destination {
  return { project, asset, matches: tests(hints).some((test) => test(asset)) };
}

/** The project's version that the file was written on, else the preferred one, else its current one. */
export function destinationIn(project: OpenProject, hints: VersionHints, preferredId?: string): Destination {
  const state = project.state.getState();
  const preferred = state.assets.find(({ id }) => id === (preferredId ?? state.project.currentAssetId))!;
  return destinationOf(project, matchAmong([preferred, ...state.assets], hints) ?? preferred, hints);
}

/**
 * Looks in the project under review, then in the one that the file names, then among the library's versions, the
 * current ones first. With no match it suggests the version under review.
 */
export function destinationFinder(
  from: VersionRef | null,
  library: Pick<Library, 'cards'>,
  open: (projectId: string) => Promise<OpenProject>,
): (hints: Incoming) => Promise<Destination | null> {
  return async (hints) => {
    const here = from && destinationIn(await open(from.projectId), hints, from.assetId);
    // Notes suit any project with their media; answers suit only the one that holds their notes.
    if (here?.matches && (hints.kind === 'notes' || here.asset.id === hints.assetId)) return here;
    const cards = library.cards.getState();
    const isNamed = cards.some(({ project }) => project.id === hints.projectId);
    const named = isNamed ? destinationIn(await open(hints.projectId!), hints) : null;
    if (named?.matches) return named;
    if (here?.matches) return here;
    const match = matchAmong([...cards.map(({ asset }) => asset), ...cards.flatMap(({ assets }) => assets)], hints);
    return match ? destinationOf(await open(match.projectId), match, hints) : (here ?? named);
  };
}
