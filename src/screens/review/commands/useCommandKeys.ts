import { useIsFocused } from '@react-navigation/native';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useKeys } from '@/platform/keys/keys';
import type { KeyPress } from '@/platform/keys/port';
import { openSheets } from '@/ui/Sheet';
import { useDesk, useReview } from '../review';
import { runCommand } from './CommandButton';
import { commandTable } from './commandTable';

const commands = Object.values(commandTable).flat();

export function useCommandKeys(): void {
  const review = useReview();
  const free = useDesk(({ sheet, typing }) => sheet === null && !typing);
  const covered = useStore(openSheets, (count) => count > 0);
  const focused = useIsFocused();
  const onPress = useCallback(
    ({ chord, repeat }: KeyPress): boolean => {
      const command = commands.find(({ keys }) => keys?.includes(chord));
      if (command && (command.repeats || !repeat)) runCommand(command, review, repeat);
      return command !== undefined;
    },
    [review],
  );
  useKeys(onPress, free && !covered && focused);
}
