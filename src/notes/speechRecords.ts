interface SpeechOfVersion {
  id: string;
  projectId: string;
  assetId: string;
  createdAt: string;
}

/**
 * A version has at most one. Its times, and its captions', are seconds of the sound itself: of the attached file, for a
 * sequence. So they stay on their words at any frame rate and any offset.
 */
export interface Transcript extends SpeechOfVersion {
  kind: 'transcript';
  /** Whisper's code; 'auto' until enough has been heard. */
  language: string;
  /** Where to go on from; null once the whole clip is done. */
  resumeSec: number | null;
}

export interface Caption extends SpeechOfVersion {
  kind: 'caption';
  /** Undo can bring back a caption of a transcript that has since been replaced. Such a caption does not show. */
  transcriptId: string;
  startSec: number;
  endSec: number;
  text: string;
}

export type SpeechRecord = Transcript | Caption;

export const SPEECH_KINDS: readonly SpeechRecord['kind'][] = ['transcript', 'caption'];
