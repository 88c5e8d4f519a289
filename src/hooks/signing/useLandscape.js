import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import useDevice from '../useDevice.js';

// A tablet may refuse to turn. Nothing is lost by that, since the screen works in any shape.
const attempt = (request) => Promise.allSettled([request()]);

/** Holds the phone in landscape while the screen is in front. */
export default function useLandscape() {
  const navigation = useNavigation();
  const { platform, orientation } = useDevice();

  useFocusEffect(
    useCallback(() => {
      // iOS ignores a lock that is asked for while a screen slides in.
      if (platform !== 'ios') attempt(orientation.lockLandscape);
      const unsubscribe = navigation.addListener('transitionEnd', ({ data }) => {
        if (!data.closing) attempt(orientation.lockLandscape);
      });
      return () => {
        unsubscribe();
        attempt(orientation.release);
      };
    }, [navigation, platform, orientation]),
  );
}
