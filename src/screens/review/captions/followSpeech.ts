import { AppState } from 'react-native';
import { landingAfter } from '@/speech/silences';
import { showError } from '@/ui/toast';
import { speechServices } from '../../speech/speechServices';
import { assetOf, markupOf, type Review } from '../review';
import { speechDeskOf } from './speechDesk';
import { spokenOf } from './spoken';

function skipSilence(review: Review): void {
  const { player, desk } = review;
  const { target, speed } = player.state.getState();
  if (speed === 0) return;
  const { cuts, clock } = spokenOf(review);
  const { inIndex, outIndex } = assetOf(review);
  const direction = speed > 0 ? 1 : -1;
  const end = direction > 0 ? (outIndex ?? clock.lastIndex) : (inIndex ?? 0);
  const landing = landingAfter(cuts, target, direction);
  if (landing === null || target === end) return;
  const pastEnd = (end - target) * direction > 0 && (landing - end) * direction >= 0;
  player.seek(pastEnd ? end : landing);
  // From the end of its range, play would begin again.
  if (!pastEnd || desk.getState().loop !== 'off') player.play(speed);
}

/** Runs for as long as the review is on screen. Returns the function that stops it. */
export function followSpeech(review: Review): () => void {
  const speechDesk = speechDeskOf(review);
  const endTalk = (): void => speechDesk.getState().talk?.end('keep');
  speechServices(review.library).voiceNotes.recover(markupOf(review)).catch(showError);

  const stopPlayer = review.player.state.subscribe(({ speed }) => {
    // After the player's own step, which must not be interrupted.
    if (speed !== 0 && speechDesk.getState().skipSilences) queueMicrotask(() => skipSilence(review));
  });
  const stopDesk = review.desk.subscribe(({ wantsNoteField, notesOpen }) => {
    if (speechDesk.getState().panel && (wantsNoteField || !notesOpen)) speechDesk.setState({ panel: null });
  });
  // A phone takes the microphone from an app in the background, and may end it without another word.
  const appState = AppState.addEventListener('change', (state) => state === 'background' && endTalk());

  return () => {
    stopPlayer();
    stopDesk();
    appState.remove();
    endTalk();
    speechDesk.getState().run?.cancel();
  };
}
