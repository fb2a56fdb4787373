import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { LABEL_COLOR_NAMES, LABEL_NAME_LIMIT, tidyLabelNames } from '@/notes/labelNames';
import { LABELS, type Label } from '@/notes/records';
import { Field } from '@/ui/Field';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';
import { useLibrary } from '../LibraryContext';
import { LabelDot } from '../review/notes/labels';
import { saveSettings } from './saveSettings';
import { Section } from './Section';

export function LabelSettings(): ReactElement {
  const library = useLibrary();
  const labelNames = useStore(library.settings, (settings) => settings.labelNames);
  /** What is being typed may be blank or end in a space, which a stored name never does. */
  const [typed, setTyped] = useState<{ label: Label; text: string } | null>(null);

  function rename(label: Label, text: string): void {
    setTyped({ label, text });
    saveSettings(library, { labelNames: tidyLabelNames(labelNames.map((name, at) => (at === label ? text : name))) });
  }

  return (
    <Section title="Labels">
      <Text variant="caption" tone="secondary">
        Name the colours after departments or priorities. The names show in notes, reports and markers.
      </Text>
      {LABELS.map((label) => (
        <View key={label} style={styles.row}>
          <LabelDot label={label} />
          <Field
            name={`${LABEL_COLOR_NAMES[label]} label name`}
            bare
            placeholder={LABEL_COLOR_NAMES[label]}
            maxLength={LABEL_NAME_LIMIT}
            selectTextOnFocus
            value={typed?.label === label ? typed.text : labelNames[label]}
            onChangeText={(text) => rename(label, text)}
            onBlur={() => setTyped(null)}
            containerStyle={styles.field}
          />
        </View>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.m },
  field: { flex: 1 },
});
