import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { cardsIn, moved } from '@/library/playlists';
import type { Playlist } from '@/library/records';
import { Button } from '@/ui/Button';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';
import { useLibrary } from '../LibraryContext';

interface Props {
  playlist: Playlist;
  onChange(change: (projectIds: readonly string[]) => string[]): void;
}

/** A playlist's shots, each with the buttons that move it or take it out. */
export function ShotOrder({ playlist, onChange }: Props): ReactElement {
  const shots = cardsIn(playlist, useStore(useLibrary().cards));
  return (
    <View>
      {shots.map(({ project: { id, name } }, position) => {
        const move = (places: number) => (): void => onChange((ids) => moved(ids, id, places));
        return (
          <View key={id} testID="shot-row" style={styles.shot}>
            <Text variant="number" tone="secondary" style={styles.number}>
              {position + 1}
            </Text>
            <Text variant="label" numberOfLines={1} style={styles.name}>
              {name}
            </Text>
            <Button name={`Move ${name} up`} icon={ArrowUp} disabled={position === 0} onPress={move(-1)} />
            <Button
              name={`Move ${name} down`}
              icon={ArrowDown}
              disabled={position === shots.length - 1}
              onPress={move(1)}
            />
            <Button
              name={`Take out ${name}`}
              icon={X}
              onPress={() => onChange((ids) => ids.filter((other) => other !== id))}
            />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  shot: { flexDirection: 'row', alignItems: 'center' },
  number: { minWidth: 24, marginRight: space.xs },
  name: { flex: 1 },
});
