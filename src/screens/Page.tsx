import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '@/ui/Text';
import { TOUCH_TARGET, colors, space, useNarrow } from '@/ui/theme';

interface Props {
  title: string;
  /** Controls that end the title's row. */
  tools?: ReactNode;
  children: ReactNode;
}

/** The frame of a tab: its title and margins, inside the safe area. */
export function Page({ title, tools, children }: Props): ReactElement {
  const { top, left, right } = useSafeAreaInsets();
  const margin = useNarrow() ? space.l : space.xl;
  return (
    <View
      role="main"
      style={[
        styles.page,
        { paddingTop: top + margin - space.xs, paddingLeft: left + margin, paddingRight: right + margin },
      ]}
    >
      <View style={styles.header}>
        <Text variant="title" role="heading" style={styles.title}>
          {title}
        </Text>
        {tools}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, gap: space.l, backgroundColor: colors.background },
  header: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: 10 },
  title: { flex: 1 },
});
