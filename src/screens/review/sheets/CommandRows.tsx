import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Row } from '@/ui/Row';
import type { Command } from '../commands/command';
import { describeKeys, runCommand } from '../commands/CommandButton';
import { useReview } from '../review';

interface Props {
  commands: readonly Command[];
  onClose(): void;
}

/** A menu: choosing a row closes its sheet, then runs the command. */
export function CommandRows({ commands, onClose }: Props): ReactElement {
  const review = useReview();
  return (
    <View>
      {commands.map((command) => (
        <Row
          key={command.name}
          name={command.name}
          icon={command.icon}
          shortcut={describeKeys(command)}
          on={command.isOn?.(review)}
          disabled={command.isEnabled?.(review) === false}
          onPress={() => {
            onClose();
            runCommand(command, review);
          }}
        />
      ))}
    </View>
  );
}
