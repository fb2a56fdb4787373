import { giveWay } from '@/media/foreground';
import { PARTIAL_FOLDER, type FilesPort } from '@/platform/files/port';
import { EXPORTS_FOLDER, IMAGES_NAME, PROJECTS_FOLDER, imagesFolder, projectFolder } from './paths';
import type { ProjectRecord } from './records';
import type { ProjectContents } from './recovery';
import type { LibraryServices } from './services';
import { NoSuchProjectError, type Sessions } from './sessions';

/** Removes what no project accounts for. `contents` must be the whole library, and nothing may be writing. */
export async function sweepOrphans(
  { files, previews, picker }: LibraryServices,
  contents: readonly ProjectContents[],
): Promise<void> {
  picker.sweep();
  const projectIds = new Set(contents.map(({ project }) => project.id));
  const orphans = (await files.list(PROJECTS_FOLDER)).filter((id) => !projectIds.has(id));
  for (const path of [...orphans.map(projectFolder), EXPORTS_FOLDER, PARTIAL_FOLDER]) await files.remove(path);
  await previews.sweep(new Set(contents.flatMap(({ assets }) => assets.map(({ id }) => id))));
}

/**
 * Removes the folders of versions that are gone, and images that no drawing names. It is safe only while the project
 * is being loaded: then nothing is half added, and there is no Undo to bring a drawing back.
 */
export async function sweepProject(
  files: FilesPort,
  projectId: string,
  records: readonly ProjectRecord[],
): Promise<void> {
  const named = new Set(records.map((record) => (record.kind === 'drawing' ? record.imageName : record.id)));
  for (const name of await files.list(projectFolder(projectId))) {
    if (name === IMAGES_NAME) {
      for (const image of await files.list(imagesFolder(projectId)))
        if (!named.has(image)) await files.remove(`${imagesFolder(projectId)}/${image}`);
    } else if (!named.has(name)) await files.remove(`${projectFolder(projectId)}/${name}`);
  }
}

/** Loads, and so sweeps, each project whose folder holds more than its versions. It runs behind the user's work. */
export async function sweepProjects(
  files: FilesPort,
  contents: readonly ProjectContents[],
  sessions: Sessions,
): Promise<void> {
  for (const { project, assets } of contents) {
    await new Promise((resolve) => setTimeout(resolve));
    await giveWay();
    const names = await files.list(projectFolder(project.id));
    if (names.every((name) => assets.some(({ id }) => id === name))) continue;
    await sessions.open(project.id).then(
      (open) => open.close(),
      (error) => {
        if (!(error instanceof NoSuchProjectError)) throw error;
      },
    );
  }
}
