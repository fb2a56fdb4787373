import { useEffect, useRef } from 'react';
import { useReview } from '../review';

/** Handlers for a field outside any sheet, which switch the command keys off while it has the focus. */
export function useTyping(): { onFocus(): void; onBlur(): void } {
  const { desk } = useReview();
  const focused = useRef(false);
  const report = (typing: boolean): void => {
    focused.current = typing;
    desk.setState({ typing });
  };
  // A field that is removed while focused reports no blur.
  useEffect(
    () => () => {
      if (focused.current) desk.setState({ typing: false });
    },
    [desk],
  );
  return { onFocus: () => report(true), onBlur: () => report(false) };
}
