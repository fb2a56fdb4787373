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
import { dequeue, enqueue, importQueue } from './importQueue';
import { ImportSheet } from './ImportSheet';

function leaveOut(count: number): void {
  for (const file of dequeue(count)) picker.discard(file);
}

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
        Frame Review needs access to Photos to copy the videos that you choose. They stay on this device. Allow access
        in the system’s settings, or import from Files.
      </Text>
    </Sheet>
  );
}

/** Takes dropped files on any screen, and shows each picked file's sheet in turn. The last one opens for review. */
export function ImportHost({ onOpen }: { onOpen(projectId: string): void }): ReactElement {
  const { files, served, photosDenied } = useStore(importQueue);
  const [hovering, setHovering] = useState(false);
  useEffect(() => picker.watchDrops?.({ onHover: setHovering, onDrop: enqueue }), []);

  function onCreated(projectId: string): void {
    dequeue(1);
    if (importQueue.getState().files.length === 0) onOpen(projectId);
  }

  return (
    <>
      {hovering && (
        <View style={styles.dropTarget}>
          <Notice icon={Import} title="Drop to import" />
        </View>
      )}
      {files.length > 0 && (
        <ImportSheet
          key={served}
          file={files[0]}
          waiting={files.length - 1}
          onCreated={onCreated}
          onSkip={() => leaveOut(1)}
          onClose={() => leaveOut(files.length)}
        />
      )}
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
