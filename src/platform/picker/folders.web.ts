import { blobFile } from '../files/blobFile.web';
import { droppedFolders, inputFolders, type DroppedFolder } from '../files/droppedFiles.web';
import { checkFileCount, type PickedFolder } from './port';

const picked = ({ name, files }: DroppedFolder): PickedFolder => ({ name, files: files.map(blobFile) });

export function foldersOf(files: readonly File[]): PickedFolder[] {
  checkFileCount(files.length);
  return inputFolders(files).map(picked);
}

export async function foldersIn(drop: DataTransfer): Promise<PickedFolder[]> {
  return (await droppedFolders(drop, checkFileCount)).map(picked);
}
