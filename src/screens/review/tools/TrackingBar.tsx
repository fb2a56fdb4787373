import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '@/ui/Button';
import { ProgressBar } from '@/ui/ProgressBar';
import { Text } from '@/ui/Text';
import { ICON, colors, space } from '@/ui/theme';
import { useReview } from '../review';

/** How far tracking has come, and then where it lost the point, if it did. */
export function TrackingBar(): ReactElement | null {
  const { tools } = useReview();
  const tracking = useStore(tools, (state) => state.tracking);
  const loss = useStore(tools, (state) => state.trackingLoss);
  useEffect(() => () => tools.getState().tracking?.cancel(), [tools]);
  if (tracking) {
    return (
      <View style={styles.bar}>
        <Text variant="caption">Tracking</Text>
        <View style={styles.fill}>
          <ProgressBar name="Tracking the point" fraction={tracking.fraction} />
        </View>
        <Button name="Cancel tracking" text="Cancel" onPress={tracking.cancel} />
      </View>
    );
  }
  if (loss === null) return null;
  return (
    <View role="alert" style={styles.bar}>
      <TriangleAlert {...ICON} color={colors.text} />
      <Text variant="caption" style={styles.fill}>
        {loss}
      </Text>
      <Button name="Dismiss tracking notice" icon={X} onPress={() => tools.setState({ trackingLoss: null })} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingLeft: space.l,
    paddingRight: space.s,
    backgroundColor: colors.raised,
  },
  fill: { flex: 1 },
});
