import type { ReactElement } from 'react';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { useFinish } from './useFinish';

interface Props {
  title: string;
  /** What will be lost. */
  text: string;
  /** The name of the button that goes ahead. */
  action: string;
  onConfirm(): Promise<unknown>;
  onClose(): void;
}

/** Asks before something that cannot be undone. */
export function ConfirmSheet({ title, text, action, onConfirm, onClose }: Props): ReactElement {
  const { busy, finish } = useFinish(onClose);
  return (
    <Sheet
      title={title}
      onClose={onClose}
      actions={
        <>
          <Button name="Cancel" disabled={busy} onPress={onClose} />
          <Button name={action} look="danger" disabled={busy} onPress={() => finish(onConfirm)} />
        </>
      }
    >
      <Text>{text}</Text>
    </Sheet>
  );
}
