export interface Caption {
  kind: 'caption';
  id: string;
  projectId: string;
  assetId: string;
  createdAt: string;
  startSec: number;
  endSec: number;
  text: string;
}

export type SpeechRecord = Caption;

export const SPEECH_KINDS: readonly SpeechRecord['kind'][] = ['caption'];
