import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { LANGUAGES } from '@/speech/languages';
import { Chip } from '@/ui/Chip';
import { Field } from '@/ui/Field';
import { Row } from '@/ui/Row';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';
import { useLibrary } from '../LibraryContext';
import { saveSettings } from '../settings/saveSettings';

const CHOICES: Readonly<Record<string, string>> = { auto: 'Detect', ...LANGUAGES };

export function LanguageSheet({ onClose }: { onClose(): void }): ReactElement {
  const library = useLibrary();
  const chosen = useStore(library.settings, ({ speechLanguage }) => speechLanguage);
  const [query, setQuery] = useState('');
  const listed = Object.entries(CHOICES).filter(([, name]) => name.toLowerCase().includes(query.trim().toLowerCase()));
  return (
    <Sheet title="Spoken language" width={380} onClose={onClose}>
      <Field
        name="Find a language"
        placeholder="Find a language"
        bare
        autoCorrect={false}
        value={query}
        onChangeText={setQuery}
      />
      <View>
        {listed.map(([code, name]) => (
          <Row
            key={code}
            name={name}
            on={code === chosen}
            onPress={() => {
              saveSettings(library, { speechLanguage: code });
              onClose();
            }}
          />
        ))}
        {listed.length === 0 && <Text tone="secondary">The model knows no language of that name.</Text>}
      </View>
    </Sheet>
  );
}

export function LanguageChoice({ onPress }: { onPress(): void }): ReactElement {
  const name = CHOICES[useStore(useLibrary().settings, ({ speechLanguage }) => speechLanguage)];
  return (
    <View style={styles.line}>
      <Text variant="label">Spoken language</Text>
      <Chip name={`Spoken language: ${name}`} text={name} icon={ChevronDown} onPress={onPress} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: space.m },
});
