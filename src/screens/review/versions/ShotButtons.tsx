import ListVideo from 'lucide-react-native/icons/list-video';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { Button } from '@/ui/Button';
import { Text } from '@/ui/Text';
import { CommandButton } from '../commands/CommandButton';
import { useReview } from '../review';
import { useShotPlace } from './useOpenPlaylist';
import { versionCommands } from './versionCommands';

/** Where the title bar has none, the version menu offers the shots. */
export function useRoomForShots(): boolean {
  const { width, height } = useWindowDimensions();
  return width >= 1100 && height >= 500;
}

export function ShotButtons(): ReactElement | null {
  const { project, desk } = useReview();
  const { playlist, projectId, playThrough, sitting } = useShotPlace(project);
  if (!useRoomForShots() || !playlist) return null;
  return (
    <>
      <CommandButton command={versionCommands.previousShot} />
      <Button name="Shots" onPress={() => desk.setState({ sheet: 'shots' })}>
        <Text variant="number" tone="secondary">
          {playlist.projectIds.indexOf(projectId) + 1}/{playlist.projectIds.length}
        </Text>
      </Button>
      <CommandButton command={versionCommands.nextShot} />
      <Button
        name="Play through"
        icon={ListVideo}
        on={playThrough}
        onPress={() => sitting.state.setState({ playThrough: !playThrough })}
      />
    </>
  );
}
