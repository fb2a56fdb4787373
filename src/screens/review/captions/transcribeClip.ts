import { createPacer } from '@/media/audio/pacer';
import { giveWay } from '@/media/foreground';
import { SPEECH_RATE } from '@/platform/whisper/port';
import { monoPcm } from '@/speech/pcm';
import { moved, soundStartOf } from '@/speech/soundTime';
import type { Sound } from '@/speech/transcribe';
import { advanceTranscript, newTranscript } from '@/speech/transcript';
import { messageOf } from '@/ui/toast';
import { speechServices } from '../../speech/speechServices';
import { assetOf, markupOf, type Review } from '../review';
import { speechDeskOf } from './speechDesk';
import { spokenOf } from './spoken';

/** Goes on with an unfinished transcript, unless `afresh`. Each chunk's captions are stored as they come. */
export async function transcribeClip(review: Review, { afresh = false } = {}): Promise<void> {
  const { library, project, clip } = review;
  const desk = speechDeskOf(review);
  if (desk.getState().run) return;
  const { transcript: earlier, captions, clock } = spokenOf(review);
  const chosen = library.settings.getState().speechLanguage;
  const resumed = !afresh && earlier?.resumeSec != null;
  const transcript = resumed ? earlier : newTranscript(markupOf(review), project.author, chosen);

  const asset = assetOf(review);
  const soundStartSec = soundStartOf(asset);

  const job = new AbortController();
  const { signal } = job;
  const sound: Sound = {
    durationSec: clock.secondsOf(clock.frameCount),
    async read(start, duration) {
      await giveWay();
      const stretch = { start, duration, sampleRate: SPEECH_RATE };
      const samples = await clip.sound!.read(stretch, createPacer(signal)).catch((cause: unknown) => {
        throw new Error('This device cannot decode the clip’s sound. Export it again with AAC or PCM audio.', {
          cause,
        });
      });
      return monoPcm(samples);
    },
  };
  const report = (sec: number | null): void =>
    desk.setState({
      problem: null,
      run: { fraction: sec === null ? 1 : sec / sound.durationSec, cancel: () => job.abort() },
    });

  report(transcript.resumeSec);
  try {
    await speechServices(library).transcribe({
      sound,
      signal,
      fromSec: transcript.resumeSec!,
      earlier: resumed ? captions : [],
      language: chosen === 'auto' ? transcript.language : chosen,
      onAdvance(advance) {
        const { assets, speech } = project.state.getState();
        // A review stays up for a moment after its sound was replaced.
        if (assets.find(({ id }) => id === asset.id)?.audio?.storedName !== asset.audio?.storedName) return job.abort();
        const edit = advanceTranscript(speech, transcript, project.author, {
          ...advance,
          phrases: moved(advance.phrases, -soundStartSec),
          resumeSec: advance.resumeSec === null ? null : advance.resumeSec - soundStartSec,
        });
        project.apply(edit, { undoable: false });
        report(advance.resumeSec);
      },
    });
  } catch (error) {
    if (!signal.aborted) desk.setState({ problem: messageOf(error) });
  } finally {
    desk.setState({ run: null });
  }
}
