import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PRO_FORMATS } from '@/pro/gate';
import type { SheetProps } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { ICON, colors, radius, space } from '@/ui/theme';
import { FORMATS } from '../export/formats';
import { PurchaseButtons } from './PurchaseButtons';

function ProFeatures(): ReactElement {
  return (
    <>
      <Text tone="secondary">Send notes to people who do not have the app. Pro stays yours, with no subscription.</Text>
      <View role="list" style={styles.list}>
        {PRO_FORMATS.map((format) => {
          const { name, icon: IconView, detail } = FORMATS[format];
          return (
            <View key={format} role="listitem" style={styles.feature}>
              <View style={styles.badge}>
                <IconView {...ICON} color={colors.text} />
              </View>
              <View style={styles.words}>
                <Text variant="label">{name}</Text>
                <Text variant="caption" tone="secondary">
                  {detail}
                </Text>
              </View>
            </View>
          );
        })}
      </View>
    </>
  );
}

/** Props, so that an open sheet can turn into this one: iOS does not present a modal while another is leaving. */
export function upgradeSheet(onClose: () => void): SheetProps {
  return { title: 'Upgrade to Pro', width: 420, onClose, children: <ProFeatures />, actions: <PurchaseButtons /> };
}

const styles = StyleSheet.create({
  list: { gap: space.m },
  feature: { flexDirection: 'row', alignItems: 'center', gap: space.m },
  badge: { padding: 10, borderRadius: radius.control, backgroundColor: colors.raised },
  words: { flex: 1 },
});
