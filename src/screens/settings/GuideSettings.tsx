import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Field } from '@/ui/Field';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';
import { useLibrary } from '../LibraryContext';
import { saveSettings } from './saveSettings';
import { Section } from './Section';

const SMALLEST = 50;

function parsePercent(text: string): number | null {
  const match = /^(\d{1,3}(?:[.,]\d*)?) ?%?$/.exec(text.trim());
  const percent = Number(match?.[1].replace(',', '.'));
  return percent >= SMALLEST && percent <= 100 ? percent : null;
}

function PercentField({ name, setting }: { name: string; setting: 'safeAction' | 'safeTitle' }): ReactElement {
  const library = useLibrary();
  const [text, setText] = useState(String(useStore(library.settings)[setting]));
  return (
    <Field
      numeric
      name={name}
      keyboardType="decimal-pad"
      containerStyle={styles.field}
      error={parsePercent(text) === null ? `Type a percentage from ${SMALLEST} to 100.` : null}
      value={text}
      onChangeText={(typed) => {
        setText(typed);
        const percent = parsePercent(typed);
        if (percent !== null) saveSettings(library, { [setting]: percent });
      }}
    />
  );
}

export function GuideSettings(): ReactElement {
  return (
    <Section title="Guides">
      <Text variant="caption" tone="secondary">
        Safe areas, in per cent of the picture’s width and height.
      </Text>
      <View style={styles.pair}>
        <PercentField name="Action safe" setting="safeAction" />
        <PercentField name="Title safe" setting="safeTitle" />
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({ pair: { flexDirection: 'row', gap: space.m }, field: { flex: 1 } });
