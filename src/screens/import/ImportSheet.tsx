import Layers from 'lucide-react-native/icons/layers';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { checkName, checkTiming, draftOf, suggestTiming, type TimingDraft } from '@/library/forms';
import type { ImportItem } from '@/library/gather';
import type { ProjectCard } from '@/library/library';
import { projectOfShot, suggestName } from '@/library/shotNames';
import { Button } from '@/ui/Button';
import { Field } from '@/ui/Field';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { colors, radius, space } from '@/ui/theme';
import { messageOf } from '@/ui/toast';
import { ProjectChooser } from '../library/ProjectChooser';
import { useLibrary } from '../LibraryContext';
import { AudioFields, audioChoiceOf, audioDraftOf } from './AudioFields';
import { FileSummary } from './FileSummary';
import { claim } from './importQueue';
import type { JobProps } from './JobSheet';
import { Refusals } from './Refusals';
import { TimingFields } from './TimingFields';
import { useInspections } from './useInspections';

/** Imports one clip, sequence or PDF: as a project, or as a version of one. */
export function ImportSheet({ job, item, onDone }: JobProps & { item: ImportItem }): ReactElement {
  const { pick } = item;
  const library = useLibrary();
  const [items] = useState([item]);
  const [{ probed, problem: refusal } = {}] = useInspections(items);
  const [cards] = useState(library.cards.getState());
  const [target, setTarget] = useState(cards.find(({ project }) => project.id === job.projectId));
  const [offered] = useState(() => projectOfShot(cards, pick.name));
  const [choosing, setChoosing] = useState(false);
  const [name, setName] = useState(() => suggestName(pick.name, cards));
  const [typed, setTyped] = useState<TimingDraft | null>(null);
  const [audioDraft, setAudioDraft] = useState(item.audio ? audioDraftOf(item.audio) : null);
  const [failure, setFailure] = useState<string | null>(null);
  const [busy, setBusy] = useState(false);

  /** Until something is typed, the timing follows the version before. */
  const draftFor = (card: ProjectCard | undefined): TimingDraft | undefined =>
    typed ??
    (probed &&
      draftOf(suggestTiming(probed.facts, library.settings.getState().defaultRate, card?.asset), probed.facts));
  const draft = draftFor(target);
  const checkedName = checkName(name);
  const audio = audioChoiceOf(audioDraft);
  const ready = !busy && audio !== undefined && !!draft && !!checkTiming(draft).value;

  async function store(card: ProjectCard | undefined): Promise<void> {
    if (!ready || !probed || (!card && !checkedName.value)) return;
    setBusy(true);
    setFailure(null);
    const version = { pick, probed, audio, timing: checkTiming(draftFor(card)!).value! };
    try {
      if (card) await library.addVersion(card.project.id, version);
      const projectId = card?.project.id ?? (await library.createProject({ ...version, name: checkedName.value! }));
      claim(job, [...pick.files, audio?.file]);
      onDone(projectId);
    } catch (error) {
      setFailure(messageOf(error));
      setBusy(false);
    }
  }
  const submit = (): void => void store(target);

  if (choosing) {
    return (
      <Sheet key="choosing" title="A version of which project?" width={520} onClose={() => setChoosing(false)}>
        <ProjectChooser
          onChoose={(card) => {
            setTarget(card);
            setChoosing(false);
          }}
        />
      </Sheet>
    );
  }

  const problem = failure ?? refusal;
  return (
    <Sheet
      title={target ? `New version of “${target.project.name}”` : 'New project'}
      width={520}
      firm
      // The library is taking the files over, so it is too late to leave them out.
      onClose={() => busy || onDone()}
      actions={
        <>
          <Button name="Cancel" look={probed ? 'plain' : 'filled'} disabled={busy} onPress={() => onDone()} />
          {probed && (
            <Button
              name={target ? 'Add to project' : 'Create project'}
              look="primary"
              disabled={!ready || !(target || checkedName.value)}
              onPress={submit}
            />
          )}
        </>
      }
    >
      <FileSummary pick={pick} probed={probed} />
      <Refusals job={job} />
      {!!problem && (
        <Text role="alert" tone="danger">
          {problem}
        </Text>
      )}
      {!probed && !problem && <ActivityIndicator aria-label="Reading the file" color={colors.secondary} />}
      {probed && draft && (
        <>
          {offered && !target && (
            <View style={styles.offer}>
              <Text style={styles.offerText}>This looks like a new version of “{offered.project.name}”.</Text>
              <Button name="Add to project" look="filled" disabled={!ready} onPress={() => void store(offered)} />
            </View>
          )}
          {!target && (
            <Field
              name="Project name"
              value={name}
              error={checkedName.errors['']}
              onChangeText={setName}
              onSubmitEditing={submit}
            />
          )}
          {pick.type !== 'pdf' && (
            <TimingFields facts={probed.facts} draft={draft} onChange={setTyped} onSubmit={submit} />
          )}
          {pick.type === 'sequence' && (
            <AudioFields draft={audioDraft} picked={job.unclaimed} onChange={setAudioDraft} onSubmit={submit} />
          )}
          {!job.projectId && cards.length > 0 && (
            <Button
              name={target ? 'Make it a new project' : 'Make it a version of a project'}
              text={target ? 'Make it a new project' : 'Make it a version of a project…'}
              icon={Layers}
              look="filled"
              style={styles.destination}
              onPress={() => (target ? setTarget(undefined) : setChoosing(true))}
            />
          )}
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  offer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    padding: space.s,
    paddingLeft: space.m,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  offerText: { flex: 1 },
  destination: { alignSelf: 'flex-start' },
});
