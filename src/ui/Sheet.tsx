import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStore } from 'zustand/vanilla';
import { Button } from './Button';
import { SheetWindow } from './SheetWindow';
import { Text } from './Text';
import { colors, radius, space, useNarrow } from './theme';
import { ToastHost } from './toast';

export interface SheetProps {
  title: string;
  /** Also runs on Escape, Android's back button and a tap outside. */
  onClose(): void;
  /** Buttons that stay in view below the scrolling content. */
  actions?: ReactNode;
  /** In points, on a window wider than a phone. */
  width?: number;
  /** As tall as the window allows, for content that scrolls by itself. */
  tall?: boolean;
  /** A tap outside does nothing, since closing drops files or work. */
  firm?: boolean;
  children: ReactNode;
}

/** How many sheets are open. Keys are not for the screen beneath them. */
export const openSheets = createStore<number>(() => 0);

/** A dialog: centred on a tablet, rising from the bottom on a phone. It is open for as long as it is mounted. */
export function Sheet({ title, onClose, actions, width = 480, tall, firm, children }: SheetProps): ReactElement {
  const narrow = useNarrow();
  const insets = useSafeAreaInsets();
  useEffect(() => {
    openSheets.setState((count) => count + 1);
    return () => openSheets.setState((count) => count - 1);
  }, []);
  return (
    <SheetWindow title={title} onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View
          style={[styles.backdrop, narrow ? styles.atBottom : styles.centred, { paddingTop: insets.top + space.m }]}
        >
          <View
            style={StyleSheet.absoluteFill}
            onStartShouldSetResponder={() => true}
            onResponderRelease={firm ? undefined : onClose}
          />
          <View
            style={[
              styles.sheet,
              tall && styles.tall,
              narrow ? { ...styles.rising, paddingBottom: insets.bottom } : { width },
            ]}
          >
            <View style={styles.header}>
              <Text variant="heading" role="heading" numberOfLines={2} style={styles.fill}>
                {title}
              </Text>
              <Button name="Close" icon={X} shortcut="Escape" onPress={onClose} />
            </View>
            {tall ? (
              <View style={styles.fill}>{children}</View>
            ) : (
              <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
                {children}
              </ScrollView>
            )}
            {!!actions && <View style={styles.actions}>{actions}</View>}
          </View>
        </View>
      </KeyboardAvoidingView>
      {/* A modal covers the app's own toasts. */}
      <ToastHost />
    </SheetWindow>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  backdrop: { flex: 1, backgroundColor: colors.scrim },
  centred: { alignItems: 'center', justifyContent: 'center', padding: space.m },
  atBottom: { justifyContent: 'flex-end' },
  sheet: {
    maxWidth: '100%',
    maxHeight: '100%',
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.background,
  },
  tall: { height: '100%' },
  rising: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  header: { flexDirection: 'row', alignItems: 'center', padding: space.s, paddingLeft: space.l },
  content: { gap: space.l, paddingHorizontal: space.l, paddingBottom: space.l },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: space.s,
    paddingVertical: space.m,
    paddingHorizontal: space.l,
    borderTopWidth: 1,
    borderTopColor: colors.line,
  },
});
