import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { BackHandler } from 'react-native';
import type { UseFullScreen } from './port';

/** The status bar is the screen's to hide. Android's back button leaves full screen before it leaves the screen. */
export const useFullScreen: UseFullScreen = (on, onLeft) => {
  const navigation = useNavigation();
  useEffect(() => {
    navigation.setOptions({ navigationBarHidden: on, autoHideHomeIndicator: on });
    if (!on) return;
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      onLeft();
      return true;
    });
    return () => back.remove();
  }, [navigation, on, onLeft]);
};
