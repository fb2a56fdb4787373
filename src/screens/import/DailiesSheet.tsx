import { useReducer, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { importShot, offerFor } from '@/library/dailies';
import { checkName, checkRate, checkStartFrame } from '@/library/forms';
import { suggestPlaylistName } from '@/library/playlists';
import type { MediaPick } from '@/media/mediaPick';
import { counted } from '@/notes/counted';
import { toggled } from '@/notes/toggled';
import { formatRate } from '@/time/rate';
import { Button } from '@/ui/Button';
import { Field } from '@/ui/Field';
import { ProgressBar } from '@/ui/ProgressBar';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';
import { messageOf } from '@/ui/toast';
import { useLibrary } from '../LibraryContext';
import { DailiesRow } from './DailiesRow';
import { claim } from './importQueue';
import type { JobProps } from './JobSheet';
import { discardAll } from './leftFiles';
import { Refusals } from './Refusals';
import { useInspections } from './useInspections';

/** A sheet's rows are all laid out, so the rest of a very long list waits until it is asked for. */
const FIRST_ROWS = 60;

/** Imports many items at once as a playlist. Each becomes a project, or a version of one. */
export function DailiesSheet({ job, onDone }: JobProps): ReactElement {
  const library = useLibrary();
  const inspections = useInspections(job.items);
  const [picks] = useState(() => job.items.map(({ pick }) => pick));
  const [offers] = useState(() => picks.map((pick) => offerFor(pick, picks, library.cards.getState())));
  const [suggestedName] = useState(() => suggestPlaylistName(job.folderName, library.playlists.getState()));
  const [name, setName] = useState(suggestedName);
  const [rateText, setRateText] = useState(formatRate(library.settings.getState().defaultRate));
  const [startText, setStartText] = useState('');
  const [leftOut, toggleLeftOut] = useReducer(toggled<MediaPick>, []);
  const [keptApart, toggleKeptApart] = useReducer(toggled<MediaPick>, []);
  const [listed, setListed] = useState(FIRST_ROWS);
  const [progress, setProgress] = useState<number | null>(null);
  const [failure, setFailure] = useState<string | null>(null);
  /** Each imported pick's project, so that trying again after a failure adds nothing twice. */
  const imported = useRef(new Map<MediaPick, string>());
  const stopping = useRef(false);

  const [checkedName, rate] = [checkName(name), checkRate(rateText)];
  const start = startText.trim() === '' ? null : checkStartFrame(startText);
  const reading = inspections.length < picks.length;
  const busy = progress !== null;
  const shots = job.items.flatMap((item, position) => {
    const probed = inspections[position]?.probed;
    const offer = keptApart.includes(item.pick) ? null : offers[position];
    return probed && !leftOut.includes(item.pick) ? [{ ...item, probed, offer }] : [];
  });
  const ready = !reading && !busy && shots.length > 0 && checkedName.value && rate.value && start?.value !== null;

  /** What was imported before a cancel still gets its playlist. */
  async function finish(): Promise<void> {
    const projectIds = [...imported.current.values()];
    if (projectIds.length > 0) await library.createPlaylist(checkedName.value ?? suggestedName, projectIds);
    onDone(projectIds[0]);
  }

  async function importAll(): Promise<void> {
    const done = imported.current;
    /** By the first pick of a shot that is new to the library, the project that its versions share. */
    const firsts = new Map<MediaPick, string>();
    for (const { offer, ...shot } of shots) {
      if (stopping.current) break;
      setProgress(done.size / shots.length);
      const first = offer && 'earlier' in offer ? offer.earlier : shot.pick;
      if (!done.has(shot.pick)) {
        const projectId = offer && 'projectId' in offer ? offer.projectId : firsts.get(first);
        // One sound file beside several sequences goes with the first.
        const audio = shot.audio && job.unclaimed.has(shot.audio) ? shot.audio : undefined;
        const timing = { rate: rate.value!, startFrame: start?.value ?? null };
        const result = await importShot(library, { ...shot, audio, projectId }, timing).catch((cause) => {
          throw new Error(`“${shot.pick.name}” was not imported. ${messageOf(cause)}`, { cause });
        });
        claim(job, [...shot.pick.files, result.taken ? audio : undefined]);
        // The library had this one already.
        if (!result.taken) discardAll(shot.pick.files);
        done.set(shot.pick, result.projectId);
      }
      firsts.set(first, done.get(shot.pick)!);
    }
    await finish();
  }

  function run(work: () => Promise<void>): void {
    setFailure(null);
    setProgress(0);
    work().catch((error) => {
      stopping.current = false;
      setFailure(messageOf(error));
      setProgress(null);
    });
  }
  const submit = (): void => void (ready && run(importAll));

  function cancel(): void {
    if (busy) stopping.current = true;
    else finish().catch(() => onDone());
  }

  return (
    <Sheet
      title={`New playlist · ${counted(reading ? picks.length - leftOut.length : shots.length, 'shot')}`}
      width={560}
      firm
      onClose={cancel}
      actions={
        <>
          <View style={styles.status}>
            {!!failure && (
              <Text variant="caption" role="alert" tone="danger">
                {failure}
              </Text>
            )}
            {reading && <ProgressBar name="Reading the files" fraction={inspections.length / picks.length} />}
            {busy && <ProgressBar name="Importing" fraction={progress} />}
          </View>
          <Button name="Cancel" onPress={cancel} />
          <Button name="Create playlist" look="primary" disabled={!ready} onPress={submit} />
        </>
      }
    >
      <Field
        name="Playlist name"
        selectTextOnFocus
        value={name}
        error={checkedName.errors['']}
        onChangeText={setName}
        onSubmitEditing={submit}
      />
      <View style={styles.pair}>
        {picks.some(({ type }) => type === 'video') && (
          <Field
            name="Start frame"
            numeric
            inputMode="numeric"
            placeholder="0"
            value={startText}
            hint="For clips. Left empty, a new version keeps its project’s."
            error={start?.errors['']}
            containerStyle={styles.half}
            onChangeText={setStartText}
            onSubmitEditing={submit}
          />
        )}
        {picks.some(({ type }) => type === 'sequence') && (
          <Field
            name="Frame rate"
            numeric
            inputMode="decimal"
            selectTextOnFocus
            value={rateText}
            hint="For new sequences."
            error={rate.errors['']}
            containerStyle={styles.half}
            onChangeText={setRateText}
            onSubmitEditing={submit}
          />
        )}
      </View>
      <Refusals job={job} />
      <View>
        {picks.slice(0, listed).map((pick, position) => (
          <DailiesRow
            key={position}
            pick={pick}
            inspection={inspections[position]}
            included={!leftOut.includes(pick) && !inspections[position]?.problem}
            offer={offers[position]?.name}
            asVersion={!keptApart.includes(pick)}
            disabled={busy}
            onInclude={toggleLeftOut}
            onAsVersion={toggleKeptApart}
          />
        ))}
        {picks.length > listed && (
          <Button
            name={`List the other ${picks.length - listed}`}
            look="filled"
            onPress={() => setListed(picks.length)}
          />
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: space.m },
  half: { flex: 1 },
  status: { flex: 1, justifyContent: 'center' },
});
