import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, space } from '@/ui/theme';
import { CommandButton } from '../commands/CommandButton';
import { noteCommands } from '../commands/noteCommands';
import { LabelDot } from '../notes/labels';
import { useDesk } from '../review';
import { toolCommands } from '../tools/toolCommands';
import { PlaybackControls } from '../transport/PlaybackControls';
import { RAIL_WIDTH } from './useLayout';

function ToolButtons(): ReactElement {
  const label = useDesk((desk) => desk.label);
  return (
    <>
      <CommandButton command={toolCommands.select} />
      <CommandButton command={toolCommands.pin} />
      <CommandButton command={toolCommands.label} shortcut="1–5">
        <LabelDot label={label} />
      </CommandButton>
      <View style={styles.gap} />
      <CommandButton command={noteCommands.undo} />
      <CommandButton command={noteCommands.redo} />
    </>
  );
}

export function ToolRail(): ReactElement {
  return (
    <View role="toolbar" aria-label="Tools" style={styles.rail}>
      <ScrollView contentContainerStyle={styles.column} showsVerticalScrollIndicator={false}>
        <ToolButtons />
      </ScrollView>
    </View>
  );
}

export function ToolRow(): ReactElement {
  return (
    <View role="toolbar" aria-label="Tools" style={styles.row}>
      <ToolButtons />
      <View style={styles.gap} />
      <PlaybackControls compact />
    </View>
  );
}

const styles = StyleSheet.create({
  rail: { width: RAIL_WIDTH, borderRightWidth: 1, borderRightColor: colors.line },
  column: { flexGrow: 1, alignItems: 'center', gap: 2, paddingVertical: space.s },
  row: { flexDirection: 'row', paddingHorizontal: space.xs, paddingBottom: 6 },
  gap: { flex: 1 },
});
