import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { checkTiming, type TimingDraft } from '@/library/forms';
import type { MediaFacts } from '@/media/facts';
import { canDropFrame, formatRate, parseRate, sameRate, type Rate } from '@/time/rate';
import { Chip, ChipRow } from '@/ui/Chip';
import { Field } from '@/ui/Field';
import { space } from '@/ui/theme';
import { RateField } from './RateField';

const COMMON_START_FRAMES = ['0', '1', '1001'];

interface Props {
  facts: MediaFacts;
  draft: TimingDraft;
  onChange(draft: TimingDraft): void;
  onSubmit(): void;
}

function rateHint({ type, detectedRate, variableRate }: MediaFacts, typed: Rate | null): string {
  if (!detectedRate) return type === 'sequence' ? 'Pictures state no rate of their own.' : 'The file states no rate.';
  const detected = formatRate(detectedRate);
  if (typed && !sameRate(typed, detectedRate))
    return `The file runs at ${detected} fps. Another rate changes speed and timecode, never the frames.`;
  return variableRate ? `The rate varies. Timecode counts at ${detected} fps.` : 'Detected from the file.';
}

export function TimingFields({ facts, draft, onChange, onSubmit }: Props): ReactElement {
  const { errors } = checkTiming(draft);
  const rate = parseRate(draft.rate);
  const change = (changes: Partial<TimingDraft>): void => onChange({ ...draft, ...changes });
  return (
    <View style={styles.fields}>
      <RateField
        name="Frame rate"
        value={draft.rate}
        hint={rateHint(facts, rate)}
        error={errors.rate}
        onChangeText={(text) => change({ rate: text })}
        onSubmitEditing={onSubmit}
      />
      <View style={styles.pair}>
        <View style={styles.half}>
          <Field
            name="Start frame"
            numeric
            inputMode="numeric"
            selectTextOnFocus
            value={draft.startFrame}
            error={errors.startFrame}
            onChangeText={(startFrame) => change({ startFrame })}
            onSubmitEditing={onSubmit}
          />
          <ChipRow>
            {COMMON_START_FRAMES.map((startFrame) => (
              <Chip
                key={startFrame}
                name={`Start at ${startFrame}`}
                text={startFrame}
                on={draft.startFrame === startFrame}
                onPress={() => change({ startFrame })}
              />
            ))}
          </ChipRow>
        </View>
        <View style={styles.half}>
          <Field
            name="Start timecode"
            numeric
            keyboardType="numbers-and-punctuation"
            value={draft.startTimecode}
            error={errors.startTimecode}
            onChangeText={(startTimecode) => change({ startTimecode })}
            onSubmitEditing={onSubmit}
          />
          {rate && canDropFrame(rate) && (
            <ChipRow>
              <Chip name="Drop-frame" text="Drop" on={draft.dropFrame} onPress={() => change({ dropFrame: true })} />
              <Chip name="Non-drop" on={!draft.dropFrame} onPress={() => change({ dropFrame: false })} />
            </ChipRow>
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: space.s },
  pair: { flexDirection: 'row', gap: space.m },
  half: { flex: 1 },
});
