import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LABEL_COLORS, LABELS, type Label } from '@/notes/records';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';

const DOT_SIZE = 22;

export const LABEL_NAMES: readonly string[] = ['Red', 'Yellow', 'Green', 'Blue', 'Purple'];

export function LabelDot({ label, pinNumber = null }: { label: Label; pinNumber?: number | null }): ReactElement {
  return (
    <View style={[styles.dot, { backgroundColor: LABEL_COLORS[label] }]}>
      {pinNumber !== null && (
        <Text testID="pin-number" variant="strong" tone="background" maxFontSizeMultiplier={1} style={styles.number}>
          {pinNumber}
        </Text>
      )}
    </View>
  );
}

export function LabelChoices({ chosen, onChoose }: { chosen: Label; onChoose(label: Label): void }): ReactElement {
  return (
    <View>
      {LABELS.map((label) => (
        <Row
          key={label}
          name={LABEL_NAMES[label]}
          on={label === chosen}
          onPress={() => onChoose(label)}
          style={styles.row}
        >
          <View style={styles.swatch}>
            <LabelDot label={label} />
          </View>
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  dot: {
    minWidth: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: DOT_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  number: { fontSize: 12, paddingHorizontal: 3 },
  row: { paddingLeft: 44 },
  swatch: { position: 'absolute', left: 11 },
});
