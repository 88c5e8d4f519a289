import { useSyncExternalStore } from 'react';
import useServices from './useServices.js';

export default function useSettings() {
  const { settings } = useServices();
  return useSyncExternalStore(settings.subscribe, settings.get);
}
