import Copy from 'lucide-react-native/icons/copy';
import { useEffect, useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { bundledClips } from '@/media/selfTest/bundledClips';
import { runSelfTest, type SelfTestResult } from '@/media/selfTest/selfTest';
import { openBundled } from '@/platform/bundled/bundled';
import { clipboard } from '@/platform/clipboard/clipboard';
import { pictures } from '@/platform/pictures/pictures';
import { pixels } from '@/platform/pixels/pixels';
import { video } from '@/platform/video/video';
import { Button } from '@/ui/Button';
import { ProgressBar } from '@/ui/ProgressBar';
import { Text } from '@/ui/Text';
import { colors, radius, space } from '@/ui/theme';
import { showError, showMessage } from '@/ui/toast';
import { Section } from './Section';

const TITLE = 'Frame-accuracy self-test';

function systemName(): string {
  if (Platform.OS === 'ios') return `${Platform.constants.systemName} ${Platform.Version}`;
  if (Platform.OS !== 'android') return navigator.userAgent;
  const { Release, Manufacturer, Model } = Platform.constants;
  return `Android ${Release}, ${Manufacturer} ${Model}`;
}

function copy({ verdict, details }: SelfTestResult): void {
  clipboard
    .copyText(`Frame Review: ${TITLE}\n${systemName()}\n${verdict}\n\n${details}\n`)
    .then(() => showMessage('Copied the result.'), showError);
}

function Running({ onEnd }: { onEnd(result: SelfTestResult | null): void }): ReactElement {
  const [percent, setPercent] = useState(0);
  useEffect(() => {
    const control = new AbortController();
    const task = { signal: control.signal, onProgress: (fraction: number) => setPercent(Math.round(fraction * 100)) };
    runSelfTest(bundledClips(openBundled), { video, pictures, pixels }, task).then(onEnd, showError);
    return () => control.abort();
  }, [onEnd]);
  return <ProgressBar name="Self-test progress" fraction={percent / 100} />;
}

export function SelfTestSettings(): ReactElement {
  const [state, setState] = useState<SelfTestResult | 'running' | null>(null);
  const running = state === 'running';
  const result = running ? null : state;
  return (
    <Section title={TITLE}>
      {/* The section ends the page, so whatever appears under its buttons may be out of sight. */}
      {result ? (
        <Text variant="strong" role="alert" tone={result.passed ? 'text' : 'danger'} testID="self-test-verdict">
          {result.verdict}
        </Text>
      ) : (
        <Text tone="secondary">
          Steps through short clips whose pictures show their own frame numbers, to check that this device’s decoder
          gives the right ones.
        </Text>
      )}
      {result?.passed === false && (
        <Text tone="secondary">
          Review such clips on another device, or as image sequences, and include this result when you report the fault.
        </Text>
      )}
      <View style={styles.buttons}>
        <Button
          name={running ? 'Cancel self-test' : 'Run self-test'}
          look="filled"
          onPress={() => setState(running ? null : 'running')}
        />
        {running && (
          <View style={styles.progress}>
            <Running onEnd={setState} />
          </View>
        )}
        {result && <Button name="Copy result" icon={Copy} text="Copy result" onPress={() => copy(result)} />}
      </View>
      {result && (
        <Text variant="number" selectable style={styles.details} testID="self-test-details">
          {result.details}
        </Text>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.m },
  progress: { flex: 1 },
  details: { padding: space.m, borderRadius: radius.control, backgroundColor: colors.card },
});
