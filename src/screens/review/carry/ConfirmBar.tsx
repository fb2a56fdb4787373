import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { inSlices } from '@/analysis/slices';
import type { Asset } from '@/library/records';
import { carryEdit } from '@/notes/carry/carryEdit';
import type { Proposal } from '@/notes/carry/proposals';
import { Button } from '@/ui/Button';
import { ProgressBar } from '@/ui/ProgressBar';
import { Text } from '@/ui/Text';
import { colors, space } from '@/ui/theme';
import { showMessage } from '@/ui/toast';
import { useFinish } from '@/ui/useFinish';
import { markupOf, useReview } from '../review';
import type { SheetProps } from '../sheets/sheetProps';
import { asChosen, choicesOf } from './choices';
import { describeCargo } from './wording';

interface Props extends SheetProps {
  proposals: readonly Proposal[];
  from: Asset;
}

const describe = (some: readonly Proposal[]): string => describeCargo(some.map(({ cargo }) => cargo));

export function ConfirmBar({ proposals, from, onClose }: Props): ReactElement {
  const review = useReview();
  const { project, clip } = review;
  const chosen = asChosen(proposals, useStore(choicesOf(review)));
  const [going, staying] = [true, false].map((way) => chosen.filter(({ carried }) => carried === way));
  const left = staying.length > 0 ? `Left on ${from.name}: ${describe(staying)}.` : '';
  const waiting = proposals.filter(({ verdict }) => verdict === null).length;
  const { busy, finish } = useFinish(onClose);
  const copying = useRef<AbortController>(null);
  useEffect(() => () => copying.current?.abort(), []);

  async function confirm(): Promise<void> {
    const { signal } = (copying.current = new AbortController());
    const to = { markup: markupOf(review), frameCount: clip.facts.frameCount };
    project.apply(await inSlices(carryEdit(going, to, project.author), { signal }));
    // A failed write shows as "Not saved", and is tried again.
    await project.flush().catch(() => {});
    showMessage(`Carried ${describe(going)}. ${left}`.trim());
  }

  return (
    <>
      {waiting > 0 && <ProgressBar name="Comparing pictures" fraction={1 - waiting / proposals.length} />}
      <View style={styles.bar}>
        <View role="status" style={styles.words}>
          <Text variant="label">{going.length > 0 ? `Carry ${describe(going)}` : 'Nothing is chosen'}</Text>
          {!!left && (
            <Text variant="caption" tone="secondary">
              {left}
            </Text>
          )}
        </View>
        <Button
          name="Confirm carry"
          look="primary"
          disabled={busy || going.length === 0}
          onPress={() => finish(confirm)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingVertical: space.m,
    paddingHorizontal: space.l,
    borderTopWidth: 1,
    borderTopColor: colors.line,
  },
  words: { flex: 1 },
});
