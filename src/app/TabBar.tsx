import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TabRoutes } from '@/screens/routes';
import { Button } from '@/ui/Button';
import { colors, space, useNarrow, type Icon } from '@/ui/theme';

const ICONS: Record<keyof TabRoutes, Icon> = { Library: LayoutGrid, Transfer: ArrowLeftRight, Settings };

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const gap = useNarrow() ? space.xs : 40;
  return (
    <View role="navigation">
      <View role="tablist" style={[styles.bar, { gap, paddingBottom: Math.max(insets.bottom, space.s) }]}>
        {state.routes.map(({ key, name }, position) => (
          <Button
            key={key}
            role="tab"
            aria-selected={position === state.index}
            name={name}
            text={name}
            icon={ICONS[name as keyof TabRoutes]}
            look={position === state.index ? 'filled' : 'plain'}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    justifyContent: 'center',
    padding: space.s,
    borderTopWidth: 1,
    borderTopColor: colors.line,
    backgroundColor: colors.background,
  },
  tab: { flexShrink: 1 },
});
