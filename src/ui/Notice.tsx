import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { colors, space, useShort, type Icon } from './theme';

interface Props {
  icon: Icon;
  title: string;
  text?: string;
  /** Buttons. */
  children?: ReactNode;
}

/** Fills a screen that has nothing else to show, and says what to do next. */
export function Notice({ icon: IconView, title, text, children }: Props): ReactElement {
  const short = useShort();
  return (
    <ScrollView contentContainerStyle={[styles.notice, short && styles.tight]}>
      {!short && (
        <View style={styles.badge}>
          <IconView size={28} strokeWidth={1.5} color={colors.secondary} />
        </View>
      )}
      <Text variant="heading" role="heading" style={styles.words}>
        {title}
      </Text>
      {!!text && (
        <Text tone="secondary" style={styles.words}>
          {text}
        </Text>
      )}
      {!!children && <View style={styles.actions}>{children}</View>}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  notice: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.s, padding: space.l },
  tight: { paddingVertical: 0 },
  badge: { padding: 18, marginBottom: space.s, borderRadius: 32, backgroundColor: colors.raised },
  words: { maxWidth: 400, textAlign: 'center' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: space.s, marginTop: space.m },
});
