import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/ui/Button';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { upgradeSheet } from '../upgrade/upgradeSheet';
import { useEntitlement } from '../upgrade/useEntitlement';
import { Section } from './Section';

const FEATURES = 'the Notes PDF, the HTML report, markers and loop GIFs';

export function ProSettings(): ReactElement {
  const { pro } = useEntitlement();
  const [upgrading, setUpgrading] = useState(false);
  return (
    <Section title="Pro">
      <Text tone="secondary">
        {pro ? `Pro is unlocked: you can export ${FEATURES}.` : `Pro adds ${FEATURES}. Everything else is free.`}
      </Text>
      {!pro && (
        <Button name="Get or restore Pro" look="filled" style={styles.button} onPress={() => setUpgrading(true)} />
      )}
      {!pro && upgrading && <Sheet {...upgradeSheet(() => setUpgrading(false))} />}
    </Section>
  );
}

const styles = StyleSheet.create({ button: { alignSelf: 'flex-start' } });
