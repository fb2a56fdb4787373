import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';
import { describeKeys } from '../commands/CommandButton';
import { commandTable } from '../commands/commandTable';

export function KeysSheet({ onClose }: { onClose(): void }): ReactElement {
  return (
    <Sheet title="Keys" width={680} onClose={onClose}>
      <View style={styles.groups}>
        {Object.entries(commandTable).map(([heading, commands]) => (
          <View key={heading} style={styles.group}>
            <Text variant="strong" role="heading">
              {heading}
            </Text>
            {commands
              .filter(({ keys }) => keys)
              .map((command) => (
                <View key={command.name} style={styles.line}>
                  <Text tone="secondary" style={styles.name}>
                    {command.name}
                  </Text>
                  <Text variant="number">{describeKeys(command)}</Text>
                </View>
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
  groups: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xl, rowGap: space.l },
  group: { flexGrow: 1, flexBasis: 260, gap: space.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.m },
  name: { flex: 1 },
});
