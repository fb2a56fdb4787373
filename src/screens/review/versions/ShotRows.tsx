import ListOrdered from 'lucide-react-native/icons/list-ordered';
import ListVideo from 'lucide-react-native/icons/list-video';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { OpenProject } from '@/library/openProject';
import { Button } from '@/ui/Button';
import { Row } from '@/ui/Row';
import { space } from '@/ui/theme';
import { shotsBeyond, showShot } from './shots';
import { useShotPlace } from './useOpenPlaylist';
import { versionCommands } from './versionCommands';

interface Props {
  project: OpenProject;
  onList(): void;
  onClose(): void;
}

/** The playlist's controls, for the version menu. */
export function ShotRows({ project, onList, onClose }: Props): ReactElement | null {
  const place = useShotPlace(project);
  const { playlist, playThrough, projectId, sitting } = place;
  if (!playlist) return null;
  const steps = [
    { ...versionCommands.previousShot, shot: shotsBeyond(place, -1)[0] },
    { ...versionCommands.nextShot, shot: shotsBeyond(place, 1)[0] },
  ];
  return (
    <View>
      <View style={styles.steps}>
        {steps.map(({ name, icon, shot }) => (
          <Button
            key={name}
            name={name}
            text={name}
            icon={icon}
            look="filled"
            disabled={!shot}
            style={styles.step}
            onPress={() => {
              onClose();
              showShot(place, shot);
            }}
          />
        ))}
      </View>
      <Row
        name="Shots"
        icon={ListOrdered}
        detail={`${playlist.projectIds.indexOf(projectId) + 1} of ${playlist.projectIds.length} in ${playlist.name}`}
        onPress={onList}
      />
      <Row
        name="Play through"
        icon={ListVideo}
        on={playThrough}
        onPress={() => {
          onClose();
          sitting.state.setState({ playThrough: !playThrough });
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', gap: space.s, marginBottom: space.s },
  step: { flex: 1 },
});
