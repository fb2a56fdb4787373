import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Text } from '@/ui/Text';
import { CommandButton } from '../commands/CommandButton';
import { useReview } from '../review';
import { stageCommands } from './stageCommands';
import { magnification } from './viewport';

function ZoomLevel(): ReactElement {
  const level = useStore(useReview().stage.state, ({ viewport, layout }) =>
    layout ? `${Math.round(magnification(viewport, layout) * 100)}%` : '',
  );
  return (
    <Text testID="zoom-level" variant="number" tone="secondary" style={styles.level}>
      {level}
    </Text>
  );
}

export function ViewBar(): ReactElement {
  return (
    <View style={styles.bar}>
      <CommandButton command={stageCommands.zoomOut} />
      <ZoomLevel />
      <CommandButton command={stageCommands.zoomIn} />
      <CommandButton command={stageCommands.actualSize} />
      <CommandButton command={stageCommands.fit} text="Fit" />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end' },
  level: { minWidth: 40, textAlign: 'center' },
});
