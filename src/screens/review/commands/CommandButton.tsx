import { useCallback, useSyncExternalStore, type ReactElement } from 'react';
import { Button, type ButtonProps } from '@/ui/Button';
import { showError } from '@/ui/toast';
import { onReviewChange, useReview, type Review } from '../review';
import type { Command } from './command';

export function runCommand(command: Command, review: Review, repeat = false): void {
  if (command.isEnabled?.(review) === false) return;
  (async () => command.run(review, { repeat }))().catch(showError);
}

const KEY_SYMBOLS: Record<string, string> = {
  ArrowLeft: '←',
  ArrowRight: '→',
  ArrowUp: '↑',
  ArrowDown: '↓',
  PageUp: 'Page Up',
  PageDown: 'Page Down',
  Mod: 'Ctrl/⌘',
};

export function describeKeys({ keys }: Command): string | undefined {
  return keys?.map((chord) => chord.replace(/\w+/g, (key) => KEY_SYMBOLS[key] ?? key)).join(' or ');
}

/** A value derived from the review's stores. It must be a primitive, or keep its identity. */
export function useReviewValue<T>(read: (review: Review) => T): T {
  const review = useReview();
  const subscribe = useCallback((onChange: () => void) => onReviewChange(review, onChange), [review]);
  return useSyncExternalStore(subscribe, () => read(review));
}

export function CommandButton({ command, ...look }: { command: Command } & Partial<ButtonProps>): ReactElement {
  const review = useReview();
  const on = useReviewValue((current) => command.isOn?.(current));
  const enabled = useReviewValue((current) => command.isEnabled?.(current) ?? true);
  return (
    <Button
      name={command.name}
      icon={command.icon}
      shortcut={describeKeys(command)}
      on={on}
      disabled={!enabled}
      onPress={() => runCommand(command, review)}
      onRepeat={command.repeats ? () => runCommand(command, review, true) : undefined}
      {...look}
    />
  );
}
