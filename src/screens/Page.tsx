import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '@/ui/Text';
import { TOUCH_TARGET, colors, space, useNarrow, useShort } from '@/ui/theme';

interface Props {
  title: string;
  /** Controls that end the title's row. */
  tools?: ReactNode;
  /** Keeps the title over a `column`, for a page of text and fields. */
  reading?: boolean;
  children: ReactNode;
}

/** The content of a `reading` page. What scrolls stays as wide as the window, so that it scrolls from anywhere. */
export const column = { width: '100%', maxWidth: 640, alignSelf: 'center' } as const;

/** The frame of a tab: its title and margins, inside the safe area. */
export function Page({ title, tools, reading, children }: Props): ReactElement {
  const { top, left, right } = useSafeAreaInsets();
  const margin = useNarrow() ? space.l : space.xl;
  const short = useShort();
  return (
    <View
      role="main"
      style={[
        styles.page,
        short && styles.tight,
        {
          paddingTop: top + (short ? space.s : margin - space.xs),
          paddingLeft: left + margin,
          paddingRight: right + margin,
        },
      ]}
    >
      <View style={[styles.header, reading && column]}>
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
  tight: { gap: space.s },
  header: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: 10 },
  title: { flex: 1 },
});
