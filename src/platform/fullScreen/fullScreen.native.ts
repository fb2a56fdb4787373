import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useBack } from '../back/back.native';
import type { UseFullScreen } from './port';

/** The status bar is the screen's to hide. Android's back button leaves full screen before it leaves the screen. */
export const useFullScreen: UseFullScreen = (on, onLeft) => {
  const navigation = useNavigation();
  useEffect(() => navigation.setOptions({ navigationBarHidden: on, autoHideHomeIndicator: on }), [navigation, on]);
  useBack(on, onLeft);
};
