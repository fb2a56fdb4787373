import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { NAME_LIMIT, checkRate } from '@/library/forms';
import { formatRate } from '@/time/rate';
import { Field } from '@/ui/Field';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';
import { RateField } from '../import/RateField';
import { useLibrary } from '../LibraryContext';
import { Page, column } from '../Page';
import { AboutSettings } from './AboutSettings';
import { DrawingSettings } from './DrawingSettings';
import { GuideSettings } from './GuideSettings';
import { LabelSettings } from './LabelSettings';
import { ProSettings } from './ProSettings';
import { SelfTestSettings } from './SelfTestSettings';
import { SpeechSettings } from './SpeechSettings';
import { saveSettings, settingsProblem } from './saveSettings';

export function SettingsScreen(): ReactElement {
  const library = useLibrary();
  const { reviewerName, defaultRate } = useStore(library.settings);
  const [rateText, setRateText] = useState(formatRate(defaultRate));
  const problem = useStore(settingsProblem);

  function changeRate(text: string): void {
    setRateText(text);
    const { value } = checkRate(text);
    if (value) saveSettings(library, { defaultRate: value });
  }

  return (
    <Page reading title="Settings">
      <ScrollView
        automaticallyAdjustKeyboardInsets
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.form}
      >
        {!!problem && (
          <Text role="alert" tone="danger">
            {problem}
          </Text>
        )}
        <Field
          name="Reviewer name"
          hint="Stamped on the notes that you write from now on."
          autoComplete="name"
          autoCorrect={false}
          maxLength={NAME_LIMIT}
          value={reviewerName}
          onChangeText={(text) => saveSettings(library, { reviewerName: text })}
        />
        <RateField
          name="Default fps"
          hint="Suggested for media that states no rate of its own."
          value={rateText}
          error={checkRate(rateText).errors['']}
          onChangeText={changeRate}
        />
        <LabelSettings />
        <DrawingSettings />
        <GuideSettings />
        <SpeechSettings />
        <ProSettings />
        <SelfTestSettings />
        <AboutSettings />
      </ScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({ form: { ...column, gap: space.xl, paddingBottom: space.xl } });
