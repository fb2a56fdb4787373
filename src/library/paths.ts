import type { Asset } from './records';

export const PROJECTS_FOLDER = 'projects';
export const EXPORTS_FOLDER = 'exports';
export const IMAGES_NAME = 'images';
/** Holds an empty file for each version whose copy has not ended, so that start-up need look at no others. */
export const COPYING_FOLDER = 'copying';
/** Holds an empty file for each version that waits to be relinked. */
export const MISSING_FOLDER = 'missing';

type AssetKey = Pick<Asset, 'id' | 'projectId'>;

export const projectFolder = (projectId: string): string => `${PROJECTS_FOLDER}/${projectId}`;
export const exportsFolder = (projectId: string): string => `${EXPORTS_FOLDER}/${projectId}`;
export const assetFolder = ({ projectId, id }: AssetKey): string => `${projectFolder(projectId)}/${id}`;
export const imagesFolder = (projectId: string): string => `${projectFolder(projectId)}/${IMAGES_NAME}`;
export const tablePath = (asset: AssetKey): string => `${assetFolder(asset)}/frames.bin`;
export const thumbnailPath = (asset: AssetKey): string => `${assetFolder(asset)}/thumbnail.jpg`;

export const copyingPath = (assetId: string): string => `${COPYING_FOLDER}/${assetId}`;
export const missingPath = (assetId: string): string => `${MISSING_FOLDER}/${assetId}`;
export const audioPath = (asset: AssetKey, storedName: string): string => `${assetFolder(asset)}/${storedName}`;

export const picturePath = (asset: AssetKey, position: number, extension: string): string =>
  `${assetFolder(asset)}/pictures/${position}.${extension}`;

/** The file that a copy writes last: the clip, the PDF, or the list of a sequence's pictures. */
export function mediaPath(asset: Asset): string {
  // iOS tells a container by its extension, so a known one is kept.
  const container = /\.(mov|m4v|mkv|webm)$/i.exec(asset.fileName)?.[1].toLowerCase() ?? 'mp4';
  return `${assetFolder(asset)}/media.${{ video: container, pdf: 'pdf', sequence: 'json' }[asset.facts.type]}`;
}
