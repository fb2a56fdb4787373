import Captions from 'lucide-react-native/icons/captions';
import Cpu from 'lucide-react-native/icons/cpu';
import Languages from 'lucide-react-native/icons/languages';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { LANGUAGES } from '@/speech/languages';
import { Sheet } from '@/ui/Sheet';
import { saveSettings } from '../../settings/saveSettings';
import type { Command } from '../commands/command';
import { opens } from '../commands/opens';
import type { Review } from '../review';
import { CommandRows } from '../sheets/CommandRows';
import type { SheetProps } from '../sheets/sheetProps';
import { captionCommands } from './captionCommands';
import { saveSubtitles } from './saveSpeech';
import { speechDeskOf } from './speechDesk';
import { spokenOf, useSpoken } from './spoken';

const hasCaptions = (review: Review): boolean => spokenOf(review).captions.length > 0;

export function ActionsSheet({ onClose }: SheetProps): ReactElement {
  const language = LANGUAGES[useSpoken().transcript?.language ?? ''];
  const commands: Command[] = [
    {
      name: 'Show over the picture',
      icon: Captions,
      run: ({ library }) => saveSettings(library, { showCaptions: !library.settings.getState().showCaptions }),
      isOn: ({ library }) => library.settings.getState().showCaptions,
    },
    { name: 'Export SRT', icon: Share, run: (review) => saveSubtitles(review, 'srt'), isEnabled: hasCaptions },
    { name: 'Export WebVTT', icon: Share, run: (review) => saveSubtitles(review, 'vtt'), isEnabled: hasCaptions },
    captionCommands.stillCut,
    { name: 'Speech model', icon: Cpu, run: opens('speechModel') },
    { name: 'Spoken language', icon: Languages, run: opens('language') },
    {
      name: 'Transcribe again',
      icon: RefreshCw,
      run: opens('transcribeAgain'),
      isEnabled: (review) => !!spokenOf(review).transcript && !speechDeskOf(review).getState().run,
    },
  ];
  return (
    <Sheet title={language ? `Captions in ${language}` : 'Captions'} width={380} onClose={onClose}>
      <CommandRows commands={commands} onClose={onClose} />
    </Sheet>
  );
}
