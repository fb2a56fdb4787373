import type { ViewProps } from 'react-native';
import { useTyping } from '../notes/useTyping';

/** For a view around sliders. One that is reached with Tab gets the arrow keys; after a drag they still step frames. */
export function useSliderKeys(): Pick<ViewProps, 'onFocus' | 'onBlur'> {
  const typing = useTyping();
  const isSlider = (target: unknown, state = ''): boolean => !!(target as Element).matches?.(`[role=slider]${state}`);
  return {
    onFocus: ({ target }) => isSlider(target, ':focus-visible') && typing.onFocus(),
    onBlur: ({ target }) => isSlider(target) && typing.onBlur(),
  };
}
