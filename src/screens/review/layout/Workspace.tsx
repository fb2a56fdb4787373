import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { colors, space } from '@/ui/theme';
import { CaptionOverlay } from '../captions/CaptionOverlay';
import { CaptionsSwitch } from '../captions/CaptionsSwitch';
import { TalkBar } from '../captions/TalkBar';
import { CommandButton } from '../commands/CommandButton';
import { screenCommands } from '../commands/screenCommands';
import { useCommandKeys } from '../commands/useCommandKeys';
import { CompareBar } from '../compare/CompareBar';
import { ExposureBar } from '../exposure/ExposureBar';
import { NotesPanel } from '../notes/NotesPanel';
import { useDesk, useReview } from '../review';
import { ScrubBar } from '../scrub/ScrubBar';
import { OpenSheet } from '../sheets/OpenSheet';
import { Stage } from '../stage/Stage';
import { isCrowded } from '../stage/stageControl';
import { ViewBar } from '../stage/ViewBar';
import { ViewOptions } from '../stage/ViewOptions';
import { TrackingBar } from '../tools/TrackingBar';
import { Transport } from '../transport/Transport';
import { Header } from './Header';
import { Notices } from './Notices';
import { ToolRail, ToolRow } from './Tools';
import { useLayout } from './useLayout';

function CommandKeys(): null {
  useCommandKeys();
  return null;
}

/** One tree serves every size, so that turning the device keeps the stage, the zoom and the field's focus. */
export function Workspace(): ReactElement {
  const layout = useLayout();
  const { narrow, short, notesWidth, barsBeside, compactTransport, squeezed } = layout;
  const fullScreen = useDesk((desk) => desk.fullScreen);
  const notesOpen = useDesk((desk) => desk.notesOpen);
  const crowded = useStore(useReview().stage.state, isCrowded);
  const notesBelow = [styles.notesBelow, !squeezed && ({ height: !narrow ? '32%' : crowded ? '23%' : '38%' } as const)];

  return (
    <>
      {fullScreen ? <StatusBar hidden /> : <Header layout={layout} />}
      <Notices />
      <TalkBar />
      <View style={[styles.fill, notesWidth !== null && styles.across]}>
        <View style={[styles.fill, styles.across]}>
          {!fullScreen && !narrow && <ToolRail double={short} />}
          <View style={styles.fill}>
            <View style={styles.picture}>
              {!fullScreen && !short && !squeezed && <ViewBar />}
              {!fullScreen && !barsBeside && <ViewOptions />}
              <View style={styles.fill}>
                <Stage />
                <CaptionOverlay />
              </View>
              {!fullScreen && <CompareBar />}
              <TrackingBar />
              {fullScreen && (
                <CommandButton command={screenCommands.leaveFullScreen} look="filled" style={styles.corner} />
              )}
            </View>
            <View style={squeezed && styles.hidden}>
              {!fullScreen && !barsBeside && <ExposureBar />}
              <ScrubBar />
              <Transport compact={compactTransport} />
              {!fullScreen && narrow && <ToolRow />}
            </View>
          </View>
        </View>
        {!fullScreen && (notesOpen || barsBeside) && (
          <View style={notesWidth === null ? notesBelow : [styles.notesBeside, { width: notesWidth }]}>
            {barsBeside && !squeezed && (
              <View style={[styles.bars, notesOpen ? styles.overNotes : styles.fill]}>
                <ViewOptions />
                <ExposureBar />
              </View>
            )}
            {notesOpen && (
              <CaptionsSwitch squeezed={squeezed}>
                <NotesPanel fieldsOnly={squeezed} />
              </CaptionsSwitch>
            )}
          </View>
        )}
      </View>
      <OpenSheet />
      <CommandKeys />
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  across: { flexDirection: 'row' },
  hidden: { display: 'none' },
  picture: { flex: 1, overflow: 'hidden', backgroundColor: colors.stage },
  corner: { position: 'absolute', top: space.s, right: space.s },
  notesBeside: { justifyContent: 'flex-end', borderLeftWidth: 1, borderLeftColor: colors.line },
  bars: { paddingTop: space.xs },
  overNotes: { borderBottomWidth: 1, borderBottomColor: colors.line },
  notesBelow: { borderTopWidth: 1, borderTopColor: colors.line },
});
