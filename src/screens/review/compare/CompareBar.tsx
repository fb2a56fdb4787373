import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { Asset } from '@/library/records';
import type { CompareSetup } from '@/notes/compareSetup';
import { formatRate, sameRate } from '@/time/rate';
import { Chip } from '@/ui/Chip';
import { LabelledSlider } from '@/ui/LabelledSlider';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';
import { CommandButton } from '../commands/CommandButton';
import { useLayout } from '../layout/useLayout';
import { useAsset, useReview } from '../review';
import { useSliderKeys } from '../stage/useSliderKeys';
import { compareCommands } from './compareCommands';
import { changeCompare, useAssetB } from './comparing';
import { isRefused, OFFSET_RULE, OffsetField, type Draft } from './OffsetField';

/** The gain doubles with each step of its slider. */
const MOST_DOUBLINGS = 6;

function rateNotice(a: Asset, b: Asset): string | null {
  if (a.facts.type === 'pdf' || b.facts.type === 'pdf' || sameRate(a.timing.rate, b.timing.rate)) return null;
  const [rateA, rateB] = [a, b].map(({ timing }) => formatRate(timing.rate));
  return `Frame rates differ: A is ${rateA} fps, B is ${rateB}. They play frame for frame, at A’s rate.`;
}

function Controls({ setup, assetB }: { setup: CompareSetup; assetB: Asset }): ReactElement | null {
  const review = useReview();
  const { short, squeezed, compactTransport } = useLayout();
  const notice = rateNotice(useAsset(), assetB);
  const sliderKeys = useSliderKeys();
  const [draft, setDraft] = useState<Draft>(null);
  const { side, stacked, wipe, difference, flip, earlier, later } = compareCommands;
  if (squeezed && draft === null) return null;
  return (
    <View role="toolbar" aria-label="Comparison" {...sliderKeys} style={styles.bar}>
      <View style={styles.group}>
        <Chip
          name="Version B"
          text={`B: ${assetB.name}`}
          icon={ChevronDown}
          style={[styles.version, compactTransport && styles.shortVersion]}
          onPress={() => review.desk.setState({ sheet: 'versionB' })}
        />
        {[side, stacked, wipe, difference, flip].map((command) => (
          <CommandButton
            key={command.name}
            command={command}
            text={!compactTransport && command.isOn?.(review) ? command.name : undefined}
          />
        ))}
      </View>
      <View style={styles.group}>
        {!short && (
          <Text aria-hidden variant="caption" tone="secondary" style={styles.label}>
            B offset
          </Text>
        )}
        <CommandButton command={earlier} onPressIn={() => setDraft(null)} />
        <OffsetField offset={setup.offset} draft={draft} onDraft={setDraft} />
        <CommandButton command={later} onPressIn={() => setDraft(null)} />
      </View>
      {setup.mode === 'diff' && (
        <LabelledSlider
          name="Gain"
          text={`${setup.gain}×`}
          value={Math.log2(setup.gain)}
          min={0}
          max={MOST_DOUBLINGS}
          step={1}
          onChange={(doublings) => changeCompare(review, { gain: 2 ** doublings })}
        />
      )}
      {isRefused(draft) && (
        <Text role="alert" variant="caption" tone="danger" style={styles.notice}>
          {OFFSET_RULE}
        </Text>
      )}
      {notice && (
        <Text role="status" variant="caption" tone="secondary" style={styles.notice}>
          {notice}
        </Text>
      )}
    </View>
  );
}

export function CompareBar(): ReactElement | null {
  const setup = useStore(useReview().stage.state, ({ compare }) => compare);
  const assetB = useAssetB();
  return setup && assetB ? <Controls setup={setup} assetB={assetB} /> : null;
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', paddingHorizontal: space.xs, paddingVertical: 2 },
  group: { flexDirection: 'row', alignItems: 'center' },
  version: { maxWidth: 140, marginRight: space.xs },
  shortVersion: { maxWidth: 110, marginRight: 0 },
  label: { marginLeft: space.m },
  notice: { width: '100%', paddingVertical: 2, textAlign: 'center' },
});
