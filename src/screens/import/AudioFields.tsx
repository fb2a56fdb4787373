import AudioLines from 'lucide-react-native/icons/audio-lines';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { checkAudioOffset } from '@/library/forms';
import type { AudioChoice } from '@/library/library';
import { sortFiles } from '@/media/sortFiles';
import type { LocalFile } from '@/platform/files/port';
import { picker } from '@/platform/picker/picker';
import { Button } from '@/ui/Button';
import { Field } from '@/ui/Field';
import { Text } from '@/ui/Text';
import { ICON, colors, space } from '@/ui/theme';
import { showError } from '@/ui/toast';

/** A sequence's sound as it is being set. */
export interface AudioDraft {
  name: string;
  /** Absent for the sound that is attached already. */
  file?: LocalFile;
  offset: string;
}

export const audioDraftOf = (file: LocalFile): AudioDraft => ({ name: file.name, file, offset: '0' });

/** Null for no sound; undefined while the offset is not valid. */
export function audioChoiceOf(draft: AudioDraft | null): AudioChoice | null | undefined {
  if (!draft) return null;
  const offsetFrames = checkAudioOffset(draft.offset).value;
  return offsetFrames === null ? undefined : { file: draft.file, offsetFrames };
}

interface Props {
  draft: AudioDraft | null;
  /** Gains every file that is picked here. Its owner discards those that the library does not take over. */
  picked: Set<LocalFile>;
  onChange(draft: AudioDraft | null): void;
  onSubmit(): void;
}

export function AudioFields({ draft, picked, onChange, onSubmit }: Props): ReactElement {
  async function attach(): Promise<void> {
    const files = await picker.pickFiles();
    if (files.length === 0) return;
    for (const file of files) picked.add(file);
    const [file] = sortFiles(files).audio;
    if (!file) throw new Error(`“${files[0].name}” is not a sound file. Choose a WAV, MP3 or M4A file.`);
    onChange(audioDraftOf(file));
  }

  if (!draft) {
    return (
      <Button
        name="Attach audio"
        text="Attach audio"
        icon={AudioLines}
        look="filled"
        style={styles.attach}
        onPress={() => void attach().catch(showError)}
      />
    );
  }
  return (
    <View>
      <View style={styles.file}>
        <AudioLines {...ICON} color={colors.secondary} />
        <Text variant="label" numberOfLines={1} style={styles.name}>
          {draft.name}
        </Text>
        <Button name="Remove audio" icon={X} onPress={() => onChange(null)} />
      </View>
      <Field
        name="Audio offset"
        numeric
        keyboardType="numbers-and-punctuation"
        selectTextOnFocus
        value={draft.offset}
        hint="In frames. 12 starts the sound twelve frames after the first picture, and -12 that much before it."
        error={checkAudioOffset(draft.offset).errors['']}
        onChangeText={(offset) => onChange({ ...draft, offset })}
        onSubmitEditing={onSubmit}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  attach: { alignSelf: 'flex-start' },
  file: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  name: { flex: 1 },
});
