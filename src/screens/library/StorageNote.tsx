import Info from 'lucide-react-native/icons/info';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { host } from '@/platform/host/host';
import { Text } from '@/ui/Text';
import { colors, space } from '@/ui/theme';
import { showError } from '@/ui/toast';

/** Asks for lasting storage, and says so where the browser refuses. Mount it once there is something to keep. */
export function StorageNote(): ReactElement | null {
  const [lasting, setLasting] = useState(true);
  useEffect(() => void host.protectStorage().then(setLasting, showError), []);
  if (lasting) return null;
  return (
    <View style={styles.note}>
      <Info size={14} color={colors.secondary} />
      <Text variant="caption" tone="secondary" style={styles.text}>
        This browser may clear the library when the disk runs low. Use Back up to keep a copy.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  text: { flex: 1 },
});
