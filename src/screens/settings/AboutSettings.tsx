import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/ui/Button';
import { Text } from '@/ui/Text';
import { showError } from '@/ui/toast';
import { expo } from '../../../app.json';
import { LicencesSheet, type Licence } from './LicencesSheet';
import { Section } from './Section';

export function AboutSettings(): ReactElement {
  const [licences, setLicences] = useState<readonly Licence[] | null>(null);
  const showLicences = (): void =>
    void import('../../../assets/licences.json').then((loaded) => setLicences(loaded.default), showError);
  return (
    <Section title="About">
      <Text tone="secondary">
        {expo.name} {expo.version}. It has no account and collects nothing. Your media and notes leave this device only
        when you export or transfer them.
      </Text>
      <Button name="Licences" look="filled" style={styles.button} onPress={showLicences} />
      {licences && <LicencesSheet licences={licences} onClose={() => setLicences(null)} />}
    </Section>
  );
}

const styles = StyleSheet.create({ button: { alignSelf: 'flex-start' } });
