import ChevronDown from 'lucide-react-native/icons/chevron-down';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tally } from '@/notes/merge/tally';
import { CheckRow } from '@/ui/CheckRow';
import { Chip, ChipRow } from '@/ui/Chip';
import { Text } from '@/ui/Text';
import { colors, radius, space } from '@/ui/theme';
import { destinationOf } from './destinations';
import { differingRates, type Part } from './mergeParts';
import { describeTally, warningsOf } from './wording';

interface Props {
  part: Part;
  tally: Tally | null;
  /** Tells this card's controls from those of the others. */
  suffix: string;
  onChange(changes: Partial<Part>): void;
  onChooseProject(): void;
}

function Warning({ text }: { text: string }): ReactElement {
  return (
    <View style={styles.warning}>
      <TriangleAlert size={16} strokeWidth={1.75} color={colors.text} />
      <Text variant="caption" style={styles.words}>
        {text}
      </Text>
    </View>
  );
}

export function PartCard({ part, tally, suffix, onChange, onChooseProject }: Props): ReactElement {
  const { fileName, incoming, destination, keepFrames } = part;
  const state = destination?.project.state.getState();
  const source = incoming.kind === 'response' && `${incoming.responder || 'Response'}, on ${incoming.mediaName}`;
  return (
    <View testID="merge-part" style={styles.card}>
      <Text variant="label" numberOfLines={2}>
        {fileName}
      </Text>
      <Text variant="caption" tone="secondary">
        {[source, tally ? describeTally(tally) : !destination && 'Left out until it has a project']
          .filter(Boolean)
          .join(' · ')}
      </Text>
      {!destination?.matches && (
        <Warning
          text={`Written on “${incoming.mediaName}”, which is not ${destination ? 'this version’s media' : 'in the Library'}. Which version is it for?`}
        />
      )}
      <ChipRow>
        <Chip
          name={`Choose a project${suffix}`}
          text={state ? `Into ${state.project.name}` : 'Choose a project'}
          icon={ChevronDown}
          style={styles.chip}
          onPress={onChooseProject}
        />
        {destination &&
          state?.assets.map((asset) => (
            <Chip
              key={asset.id}
              name={`Into ${asset.name}${suffix}`}
              text={asset.name}
              on={asset.id === destination.asset.id}
              style={styles.chip}
              onPress={() => onChange({ destination: destinationOf(destination.project, asset, incoming) })}
            />
          ))}
      </ChipRow>
      {warningsOf(part, tally).map((text) => (
        <Warning key={text} text={text} />
      ))}
      {differingRates(part) && (
        <CheckRow
          name={`Keep frame positions${suffix}`}
          text="Keep frame positions"
          detail={
            destination?.asset.facts.fingerprint === incoming.mediaFingerprint
              ? 'The media is the same, so this keeps each note on its picture.'
              : 'For the same pictures played at another rate.'
          }
          on={keepFrames}
          onPress={() => onChange({ keepFrames: !keepFrames })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.xs,
    padding: space.m,
    paddingBottom: space.s,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.line,
  },
  chip: { maxWidth: '100%' },
  warning: { flexDirection: 'row', gap: space.s, paddingVertical: space.xs },
  words: { flex: 1 },
});
