import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';
import type { UseBack } from './port';

export const useBack: UseBack = (active, onBack) => {
  // Subscribing again at each render would move this caller to the front.
  const goBack = useEffectEvent(onBack);
  useEffect(() => {
    if (!active) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      goBack();
      return true;
    });
    return () => subscription.remove();
  }, [active]);
};
