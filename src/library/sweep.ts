import { giveWay } from '@/media/foreground';
import { delay } from '@/media/waiting';
import { PARTIAL_FOLDER, type FilesPort } from '@/platform/files/port';
import { EXPORTS_FOLDER, IMAGES_NAME, PROJECTS_FOLDER, imagesFolder, projectFolder } from './paths';
import type { ProjectRecord } from './records';
import type { ProjectContents } from './recovery';
import type { LibraryServices } from './services';
import { NoSuchProjectError, type Sessions } from './sessions';

/** Removes what the last run held only for a while. Nothing may be writing. */
export async function sweepScratch({ files, picker }: LibraryServices): Promise<void> {
  picker.sweep();
  await Promise.all([EXPORTS_FOLDER, PARTIAL_FOLDER].map(files.remove));
}

/** Removes what no project accounts for. `contents` must be the whole library, and nothing may join it meanwhile. */
export async function sweepOrphans(
  { files, previews }: LibraryServices,
  contents: readonly ProjectContents[],
): Promise<void> {
  const projectIds = new Set(contents.map(({ project }) => project.id));
  for (const id of await files.list(PROJECTS_FOLDER)) if (!projectIds.has(id)) await files.remove(projectFolder(id));
  await previews.sweep(new Set(contents.flatMap(({ assets }) => assets.map(({ id }) => id))));
}

/**
 * Removes the folders of versions that are gone, and images that no drawing names. It is safe only when the project is
 * first loaded in a run: then nothing is half added, and no Undo, not even a toast's, can bring a drawing back.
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
    await delay(0);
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
