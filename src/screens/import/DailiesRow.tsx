import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MediaPick } from '@/media/mediaPick';
import { formatRate } from '@/time/rate';
import { Button } from '@/ui/Button';
import { Chip, ChipRow } from '@/ui/Chip';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';
import { describePick, lengthOf } from './mediaWords';
import { Thumbnail } from './Thumbnail';
import type { Inspection } from './useInspections';

interface Props {
  pick: MediaPick;
  inspection: Inspection | undefined;
  included: boolean;
  /** The project that it could be a new version of. */
  offer: string | undefined;
  asVersion: boolean;
  disabled: boolean;
  onInclude(pick: MediaPick): void;
  onAsVersion(pick: MediaPick): void;
}

export const DailiesRow = memo(function DailiesRow({
  pick,
  inspection = {},
  included,
  offer,
  asVersion,
  disabled,
  ...on
}: Props): ReactElement {
  const { probed, problem } = inspection;
  const rate = probed?.facts.detectedRate;
  const details = probed ? lengthOf(probed.facts) + (rate ? ` · ${formatRate(rate)} fps` : '') : describePick(pick);
  return (
    <View testID="import-row" style={styles.row}>
      <Thumbnail jpeg={probed?.thumbnail ?? null} style={[styles.thumbnail, !included && styles.leftOut]} />
      <View style={styles.words}>
        <Text variant="label" tone={included ? 'text' : 'secondary'} numberOfLines={1}>
          {pick.name}
        </Text>
        <Text variant="caption" tone={problem ? 'danger' : 'secondary'}>
          {problem ?? details}
        </Text>
        {offer !== undefined && included && (
          <ChipRow>
            <Chip
              name={`${pick.name} as a new version of ${offer}`}
              text={asVersion ? `New version of ${offer}` : 'A project of its own'}
              icon={ArrowLeftRight}
              on={asVersion}
              disabled={disabled}
              style={styles.chip}
              onPress={() => on.onAsVersion(pick)}
            />
          </ChipRow>
        )}
      </View>
      {(probed || !problem) && (
        <Button
          name={`Include ${pick.name}`}
          icon={included ? SquareCheck : Square}
          on={included}
          disabled={disabled}
          style={styles.tick}
          onPress={() => on.onInclude(pick)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: space.m, paddingVertical: 6 },
  thumbnail: { width: 72, borderRadius: 6 },
  leftOut: { opacity: 0.35 },
  words: { flex: 1 },
  chip: { maxWidth: '100%' },
  tick: { backgroundColor: 'transparent' },
});
