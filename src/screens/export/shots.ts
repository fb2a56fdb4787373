import type { ProjectCard } from '@/library/library';
import type { Scope } from '@/notes/records';
import type { Review } from '../review/review';
import type { ShotRef } from './reports/saveReports';
import { coveredPlaylist, type ExportRequest } from './request';

/** The Library's cards of the shots that an export covers, in order. */
export function cardsOf({ library, project }: Review, request: ExportRequest): ProjectCard[] {
  const ids = coveredPlaylist(request)?.projectIds ?? [project.state.getState().project.id];
  return ids.flatMap((id) => library.cards.getState().find((card) => card.project.id === id) ?? []);
}

export function countNotes(cards: readonly ProjectCard[], scope: Scope): number {
  return cards.reduce((sum, { project }) => sum + project.openNotes + (scope === 'all' ? project.resolvedNotes : 0), 0);
}

/** Each shot's current version. The one under review lends its open clip. */
export function shotsOf(review: Review, request: ExportRequest): ShotRef[] {
  const { assetId, clip, project } = review;
  const ownId = project.state.getState().project.id;
  return cardsOf(review, request).map((card) =>
    card.project.id === ownId
      ? { projectId: ownId, assetId, clip }
      : { projectId: card.project.id, assetId: card.asset.id },
  );
}
