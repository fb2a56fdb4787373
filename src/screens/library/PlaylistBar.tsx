import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { Playlist } from '@/library/records';
import { Button } from '@/ui/Button';
import { Chip } from '@/ui/Chip';
import { space, useNarrow } from '@/ui/theme';
import { useLibrary } from '../LibraryContext';
import { useAppNavigation } from '../routes';
import { NewPlaylistSheet } from './NewPlaylistSheet';

interface Props {
  shown: Playlist | undefined;
  onShow(playlistId: string | null): void;
  onMenu(): void;
}

/** Chooses between all projects and one playlist. */
export function PlaylistBar({ shown, onShow, onMenu }: Props): ReactElement {
  const navigation = useAppNavigation();
  const narrow = useNarrow();
  const playlists = useStore(useLibrary().playlists);
  const [creating, setCreating] = useState(false);
  return (
    <View style={styles.bar}>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.chips}>
        <Chip name="All projects" text="All" on={!shown} onPress={() => onShow(null)} />
        {playlists.map(({ id, name }) => (
          <Chip
            key={id}
            name={`Playlist ${name}`}
            text={name}
            on={id === shown?.id}
            style={styles.chip}
            onPress={() => onShow(id)}
          />
        ))}
        <Chip name="New playlist" icon={Plus} onPress={() => setCreating(true)} />
      </ScrollView>
      {shown && (
        <>
          <Button
            name="Play through"
            text={narrow ? undefined : 'Play through'}
            icon={Play}
            look="filled"
            disabled={shown.projectIds.length === 0}
            onPress={() =>
              navigation.navigate('Review', { projectId: shown.projectIds[0], playlistId: shown.id, playThrough: true })
            }
          />
          <Button name="Playlist options" icon={Ellipsis} onPress={onMenu} />
        </>
      )}
      {creating && <NewPlaylistSheet onCreated={onShow} onClose={() => setCreating(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: space.xs, marginVertical: -space.xs },
  chips: { gap: 6 },
  chip: { maxWidth: 220 },
});
