import X from 'lucide-react-native/icons/x';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { Asset } from '@/library/records';
import { cargoOf } from '@/notes/carry/cargo';
import type { MarkupRecord } from '@/notes/records';
import { Button } from '@/ui/Button';
import { Row } from '@/ui/Row';
import { colors, radius, space, useNarrow } from '@/ui/theme';
import { runCommand } from '../commands/CommandButton';
import { markupOf, useDesk, useReview } from '../review';
import { isCrowded } from '../stage/stageControl';
import { carryCommand } from './carryCommand';
import { reviewedBefore } from './sources';
import { useMatching } from './useMatching';
import { describeCargo } from './wording';

/** The ids of the versions on which the offer was put away. They last until the app is closed. */
const dismissed = new Set<string>();

/** Matching starts as this appears, so that the preview is ready by the time it is asked for. */
function Offer({ from, what, onDismiss }: { from: Asset; what: string; onDismiss(): void }): ReactElement {
  const review = useReview();
  const { match, problem, progress } = useMatching(from.id);
  const covered = useDesk(({ sheet }) => sheet !== null);
  // A phone whose stage has bars open has room for one row, which had better be a note.
  const crowded = useStore(review.stage.state, isCrowded);
  const narrow = useNarrow();
  const matching = match || problem ? '' : ` · matching ${Math.round(progress * 100)}%`;
  return (
    // The version menu has a row of the same name.
    <View aria-hidden={covered} style={[styles.offer, narrow && crowded && styles.hidden]}>
      <Row
        name={carryCommand.name}
        icon={carryCommand.icon}
        detail={`${what} on ${from.name}${matching}`}
        style={styles.fill}
        onPress={() => runCommand(carryCommand, review)}
      />
      <Button name="Not now" icon={X} onPress={onDismiss} />
    </View>
  );
}

/** Heads the notes of a version to which nothing has been carried yet, if an earlier one has something. */
export function CarryOffer(): ReactElement | null {
  const review = useReview();
  const [wanted, setWanted] = useState(!dismissed.has(review.assetId));
  const from = useStore(review.project.state, () => {
    const source = wanted ? reviewedBefore(review) : undefined;
    const isCarried = ({ origin }: MarkupRecord): boolean => origin?.via === 'carry';
    const { notes, drawings, arcs } = markupOf(review);
    return source && ![notes, drawings, arcs].some((records) => records.some(isCarried)) ? source : undefined;
  });
  const old = useStore(review.project.state, ({ markup }) => from && markup[from.id]);
  const what = useMemo(() => old && describeCargo(cargoOf(old, markupOf(review))), [old, review]);
  if (!from || !what) return null;
  function dismiss(): void {
    dismissed.add(review.assetId);
    setWanted(false);
  }
  return <Offer key={from.id} from={from} what={what} onDismiss={dismiss} />;
}

const styles = StyleSheet.create({
  offer: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: 14,
    marginVertical: space.xs,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  hidden: { display: 'none' },
  fill: { flex: 1 },
});
