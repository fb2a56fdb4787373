import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, space } from '@/ui/theme';
import type { Command } from '../commands/command';
import { CommandButton, useReviewValue } from '../commands/CommandButton';
import { noteCommands } from '../commands/noteCommands';
import { inkColorOf } from '../tools/ink';
import { SelectionActions } from '../tools/SelectionBar';
import { selectedMark } from '../tools/shownMarks';
import { toolCommands } from '../tools/toolCommands';
import { InkDot } from '../tools/toolSheets';
import { PlaybackControls } from '../transport/PlaybackControls';
import { RAIL_WIDTH } from './useLayout';

const { select, pen, arrow, box, text, pin, arc, laser, paste, eraser } = toolCommands;
const { undo, redo } = noteCommands;

function buttons(...commands: Command[]): ReactElement[] {
  return commands.map((command) => <CommandButton key={command.name} command={command} />);
}

function InkButton(): ReactElement {
  return (
    <CommandButton command={toolCommands.ink} shortcut="1–5">
      <InkDot color={useReviewValue(inkColorOf)} />
    </CommandButton>
  );
}

/** Where the rail is too short for the tools they scroll, and Undo stays in sight. */
export function ToolRail({ double }: { double: boolean }): ReactElement {
  const group = double ? styles.pairs : styles.column;
  const [room, setRoom] = useState(0);
  const [needed, setNeeded] = useState(0);
  return (
    <View
      role="toolbar"
      aria-label="Tools"
      style={[styles.rail, { width: double ? RAIL_WIDTH.double : RAIL_WIDTH.single }]}
    >
      <ScrollView
        contentContainerStyle={group}
        showsVerticalScrollIndicator={false}
        onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.height)}
        onContentSizeChange={(_, height) => setNeeded(height)}
      >
        {buttons(select, pen, arrow, box, text, pin, arc, laser, paste, eraser)}
        <InkButton />
      </ScrollView>
      {needed > room + 1 && (
        <View style={styles.more}>
          <ChevronDown size={12} color={colors.secondary} />
        </View>
      )}
      <View style={group}>{buttons(undo, redo)}</View>
    </View>
  );
}

export function ToolRow(): ReactElement {
  const mark = useReviewValue(selectedMark);
  return (
    <View role="toolbar" aria-label="Tools" style={styles.rows}>
      <View style={styles.row}>{buttons(select, pen, arrow, box, text, pin, arc, eraser)}</View>
      <View style={styles.row}>
        <InkButton />
        {buttons(undo, redo)}
        {mark ? (
          <SelectionActions mark={mark} />
        ) : (
          <>
            {buttons(laser, paste)}
            <PlaybackControls compact />
          </>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  rail: { borderRightWidth: 1, borderRightColor: colors.line },
  column: { alignItems: 'center', gap: 2, paddingVertical: space.s },
  pairs: { flexDirection: 'row', flexWrap: 'wrap', padding: space.xs, paddingRight: 0, columnGap: 2 },
  more: { alignItems: 'center', borderBottomWidth: 1, borderBottomColor: colors.line },
  rows: { paddingHorizontal: space.xs, paddingBottom: space.xs },
  row: { flexDirection: 'row', justifyContent: 'space-between' },
});
