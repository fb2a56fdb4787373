import { planZip } from '@/library/archive/writeArchive';
import type { ZipEntry } from '@/library/archive/zipWriter';
import type { Library, ProjectCard } from '@/library/library';
import { extensionOf } from '@/media/sequence/fileNames';
import { openStoredMedia } from '@/library/storedMedia';
import { positionFinder } from '@/media/sequence/gaps';
import type { LocalFile, Task } from '@/platform/files/port';
import { storeFile } from '../export/deliver';
import { notesJsonExport } from '../export/notesJsonExport';

/** The current version's media as it was imported; a sequence as a zip of its pictures, named by frame number. */
export async function mediaFile(library: Library, { project, asset }: ProjectCard, task: Task): Promise<LocalFile> {
  const openFile = await openStoredMedia(library.files, asset);
  if (!openFile) throw new Error(`“${asset.fileName}” is not in the library yet. Wait for its copy, or relink it.`);
  const { type, gaps = [], frameCount } = asset.facts;
  if (type !== 'sequence') return { ...(await openFile(0)), name: asset.fileName };

  const positionOf = positionFinder(gaps);
  const entries: ZipEntry[] = [];
  for (let index = 0; index < frameCount; index++) {
    const position = positionOf(index);
    if (position === null) continue;
    const picture = await openFile(position);
    const number = String(asset.timing.startFrame + index).padStart(4, '0');
    entries.push([`frame.${number}.${extensionOf(picture)}`, picture]);
  }
  const { estimatedBytes, write } = planZip(entries);
  const names = { names: [project.name, asset.name], ending: 'frames.zip', mimeType: 'application/zip' };
  return storeFile(
    library,
    { ...names, projectId: project.id, estimatedBytes, write: (writer) => write(writer, task) },
    task.signal,
  );
}

/** All the current version's notes. */
export async function notesFile(library: Library, card: ProjectCard, task: Task): Promise<LocalFile> {
  const project = await library.openProject(card.project.id);
  try {
    const made = notesJsonExport(
      { library, project, assetId: card.asset.id },
      await project.timelineOf(card.asset.id),
      'all',
      task,
    );
    return await storeFile(
      library,
      { ...made, names: [card.project.name, card.asset.name], projectId: card.project.id },
      task.signal,
    );
  } finally {
    project.close();
  }
}
