import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from '@/ui/ProgressBar';
import { Text } from '@/ui/Text';
import { ICON, colors, radius, space, type Icon } from '@/ui/theme';

interface Props {
  icon: Icon;
  name: string;
  detail: string;
  failed?: boolean;
  /** 0–1, while the file is on its way. */
  fraction?: number;
  /** A button. */
  children?: ReactNode;
}

export function FileLine({ icon: IconView, name, detail, failed, fraction, children }: Props): ReactElement {
  return (
    <View testID="transfer-file" style={styles.line}>
      <IconView {...ICON} color={colors.secondary} />
      <View style={styles.words}>
        <Text variant="label" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="caption" tone={failed ? 'danger' : 'secondary'}>
          {detail}
        </Text>
        {fraction !== undefined && <ProgressBar name={name} fraction={fraction} />}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    padding: space.s,
    paddingLeft: space.l,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  words: { flex: 1, gap: 2 },
});
