import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from './theme';

/** `fraction` is 0–1. */
export function ProgressBar({ name, fraction }: { name: string; fraction: number }): ReactElement {
  const percent = Math.round(fraction * 100);
  return (
    <View
      role="progressbar"
      aria-label={name}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.done, { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 4, borderRadius: 2, overflow: 'hidden', backgroundColor: colors.selected },
  done: { height: '100%', backgroundColor: colors.text },
});
