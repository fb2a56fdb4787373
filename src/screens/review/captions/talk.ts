import { microphone } from '@/platform/microphone/microphone';
import { MicrophoneDeniedError } from '@/platform/microphone/port';
import { SPEECH_RATE } from '@/platform/whisper/port';
import { modelInUse } from '@/speech/models/modelShelf';
import { monoPcm } from '@/speech/pcm';
import { RECORDING_LIMIT_SEC, Take } from '@/speech/recording';
import { clamp } from '@/time/frames';
import { messageOf, showError, showMessage } from '@/ui/toast';
import { speechServices } from '../../speech/speechServices';
import { markupOf, type Review } from '../review';
import { speechDeskOf } from './speechDesk';

/** In dB: the meter's span below full scale. */
const METER_RANGE = 50;

function levelOf(samples: Float32Array): number {
  const peak = samples.reduce((highest, level) => Math.max(highest, level), 0);
  return clamp(1 + (20 * Math.log10(peak)) / METER_RANGE, 0, 1);
}

async function record(review: Review): Promise<void> {
  const { library, player, desk } = review;
  const speechDesk = speechDeskOf(review);
  const { shown, target } = player.state.getState();
  const take = new Take(shown?.index ?? target);
  const draft = speechServices(library).voiceNotes.begin(markupOf(review), () => take.finish(desk.getState().label));
  const stopWatching = player.state.subscribe((now) => now.shown && take.see(now.shown.index));
  // The clip's own dialogue would be taken down as notes.
  const wasMuted = desk.getState().muted;
  let ended = false;

  function end(how: 'keep' | 'discard'): void {
    if (ended) return;
    ended = true;
    stopWatching();
    speechDesk.setState({ talk: null });
    if (!wasMuted) desk.setState({ muted: false });
    listening.then((stop) => stop()).catch(() => {});
    (how === 'keep' && take.seconds > 0 ? draft.keep() : draft.drop()).catch(showError);
  }

  desk.setState({ muted: true });
  speechDesk.setState({ talk: { live: false, seconds: 0, level: 0, end } });
  const listening = microphone.listen(SPEECH_RATE, {
    onSamples(samples) {
      if (ended) return;
      take.hear(monoPcm([samples]));
      draft.reached(take.seconds);
      speechDesk.setState({ talk: { live: true, seconds: take.seconds, level: levelOf(samples), end } });
      if (take.seconds < RECORDING_LIMIT_SEC) return;
      end('keep');
      showMessage(`A recording ends after ${RECORDING_LIMIT_SEC / 60} minutes. Start another to go on.`);
    },
    onLost() {
      end('keep');
      showError('The microphone stopped, so the recording has ended.');
    },
  });
  await listening.catch((error: unknown) => {
    end('discard');
    if (error instanceof MicrophoneDeniedError) desk.setState({ sheet: 'microphone' });
    else showError(`The microphone could not be opened: ${messageOf(error)}`);
  });
}

export async function toggleTalk(review: Review): Promise<void> {
  const { models } = speechServices(review.library);
  await models.ready;
  const { talk } = speechDeskOf(review).getState();
  if (talk) talk.end('keep');
  else if (modelInUse(models.state.getState(), 'small')) await record(review);
  else review.desk.setState({ sheet: 'speechModel' });
}
