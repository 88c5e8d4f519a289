import { loadAsync } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import fontFiles from '../../core/fontFiles.js';
import { createServices } from '../../services/index.js';

SplashScreen.preventAutoHideAsync();

/** Opens the services and loads the fonts behind the splash screen. A font that fails leaves the system's in place. */
export default function useStartUp({ device, backend }) {
  const [outcome, setOutcome] = useState(null);

  useEffect(() => {
    if (outcome) {
      SplashScreen.hide();
      return;
    }
    Promise.allSettled([createServices({ device, backend }), loadAsync(fontFiles)]).then(([opening]) =>
      setOutcome(opening),
    );
  }, [device, backend, outcome]);

  return { services: outcome?.value, error: outcome?.reason, retry: () => setOutcome(null) };
}
