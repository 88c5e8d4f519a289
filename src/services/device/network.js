import { addEventListener, configure, fetch as fetchState } from '@react-native-community/netinfo';

// NetInfo would otherwise poll a Google host on iOS. Configuring drops listeners, so it comes before any.
configure({ reachabilityShouldRun: () => false });

// While the state is unknown, a request is worth trying.
const isConnected = (state) => state.isConnected !== false;

export default {
  isConnected: async () => isConnected(await fetchState()),
  subscribe: (listener) => addEventListener((state) => listener(isConnected(state))),
};
