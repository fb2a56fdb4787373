import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Slider } from './Slider';
import { Text } from './Text';

/** A slider with its name and value above the track, no taller than a button. */
export function LabelledSlider({ text, ...slider }: ComponentProps<typeof Slider> & { text: string }): ReactElement {
  return (
    <View style={styles.box}>
      <View aria-hidden style={styles.words}>
        <Text variant="caption" tone="secondary">
          {slider.name}
        </Text>
        <Text variant="number">{text}</Text>
      </View>
      <Slider {...slider} text={text} style={styles.slider} />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flexGrow: 1, flexBasis: 130, maxWidth: 260 },
  words: { position: 'absolute', top: 0, left: 10, right: 10, flexDirection: 'row', justifyContent: 'space-between' },
  slider: { marginTop: 7, marginBottom: -7 },
});
