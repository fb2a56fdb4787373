import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { OpenProject } from '@/library/openProject';
import type { ClipSound } from '@/media/audio/clipSound';
import { Button } from '@/ui/Button';
import { Text } from '@/ui/Text';
import { ICON, TOUCH_TARGET, colors, space } from '@/ui/theme';
import { showError } from '@/ui/toast';
import { useAsset, useReview } from '../review';

function Banner({ text, children }: { text: string; children?: ReactNode }): ReactElement {
  return (
    <View role="status" style={styles.notice}>
      <Info {...ICON} color={colors.secondary} />
      <Text variant="caption" style={styles.words}>
        {text}
      </Text>
      {children}
    </View>
  );
}

/** A banner that can be dismissed. */
function Remark({ text }: { text: string }): ReactElement | null {
  const [read, setRead] = useState(false);
  if (read) return null;
  return (
    <Banner text={text}>
      <Button name="Dismiss" icon={X} onPress={() => setRead(true)} />
    </Banner>
  );
}

const SOUND_FAULT = 'This device cannot play this clip’s sound. Export it again with AAC or PCM audio.';

function SoundFault({ sound }: { sound: ClipSound }): ReactElement | null {
  return useStore(sound.failed) ? <Remark text={SOUND_FAULT} /> : null;
}

export function NotSaved({ project }: { project: OpenProject }): ReactElement | null {
  const failed = useStore(project.state, ({ saving }) => saving === 'failed');
  if (!failed) return null;
  return (
    <View role="alert" style={styles.notice}>
      <TriangleAlert {...ICON} color={colors.danger} />
      <View style={styles.words}>
        <Text variant="strong" tone="danger">
          Not saved
        </Text>
        <Text variant="caption">Keep the app open. Free some storage and retry, or export your notes.</Text>
      </View>
      <Button name="Retry" look="filled" onPress={() => void project.flush().catch(showError)} />
    </View>
  );
}

export function Notices(): ReactElement {
  const { project, clip } = useReview();
  const { facts, audio, inIndex, outIndex } = useAsset();
  return (
    <>
      <NotSaved project={project} />
      {facts.variableRate && (
        <Remark text="This clip’s frame rate varies. Frame numbers count its pictures; timecode follows the clock." />
      )}
      {(facts.hasAudio || audio !== null) &&
        (clip.sound ? <SoundFault sound={clip.sound} /> : <Remark text={SOUND_FAULT} />)}
      {inIndex !== null && outIndex !== null && outIndex < inIndex && (
        <Banner text="Out is before In, so the whole clip plays. Set either one again." />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingLeft: space.l,
    paddingRight: space.s,
    backgroundColor: colors.raised,
  },
  words: { flex: 1, paddingVertical: 6 },
});
