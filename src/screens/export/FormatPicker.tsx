import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { isLocked, type ExportFormat } from '@/pro/gate';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { ICON, colors, radius, space, useNarrow } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';
import { useEntitlement } from '../upgrade/useEntitlement';
import { FORMATS } from './formats';

interface Props {
  value: ExportFormat;
  onChange(format: ExportFormat): void;
}

/** A list beside the options; on a phone, tiles above them. */
export function FormatPicker({ value, onChange }: Props): ReactElement {
  const narrow = useNarrow();
  const entitlement = useEntitlement();
  return (
    <View style={narrow ? styles.tiles : styles.list}>
      {(Object.keys(FORMATS) as ExportFormat[]).map((format) => {
        const { name, icon: IconView, detail } = FORMATS[format];
        const choice = { name, on: format === value, onPress: () => onChange(format) };
        const lock = isLocked(format, entitlement) && (
          <View role="img" aria-label="Needs Pro" style={narrow && styles.corner}>
            <Lock size={14} color={colors.secondary} />
          </View>
        );
        return narrow ? (
          <Touchable key={format} {...choice} style={[styles.tile, choice.on && styles.chosen]}>
            <IconView {...ICON} color={colors.text} />
            <Text variant="caption" numberOfLines={1}>
              {name}
            </Text>
            {lock}
          </Touchable>
        ) : (
          <Row key={format} {...choice} icon={IconView} detail={detail}>
            {lock}
          </Row>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { width: 272, gap: 2 },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
  tile: {
    flexBasis: '30%',
    flexGrow: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: 10,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.line,
  },
  chosen: { backgroundColor: colors.selected, borderColor: colors.outline },
  corner: { position: 'absolute', top: space.s, right: space.s },
});
