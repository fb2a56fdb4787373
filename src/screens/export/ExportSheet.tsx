import FileBraces from 'lucide-react-native/icons/file-braces';
import Image from 'lucide-react-native/icons/image';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { whyNoNotes } from '@/export/notesJson';
import { isInScope } from '@/notes/pins';
import type { Scope } from '@/notes/records';
import { Button } from '@/ui/Button';
import { Chip, ChipRow } from '@/ui/Chip';
import { Row } from '@/ui/Row';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { showError } from '@/ui/toast';
import { useMarkup, useReview, useShownIndex, useTimeline } from '../review/review';
import { saveNotesJson, savePng } from './saveExports';

interface Choice<T> {
  value: T;
  onChange(value: T): void;
}

function PngOptions({ value, onChange }: Choice<boolean>): ReactElement {
  const { width, height } = useReview().clip.facts;
  const number = useTimeline().numberOf(useShownIndex() ?? 0);
  return (
    <View>
      <ChipRow>
        <Chip name="With drawings" on={value} onPress={() => onChange(true)} />
        <Chip name="Without drawings" on={!value} onPress={() => onChange(false)} />
      </ChipRow>
      <Text tone="secondary">
        Frame {number}, {width} × {height} pixels.
      </Text>
    </View>
  );
}

function NotesOptions({ value, onChange }: Choice<Scope>): ReactElement {
  const { notes } = useMarkup();
  const count = notes.filter((note) => isInScope(note, value)).length;
  return (
    <View>
      <ChipRow>
        <Chip name="All notes" on={value === 'all'} onPress={() => onChange('all')} />
        <Chip name="Open only" on={value === 'open'} onPress={() => onChange('open')} />
      </ChipRow>
      <Text tone="secondary">
        {whyNoNotes(notes, value) ?? (count === 1 ? '1 note.' : `${count} notes, in frame order.`)}
      </Text>
    </View>
  );
}

export function ExportSheet({ onClose }: { onClose(): void }): ReactElement {
  const review = useReview();
  const [format, setFormat] = useState<'png' | 'json'>('png');
  const [drawings, setDrawings] = useState(true);
  const [scope, setScope] = useState<Scope>('all');
  const [saving, setSaving] = useState(false);
  const work = useRef<AbortController>(null);

  useEffect(() => {
    review.player.pause();
    // Closing the sheet cancels its export.
    return () => work.current?.abort();
  }, [review]);

  async function save(): Promise<void> {
    const { signal } = (work.current = new AbortController());
    setSaving(true);
    try {
      await (format === 'png' ? savePng(review, { drawings }, signal) : saveNotesJson(review, scope, signal));
      if (!signal.aborted) onClose();
    } catch (error) {
      if (!signal.aborted) showError(error);
    } finally {
      setSaving(false);
    }
  }

  return (
    <Sheet
      title="Export"
      onClose={onClose}
      actions={
        <Button
          name="Save"
          text={saving ? 'Saving…' : 'Save'}
          look="primary"
          style={styles.save}
          disabled={saving}
          onPress={() => void save()}
        />
      }
    >
      <View>
        <Row
          name="PNG"
          icon={Image}
          detail="This frame at its full size"
          on={format === 'png'}
          onPress={() => setFormat('png')}
        />
        <Row
          name="Notes JSON"
          icon={FileBraces}
          detail="Notes and pins, with frame numbers and timecode"
          on={format === 'json'}
          onPress={() => setFormat('json')}
        />
      </View>
      {format === 'png' ? (
        <PngOptions value={drawings} onChange={setDrawings} />
      ) : (
        <NotesOptions value={scope} onChange={setScope} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ save: { minWidth: 112 } });
