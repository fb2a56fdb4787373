import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Repeat from 'lucide-react-native/icons/repeat';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/ui/Text';
import { CommandButton, useReviewValue } from '../commands/CommandButton';
import { screenCommands } from '../commands/screenCommands';
import { speedOf, transportCommands } from '../commands/transportCommands';
import { useDesk, useReview } from '../review';

function SpeedButton(): ReactElement {
  const speed = useReviewValue((review) => speedOf(review) || review.desk.getState().pace);
  return (
    <CommandButton command={screenCommands.playback}>
      <Text variant="number">{`${speed}×`.replace('-', '−')}</Text>
    </CommandButton>
  );
}

/** The controls that a `compact` row leaves out are in the sheet that its speed button opens. */
export function PlaybackControls({ compact }: { compact: boolean }): ReactElement | null {
  const pingPong = useDesk(({ loop }) => loop === 'pingPong');
  const muted = useDesk((desk) => desk.muted);
  const ranged = useReviewValue(transportCommands.clearRange.isEnabled);
  if (useReview().clip.facts.type === 'pdf') return null;
  return (
    <View style={styles.row}>
      {/* First, so that nothing moves under the pointer when it appears. */}
      {!compact && ranged && <CommandButton command={transportCommands.clearRange} />}
      <CommandButton command={transportCommands.setIn} text="In" style={styles.word} />
      <CommandButton command={transportCommands.setOut} text="Out" style={styles.word} />
      {!compact && <CommandButton command={transportCommands.loop} icon={pingPong ? ArrowLeftRight : Repeat} />}
      <SpeedButton />
      {!compact && <CommandButton command={transportCommands.mute} icon={muted ? VolumeX : Volume2} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  word: { paddingHorizontal: 0 },
});
