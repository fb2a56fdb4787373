import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import type { OpenProject } from '@/library/openProject';
import { cardsIn } from '@/library/playlists';
import { Row } from '@/ui/Row';
import { Sheet } from '@/ui/Sheet';
import { showShot } from './shots';
import { useShotPlace } from './useOpenPlaylist';

/** The open playlist, to jump about in. */
export function ShotList({ project, onClose }: { project: OpenProject; onClose(): void }): ReactElement {
  const place = useShotPlace(project);
  const cards = useStore(place.library.cards);
  const { playlist } = place;
  return (
    <Sheet title={playlist?.name ?? 'Shots'} width={420} onClose={onClose}>
      <View>
        {playlist &&
          cardsIn(playlist, cards).map(({ project: { id, name, openNotes }, asset }, position) => (
            <Row
              key={id}
              name={`${position + 1}. ${name}`}
              detail={`${asset.name} · ${openNotes} open`}
              on={id === place.projectId}
              onPress={() => {
                onClose();
                showShot(place, id);
              }}
            />
          ))}
      </View>
    </Sheet>
  );
}
