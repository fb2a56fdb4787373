import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { LABEL_COLORS, LABELS, type Label } from '@/notes/records';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { useLibrary } from '../../LibraryContext';

const DOT_SIZE = 22;

export function useLabelNames(): readonly string[] {
  return useStore(useLibrary().settings, ({ labelNames }) => labelNames);
}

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
  const names = useLabelNames();
  return (
    <View>
      {LABELS.map((label) => (
        <Row key={label} name={names[label]} on={label === chosen} onPress={() => onChoose(label)} style={styles.row}>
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
