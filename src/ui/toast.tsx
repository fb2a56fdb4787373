import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { Button } from './Button';
import { Text } from './Text';
import { ICON, TOUCH_TARGET, colors, radius, space } from './theme';

interface ToastAction {
  name: string;
  run(): void;
}

const VISIBLE_MS = { success: 4000, error: 9000 };

function show(type: keyof typeof VISIBLE_MS, text1: string, action?: ToastAction): void {
  // A sheet that is closing takes its own toast host with it, so let it go first.
  setTimeout(() => Toast.show({ type, text1, props: { action }, visibilityTime: VISIBLE_MS[type] }));
}

export function showMessage(text: string, action?: ToastAction): void {
  show('success', text, action);
}

export function messageOf(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

/** Work that the user cancelled is no error. */
export function showError(error: unknown): void {
  if (!(error instanceof Error && error.name === 'AbortError')) show('error', messageOf(error));
}

function ToastView({
  type,
  text1,
  props,
  isVisible,
  hide,
}: ToastConfigParams<{ action?: ToastAction }>): ReactElement | null {
  if (!isVisible) return null;
  const { action } = props;
  return (
    <View role="alert" style={styles.toast}>
      {type === 'error' ? (
        <CircleAlert {...ICON} color={colors.danger} />
      ) : (
        <CircleCheck {...ICON} color={colors.text} />
      )}
      <Text style={styles.text}>{text1}</Text>
      {action && (
        <Button
          name={action.name}
          onPress={() => {
            hide();
            action.run();
          }}
        />
      )}
    </View>
  );
}

const config = { success: ToastView, error: ToastView };

/** Toasts appear in the host that was mounted last. */
export function ToastHost(): ReactElement {
  return <Toast config={config} topOffset={useSafeAreaInsets().top + 64} />;
}

const styles = StyleSheet.create({
  toast: {
    maxWidth: 560,
    minHeight: TOUCH_TARGET,
    marginHorizontal: space.l,
    paddingHorizontal: space.m,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.selected,
  },
  text: { flexShrink: 1, paddingVertical: space.m },
});
