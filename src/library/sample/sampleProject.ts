import type { MediaPick } from '@/media/mediaPick';
import type { Author } from '@/notes/records';
import type { LocalFile } from '@/platform/files/port';
import { suggestTiming } from '../forms';
import type { Library, NewVersion } from '../library';
import { POP_INDEX, firstVersionMarks, secondVersionMarks } from './sampleMarks';

async function versionOf(library: Library, file: LocalFile): Promise<NewVersion> {
  const pick: MediaPick = { type: 'video', name: file.name, files: [file] };
  const probed = await library.inspect(pick);
  const timing = { ...suggestTiming(probed.facts, library.settings.getState().defaultRate), startFrame: 1001 };
  return { pick, probed, timing };
}

async function addMarks(library: Library, projectId: string): Promise<void> {
  const project = await library.openProject(projectId);
  try {
    // A note without a name would be signed with the user's.
    const author: Author = { ...project.author, reviewer: 'Sample' };
    const { assets, markup, project: record } = project.state.getState();
    const second = assets.find(({ id }) => id === record.currentAssetId)!;
    const first = assets.find((asset) => asset !== second)!;
    const marks = [...firstVersionMarks(markup[first.id], author), ...secondVersionMarks(markup[second.id], author)];
    project.apply({ put: [...marks, { ...second, playhead: POP_INDEX }], remove: [] }, { undoable: false });
    await project.flush();
  } finally {
    project.close();
  }
}

/** Makes the sample from its two clips, whole or not at all, and resolves to its id. */
export async function createSample(library: Library, clips: readonly [LocalFile, LocalFile]): Promise<string> {
  const [first, second] = await Promise.all(clips.map((file) => versionOf(library, file)));
  const projectId = await library.createProject({ ...first, name: 'Sample shot' });
  try {
    await library.addVersion(projectId, second);
    await addMarks(library, projectId);
  } catch (error) {
    await library.deleteProject(projectId);
    throw error;
  }
  return projectId;
}
