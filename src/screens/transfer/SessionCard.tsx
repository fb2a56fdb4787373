import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Lock from 'lucide-react-native/icons/lock';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { Linking, Platform, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { WRONG_PIN_LIMIT } from '@/transfer/limits';
import type { Session, Transfer } from '@/transfer/transfer';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { Text } from '@/ui/Text';
import { colors, fonts, radius, space, useNarrow } from '@/ui/theme';
import { showError } from '@/ui/toast';
import { QrCode } from './QrCode';

function Listening({
  url,
  pin,
  wrongPins,
  onStop,
}: Extract<Session, { phase: 'listening' }> & { onStop(): void }): ReactElement {
  const narrow = useNarrow();
  return (
    <View style={[styles.listening, narrow && styles.stacked]}>
      <View style={[styles.words, narrow && styles.centred]}>
        <View style={narrow && styles.centred}>
          <Text tone="secondary">On a computer on the same Wi-Fi, open</Text>
          <Text testID="transfer-address" variant="readout" selectable style={styles.address}>
            {url}
          </Text>
        </View>
        <View style={narrow && styles.centred}>
          <Text tone="secondary">and enter the PIN</Text>
          <Text testID="transfer-pin" style={styles.pin}>
            {pin}
          </Text>
        </View>
        {wrongPins > 0 && (
          <Text role="alert" tone="danger">
            Wrong PINs so far: {wrongPins}. {WRONG_PIN_LIMIT} lock the session.
          </Text>
        )}
        <Button name="Stop" look="filled" style={styles.start} onPress={onStop} />
      </View>
      <QrCode text={url} side={165} />
    </View>
  );
}

function Content({ transfer }: { transfer: Transfer }): ReactElement {
  const session = useStore(transfer.session);
  const start = <Button name="Start" look="primary" style={styles.start} onPress={() => void transfer.start()} />;
  const stop = (): void => void transfer.stop();
  switch (session.phase) {
    case 'idle':
      return (
        <Notice
          icon={ArrowLeftRight}
          title="Move files over Wi-Fi"
          text="Drop cuts on a web page at your desk, and fetch notes back. Nothing is encrypted, so use a network that you trust."
        >
          {start}
        </Notice>
      );
    case 'offline':
      return (
        <Notice
          icon={WifiOff}
          title="Connect to Wi-Fi"
          text="This device and the computer must be on the same network."
        />
      );
    case 'denied':
      return (
        <Notice
          icon={ShieldOff}
          title="No access to the local network"
          text="The system keeps Frame Review from listening for your computer. Allow it local network access in the system’s settings, then start again."
        >
          {Platform.OS !== 'web' && (
            <Button name="Open system settings" look="filled" onPress={() => Linking.openSettings().catch(showError)} />
          )}
          {start}
        </Notice>
      );
    case 'failed':
      return (
        <Notice icon={CircleAlert} title="Transfer is not running" text={session.reason}>
          {start}
        </Notice>
      );
    case 'listening':
      if (session.wrongPins < WRONG_PIN_LIMIT) return <Listening {...session} onStop={stop} />;
      return (
        <View role="alert">
          <Notice icon={Lock} title="Session locked" text="Someone entered five wrong PINs. Start again for a new PIN.">
            <Button name="Stop" look="filled" onPress={stop} />
            {start}
          </Notice>
        </View>
      );
  }
}

export function SessionCard({ transfer }: { transfer: Transfer }): ReactElement {
  return (
    <View style={styles.card}>
      <Content transfer={transfer} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.l, borderRadius: radius.sheet, backgroundColor: colors.card },
  listening: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.l, padding: space.xs },
  stacked: { flexDirection: 'column-reverse', flexWrap: 'nowrap' },
  words: { flexGrow: 1, flexShrink: 1, alignItems: 'flex-start', gap: space.l },
  centred: { alignItems: 'center' },
  address: { marginTop: space.xs },
  pin: { fontFamily: fonts.mono, fontSize: 44, lineHeight: 56, letterSpacing: 10 },
  start: { minWidth: 120 },
});
