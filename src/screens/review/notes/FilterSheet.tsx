import type { ReactElement } from 'react';
import { View } from 'react-native';
import { groupBy } from '@/notes/groupBy';
import { LABELS } from '@/notes/records';
import { toggled } from '@/notes/toggled';
import { Button } from '@/ui/Button';
import { CheckRow } from '@/ui/CheckRow';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { useDesk, useMarkup, useReview } from '../review';
import type { SheetProps } from '../sheets/sheetProps';
import { LabelDot, useLabelNames } from './labels';

/** The busiest; a search finds anyone by name. */
const REVIEWERS_SHOWN = 50;

function Count({ of = [] }: { of?: readonly unknown[] }): ReactElement {
  return (
    <Text variant="number" tone="secondary">
      {of.length}
    </Text>
  );
}

export function FilterSheet({ onClose }: SheetProps): ReactElement {
  const { desk } = useReview();
  const { notes } = useMarkup();
  const labelNames = useLabelNames();
  const labels = useDesk(({ labelFilter }) => labelFilter);
  const reviewers = useDesk(({ reviewerFilter }) => reviewerFilter);
  const byLabel = groupBy(notes, ({ label }) => label);
  const byReviewer = groupBy(notes, ({ reviewer }) => reviewer);
  const busiest = [...byReviewer].sort(([, a], [, b]) => b.length - a.length).slice(0, REVIEWERS_SHOWN);
  const names = [...new Set([...busiest.map(([name]) => name), ...reviewers])];
  const clear = (): void => desk.setState({ labelFilter: [], reviewerFilter: [] });

  return (
    <Sheet
      title="Filter notes"
      width={380}
      onClose={onClose}
      actions={
        <>
          <Button name="Clear filters" disabled={labels.length + reviewers.length === 0} onPress={clear} />
          <Button name="Show notes" look="primary" onPress={onClose} />
        </>
      }
    >
      <View>
        <Text variant="caption" tone="secondary">
          Label
        </Text>
        {LABELS.map((label) => (
          <CheckRow
            key={label}
            name={`Labelled ${labelNames[label]}`}
            text={labelNames[label]}
            on={labels.includes(label)}
            onPress={() => desk.setState({ labelFilter: toggled(labels, label) })}
          >
            <Count of={byLabel.get(label)} />
            <LabelDot label={label} />
          </CheckRow>
        ))}
      </View>
      {names.length > 0 && (
        <View>
          <Text variant="caption" tone="secondary">
            Reviewer
          </Text>
          {names.map((name) => (
            <CheckRow
              key={name}
              name={name ? `By ${name}` : 'Unsigned'}
              text={name || 'Unsigned'}
              on={reviewers.includes(name)}
              onPress={() => desk.setState({ reviewerFilter: toggled(reviewers, name) })}
            >
              <Count of={byReviewer.get(name)} />
            </CheckRow>
          ))}
        </View>
      )}
    </Sheet>
  );
}
