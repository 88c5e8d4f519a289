import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { Dimensions } from 'react-native';
import useDevice from '../useDevice.js';

// A tablet may reject orientation requests. The screen works in both orientations, so the error needs no handling.
const ignoreError = () => {};

/** Locks the device to landscape while the screen is focused, then restores the previous orientation. */
export default function useLandscapeLock() {
  const navigation = useNavigation();
  const { platform, orientation } = useDevice();

  useFocusEffect(
    useCallback(() => {
      const { width, height } = Dimensions.get('window');
      const lockLandscape = () => orientation.lockLandscape().catch(ignoreError);

      // iOS ignores a lock that is requested during a screen transition.
      if (platform !== 'ios') lockLandscape();
      const unsubscribe = navigation.addListener('transitionEnd', ({ data }) => {
        if (!data.closing) lockLandscape();
      });
      return () => {
        unsubscribe();
        orientation.release({ restorePortrait: height > width }).catch(ignoreError);
      };
    }, [navigation, platform, orientation]),
  );
}
