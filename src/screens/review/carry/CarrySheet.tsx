import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { Asset } from '@/library/records';
import { cargoOf } from '@/notes/carry/cargo';
import { Button } from '@/ui/Button';
import { Chip } from '@/ui/Chip';
import { Notice } from '@/ui/Notice';
import { ProgressBar } from '@/ui/ProgressBar';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';
import { markupOf, useAsset, useReview } from '../review';
import type { SheetProps } from '../sheets/sheetProps';
import type { Match } from '../versions/match';
import { CarryList } from './CarryList';
import { ConfirmBar } from './ConfirmBar';
import { createPreview } from './preview';
import { reviewedBefore, sourcesOf } from './sources';
import { useMatching } from './useMatching';

interface Props extends SheetProps {
  from: Asset;
}

function Waiting({ from, fraction, onClose }: Props & { fraction: number }): ReactElement {
  return (
    <View style={styles.waiting}>
      <Text>Finding each frame of {from.name} in this version…</Text>
      <ProgressBar name="Matching pictures" fraction={fraction} />
      <Button name="Cancel" look="filled" style={styles.cancel} onPress={onClose} />
    </View>
  );
}

function Failed({ problem }: { problem: string }): ReactElement {
  return <Notice icon={CircleAlert} title="The versions could not be matched" text={problem} />;
}

function Previewing({ from, match, onClose }: Props & { match: Match }): ReactElement {
  const review = useReview();
  const preview = useMemo(() => createPreview(review, from.id, match), [review, from.id, match]);
  useEffect(() => preview.start(), [preview]);
  const { proposals, problem } = useStore(preview.state);
  if (problem) return <Failed problem={problem} />;
  if (!proposals) return <Waiting from={from} fraction={1} onClose={onClose} />;
  return (
    <>
      <CarryList proposals={proposals} from={from} inSight={preview.inSight} />
      <ConfirmBar proposals={proposals} from={from} onClose={onClose} />
    </>
  );
}

function Matched({ from, onClose }: Props): ReactElement {
  const { match, problem, progress } = useMatching(from.id);
  if (problem) return <Failed problem={problem} />;
  if (!match) return <Waiting from={from} fraction={progress} onClose={onClose} />;
  return <Previewing from={from} match={match} onClose={onClose} />;
}

export function CarrySheet({ onClose }: SheetProps): ReactElement {
  const review = useReview();
  const to = useAsset();
  const [sources] = useState(() => sourcesOf(review));
  const [from, setFrom] = useState(() => reviewedBefore(review) ?? sources[0]);
  const isEmpty = useMemo(
    () => cargoOf(markupOf({ ...review, assetId: from.id }), markupOf(review)).length === 0,
    [review, from],
  );
  return (
    <Sheet tall title={`Carry from ${from.name} to ${to.name}`} width={960} onClose={onClose}>
      {sources.length > 1 && (
        <ScrollView horizontal style={styles.sources} contentContainerStyle={styles.chips}>
          {sources.map((source) => (
            <Chip key={source.id} name={`From ${source.name}`} on={source === from} onPress={() => setFrom(source)} />
          ))}
        </ScrollView>
      )}
      {isEmpty ? (
        <Notice
          icon={CircleCheck}
          title="Nothing to carry"
          text={`${from.name} has no open note, drawing or arc that ${to.name} lacks.`}
        />
      ) : (
        <Matched key={from.id} from={from} onClose={onClose} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  waiting: { flex: 1, width: 360, maxWidth: '90%', alignSelf: 'center', justifyContent: 'center', gap: space.l },
  cancel: { alignSelf: 'flex-start' },
  sources: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: 6, paddingHorizontal: space.l },
});
