import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import type { Settings } from '@/library/settings';
import { Row } from '@/ui/Row';
import { useLibrary } from '../LibraryContext';
import { saveSettings } from './saveSettings';
import { Section } from './Section';

const CHOICES: readonly { value: Settings['fingerDrawing']; name: string; detail: string }[] = [
  {
    value: 'auto',
    name: 'Fingers draw until a pen is used',
    detail: 'Then they only pan and zoom, so your hand can rest on the screen.',
  },
  { value: 'always', name: 'Fingers always draw', detail: 'Touches are still ignored while the pen is down.' },
  { value: 'never', name: 'Fingers never draw', detail: 'Only a pen or a mouse marks the picture.' },
];

export function DrawingSettings(): ReactElement {
  const library = useLibrary();
  const chosen = useStore(library.settings, ({ fingerDrawing }) => fingerDrawing);
  return (
    <Section title="Palm rejection">
      <View>
        {CHOICES.map(({ value, name, detail }) => (
          <Row
            key={value}
            name={name}
            detail={detail}
            on={value === chosen}
            onPress={() => saveSettings(library, { fingerDrawing: value })}
          />
        ))}
      </View>
    </Section>
  );
}
