import { useCallback, useEffect, useRef } from 'react';
import { useReview } from '../review';

/** Handlers for a field outside any sheet, which switch the command keys off while it has the focus. */
export function useTyping(onChange?: (focused: boolean) => void): { onFocus(): void; onBlur(): void } {
  const { desk } = useReview();
  const focused = useRef(false);
  const report = useCallback(
    (typing: boolean): void => {
      focused.current = typing;
      desk.setState({ typing });
      onChange?.(typing);
    },
    [desk, onChange],
  );
  // A field that is removed while focused reports no blur.
  useEffect(
    () => () => {
      if (focused.current) report(false);
    },
    [report],
  );
  return { onFocus: () => report(true), onBlur: () => report(false) };
}
