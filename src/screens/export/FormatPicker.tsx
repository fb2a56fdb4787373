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
  /** Tiles above the options, in place of a list beside them. */
  tiles: boolean;
  value: ExportFormat;
  onChange(format: ExportFormat): void;
}

export function FormatPicker({ tiles, value, onChange }: Props): ReactElement {
  // Three to a row, or all six on a sideways phone.
  const flexBasis = useNarrow() ? '30%' : '14%';
  const entitlement = useEntitlement();
  return (
    <View style={tiles ? styles.tiles : styles.list}>
      {(Object.keys(FORMATS) as ExportFormat[]).map((format) => {
        const { name, icon: IconView, detail } = FORMATS[format];
        const choice = { name, on: format === value, onPress: () => onChange(format) };
        const lock = isLocked(format, entitlement) && (
          <View role="img" aria-label="Needs Pro" style={tiles && styles.corner}>
            <Lock size={14} color={colors.secondary} />
          </View>
        );
        return tiles ? (
          <Touchable key={format} {...choice} style={[styles.tile, { flexBasis }, choice.on && styles.chosen]}>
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
