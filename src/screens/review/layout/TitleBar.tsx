import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/ui/Button';
import { Text } from '@/ui/Text';
import { colors, space } from '@/ui/theme';
import { useAppNavigation } from '../../routes';

interface Props {
  title?: string;
  afterTitle?: ReactNode;
  children?: ReactNode;
}

export function TitleBar({ title, afterTitle, children }: Props): ReactElement {
  const navigation = useAppNavigation();
  return (
    <View style={styles.bar}>
      <Button name="Back" icon={ArrowLeft} onPress={() => navigation.popTo('Tabs')} />
      {title !== undefined && (
        <Text variant="heading" role="heading" numberOfLines={1} style={styles.title}>
          {title}
        </Text>
      )}
      {afterTitle}
      <View style={styles.gap} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingVertical: space.xs,
    paddingHorizontal: space.s,
    borderBottomWidth: 1,
    borderBottomColor: colors.line,
  },
  title: { flexShrink: 1, marginLeft: 2, marginRight: space.s },
  gap: { flex: 1 },
});
