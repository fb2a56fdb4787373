import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '@/ui/Row';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { colors, space } from '@/ui/theme';

export interface Licence {
  name: string;
  licence: string;
  /** For what is not a package of its own. */
  partOf?: string;
  text: string;
}

/** Licence files break their lines for a terminal. */
function reflowed(text: string): string {
  return text.replace(/^[ \t]+|[ \t]+$/gm, '').replace(/([a-z,A-Z])\n(?=[a-z"(]|[A-Z]{2})/g, '$1 ');
}

function Entry({ name, licence, partOf, text }: Licence): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <View>
      <Row
        name={name}
        detail={partOf ? `${licence} · ${partOf}` : licence}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
      >
        <ChevronRight size={16} color={colors.secondary} style={open && styles.turned} />
      </Row>
      {open && (
        <Text selectable variant="caption" tone="secondary" style={styles.text}>
          {reflowed(text)}
        </Text>
      )}
    </View>
  );
}

export function LicencesSheet({ licences, onClose }: { licences: readonly Licence[]; onClose(): void }): ReactElement {
  return (
    <Sheet title="Licences" width={600} onClose={onClose}>
      <Text tone="secondary">Frame Review is built on this work by others. Choose one to read its licence.</Text>
      <View>
        {licences.map((licence) => (
          <Entry key={licence.name} {...licence} />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ turned: { transform: [{ rotate: '90deg' }] }, text: { padding: space.m } });
