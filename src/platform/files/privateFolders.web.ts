export async function folderAt(names: string[], create = false): Promise<FileSystemDirectoryHandle> {
  let folder = await navigator.storage.getDirectory();
  for (const name of names) folder = await folder.getDirectoryHandle(name, { create });
  return folder;
}

export const namesIn = (path: string): string[] => path.split('/').filter(Boolean);

export async function locate(path: string, create = false): Promise<[FileSystemDirectoryHandle, string]> {
  const names = namesIn(path);
  return [await folderAt(names.slice(0, -1), create), names[names.length - 1]];
}
