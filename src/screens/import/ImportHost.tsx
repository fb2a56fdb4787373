import Import from 'lucide-react-native/icons/import';
import { useEffect, useState, type ReactElement } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { picker } from '@/platform/picker/picker';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { colors, radius, space } from '@/ui/theme';
import { showError } from '@/ui/toast';
import { enqueueFolders, finishJob, importQueue } from './importQueue';
import { JobSheet } from './JobSheet';

function PhotosDeniedSheet(): ReactElement {
  return (
    <Sheet
      title="No access to Photos"
      onClose={() => importQueue.setState({ photosDenied: false })}
      actions={
        <Button name="Open system settings" look="primary" onPress={() => Linking.openSettings().catch(showError)} />
      }
    >
      <Text>
        Frame Review needs access to Photos to copy the videos and pictures that you choose. They stay on this device.
        Allow access in the system’s settings, or import from Files.
      </Text>
    </Sheet>
  );
}

/** Takes dropped files on any screen, and shows each pick's sheet in turn. The last one opens for review. */
export function ImportHost({ onOpen }: { onOpen(projectId: string): void }): ReactElement {
  const { jobs, photosDenied } = useStore(importQueue);
  const [job] = jobs;
  const [hovering, setHovering] = useState(false);
  useEffect(
    () =>
      picker.watchDrops?.({
        onHover: setHovering,
        onDrop: (reading) => void reading.then(enqueueFolders).catch(showError),
      }),
    [],
  );

  function onDone(projectId?: string): void {
    finishJob(job);
    // A version is added from its project's Review, which moves on to it by itself.
    if (projectId && !job.projectId && importQueue.getState().jobs.length === 0) onOpen(projectId);
  }

  return (
    <>
      {hovering && (
        <View style={styles.dropTarget}>
          <Notice icon={Import} title="Drop to import" />
        </View>
      )}
      {job && <JobSheet key={job.key} job={job} onDone={onDone} />}
      {photosDenied && <PhotosDeniedSheet />}
    </>
  );
}

const styles = StyleSheet.create({
  dropTarget: {
    position: 'absolute',
    inset: space.s,
    pointerEvents: 'none',
    borderRadius: radius.sheet,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.secondary,
    backgroundColor: colors.background,
    opacity: 0.95,
  },
});
