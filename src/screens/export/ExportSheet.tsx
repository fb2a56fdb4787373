import Wifi from 'lucide-react-native/icons/wifi';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';
import { isLocked, type ExportFormat } from '@/pro/gate';
import { Button } from '@/ui/Button';
import { ProgressBar } from '@/ui/ProgressBar';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { space, useNarrow } from '@/ui/theme';
import { showError } from '@/ui/toast';
import { useReview, useShownIndex } from '../review/review';
import { offerFile } from '../transfer/offers';
import { upgradeSheet } from '../upgrade/upgradeSheet';
import { useEntitlement } from '../upgrade/useEntitlement';
import { deliver, storeExport } from './deliver';
import { FormatPicker } from './FormatPicker';
import { makeExport } from './makeExport';
import { Options } from './Options';
import { outlookOf } from './outlook';
import type { ExportTask } from './reports/saveReports';
import { firstRequest, type ExportRequest } from './request';
import { useExporting } from './useExporting';

export function ExportSheet({ onClose }: { onClose(): void }): ReactElement {
  const review = useReview();
  const narrow = useNarrow();
  const compact = useWindowDimensions().height < 560 || narrow;
  const entitlement = useEntitlement();
  const [request, setRequest] = useState(() => firstRequest(review.desk.getState().scope));
  const [lastFree, setLastFree] = useState<ExportFormat>('png');
  const { progress, failure, run, cancel } = useExporting();
  // The outlook reads both.
  useStore(review.project.state);
  useShownIndex();

  useEffect(() => void review.player.pause(), [review]);

  function change(changes: Partial<ExportRequest>): void {
    cancel();
    if (!isLocked(request.format, entitlement)) setLastFree(request.format);
    setRequest({ ...request, ...changes });
  }

  function start(destination: 'share' | 'wifi'): void {
    run(async (task) => {
      const warnings: string[] = [];
      const watched: ExportTask = { ...task, onWarning: (message) => warnings.push(message) };
      const made = await makeExport(review, request, watched);
      if (destination === 'share') await deliver(review, made, task.signal);
      else {
        const file = await storeExport(review, made, task.signal);
        offerFile(file);
      }
      if (task.signal.aborted) return;
      onClose();
      // Only now: the sheet would take a toast away with it.
      warnings.forEach(showError);
    });
  }

  if (isLocked(request.format, entitlement)) return <Sheet {...upgradeSheet(() => change({ format: lastFree }))} />;

  const outlook = outlookOf(review, request);
  const actions =
    progress === null ? (
      <>
        <View style={narrow ? styles.statusAbove : styles.status}>
          <Text
            key={failure}
            role={failure ? 'alert' : undefined}
            tone={failure || !outlook.possible ? 'danger' : 'secondary'}
          >
            {failure ?? outlook.text}
          </Text>
        </View>
        <Button name="Offer over Wi-Fi" text="Offer over Wi-Fi" icon={Wifi} onPress={() => start('wifi')} />
        <Button name="Save" look="primary" style={styles.save} onPress={() => start('share')} />
      </>
    ) : (
      <>
        <View style={styles.status}>
          <Text tone="secondary">Exporting… {Math.round(progress * 100)}%</Text>
          <ProgressBar name="Exporting" fraction={progress} />
        </View>
        <Button key="cancel" name="Cancel" look="filled" style={styles.save} onPress={cancel} />
      </>
    );

  const busy = progress !== null;
  return (
    <Sheet title="Export" width={760} onClose={onClose} actions={actions}>
      <View style={[compact ? styles.stacked : styles.columns, busy && styles.waiting]}>
        <FormatPicker tiles={compact} value={request.format} onChange={(format) => change({ format })} />
        <View style={compact ? styles.options : styles.optionsBeside}>
          <Options request={request} onChange={change} />
        </View>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: space.xl, minHeight: 376 },
  stacked: { gap: space.l },
  waiting: { opacity: 0.5, pointerEvents: 'none' },
  options: { gap: space.m },
  optionsBeside: { flex: 1, gap: space.m, paddingTop: 6 },
  status: { flex: 1, justifyContent: 'center', gap: 6 },
  statusAbove: { width: '100%' },
  save: { minWidth: 112 },
});
