import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { OFFSET_LIMIT, parseOffset } from '@/notes/compareSetup';
import { Field } from '@/ui/Field';
import { useTyping } from '../notes/useTyping';
import { useReview } from '../review';
import { changeCompare } from './comparing';

export const OFFSET_RULE = `B offset is a whole number from −${OFFSET_LIMIT} to ${OFFSET_LIMIT}.`;

/** Null while the field is not being edited. */
export type Draft = string | null;

/** A sign alone is on its way to being a number. */
export function isRefused(draft: Draft): boolean {
  return draft !== null && parseOffset(draft) === null && !/^\s*[-+−]?$/.test(draft);
}

interface Props {
  offset: number;
  draft: Draft;
  onDraft(draft: Draft): void;
}

/** Applies each valid number as it is typed. Leaving the field shows the offset that is in force. */
export function OffsetField({ offset, draft, onDraft }: Props): ReactElement {
  const review = useReview();
  const typing = useTyping();
  return (
    <Field
      bare
      numeric
      selectTextOnFocus
      name="B offset"
      // The number pad of iOS has no minus sign.
      keyboardType={Platform.OS === 'android' ? 'numeric' : 'numbers-and-punctuation'}
      returnKeyType="done"
      value={draft ?? String(offset)}
      onChangeText={(text) => {
        onDraft(text);
        const typed = parseOffset(text);
        if (typed !== null) changeCompare(review, { offset: typed });
      }}
      onFocus={() => {
        onDraft(String(offset));
        typing.onFocus();
      }}
      onBlur={() => {
        onDraft(null);
        typing.onBlur();
      }}
      containerStyle={styles.field}
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({ field: { width: 70 }, input: { textAlign: 'center' } });
