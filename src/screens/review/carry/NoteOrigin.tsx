import History from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import type { Asset } from '@/library/records';
import type { Note, Verdict } from '@/notes/records';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';
import { showError } from '@/ui/toast';
import { changeAsset, useReview } from '../review';
import { unitOf } from './wording';

const OUTCOMES: Record<Verdict, string> = {
  changed: 'changed here',
  unchanged: 'unchanged',
  removed: 'placed by hand',
  unsure: 'placed by hand',
};

function useSource({ origin }: Note): Asset | undefined {
  const assetId = origin?.from?.assetId;
  return useStore(useReview().project.state, ({ assets }) => assets.find(({ id }) => id === assetId));
}

/** For a carried note's row. */
export function OriginLine({ note }: { note: Note }): ReactElement | null {
  const source = useSource(note);
  const from = note.origin?.from;
  if (!from) return null;
  return (
    <Text variant="caption" tone={from.verdict === 'changed' ? 'text' : 'secondary'} numberOfLines={1}>
      From {source?.name ?? 'a removed version'}
      {from.verdict && ` · ${OUTCOMES[from.verdict]}`}
    </Text>
  );
}

/** For a carried note's sheet: opens the version that it came from, on its frame. */
export function OriginRow({ note, onLeave }: { note: Note; onLeave(): void }): ReactElement | null {
  const { project, library } = useReview();
  const source = useSource(note);
  const from = note.origin?.from;
  if (!from || !source) return null;
  return (
    <Row
      name="Show the original"
      icon={History}
      detail={`Carried from ${source.name}, ${unitOf(source)} ${source.timing.startFrame + from.index}`}
      style={styles.row}
      onPress={() => {
        onLeave();
        changeAsset({ project, assetId: source.id }, { playhead: from.index });
        library.switchVersion(source.projectId, source.id).catch(showError);
      }}
    />
  );
}

const styles = StyleSheet.create({ row: { marginHorizontal: -space.m } });
