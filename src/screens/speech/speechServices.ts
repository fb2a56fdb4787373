import { bytesToHex } from '@noble/hashes/utils.js';
import { CryptoDigestAlgorithm, digest, randomUUID } from 'expo-crypto';
import type { Library } from '@/library/library';
import { download } from '@/platform/download/download';
import { whisper } from '@/platform/whisper/whisper';
import { ModelShelf, modelInUse } from '@/speech/models/modelShelf';
import { explainFailure, transcribe, type Transcription } from '@/speech/transcribe';
import { VoiceNotes } from '@/speech/voiceNotes';
import { showMessage } from '@/ui/toast';

export interface SpeechServices {
  models: ModelShelf;
  voiceNotes: VoiceNotes;
  /** With the model in use. Rejects with a message for the user. */
  transcribe(job: Omit<Transcription, 'whisper' | 'model'>): Promise<void>;
}

function start(library: Library): SpeechServices {
  const { files, ensureSpace } = library;
  const models = new ModelShelf({
    files,
    ensureSpace,
    network: download,
    sha256: async (bytes) => bytesToHex(new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes))),
  });

  const withModel: SpeechServices['transcribe'] = async (job) => {
    await models.ready;
    const id = modelInUse(models.state.getState(), library.settings.getState().speechModel);
    const model = id && (await models.open(id));
    if (!model) throw new Error('No speech model is installed.');
    await transcribe({ ...job, whisper, model }).catch((error: unknown) => {
      throw new Error(explainFailure(error, id === 'small'));
    });
  };

  const voiceNotes = new VoiceNotes({
    files,
    library,
    transcribe: (job) =>
      withModel({ ...job, fromSec: 0, earlier: [], language: library.settings.getState().speechLanguage }),
    newId: randomUUID,
    onNotes: (count) => showMessage(count === 1 ? 'Added a spoken note.' : `Added ${count} spoken notes.`),
  });
  return { models, voiceNotes, transcribe: withModel };
}

const started = new WeakMap<Library, SpeechServices>();

/** Made at first use. A download or a recording's transcription goes on from screen to screen. */
export function speechServices(library: Library): SpeechServices {
  if (!started.has(library)) started.set(library, start(library));
  return started.get(library)!;
}
