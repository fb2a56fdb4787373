import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { Button } from './Button';
import { Text } from './Text';
import { ICON, TOUCH_TARGET, colors, radius, space } from './theme';

interface ToastAction {
  name: string;
  run(): void;
  /** Keeps the toast up for longer, for what cannot be done in another way. */
  lingers?: boolean;
}

const VISIBLE_MS = { brief: 4000, lingering: 9000 };

interface Notice {
  type: 'success' | 'error';
  text1: string;
  props: { action?: ToastAction; lingers: boolean };
}

/** In the order of their mounting. */
const hosts: object[] = [];
let showing: { notice: Notice; host: object | undefined } | null = null;

function present(notice: Notice): void {
  const shown = (showing = { notice, host: hosts.at(-1) });
  const onHide = (): void => void (showing === shown && (showing = null));
  Toast.show({ ...notice, visibilityTime: VISIBLE_MS[notice.props.lingers ? 'lingering' : 'brief'], onHide });
}

function show(type: Notice['type'], text1: string, action?: ToastAction): void {
  // A sheet that is opening brings a host of its own, so let it come first.
  setTimeout(() => present({ type, text1, props: { action, lingers: type === 'error' || !!action?.lingers } }));
}

/** A toast outlives the sheet that it appeared on, by moving to the host beneath. */
function addHost(): () => void {
  const host = {};
  hosts.push(host);
  return () => {
    hosts.splice(hosts.indexOf(host), 1);
    setTimeout(() => showing?.host === host && present(showing.notice));
  };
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

function ToastView({ type, text1, props, isVisible, hide }: ToastConfigParams<Notice['props']>): ReactElement | null {
  if (!isVisible) return null;
  const { action, lingers } = props;
  return (
    <View role="alert" style={styles.toast}>
      <View>
        {type === 'error' ? (
          <CircleAlert {...ICON} color={colors.danger} />
        ) : (
          <CircleCheck {...ICON} color={colors.text} />
        )}
      </View>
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
      {lingers && <Button name="Hide message" icon={X} onPress={() => hide()} />}
    </View>
  );
}

const config = { success: ToastView, error: ToastView };

/** Toasts appear in the host that was mounted last. */
export function ToastHost(): ReactElement {
  useEffect(addHost, []);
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
