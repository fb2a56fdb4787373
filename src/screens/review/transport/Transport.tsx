import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/ui/theme';
import { CommandButton, useReviewValue } from '../commands/CommandButton';
import { speedOf, transportCommands } from '../commands/transportCommands';
import { PagesButton } from '../pages/PagesButton';
import { useReview } from '../review';
import { PlaybackControls } from './PlaybackControls';
import { Readout } from './Readout';

function PlayButton(): ReactElement {
  const playing = useReviewValue((review) => speedOf(review) !== 0);
  return (
    <CommandButton
      command={transportCommands.playOrPause}
      name={playing ? 'Pause' : 'Play'}
      icon={playing ? Pause : Play}
      look="primary"
    />
  );
}

/** A `compact` transport has no room for the playback controls, which the layout puts elsewhere. */
export function Transport({ compact }: { compact: boolean }): ReactElement {
  const paged = useReview().clip.facts.type === 'pdf';
  return (
    <View style={[styles.transport, !compact && styles.roomy]}>
      <View style={styles.side}>
        <Readout />
      </View>
      <View style={[styles.steps, !compact && styles.spaced]}>
        <CommandButton command={transportCommands.previousAnnotated} />
        <CommandButton command={transportCommands.previousFrame} />
        {paged ? <PagesButton /> : <PlayButton />}
        <CommandButton command={transportCommands.nextFrame} />
        <CommandButton command={transportCommands.nextAnnotated} />
      </View>
      {!compact && (
        <View style={[styles.side, styles.end]}>
          <PlaybackControls compact={false} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  transport: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.xs, paddingBottom: space.xs },
  roomy: { paddingHorizontal: space.s, paddingBottom: space.m },
  side: { flex: 1 },
  end: { minWidth: 268, alignItems: 'flex-end' },
  steps: { flexDirection: 'row' },
  spaced: { gap: space.xs },
});
