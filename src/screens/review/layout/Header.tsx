import PanelBottom from 'lucide-react-native/icons/panel-bottom';
import PanelRight from 'lucide-react-native/icons/panel-right';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { capturePng } from '../../export/capture';
import { CaptionsButton } from '../captions/CaptionsButton';
import { CommandButton } from '../commands/CommandButton';
import { screenCommands } from '../commands/screenCommands';
import { CompareButton } from '../compare/CompareButton';
import { useReview } from '../review';
import { ViewBar } from '../stage/ViewBar';
import { PlaybackControls } from '../transport/PlaybackControls';
import { ShotButtons } from '../versions/ShotButtons';
import { VersionChip } from '../versions/VersionChip';
import { TitleBar } from './TitleBar';
import type { Layout } from './useLayout';

export function Header({ layout: { narrow, short, notesWidth, compactTransport } }: { layout: Layout }): ReactElement {
  const name = useStore(useReview().project.state, ({ project }) => project.name);
  return (
    <TitleBar
      title={name}
      afterTitle={
        <>
          <VersionChip />
          {!narrow && !short && <ShotButtons />}
        </>
      }
    >
      {short && <ViewBar />}
      {compactTransport && !narrow && <PlaybackControls compact />}
      {!narrow && !short && (
        <>
          <CompareButton compact={compactTransport} />
          <CaptionsButton compact={compactTransport} />
          <CommandButton command={capturePng} />
        </>
      )}
      <CommandButton command={screenCommands.export} text={narrow || short ? undefined : 'Export'} />
      <CommandButton command={screenCommands.more} />
      <CommandButton command={screenCommands.notesPanel} icon={notesWidth === null ? PanelBottom : PanelRight} />
    </TitleBar>
  );
}
