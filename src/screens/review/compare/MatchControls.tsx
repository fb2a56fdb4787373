import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Chip } from '@/ui/Chip';
import { ProgressBar } from '@/ui/ProgressBar';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';
import { CommandButton, runCommand } from '../commands/CommandButton';
import { useLayout } from '../layout/useLayout';
import { useReview } from '../review';
import { compareCommands } from './compareCommands';
import { matchesCuts } from './comparing';

/** Nothing while a version is compared with itself. A phone on its side has the switch in the list of versions. */
export function MatchControls(): ReactElement | null {
  const review = useReview();
  const matching = useStore(review.stage.state, ({ matchingB }) => matchingB);
  const on = useStore(review.stage.state, matchesCuts);
  const { short, compactTransport } = useLayout();
  if (!matching || (short && !on)) return null;
  const { matchCuts, previousChange, nextChange } = compareCommands;
  return (
    <View style={styles.group}>
      {!short && <Chip name={matchCuts.name} on={on} onPress={() => runCommand(matchCuts, review)} />}
      {on && !matching.match ? (
        <View style={styles.waiting}>
          <Text variant="caption" tone="secondary" numberOfLines={2}>
            {matching.problem ? 'Could not match' : 'Matching…'}
          </Text>
          {!matching.problem && <ProgressBar name="Matching cuts" fraction={matching.progress} />}
        </View>
      ) : (
        <>
          {(on || !compactTransport) && <CommandButton command={previousChange} />}
          <CommandButton command={nextChange} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', alignItems: 'center', marginLeft: space.xs },
  waiting: { width: 80, marginLeft: space.s, gap: 2 },
});
