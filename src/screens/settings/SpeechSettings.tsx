import { useState, type ReactElement } from 'react';
import { LanguageChoice, LanguageSheet } from '../speech/LanguageChoice';
import { ModelChoices } from '../speech/ModelChoices';
import { Section } from './Section';

export function SpeechSettings(): ReactElement {
  const [choosing, setChoosing] = useState(false);
  return (
    <Section title="Speech">
      <ModelChoices />
      <LanguageChoice onPress={() => setChoosing(true)} />
      {choosing && <LanguageSheet onClose={() => setChoosing(false)} />}
    </Section>
  );
}
