import { useState, type ReactElement } from 'react';
import { checkName } from '@/library/forms';
import { suggestPlaylistName } from '@/library/playlists';
import { counted } from '@/notes/counted';
import { toggled } from '@/notes/toggled';
import { Button } from '@/ui/Button';
import { Field } from '@/ui/Field';
import { Sheet } from '@/ui/Sheet';
import { useFinish } from '@/ui/useFinish';
import { useLibrary } from '../LibraryContext';
import { ProjectChooser } from './ProjectChooser';

interface Props {
  firstIds?: readonly string[];
  onCreated?(playlistId: string): void;
  onClose(): void;
}

/** The shots go in the order in which they are ticked. */
export function NewPlaylistSheet({ firstIds = [], onCreated, onClose }: Props): ReactElement {
  const library = useLibrary();
  const [name, setName] = useState(() => suggestPlaylistName('', library.playlists.getState()));
  const [projectIds, setProjectIds] = useState(firstIds);
  const { busy, finish } = useFinish(onClose);
  const { value, errors } = checkName(name);
  const create = (): void => void (value && finish(() => library.createPlaylist(value, projectIds).then(onCreated)));
  return (
    <Sheet
      title={`New playlist · ${counted(projectIds.length, 'shot')}`}
      onClose={onClose}
      actions={<Button name="Create playlist" look="primary" disabled={!value || busy} onPress={create} />}
    >
      <Field
        name="Playlist name"
        selectTextOnFocus
        value={name}
        error={errors['']}
        onChangeText={setName}
        onSubmitEditing={create}
      />
      <ProjectChooser
        chosenIds={projectIds}
        onChoose={({ project }) => setProjectIds(toggled(projectIds, project.id))}
      />
    </Sheet>
  );
}
