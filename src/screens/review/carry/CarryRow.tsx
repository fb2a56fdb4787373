import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Hand from 'lucide-react-native/icons/hand';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { Asset } from '@/library/records';
import type { Clip } from '@/media/clip';
import { lastPlaceOf, placedOn, placeOf, type Proposal } from '@/notes/carry/proposals';
import { counted } from '@/notes/counted';
import type { FrameIndex } from '@/time/frames';
import { Button } from '@/ui/Button';
import { Text } from '@/ui/Text';
import { colors, space, type Icon } from '@/ui/theme';
import { LabelDot } from '../notes/labels';
import { markupOf, useAsset, useReview } from '../review';
import { asChosen, choicesOf, choose } from './choices';
import { FrameNotice, MarkedFrame } from './MarkedFrame';
import { PlaceField } from './PlaceField';
import { describeCargo, nameOf, unitOf, VERDICTS } from './wording';

interface Props {
  proposal: Proposal;
  from: Asset;
  fromClip: Clip | null;
  /** Whether the words fit beside the pictures. */
  wide: boolean;
  /** The row keeps its id in this for as long as it exists. */
  inSight: Set<string>;
}

/** A verdict is about the frame that was found, and says nothing of another. */
function headlineOf({ verdict, nudge }: Proposal): { name: string; icon: Icon } {
  if (nudge !== 0) return { name: 'Placed by you', icon: Hand };
  return verdict ? VERDICTS[verdict] : { name: 'Comparing…', icon: CircleDashed };
}

function remarkOn(proposal: Proposal, from: Asset, to: Asset): string {
  const { verdict, carried, nudge, regraded, framesLost, cargo } = proposal;
  const unit = unitOf(to);
  const guessed = verdict === 'unsure' || verdict === 'removed';
  if (!carried && !guessed) return `Skipped. It stays on ${from.name}.`;
  if (!carried && framesLost > 0)
    return `Its ${unit}s are no longer all together. Stays on ${from.name} unless you confirm.`;
  if (!carried)
    return `Stays on ${from.name} unless you ${verdict === 'unsure' ? 'confirm or ' : ''}choose its ${unit}.`;
  const first = to.timing.startFrame + placeOf(proposal);
  const last = to.timing.startFrame + lastPlaceOf(proposal, to.facts.frameCount);
  const replies = cargo.markup.replies.length;
  return [
    guessed && nudge === 0 && 'Placed by you',
    regraded && nudge === 0 && 'Graded differently',
    last > first && `Covers ${first}–${last}`,
    framesLost > 0 && `Loses ${counted(framesLost, unit)}`,
    replies > 0 && counted(replies, 'reply', 'replies'),
  ]
    .filter(Boolean)
    .join(' · ');
}

export function CarryRow({ proposal: proposed, from, fromClip, wide, inSight }: Props): ReactElement {
  const review = useReview();
  const to = useAsset();
  const choice = useStore(choicesOf(review), (choices) => choices.get(proposed.id));
  const proposal = { ...proposed, ...choice };
  const { cargo, verdict, carried, moves } = proposal;
  const [note] = cargo.markup.notes;
  const name = nameOf(cargo, from, markupOf({ ...review, assetId: from.id }));
  const { name: verdictName, icon: VerdictIcon } = headlineOf(proposal);
  const tone = verdict === 'unchanged' || verdict === null ? 'secondary' : 'text';
  const placeless = verdict === 'removed' && !choice;
  const remark = remarkOn(proposal, from, to);
  const marks = { markup: cargo.markup, markedIndex: moves[0].from };
  // A held button goes on calling the function that it had when it was pressed.
  const latest = (): Proposal => asChosen([proposed], choicesOf(review).getState())[0];
  const place = (index: FrameIndex): void => choose(review, [placedOn(proposed, index, to.facts.frameCount)]);
  useEffect(() => {
    inSight.add(proposed.id);
    return () => void inSight.delete(proposed.id);
  }, [inSight, proposed.id]);

  return (
    <View testID="carry-row" style={[styles.row, wide && styles.across]}>
      <View testID="carry-pictures" style={[styles.pictures, wide && styles.widePictures]}>
        <MarkedFrame asset={from} clip={fromClip} index={moves[0].from} {...marks} />
        {placeless ? (
          <FrameNotice text={`Not in ${to.name}`} />
        ) : (
          <MarkedFrame asset={to} clip={review.clip} index={placeOf(proposal)} {...marks} />
        )}
      </View>
      <View style={[styles.words, wide && styles.fill]}>
        <View style={styles.line}>
          {note && <LabelDot label={note.label} pinNumber={note.pinNumber} />}
          <Text numberOfLines={3} tone={carried ? 'text' : 'secondary'} style={styles.fill}>
            {note ? note.text || 'No text' : describeCargo([cargo])}
          </Text>
        </View>
        <View style={styles.verdict}>
          <VerdictIcon size={15} color={colors[tone]} />
          <Text testID="carry-verdict" variant="strong" tone={tone}>
            {verdictName}
          </Text>
          <Text variant="caption" tone="secondary">
            {remark}
          </Text>
        </View>
        <View style={styles.controls}>
          <PlaceField
            name={name}
            index={placeless ? null : placeOf(proposal)}
            onPlace={place}
            onNudge={(by) => place(placeOf(latest()) + by)}
          />
          {!placeless && (
            <Button
              name={`${carried ? 'Skip' : 'Carry'} ${name}`}
              text={carried ? 'Skip' : verdict === 'unsure' ? 'Carry here' : 'Carry'}
              look={carried ? 'plain' : 'filled'}
              onPress={() => choose(review, [{ ...proposal, carried: !carried }])}
            />
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: space.m,
    marginHorizontal: space.l,
    paddingVertical: space.m,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
  across: { flexDirection: 'row', alignItems: 'flex-start', gap: space.l },
  pictures: { flexDirection: 'row', gap: space.xs },
  widePictures: { width: '60%' },
  words: { gap: 6 },
  fill: { flex: 1 },
  line: { flexDirection: 'row', gap: space.s },
  verdict: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  controls: { flexDirection: 'row', alignItems: 'flex-start' },
});
