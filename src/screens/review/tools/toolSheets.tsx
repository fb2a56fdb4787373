import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { LABEL_COLORS, LABELS } from '@/notes/records';
import { Button } from '@/ui/Button';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { colors, space } from '@/ui/theme';
import { useReviewValue } from '../commands/CommandButton';
import { useReview } from '../review';
import type { SheetProps } from '../sheets/sheetProps';
import { chooseLabelInk, chooseNeutralInk, chooseWidth, inkColorOf } from './ink';
import { SpacingChartSheet } from './SpacingChartSheet';
import { WIDTHS } from './toolState';

const NEUTRAL_INKS = { White: '#FFFFFF', Black: '#000000' };
/** In points: a sample is as thick as its line on a picture this wide. */
const SAMPLE_PICTURE = 800;

export function InkDot({ color }: { color: string }): ReactElement {
  return <View style={[styles.dot, { backgroundColor: color }]} />;
}

/** Each choice closes the sheet, so that a change costs two taps. */
function InkSheet({ onClose }: SheetProps): ReactElement {
  const review = useReview();
  const chosenColor = useReviewValue(inkColorOf);
  const chosenWidth = useStore(review.tools, ({ width }) => width);
  const labelNames = useStore(review.library.settings, (settings) => settings.labelNames);
  const inks = [
    ...LABELS.map((label) => ({
      name: labelNames[label],
      color: LABEL_COLORS[label],
      choose: () => chooseLabelInk(review, label),
    })),
    ...Object.entries(NEUTRAL_INKS).map(([name, color]) => ({
      name,
      color,
      choose: () => chooseNeutralInk(review, color),
    })),
  ];
  const closing = (choose: () => void) => (): void => {
    choose();
    onClose();
  };

  return (
    <Sheet title="Colour and width" width={380} onClose={onClose}>
      <View style={styles.row}>
        {inks.map(({ name, color, choose }) => (
          <Button key={color} name={name} on={color === chosenColor} onPress={closing(choose)}>
            <InkDot color={color} />
          </Button>
        ))}
      </View>
      <View style={styles.row}>
        {Object.entries(WIDTHS).map(([name, width]) => (
          <Button
            key={name}
            name={name}
            on={width === chosenWidth}
            onPress={closing(() => chooseWidth(review, width))}
            style={styles.width}
          >
            <View style={styles.sampleRoom}>
              <View style={[styles.sample, { height: width * SAMPLE_PICTURE }]} />
            </View>
            <Text variant="caption">{name}</Text>
          </Button>
        ))}
      </View>
      <Text variant="caption" tone="secondary">
        The first five colours are also the label of new notes.
      </Text>
    </Sheet>
  );
}

export const toolSheets = { ink: InkSheet, spacingChart: SpacingChartSheet };

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  dot: { width: 24, height: 24, borderRadius: 12, borderWidth: 1, borderColor: colors.outline },
  width: { flex: 1, flexDirection: 'column', gap: space.xs, paddingVertical: space.s },
  sampleRoom: { height: 20, justifyContent: 'center' },
  sample: { width: 40, borderRadius: 10, backgroundColor: colors.text },
});
