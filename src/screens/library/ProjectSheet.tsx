import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { checkName } from '@/library/forms';
import type { Project } from '@/library/records';
import { Button } from '@/ui/Button';
import { Field } from '@/ui/Field';
import { Row } from '@/ui/Row';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { showError } from '@/ui/toast';
import { useLibrary } from '../LibraryContext';

/** A project's menu, which turns into the form or the question that was chosen. */
export function ProjectSheet({ project, onClose }: { project: Project; onClose(): void }): ReactElement {
  const library = useLibrary();
  const [step, setStep] = useState<'menu' | 'rename' | 'delete'>('menu');
  const [name, setName] = useState(project.name);
  const [busy, setBusy] = useState(false);

  function finish(work: Promise<void>): void {
    setBusy(true);
    work.then(onClose, (error) => {
      setBusy(false);
      showError(error);
    });
  }

  if (step === 'rename') {
    const { value, errors } = checkName(name);
    const save = (): void => void (value && finish(library.renameProject(project.id, value)));
    return (
      <Sheet
        title="Rename project"
        onClose={onClose}
        actions={<Button name="Save" look="primary" disabled={!value || busy} onPress={save} />}
      >
        <Field
          name="Project name"
          autoFocus
          selectTextOnFocus
          value={name}
          error={errors['']}
          onChangeText={setName}
          onSubmitEditing={save}
        />
      </Sheet>
    );
  }

  if (step === 'delete') {
    return (
      <Sheet
        title={`Delete “${project.name}”?`}
        onClose={onClose}
        actions={
          <>
            <Button name="Cancel" disabled={busy} onPress={onClose} />
            <Button
              name="Delete project"
              look="danger"
              disabled={busy}
              onPress={() => finish(library.deleteProject(project.id))}
            />
          </>
        }
      >
        <Text>
          Its notes and the library’s copy of its media will be removed for good. Your original file is not touched.
        </Text>
      </Sheet>
    );
  }

  return (
    <Sheet title={project.name} onClose={onClose}>
      <View>
        <Row name="Rename" icon={Pencil} onPress={() => setStep('rename')} />
        <Row name="Delete" icon={Trash} danger onPress={() => setStep('delete')} />
      </View>
    </Sheet>
  );
}
