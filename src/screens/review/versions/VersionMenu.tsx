import AudioLines from 'lucide-react-native/icons/audio-lines';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Images from 'lucide-react-native/icons/images';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { OpenProject } from '@/library/openProject';
import { counted } from '@/notes/counted';
import { Button } from '@/ui/Button';
import { ConfirmSheet } from '@/ui/ConfirmSheet';
import { Row } from '@/ui/Row';
import { Sheet } from '@/ui/Sheet';
import { colors, space } from '@/ui/theme';
import { showError } from '@/ui/toast';
import { importFrom, type ImportSource } from '../../import/importQueue';
import { RenameSheet } from '../../library/RenameSheet';
import { useLibrary } from '../../LibraryContext';
import { carryCommand } from '../carry/carryCommand';
import { useSitting } from '../session/sitting';
import { AudioSheet } from './AudioSheet';
import { ShotList } from './ShotList';
import { ShotRows } from './ShotRows';

interface Props {
  project: OpenProject;
  withShots: boolean;
  /** Left out where the version's media is not open. */
  onCarry?(): void;
  onClose(): void;
}

/** A project's versions. It turns into the form or the question that was chosen. */
export function VersionMenu({ project: open, withShots, onCarry, onClose }: Props): ReactElement {
  const library = useLibrary();
  const sitting = useSitting();
  const { project, assets, markup } = useStore(open.state);
  const current = assets.find(({ id }) => id === project.currentAssetId)!;
  const [{ step, asset }, setStep] = useState({
    step: 'menu' as 'menu' | 'rename' | 'remove' | 'audio' | 'shots',
    asset: current,
  });
  const add = (source: ImportSource): void => importFrom(source, { projectId: project.id, onPicked: onClose });

  if (step === 'shots') return <ShotList project={open} onClose={onClose} />;
  if (step === 'audio') return <AudioSheet asset={asset} onClose={onClose} />;
  if (step === 'rename')
    return (
      <RenameSheet
        thing="Version"
        name={asset.name}
        onSave={(name) => library.renameVersion(project.id, asset.id, name)}
        onClose={onClose}
      />
    );
  if (step === 'remove') {
    const notes = counted(markup[asset.id].notes.length, 'note');
    return (
      <ConfirmSheet
        title={`Remove “${asset.name}”?`}
        text={`Its ${notes}, its drawings and the library’s copy of “${asset.fileName}” will be removed for good. Your original is not touched.`}
        action="Remove version"
        onConfirm={async () => sitting.whileClosed(() => library.removeVersion(project.id, asset.id))}
        onClose={onClose}
      />
    );
  }

  return (
    <Sheet title={project.name} width={440} onClose={onClose}>
      {withShots && <ShotRows project={open} onList={() => setStep({ step: 'shots', asset })} onClose={onClose} />}
      <View>
        {[...assets].reverse().map((version) => (
          <View key={version.id} testID="version-row" style={styles.version}>
            <Row
              name={version.name}
              detail={`${version.fileName} · ${markup[version.id].notes.filter(({ status }) => status === 'open').length} open`}
              on={version === current}
              style={styles.fill}
              onPress={() => {
                onClose();
                library.switchVersion(project.id, version.id).catch(showError);
              }}
            />
            <Button
              name={`Rename ${version.name}`}
              icon={Pencil}
              onPress={() => setStep({ step: 'rename', asset: version })}
            />
            {assets.length > 1 && (
              <Button
                name={`Remove ${version.name}`}
                icon={Trash}
                onPress={() => setStep({ step: 'remove', asset: version })}
              />
            )}
          </View>
        ))}
      </View>
      <View style={styles.actions}>
        {onCarry && assets.length > 1 && <Row name={carryCommand.name} icon={carryCommand.icon} onPress={onCarry} />}
        <Row name="Add version" icon={Plus} onPress={() => add('files')} />
        <Row name="Add from a folder" icon={FolderOpen} onPress={() => add('folder')} />
        <Row name="Add from Photos" icon={Images} onPress={() => add('photos')} />
        {current.facts.type === 'sequence' && (
          <Row
            name="Audio"
            icon={AudioLines}
            detail={current.audio?.fileName ?? 'Attach a sound file for lip sync'}
            onPress={() => setStep({ step: 'audio', asset: current })}
          />
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  version: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  fill: { flex: 1 },
  actions: { paddingTop: space.s, marginTop: -space.s, borderTopWidth: 1, borderTopColor: colors.line },
});
