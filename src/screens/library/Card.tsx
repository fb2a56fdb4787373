import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo, useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { ProjectCard } from '@/library/library';
import type { Project } from '@/library/records';
import { counted } from '@/notes/counted';
import { formatRate } from '@/time/rate';
import { Button } from '@/ui/Button';
import { ProgressBar } from '@/ui/ProgressBar';
import { Text } from '@/ui/Text';
import { TOUCH_TARGET, colors, radius, space } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';
import { MEDIA_KINDS, lengthOf } from '../import/mediaWords';
import { Thumbnail } from '../import/Thumbnail';
import { useLibrary } from '../LibraryContext';
import { editedDate } from './editedDate';

interface Props {
  card: ProjectCard;
  /** Sets the picture beside the words. */
  low: boolean;
  onOpen(project: Project): void;
  onMenu(project: Project): void;
}

function describe({ project, asset: { facts, timing }, assets }: ProjectCard): string {
  const { startFrame, rate } = timing;
  const extent = {
    video: `${formatRate(rate)} fps`,
    sequence: facts.frameCount === 1 ? lengthOf(facts) : `${startFrame}–${startFrame + facts.frameCount - 1}`,
    pdf: lengthOf(facts),
  }[facts.type];
  const detail = assets.length > 1 ? counted(assets.length, 'version') : extent;
  return `${MEDIA_KINDS[facts.type].name} · ${editedDate(project.updatedAt)} · ${detail}`;
}

export const Card = memo(function Card({ card, low, onOpen, onMenu }: Props): ReactElement {
  const { project, asset, unsaved } = card;
  const KindIcon = MEDIA_KINDS[asset.facts.type].icon;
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
      <Touchable
        name={`Open ${project.name}`}
        onPress={() => onOpen(project)}
        style={low && styles.across}
        activeStyle={styles.active}
      >
        <View style={low && styles.smallPicture}>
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
        <View style={[styles.words, low && styles.wordsBeside]}>
          <Text variant="strong" numberOfLines={1} style={low && styles.besideMenu}>
            {project.name}
          </Text>
          <View style={styles.details}>
            <KindIcon size={13} color={colors.secondary} />
            <Text variant="caption" tone="secondary" numberOfLines={1} style={styles.shrinking}>
              {describe(card)}
            </Text>
          </View>
          <Text variant="caption" tone="secondary">
            <Text variant="caption">{project.openNotes} open</Text> / {project.resolvedNotes} resolved
          </Text>
        </View>
      </Touchable>
      <Button
        name={`Options for ${project.name}`}
        icon={Ellipsis}
        onPress={() => onMenu(project)}
        style={[styles.menu, low && styles.menuAbove]}
      />
    </View>
  );
});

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
  besideMenu: { marginRight: TOUCH_TARGET - space.s },
  across: { flexDirection: 'row' },
  smallPicture: { width: 124, justifyContent: 'center', backgroundColor: colors.stage },
  wordsBeside: { flex: 1, paddingLeft: space.m, paddingRight: space.s },
  details: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  shrinking: { flexShrink: 1 },
  menu: { position: 'absolute', right: space.xs, bottom: 19 },
  menuAbove: { right: 0, top: 0, bottom: undefined },
});
