import ArrowDownAZ from 'lucide-react-native/icons/arrow-down-a-z';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { inNameOrder } from '@/library/playlists';
import type { Playlist } from '@/library/records';
import { counted } from '@/notes/counted';
import { toggled } from '@/notes/toggled';
import { Button } from '@/ui/Button';
import { ConfirmSheet } from '@/ui/ConfirmSheet';
import { Row } from '@/ui/Row';
import { Sheet } from '@/ui/Sheet';
import { showError } from '@/ui/toast';
import { useLibrary } from '../LibraryContext';
import { ProjectChooser } from './ProjectChooser';
import { RenameSheet } from './RenameSheet';
import { ShotOrder } from './ShotOrder';

export type PlaylistStep = 'menu' | 'choose' | 'order' | 'rename' | 'delete';

interface Props {
  playlist: Playlist;
  firstStep: PlaylistStep;
  onClose(): void;
}

/** A playlist's menu, which turns into what was chosen. Each change to the shots is saved as it is made. */
export function PlaylistSheet({ playlist, firstStep, onClose }: Props): ReactElement {
  const library = useLibrary();
  const all = useStore(library.playlists);
  const [step, setStep] = useState(firstStep);
  const { id, name, projectIds } = playlist;
  const changeShots = (change: (projectIds: readonly string[]) => string[]): void =>
    void library.changePlaylist(id, (current) => ({ projectIds: change(current.projectIds) })).catch(showError);
  const move = (places: number) => (): void => void library.movePlaylist(id, places).catch(showError);
  const done = <Button name="Done" look="primary" onPress={onClose} />;

  switch (step) {
    case 'rename':
      return (
        <RenameSheet
          thing="Playlist"
          name={name}
          onSave={(typed) => library.changePlaylist(id, () => ({ name: typed }))}
          onClose={onClose}
        />
      );
    case 'delete':
      return (
        <ConfirmSheet
          title={`Delete “${name}”?`}
          text="Only the playlist goes. Its projects and their notes stay in the Library."
          action="Delete playlist"
          onConfirm={() => library.deletePlaylist(id)}
          onClose={onClose}
        />
      );
    case 'choose':
      return (
        <Sheet title={`${name} · ${counted(projectIds.length, 'shot')}`} onClose={onClose} actions={done}>
          <ProjectChooser
            chosenIds={projectIds}
            onChoose={({ project }) => changeShots((ids) => toggled(ids, project.id))}
          />
        </Sheet>
      );
    case 'order':
      return (
        <Sheet
          title={name}
          onClose={onClose}
          actions={
            <>
              <Button
                name="Sort by name"
                text="Sort by name"
                icon={ArrowDownAZ}
                onPress={() => changeShots((ids) => inNameOrder(ids, library.cards.getState()))}
              />
              {done}
            </>
          }
        >
          <ShotOrder playlist={playlist} onChange={changeShots} />
        </Sheet>
      );
    case 'menu':
      return (
        <Sheet title={name} onClose={onClose}>
          <View>
            <Row name="Choose shots" icon={ListPlus} onPress={() => setStep('choose')} />
            <Row
              name="Reorder shots"
              icon={ListOrdered}
              disabled={projectIds.length === 0}
              onPress={() => setStep('order')}
            />
            <Row name="Rename" icon={Pencil} onPress={() => setStep('rename')} />
            {all.length > 1 && (
              <>
                <Row name="Move playlist left" icon={ArrowLeft} disabled={all[0].id === id} onPress={move(-1)} />
                <Row
                  name="Move playlist right"
                  icon={ArrowRight}
                  disabled={all[all.length - 1].id === id}
                  onPress={move(1)}
                />
              </>
            )}
            <Row name="Delete" icon={Trash} danger onPress={() => setStep('delete')} />
          </View>
        </Sheet>
      );
  }
}
