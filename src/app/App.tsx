import { StatusBar } from 'expo-status-bar';
import AppWindow from 'lucide-react-native/icons/app-window';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { HiddenPages } from '@/platform/hiddenPage/HiddenPages';
import { RestoreHost } from '@/screens/archive/RestoreHost';
import { LibraryContext } from '@/screens/LibraryContext';
import { MergeHost } from '@/screens/merge/MergeHost';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { colors } from '@/ui/theme';
import { ToastHost } from '@/ui/toast';
import { CrashBoundary } from './CrashBoundary';
import { Navigation } from './Navigation';
import { start, startUp } from './startUp';

void start();

function Content(): ReactElement {
  const state = useStore(startUp);
  switch (state.phase) {
    case 'opening':
      return <ActivityIndicator aria-label="Opening the library" color={colors.secondary} style={styles.fill} />;
    case 'openElsewhere':
      return (
        <Notice
          icon={AppWindow}
          title="Frame Review is open in another tab"
          text="One tab at a time keeps your notes safe. Carry on there, or close it and this one takes over."
        />
      );
    case 'failed':
      return (
        <Notice icon={CircleAlert} title="The library could not be opened" text={state.reason}>
          <Button name="Try again" look="primary" onPress={start} />
        </Notice>
      );
    case 'ready':
      return (
        <LibraryContext value={state.library}>
          <Navigation />
          <MergeHost />
          <RestoreHost />
        </LibraryContext>
      );
  }
}

export function App(): ReactElement {
  return (
    <GestureHandlerRootView style={styles.fill}>
      <SafeAreaProvider>
        <StatusBar style="light" />
        <HiddenPages />
        <CrashBoundary>
          <Content />
        </CrashBoundary>
        <ToastHost />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1, backgroundColor: colors.background } });
