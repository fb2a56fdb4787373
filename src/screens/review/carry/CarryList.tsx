import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import type { Asset } from '@/library/records';
import type { Proposal } from '@/notes/carry/proposals';
import { groupBy } from '@/notes/groupBy';
import type { Verdict } from '@/notes/records';
import { Button } from '@/ui/Button';
import { Chip } from '@/ui/Chip';
import { LongList } from '@/ui/LongList';
import { space } from '@/ui/theme';
import { useReview } from '../review';
import { useOtherClip } from '../versions/otherClips';
import { CarryRow } from './CarryRow';
import { asChosen, choicesOf, choose } from './choices';
import { VERDICTS } from './wording';

/** In points. */
const WIDE_WINDOW = 760;

/** Skips or carries all that is listed. Guesses are taken only from a list that shows nothing else. */
function AllButton({ listed }: { listed: readonly Proposal[] }): ReactElement | null {
  const review = useReview();
  const chosen = asChosen(listed, useStore(choicesOf(review)));
  const guesses = listed.every(({ verdict }) => verdict === 'unsure');
  const skipping = guesses ? chosen.every(({ carried }) => carried) : chosen.some(({ carried }) => carried);
  const changing = chosen.filter(({ carried }, position) => (skipping ? carried : guesses || listed[position].carried));
  if (changing.length === 0 || listed.length < 2) return null;
  const changed = (): Proposal[] => changing.map((proposal) => ({ ...proposal, carried: !skipping }));
  return (
    <Button
      name={skipping ? 'Skip all' : guesses ? 'Carry all here' : 'Carry all'}
      onPress={() => choose(review, changed())}
    />
  );
}

interface Props {
  proposals: readonly Proposal[];
  from: Asset;
  inSight: Set<string>;
}

export function CarryList({ proposals, from, inSight }: Props): ReactElement {
  const fromClip = useOtherClip(from.id);
  const wide = useWindowDimensions().width >= WIDE_WINDOW;
  const [filter, setFilter] = useState<Verdict | null>(null);
  const byVerdict = useMemo(() => groupBy(proposals, ({ verdict }) => verdict), [proposals]);
  const listed = (filter && byVerdict.get(filter)) ?? proposals;
  const estimate = useCallback(() => (wide ? 185 : 245), [wide]);
  const renderRow = useCallback(
    (proposal: Proposal) => (
      <CarryRow proposal={proposal} from={from} fromClip={fromClip} wide={wide} inSight={inSight} />
    ),
    [from, fromClip, wide, inSight],
  );
  return (
    <>
      <View style={styles.bar}>
        <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.chips}>
          <Chip name={`All ${proposals.length}`} on={filter === null} onPress={() => setFilter(null)} />
          {(Object.keys(VERDICTS) as Verdict[])
            .filter((verdict) => byVerdict.has(verdict))
            .map((verdict) => (
              <Chip
                key={verdict}
                name={`${VERDICTS[verdict].name} ${byVerdict.get(verdict)!.length}`}
                on={filter === verdict}
                onPress={() => setFilter(verdict)}
              />
            ))}
        </ScrollView>
        <AllButton listed={listed} />
      </View>
      <LongList key={filter} items={listed} estimate={estimate} renderRow={renderRow} />
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', paddingRight: space.l, paddingBottom: space.xs },
  chips: { gap: 6, paddingLeft: space.l },
});
