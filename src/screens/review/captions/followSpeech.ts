import { AppState } from 'react-native';
import { showError } from '@/ui/toast';
import { speechServices } from '../../speech/speechServices';
import { markupOf, type Review } from '../review';
import { speechDeskOf } from './speechDesk';

/** Runs for as long as the review is on screen. Returns the function that stops it. */
export function followSpeech(review: Review): () => void {
  const speechDesk = speechDeskOf(review);
  const endTalk = (): void => speechDesk.getState().talk?.end('keep');
  speechServices(review.library).voiceNotes.recover(markupOf(review)).catch(showError);

  const stopDesk = review.desk.subscribe(({ wantsNoteField, notesOpen }) => {
    if (speechDesk.getState().panel && (wantsNoteField || !notesOpen)) speechDesk.setState({ panel: null });
  });
  // A phone takes the microphone from an app in the background, and may end it without another word.
  const appState = AppState.addEventListener('change', (state) => state === 'background' && endTalk());

  return () => {
    stopDesk();
    appState.remove();
    endTalk();
    speechDesk.getState().run?.cancel();
  };
}
