import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { LoopMode } from '@/media/playback/playerState';
import { Chip, ChipRow } from '@/ui/Chip';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { PACES, setPace, transportCommands } from '../commands/transportCommands';
import { useLayout } from '../layout/useLayout';
import { useDesk, useReview } from '../review';
import { CommandRows } from './CommandRows';

const LOOP_CHOICES: readonly [LoopMode, string][] = [
  ['off', 'Once'],
  ['loop', 'Repeat'],
  ['pingPong', 'Ping-pong'],
];

export function PlaybackSheet({ onClose }: { onClose(): void }): ReactElement {
  const review = useReview();
  const chosenPace = useDesk(({ pace }) => pace);
  const chosenLoop = useDesk(({ loop }) => loop);
  const { compactTransport } = useLayout();
  const { shuttleBack, clearRange, mute } = transportCommands;
  return (
    <Sheet title="Playback" width={420} onClose={onClose}>
      <View>
        <Text variant="label">Speed</Text>
        <ChipRow>
          {PACES.map((pace) => (
            <Chip key={pace} name={`${pace}×`} on={pace === chosenPace} onPress={() => setPace(review, pace)} />
          ))}
        </ChipRow>
      </View>
      <View>
        <Text variant="label">From In to Out</Text>
        <ChipRow>
          {LOOP_CHOICES.map(([loop, name]) => (
            <Chip key={loop} name={name} on={loop === chosenLoop} onPress={() => review.desk.setState({ loop })} />
          ))}
        </ChipRow>
      </View>
      <CommandRows commands={compactTransport ? [shuttleBack, clearRange, mute] : [shuttleBack]} onClose={onClose} />
    </Sheet>
  );
}
