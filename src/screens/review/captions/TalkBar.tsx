import Mic from 'lucide-react-native/icons/mic';
import Trash from 'lucide-react-native/icons/trash-2';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { Waiting } from '@/speech/voiceNotes';
import { Button } from '@/ui/Button';
import { ProgressBar } from '@/ui/ProgressBar';
import { Text } from '@/ui/Text';
import { ICON, colors, space } from '@/ui/theme';
import { showError } from '@/ui/toast';
import { KeepAwake } from '../../KeepAwake';
import { speechServices } from '../../speech/speechServices';
import { useReview } from '../review';
import { followSpeech } from './followSpeech';
import { useSpeechDesk, type Talk } from './speechDesk';

/** A shorter recording is cancelled without a question. */
const FALSE_START_SEC = 2;

function Bar({ alarming, children }: { alarming: boolean; children: ReactNode }): ReactElement {
  return (
    <View style={styles.bar}>
      <Mic {...ICON} color={alarming ? colors.danger : colors.secondary} />
      {children}
    </View>
  );
}

/** Renders with each piece of sound, so it is kept small. */
function Meter(): ReactElement {
  const seconds = useSpeechDesk(({ talk }) => (talk?.live ? Math.floor(talk.seconds) : null));
  const level = useSpeechDesk(({ talk }) => Math.round((talk?.level ?? 0) * 10) / 10);
  return (
    <View style={styles.words}>
      <Text variant="label" numberOfLines={1}>
        {seconds === null
          ? 'Opening the microphone…'
          : `Recording ${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`}
      </Text>
      <View style={styles.meter}>
        <ProgressBar name="Microphone level" fraction={level} />
      </View>
    </View>
  );
}

function Doubt({ onKeep, onDelete }: { onKeep(): void; onDelete(): void }): ReactElement {
  return (
    <Bar alarming>
      <Text variant="label" style={styles.words}>
        Delete this recording for good?
      </Text>
      <Button name="Confirm delete" text="Delete" look="danger" onPress={onDelete} />
      <Button name="Keep recording" text="Keep" look="filled" onPress={onKeep} />
    </Bar>
  );
}

/** The microphone stays open while it asks. */
function Recording({ end }: Pick<Talk, 'end'>): ReactElement {
  const begun = useSpeechDesk(({ talk }) => !!talk && talk.seconds >= FALSE_START_SEC);
  const [doubting, setDoubting] = useState(false);
  if (doubting) return <Doubt onKeep={() => setDoubting(false)} onDelete={() => end('discard')} />;
  return (
    <Bar alarming>
      <Meter />
      <Button name="Cancel recording" text="Cancel" onPress={() => (begun ? setDoubting(true) : end('discard'))} />
      <Button name="Stop recording" text="Stop" look="filled" onPress={() => end('keep')} />
    </Bar>
  );
}

function WaitingRecording({
  waiting: { path, progress, problem },
  more,
}: {
  waiting: Waiting;
  more: number;
}): ReactElement {
  const { voiceNotes } = speechServices(useReview().library);
  const [doubting, setDoubting] = useState(false);
  const others = more > 0 ? ` (${more} more to come)` : '';
  if (progress !== null) {
    return (
      <Bar alarming={false}>
        <KeepAwake />
        <View style={styles.words}>
          <Text variant="label">Writing your notes…{others}</Text>
          <View style={styles.meter}>
            <ProgressBar name="Transcribing the recording" fraction={progress} />
          </View>
        </View>
        <Button name="Cancel writing notes" text="Cancel" onPress={() => voiceNotes.cancel(path)} />
      </Bar>
    );
  }
  if (doubting)
    return <Doubt onKeep={() => setDoubting(false)} onDelete={() => void voiceNotes.discard(path).catch(showError)} />;
  return (
    <Bar alarming={problem !== null}>
      <View role="alert" style={styles.words}>
        <Text variant="strong" tone={problem ? 'danger' : 'text'}>
          {problem ? 'Transcription failed' : 'Not transcribed yet'}
          {others}
        </Text>
        <Text variant="caption">{problem} The recording is kept.</Text>
      </View>
      <Button
        name="Transcribe recording"
        text={problem ? 'Try again' : 'Transcribe'}
        look="filled"
        onPress={() => void voiceNotes.retry(path)}
      />
      <Button name="Delete recording" icon={Trash} onPress={() => setDoubting(true)} />
    </Bar>
  );
}

/** Shows a recording from its start until it has become notes, whichever panel is open. */
export function TalkBar(): ReactElement {
  const review = useReview();
  useEffect(() => followSpeech(review), [review]);
  const all = useStore(speechServices(review.library).voiceNotes.waiting).filter(
    ({ assetId }) => assetId === review.assetId,
  );
  const transcribing = useSpeechDesk(({ run }) => run !== null);
  const endTalk = useSpeechDesk(({ talk }) => talk?.end);
  const shown = all.find(({ progress }) => progress !== null) ?? all[0];
  return (
    <>
      {(transcribing || endTalk) && <KeepAwake />}
      {endTalk && <Recording end={endTalk} />}
      {shown && <WaitingRecording key={shown.path} waiting={shown} more={all.length - 1} />}
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingVertical: space.xs,
    paddingLeft: space.l,
    paddingRight: space.s,
    backgroundColor: colors.raised,
  },
  words: { flex: 1, marginLeft: space.xs },
  meter: { maxWidth: 200, marginTop: space.xs },
});
