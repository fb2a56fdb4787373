import X from 'lucide-react-native/icons/x';
import type { ComponentType, ReactElement } from 'react';
import { ScrollView, StyleSheet, View as Box } from 'react-native';
import { useStore } from 'zustand';
import { MASKS, type Guides } from '@/render/guides';
import type { Channel } from '@/render/look';
import { Button } from '@/ui/Button';
import { Chip } from '@/ui/Chip';
import { LabelledSlider } from '@/ui/LabelledSlider';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';
import { hasExposure } from '../exposure/followExposure';
import { useLayout } from '../layout/useLayout';
import { useReview } from '../review';
import { useSliderKeys } from './useSliderKeys';
import { shownOptions } from './stageControl';
import { UNGRADED, type Switch, type View } from './view';

interface Props {
  view: View;
  change(changes: Partial<View>): void;
}

function OnionOptions({ view, change }: Props): ReactElement {
  const timed = hasExposure(useReview());
  const { narrow, short } = useLayout();
  return (
    <Box style={styles.wrapping}>
      {[1, 2, 3].map((reach) => (
        <Chip
          key={reach}
          name={`±${reach}`}
          on={view.onionReach === reach}
          onPress={() => change({ onionReach: reach })}
        />
      ))}
      {timed && (
        <Chip
          name="By drawing"
          on={view.onionByDrawing}
          onPress={() => change({ onionByDrawing: !view.onionByDrawing })}
        />
      )}
      {/* On a phone it would take a row from the picture. */}
      {!narrow && !short && (
        <Text variant="caption" tone="secondary">
          Past is red, future green
        </Text>
      )}
    </Box>
  );
}

function SilhouetteOptions({ view, change }: Props): ReactElement {
  return (
    <Box style={styles.wrapping}>
      <LabelledSlider
        name="Threshold"
        text={String(view.threshold)}
        value={view.threshold}
        min={1}
        max={255}
        step={1}
        onChange={(threshold) => change({ threshold })}
      />
    </Box>
  );
}

const CHANNELS: readonly [Channel, string][] = [
  ['red', 'Red'],
  ['green', 'Green'],
  ['blue', 'Blue'],
];

function GradeOptions({ view, change }: Props): ReactElement {
  return (
    <Box style={styles.wrapping}>
      <LabelledSlider
        name="Exposure"
        text={`${view.exposure > 0 ? '+' : ''}${view.exposure.toFixed(2)}`}
        value={view.exposure}
        min={-4}
        max={4}
        step={0.25}
        onChange={(exposure) => change({ exposure })}
      />
      <LabelledSlider
        name="Gamma"
        text={view.gamma.toFixed(2)}
        value={view.gamma}
        min={0.2}
        max={4}
        step={0.05}
        onChange={(gamma) => change({ gamma })}
      />
      <Box style={styles.row}>
        {CHANNELS.map(([channel, text]) => (
          <Chip
            key={channel}
            name={`${text} channel`}
            text={text}
            on={view.channel === channel}
            onPress={() => change({ channel: view.channel === channel ? null : channel })}
          />
        ))}
        <Button name="Reset exposure and channels" text="Reset" onPress={() => change(UNGRADED)} />
      </Box>
    </Box>
  );
}

const LINES = [
  ['thirds', 'Thirds'],
  ['centre', 'Centre'],
  ['action', 'Action safe'],
  ['title', 'Title safe'],
] as const;

function GuideOptions({ view: { guides }, change }: Props): ReactElement {
  const choose = (changes: Partial<Guides>): void => change({ guides: { ...guides, ...changes } });
  return (
    <ScrollView horizontal contentContainerStyle={styles.row}>
      {LINES.map(([line, name]) => (
        <Chip key={line} name={name} on={guides[line]} onPress={() => choose({ [line]: !guides[line] })} />
      ))}
      <Text aria-hidden variant="caption" tone="secondary">
        Mask
      </Text>
      {(Object.keys(MASKS) as (keyof typeof MASKS)[]).map((mask) => (
        <Chip
          key={mask}
          name={`${mask} mask`}
          text={mask}
          on={guides.mask === mask}
          onPress={() => choose({ mask: guides.mask === mask ? null : mask })}
        />
      ))}
    </ScrollView>
  );
}

const OPTIONS: Partial<Record<Switch, ComponentType<Props>>> = {
  onion: OnionOptions,
  silhouette: SilhouetteOptions,
  graded: GradeOptions,
  guided: GuideOptions,
};

function Strip({ Options }: { Options: ComponentType<Props> }): ReactElement {
  const { stage } = useReview();
  const view = useStore(stage.state, (state) => state.view);
  return (
    <Box role="toolbar" aria-label="View options" {...useSliderKeys()} style={styles.strip}>
      <Options view={view} change={stage.changeView} />
      <Button name="Hide options" icon={X} onPress={() => stage.state.setState({ options: null })} />
    </Box>
  );
}

/** The options of the switch last turned on. They lie beside the picture, so that their effect can be seen. */
export function ViewOptions(): ReactElement | null {
  const { squeezed } = useLayout();
  const shown = useStore(useReview().stage.state, shownOptions);
  const Options = shown && OPTIONS[shown];
  return Options && !squeezed ? <Strip key={shown} Options={Options} /> : null;
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', alignItems: 'flex-start', paddingLeft: space.s },
  wrapping: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
