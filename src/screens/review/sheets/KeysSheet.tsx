import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';
import { describeKeys } from '../commands/CommandButton';
import { commandTable } from '../commands/commandTable';

const GROUPS_IN_COLUMN = 2;

const groups = Object.keys(commandTable);
const columns = Array.from({ length: Math.ceil(groups.length / GROUPS_IN_COLUMN) }, (_, at) =>
  groups.slice(at * GROUPS_IN_COLUMN, (at + 1) * GROUPS_IN_COLUMN),
);

function Group({ heading }: { heading: string }): ReactElement {
  return (
    <View style={styles.group}>
      <Text variant="strong" role="heading">
        {heading}
      </Text>
      {commandTable[heading]
        .filter(({ keys }) => keys)
        .map((command) => (
          <View key={command.name} style={styles.line}>
            <Text tone="secondary" style={styles.name}>
              {command.name}
            </Text>
            <Text testID="keys" variant="number">
              {describeKeys(command)}
            </Text>
          </View>
        ))}
    </View>
  );
}

export function KeysSheet({ onClose }: { onClose(): void }): ReactElement {
  return (
    <Sheet title="Keys" width={960} onClose={onClose}>
      {/* It holds no control, so the keys could not scroll it otherwise. */}
      <View tabIndex={0} style={styles.columns}>
        {columns.map((headings) => (
          <View key={headings[0]} style={styles.column}>
            {headings.map((heading) => (
              <Group key={heading} heading={heading} />
            ))}
          </View>
        ))}
      </View>
      <Text variant="caption" tone="secondary">
        Press J or L again to double the speed. In a note, Enter saves and Shift+Enter starts a new line.
      </Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xl, rowGap: space.l },
  column: { flexGrow: 1, flexBasis: 240, gap: space.l },
  group: { gap: 3 },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.m },
  name: { flex: 1 },
});
