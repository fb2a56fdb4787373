import Unlink from 'lucide-react-native/icons/unlink';
import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { OpenProject } from '@/library/openProject';
import { inFrameOrder } from '@/notes/noteRules';
import type { LocalFile } from '@/platform/files/port';
import { picker } from '@/platform/picker/picker';
import { Timeline } from '@/time/timeline';
import { Button } from '@/ui/Button';
import { Text } from '@/ui/Text';
import { colors, space } from '@/ui/theme';
import { messageOf } from '@/ui/toast';
import { NotSaved } from '../layout/Notices';
import { NoteSummary } from '../notes/NoteSummary';
import { assetOf } from '../review';
import { BareTitleBar } from './BareTitleBar';

interface Props {
  project: OpenProject;
  assetId: string;
  /** Why media that is there would not open. */
  cause?: unknown;
  onRelinked(): void;
}

const pickFolderFiles = async (): Promise<LocalFile[]> => (await picker.pickFolder()).flatMap(({ files }) => files);

/** Stands in for the workspace while a version's media is missing or will not open. */
export function RelinkView({ project, assetId, cause, onRelinked }: Props): ReactElement {
  const state = useStore(project.state);
  const { fileName, timing, facts } = assetOf({ project, assetId });
  const timeline = new Timeline(timing, facts.frameCount);
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState<string | null>(null);

  const relink = async (pick: () => Promise<LocalFile[]>): Promise<void> => {
    try {
      const files = await pick();
      if (files.length === 0) return;
      setProblem(null);
      setBusy(true);
      await project.relink(assetId, files);
      onRelinked();
    } catch (error) {
      setProblem(messageOf(error));
    } finally {
      setBusy(false);
    }
  };

  return (
    <>
      <BareTitleBar project={project} />
      <NotSaved project={project} />
      <View style={styles.column}>
        <FlatList
          data={inFrameOrder(state.markup[assetId].notes)}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <View testID="note-row">
              <NoteSummary note={item} frameNumber={timeline.numberOf(item.index)} />
            </View>
          )}
          ListHeaderComponent={
            <View style={styles.request}>
              <Unlink size={32} strokeWidth={1.5} color={colors.secondary} />
              <Text variant="heading" role="heading">
                {cause ? 'The media did not open' : 'The media is missing'}
              </Text>
              {!!cause && <Text style={styles.centred}>{messageOf(cause)}</Text>}
              <Text tone="secondary" style={styles.centred}>
                Your notes are safe. Choose “{fileName}” again to see them on its frames.
              </Text>
              <Button
                name="Relink media"
                text={busy ? 'Checking…' : undefined}
                look="primary"
                disabled={busy}
                onPress={() => void relink(picker.pickFiles)}
              />
              {facts.type === 'sequence' && (
                <Button
                  name="Choose its folder"
                  look="filled"
                  disabled={busy}
                  onPress={() => void relink(pickFolderFiles)}
                />
              )}
              {!!cause && <Button name="Try again" look="filled" disabled={busy} onPress={onRelinked} />}
              {problem !== null && (
                <Text role="alert" tone="danger" style={styles.centred}>
                  {problem}
                </Text>
              )}
            </View>
          }
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: 560, alignSelf: 'center' },
  request: { alignItems: 'center', gap: space.m, padding: space.xl },
  centred: { textAlign: 'center' },
});
