import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { FrameIndex } from '@/time/frames';
import { Button } from '@/ui/Button';
import { Field } from '@/ui/Field';
import { Text } from '@/ui/Text';
import { useUnit } from '../notes/places';
import { useTimeline } from '../review';

interface Props {
  /** Of what is being placed. */
  name: string;
  /** Null while it has no place. */
  index: FrameIndex | null;
  onPlace(index: FrameIndex): void;
  onNudge(by: number): void;
}

/** A frame of the version under review, typed or nudged. Each number that names a frame applies as it is typed. */
export function PlaceField({ name, index, onPlace, onNudge }: Props): ReactElement {
  const timeline = useTimeline();
  const unit = useUnit();
  const [draft, setDraft] = useState<string | null>(null);
  const [first, last] = [timeline.numberOf(0), timeline.numberOf(timeline.lastIndex)];
  const names = (text: string): boolean => /^\s*-?\d+\s*$/.test(text) && Number(text) >= first && Number(text) <= last;
  function nudger(by: 1 | -1): ReactElement {
    function nudge(): void {
      setDraft(null);
      onNudge(by);
    }
    return (
      <Button
        name={`Move ${name} one ${unit} ${by > 0 ? 'later' : 'earlier'}`}
        icon={by > 0 ? Plus : Minus}
        disabled={index === (by > 0 ? timeline.lastIndex : 0)}
        onPress={nudge}
        onRepeat={nudge}
      />
    );
  }
  return (
    <View style={styles.place}>
      <View style={styles.row}>
        {nudger(-1)}
        <Field
          bare
          numeric
          selectTextOnFocus
          name={`New ${unit} of ${name}`}
          placeholder="–"
          keyboardType="number-pad"
          value={draft ?? (index === null ? '' : String(timeline.numberOf(index)))}
          onChangeText={(text) => {
            setDraft(text);
            if (names(text)) onPlace(Number(text) - first);
          }}
          onBlur={() => setDraft(null)}
          containerStyle={styles.field}
          style={styles.input}
        />
        {nudger(1)}
      </View>
      {!!draft && !names(draft) && (
        <Text role="alert" variant="caption" tone="danger">
          Type a {unit} from {first} to {last}.
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  place: { flex: 1 },
  row: { flexDirection: 'row' },
  field: { width: 84 },
  input: { textAlign: 'center' },
});
