import Archive from 'lucide-react-native/icons/archive';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import type { Project } from '@/library/records';
import { counted } from '@/notes/counted';
import { toggled } from '@/notes/toggled';
import { ConfirmSheet } from '@/ui/ConfirmSheet';
import { Row } from '@/ui/Row';
import { Sheet } from '@/ui/Sheet';
import { showError } from '@/ui/toast';
import { ArchiveSheet } from '../archive/ArchiveSheet';
import { useLibrary } from '../LibraryContext';
import { NewPlaylistSheet } from './NewPlaylistSheet';
import { RenameSheet } from './RenameSheet';

/** A project's menu, which turns into the form or the question that was chosen. */
export function ProjectSheet({ project, onClose }: { project: Project; onClose(): void }): ReactElement {
  const library = useLibrary();
  const playlists = useStore(library.playlists);
  const [step, setStep] = useState<'menu' | 'rename' | 'playlists' | 'newPlaylist' | 'archive' | 'delete'>('menu');

  switch (step) {
    case 'rename':
      return (
        <RenameSheet
          thing="Project"
          name={project.name}
          onSave={(name) => library.renameProject(project.id, name)}
          onClose={onClose}
        />
      );
    case 'delete':
      return (
        <ConfirmSheet
          title={`Delete “${project.name}”?`}
          text="All its versions, their notes and the library’s copies of their media will be removed for good. Your original files are not touched."
          action="Delete project"
          onConfirm={() => library.deleteProject(project.id)}
          onClose={onClose}
        />
      );
    case 'archive':
      return <ArchiveSheet project={project} onClose={onClose} />;
    case 'newPlaylist':
      return <NewPlaylistSheet firstIds={[project.id]} onClose={onClose} />;
    case 'playlists':
      return (
        <Sheet title={`Playlists with “${project.name}”`} onClose={onClose}>
          <View>
            {playlists.map(({ id, name, projectIds }) => (
              <Row
                key={id}
                name={name}
                detail={counted(projectIds.length, 'shot')}
                on={projectIds.includes(project.id)}
                onPress={() =>
                  void library
                    .changePlaylist(id, (playlist) => ({ projectIds: toggled(playlist.projectIds, project.id) }))
                    .catch(showError)
                }
              />
            ))}
            <Row name="Start a new playlist" icon={Plus} onPress={() => setStep('newPlaylist')} />
          </View>
        </Sheet>
      );
    case 'menu':
      return (
        <Sheet title={project.name} onClose={onClose}>
          <View>
            <Row name="Rename" icon={Pencil} onPress={() => setStep('rename')} />
            <Row
              name="Add to playlist"
              icon={ListPlus}
              onPress={() => setStep(playlists.length > 0 ? 'playlists' : 'newPlaylist')}
            />
            <Row
              name="Archive"
              detail="Save it as one file, to keep or to move"
              icon={Archive}
              onPress={() => setStep('archive')}
            />
            <Row name="Delete" icon={Trash} danger onPress={() => setStep('delete')} />
          </View>
        </Sheet>
      );
  }
}
