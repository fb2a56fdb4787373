import { useCallback } from 'react';
import { useKeys } from '@/platform/keys/keys';
import type { KeyPress } from '@/platform/keys/port';
import { useReview } from '../review';
import { POINTER_KEYS } from '../tools/pointerKeys';
import { runCommand } from './CommandButton';
import { commandTable } from './commandTable';
import { useKeysFree } from './useKeysFree';

const commands = Object.values(commandTable).flat();

export function useCommandKeys(): void {
  const review = useReview();
  const onPress = useCallback(
    ({ chord, repeat }: KeyPress): boolean => {
      if (review.tools.getState().keyPointer && POINTER_KEYS.includes(chord)) return false;
      const command = commands.find(({ keys }) => keys?.includes(chord));
      if (command && (command.repeats || !repeat)) runCommand(command, review, repeat);
      return command !== undefined;
    },
    [review],
  );
  useKeys(onPress, useKeysFree());
}
