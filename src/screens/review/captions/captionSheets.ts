import { LanguageSheet } from '../../speech/LanguageChoice';
import { ActionsSheet } from './ActionsSheet';
import { CaptionSheet } from './CaptionSheet';
import { MicrophoneSheet, ModelSheet, TranscribeAgainSheet } from './promptSheets';
import { StillCutSheet } from './StillCutSheet';
import { SummarySheet } from './SummarySheet';

export const captionSheets = {
  caption: CaptionSheet,
  captionActions: ActionsSheet,
  language: LanguageSheet,
  microphone: MicrophoneSheet,
  speechModel: ModelSheet,
  stillCut: StillCutSheet,
  summary: SummarySheet,
  transcribeAgain: TranscribeAgainSheet,
};
