import type { Asset } from './records';

export const PROJECTS_FOLDER = 'projects';
export const EXPORTS_FOLDER = 'exports';

type AssetKey = Pick<Asset, 'id' | 'projectId'>;

export const projectFolder = (projectId: string): string => `${PROJECTS_FOLDER}/${projectId}`;
export const exportsFolder = (projectId: string): string => `${EXPORTS_FOLDER}/${projectId}`;
export const assetFolder = ({ projectId, id }: AssetKey): string => `${projectFolder(projectId)}/${id}`;
export const imagesFolder = (projectId: string): string => `${projectFolder(projectId)}/images`;
export const tablePath = (asset: AssetKey): string => `${assetFolder(asset)}/frames.bin`;
export const thumbnailPath = (asset: AssetKey): string => `${assetFolder(asset)}/thumbnail.jpg`;

/** iOS tells a container by its extension, so a known one is kept. */
export function mediaPath(asset: Asset): string {
  const extension = /\.(mov|m4v|mkv|webm)$/i.exec(asset.fileName)?.[1].toLowerCase() ?? 'mp4';
  return `${assetFolder(asset)}/media.${extension}`;
}
