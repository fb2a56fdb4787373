import Eye from 'lucide-react-native/icons/eye';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '@/ui/Button';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';
import { CommandButton, useReviewValue } from '../commands/CommandButton';
import { useLayout } from '../layout/useLayout';
import { useReview } from '../review';
import { paneLayout } from './panes';
import { stageCommands } from './stageCommands';
import { viewControls } from './viewControls';
import { magnification } from './viewport';

function ZoomLevel(): ReactElement {
  const level = useStore(useReview().stage.state, (state) => {
    const layout = paneLayout(state);
    return layout ? `${Math.round(magnification(state.viewport, layout) * 100)}%` : '';
  });
  return (
    <Text testID="zoom-level" variant="number" tone="secondary" style={styles.level}>
      {level}
    </Text>
  );
}

export function ViewBar(): ReactElement {
  const { stage, desk } = useReview();
  const layout = useLayout();
  const { inBar, inMenu } = viewControls(layout);
  const { onion, zoomOut, zoomIn, actualSize, fit } = stageCommands;
  const roomy = inMenu.length === 0;
  const onionText = useStore(stage.state, ({ view }) => (view.onion ? `Onion ±${view.onionReach}` : 'Onion'));
  const menuInUse = useReviewValue((review) => inMenu.some((command) => command.isOn?.(review)));
  return (
    <View style={[styles.bar, !layout.short && styles.overStage]}>
      {inBar.map((command) => (
        <CommandButton key={command.name} command={command} text={roomy && command === onion ? onionText : undefined} />
      ))}
      {!roomy && <Button name="View" icon={Eye} on={menuInUse} onPress={() => desk.setState({ sheet: 'view' })} />}
      {!layout.short && <View style={styles.gap} />}
      {roomy && (
        <>
          <CommandButton command={zoomOut} />
          <ZoomLevel />
          <CommandButton command={zoomIn} />
          <CommandButton command={actualSize} icon={undefined} />
        </>
      )}
      <CommandButton command={fit} text={roomy ? 'Fit' : undefined} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  overStage: { paddingHorizontal: space.xs, paddingTop: space.xs },
  gap: { flex: 1 },
  level: { minWidth: 40, textAlign: 'center' },
});
