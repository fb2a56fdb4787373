import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { Asset } from '@/library/records';
import type { CompareSetup } from '@/notes/compareSetup';
import { formatRate, sameRate } from '@/time/rate';
import { Chip } from '@/ui/Chip';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';
import type { Command } from '../commands/command';
import { CommandButton } from '../commands/CommandButton';
import { useLayout } from '../layout/useLayout';
import { useAsset, useReview } from '../review';
import { compareCommands } from './compareCommands';
import { changeCompare, matchesCuts, useAssetB } from './comparing';
import { MatchControls } from './MatchControls';
import { isRefused, OFFSET_RULE, OffsetField, type Draft } from './OffsetField';

const GAINS = [1, 4, 16, 64];

function rateNotice(a: Asset, b: Asset): string | null {
  if (a.facts.type === 'pdf' || b.facts.type === 'pdf' || sameRate(a.timing.rate, b.timing.rate)) return null;
  const [rateA, rateB] = [a, b].map(({ timing }) => formatRate(timing.rate));
  return `Frame rates differ (A ${rateA}, B ${rateB}). Both play at A’s.`;
}

function Controls({ setup, assetB }: { setup: CompareSetup; assetB: Asset }): ReactElement | null {
  const review = useReview();
  const { short, squeezed, compactTransport } = useLayout();
  const notice = rateNotice(useAsset(), assetB);
  const [draft, setDraft] = useState<Draft>(null);
  const { side, stacked, wipe, difference, flip, earlier, later } = compareCommands;
  const modes: Command[] = [side, stacked, wipe, difference, flip];
  const matching = useStore(review.stage.state, matchesCuts);
  const nudger = (command: Command): ReactElement | null =>
    short ? null : <CommandButton command={command} onPressIn={() => setDraft(null)} />;
  const gain = setup.mode === 'diff' && (
    <Chip
      name="Gain"
      text={`Gain ${setup.gain}×`}
      style={compactTransport && styles.gain}
      onPress={() => changeCompare(review, { gain: GAINS.find((next) => next > setup.gain) ?? 1 })}
    />
  );
  if (squeezed && draft === null) return null;
  return (
    <View role="toolbar" aria-label="Comparison" style={styles.bar}>
      <View style={styles.group}>
        <Chip
          name="Version B"
          text={`B: ${assetB.name}`}
          icon={ChevronDown}
          style={[styles.version, compactTransport && styles.shortVersion]}
          onPress={() => review.desk.setState({ sheet: 'versionB' })}
        />
        {modes.map((command) => (
          <CommandButton key={command.name} command={command} />
        ))}
        {/* The gain takes the name's place, since one more control would wrap the bar under the pointer. */}
        {!compactTransport && (
          <View style={styles.mode}>
            {gain || (
              <Text aria-hidden variant="label" numberOfLines={1}>
                {modes.find((command) => command.isOn!(review))?.name}
              </Text>
            )}
          </View>
        )}
      </View>
      <MatchControls />
      {!matching && (
        <View style={styles.group}>
          {!short && (
            <Text aria-hidden variant="caption" tone="secondary" style={styles.label}>
              B offset
            </Text>
          )}
          {nudger(earlier)}
          <OffsetField offset={setup.offset} draft={draft} onDraft={setDraft} />
          {nudger(later)}
        </View>
      )}
      {compactTransport && gain}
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
  bar: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: space.xs, paddingVertical: 2 },
  group: { flexDirection: 'row', alignItems: 'center' },
  version: { maxWidth: 140, marginRight: space.xs },
  shortVersion: { maxWidth: 106 },
  mode: { width: 88, marginLeft: space.s },
  label: { marginLeft: space.s },
  gain: { marginLeft: space.xs },
  notice: { width: '100%', paddingVertical: 2, paddingHorizontal: space.xs },
});
