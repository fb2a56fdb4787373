import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { Field } from '@/ui/Field';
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
      hint="Per cent of the picture’s width and height."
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
      <PercentField name="Action safe" setting="safeAction" />
      <PercentField name="Title safe" setting="safeTitle" />
    </Section>
  );
}
