import { useEffect, useState, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { checkName, checkTiming, draftOf, suggestName, suggestTiming, type TimingDraft } from '@/library/forms';
import type { ProbedMedia } from '@/media/facts';
import type { LocalFile } from '@/platform/files/port';
import { Button } from '@/ui/Button';
import { Field } from '@/ui/Field';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { colors } from '@/ui/theme';
import { messageOf } from '@/ui/toast';
import { useLibrary } from '../LibraryContext';
import { FileSummary } from './FileSummary';
import { TimingFields } from './TimingFields';

interface Props {
  file: LocalFile;
  /** How many files wait behind this one. */
  waiting: number;
  onCreated(projectId: string): void;
  /** Leaves this file out. */
  onSkip(): void;
  /** Leaves out this file and those that wait. */
  onClose(): void;
}

export function ImportSheet({ file, waiting, onCreated, onSkip, onClose }: Props): ReactElement {
  const library = useLibrary();
  const [name, setName] = useState(() => suggestName(file.name));
  const [form, setForm] = useState<{ probed: ProbedMedia; draft: TimingDraft } | null>(null);
  const [problem, setProblem] = useState<string | null>(null);
  const [creating, setCreating] = useState(false);

  useEffect(() => {
    const reading = new AbortController();
    library.inspect(file, reading.signal).then(
      (probed) => {
        const timing = suggestTiming(probed.facts, library.settings.getState().defaultRate);
        setForm({ probed, draft: draftOf(timing, probed.facts) });
      },
      (error) => reading.signal.aborted || setProblem(messageOf(error)),
    );
    return () => reading.abort();
  }, [library, file]);

  const checkedName = checkName(name);
  const timing = form && checkTiming(form.draft).value;
  const request = form && timing && checkedName.value && { name: checkedName.value, timing, file, probed: form.probed };

  function create(): void {
    if (!request || creating) return;
    setCreating(true);
    setProblem(null);
    library.createProject(request).then(onCreated, (error) => {
      setProblem(messageOf(error));
      setCreating(false);
    });
  }

  return (
    <Sheet
      title={waiting > 0 ? `New project · ${waiting} more to come` : 'New project'}
      width={520}
      // The library is taking the file over, so it is too late to leave it out.
      onClose={() => creating || onClose()}
      actions={
        <>
          <Button
            name={waiting > 0 ? 'Skip' : 'Cancel'}
            look={form ? 'plain' : 'filled'}
            disabled={creating}
            onPress={onSkip}
          />
          {form && <Button name="Create project" look="primary" disabled={!request || creating} onPress={create} />}
        </>
      }
    >
      <FileSummary file={file} probed={form?.probed} />
      {!!problem && (
        <Text role="alert" tone="danger">
          {problem}
        </Text>
      )}
      {!form && !problem && <ActivityIndicator aria-label="Reading the file" color={colors.secondary} />}
      {form && (
        <>
          <Field
            name="Project name"
            value={name}
            error={checkedName.errors['']}
            onChangeText={setName}
            onSubmitEditing={create}
          />
          <TimingFields
            facts={form.probed.facts}
            draft={form.draft}
            onChange={(draft) => setForm({ ...form, draft })}
            onSubmit={create}
          />
        </>
      )}
    </Sheet>
  );
}
