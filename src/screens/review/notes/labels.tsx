import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { LABEL_COLORS, type Label } from '@/notes/records';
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

const styles = StyleSheet.create({
  dot: {
    minWidth: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: DOT_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  number: { fontSize: 12, paddingHorizontal: 3 },
});
