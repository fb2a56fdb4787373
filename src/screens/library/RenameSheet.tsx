import { useEffect, useRef, useState, type ComponentRef, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { checkName } from '@/library/forms';
import { Button } from '@/ui/Button';
import { Field } from '@/ui/Field';
import { Sheet } from '@/ui/Sheet';
import { useFinish } from '@/ui/useFinish';

interface Props {
  thing: 'Project' | 'Version' | 'Playlist';
  name: string;
  onSave(name: string): Promise<unknown>;
  onClose(): void;
}

export function RenameSheet({ thing, name, onSave, onClose }: Props): ReactElement {
  const [text, setText] = useState(name);
  const { busy, finish } = useFinish(onClose);
  const { value, errors } = checkName(text);
  const save = (): void => void (value && finish(() => onSave(value)));
  const input = useRef<ComponentRef<typeof TextInput>>(null);
  // In a browser, the menu that this replaces hands the focus back to its own button, after `autoFocus` has acted.
  useEffect(() => input.current?.focus(), []);
  return (
    <Sheet
      title={`Rename ${thing.toLowerCase()}`}
      onClose={onClose}
      actions={<Button name="Save" look="primary" disabled={!value || busy} onPress={save} />}
    >
      <Field
        ref={input}
        name={`${thing} name`}
        autoFocus
        selectTextOnFocus
        value={text}
        error={errors['']}
        onChangeText={setText}
        onSubmitEditing={save}
      />
    </Sheet>
  );
}
