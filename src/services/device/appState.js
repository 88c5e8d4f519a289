import { AppState } from 'react-native';

export default {
  /** iOS's "inactive" counts as the background: the app switcher can end the app from there with no further event. */
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) =>
      listener(state === 'active' ? 'active' : 'background'),
    );
    return () => subscription.remove();
  },
};
