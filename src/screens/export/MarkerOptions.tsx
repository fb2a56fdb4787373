import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MARKER_TARGETS, type MarkerTarget } from '@/export/markers/targets';
import { oneHour } from '@/export/markers/timelineStart';
import { formatRate } from '@/time/rate';
import { formatTimecode, isDropFrame, parseTimecode } from '@/time/timecode';
import { Chip, ChipRow } from '@/ui/Chip';
import { Field } from '@/ui/Field';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';
import { useAsset } from '../review/review';
import { Choices } from './Choices';
import { coveredPlaylist, startText, type OptionsProps } from './request';

const TARGETS = Object.values<MarkerTarget>(MARKER_TARGETS).map((target) => [target.name, target] as const);

function TimelineStart({ request, onChange }: OptionsProps): ReactElement {
  const asset = useAsset();
  const { timing, facts } = asset;
  const text = startText(request, asset);
  const start = parseTimecode(text, timing);
  const presets = [
    { name: 'Start as media', text: 'As media', count: timing.startTimecode },
    { name: 'Start at zero', text: 'Zero', count: 0 },
    { name: 'Start at one hour', text: '1 hour', count: oneHour(timing) },
  ];
  const chosen = presets.find(({ count }) => count === start);
  const rate = `${formatRate(timing.rate)} fps${isDropFrame(timing) ? ' drop-frame' : ''}`;
  return (
    <View style={styles.block}>
      <View style={styles.start}>
        <Field
          name="Timeline start"
          numeric
          keyboardType="numbers-and-punctuation"
          value={text}
          containerStyle={styles.field}
          onChangeText={(typed) => onChange({ start: typed })}
        />
        <ChipRow>
          {presets.map((preset) => (
            <Chip
              key={preset.name}
              name={preset.name}
              text={preset.text}
              on={preset === chosen}
              onPress={() => onChange({ start: formatTimecode(preset.count, timing) })}
            />
          ))}
        </ChipRow>
      </View>
      <Text variant="caption" tone="secondary">
        Where the clip begins on a timeline at {rate}.
        {facts.variableRate && ' Its rate varies, so each marker goes by its picture’s time.'}
      </Text>
    </View>
  );
}

export function MarkerOptions({ request, onChange }: OptionsProps): ReactElement {
  const { target } = request;
  return (
    <>
      <Choices
        title="For"
        options={TARGETS}
        value={target}
        hint={target.howToImport}
        onChange={(chosen) => onChange({ target: chosen })}
      />
      {target.start !== 'frames' && !coveredPlaylist(request) && (
        <TimelineStart request={request} onChange={onChange} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  block: { gap: 6 },
  start: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', columnGap: space.s },
  field: { width: 124 },
});
