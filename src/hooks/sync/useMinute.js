import { useEffect, useState } from 'react';
import useDevice from '../useDevice.js';

/** The time, read again each minute and on return to the app, so that a task turns overdue while it is in view. */
export default function useMinute() {
  const device = useDevice();
  const [now, setNow] = useState(() => device.now());
  useEffect(() => {
    const tick = () => setNow(device.now());
    const timer = setInterval(tick, 60000);
    const unsubscribe = device.appState.subscribe(tick);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [device]);
  return now;
}
