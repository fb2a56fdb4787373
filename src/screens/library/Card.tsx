import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Film from 'lucide-react-native/icons/film';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { ProjectCard } from '@/library/library';
import { formatRate } from '@/time/rate';
import { Button } from '@/ui/Button';
import { ProgressBar } from '@/ui/ProgressBar';
import { Text } from '@/ui/Text';
import { TOUCH_TARGET, colors, radius, space } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';
import { Thumbnail } from '../import/Thumbnail';
import { useLibrary } from '../LibraryContext';
import { editedDate } from './editedDate';

interface Props {
  card: ProjectCard;
  onOpen(): void;
  onMenu(): void;
}

export function Card({ card: { project, asset, unsaved }, onOpen, onMenu }: Props): ReactElement {
  const library = useLibrary();
  const { id, projectId } = asset;
  const status = useStore(library.mediaStatus, (all) => all[id]);
  const missing = status === 'missing';
  const [jpeg, setJpeg] = useState<Uint8Array | null>(null);
  // A card without its picture still opens.
  useEffect(
    () => void library.readThumbnail({ id, projectId }).then(setJpeg, () => {}),
    [library, id, projectId, missing],
  );

  const warning = unsaved ? 'Not saved' : missing ? 'Media missing. Open to relink it.' : null;
  return (
    <View testID="project-card" style={styles.card}>
      <Touchable name={`Open ${project.name}`} onPress={onOpen} activeStyle={styles.active}>
        <View>
          <Thumbnail jpeg={jpeg} />
          {!!warning && (
            <Text variant="caption" tone="danger" style={styles.banner}>
              {warning}
            </Text>
          )}
          {typeof status === 'number' && (
            <View style={styles.banner}>
              <Text variant="caption">Copying into the library</Text>
              <ProgressBar name={`Copying ${project.name}`} fraction={status} />
            </View>
          )}
        </View>
        <View style={styles.words}>
          <Text variant="strong" numberOfLines={1}>
            {project.name}
          </Text>
          <View style={styles.details}>
            <Film size={13} color={colors.secondary} />
            <Text variant="caption" tone="secondary" numberOfLines={1} style={styles.shrinking}>
              Video · {editedDate(project.updatedAt)} · {formatRate(asset.timing.rate)} fps
            </Text>
          </View>
          <Text variant="caption" tone="secondary">
            <Text variant="caption">{project.openNotes} open</Text> / {project.resolvedNotes} resolved
          </Text>
        </View>
      </Touchable>
      <Button name={`Options for ${project.name}`} icon={Ellipsis} onPress={onMenu} style={styles.menu} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, overflow: 'hidden', backgroundColor: colors.card },
  active: { backgroundColor: colors.raised },
  banner: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    gap: space.xs,
    paddingHorizontal: 14,
    paddingVertical: space.s,
    backgroundColor: colors.raised,
  },
  words: { gap: 3, paddingVertical: 11, paddingLeft: 14, paddingRight: TOUCH_TARGET + space.xs },
  details: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  shrinking: { flexShrink: 1 },
  menu: { position: 'absolute', right: space.xs, bottom: 19 },
});
