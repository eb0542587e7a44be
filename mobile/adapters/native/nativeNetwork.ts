import NetInfo from '@react-native-community/netinfo';

import type { NetworkAdapter } from '../network';

// By default NetInfo polls a Google URL to test reachability.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const nativeNetwork: NetworkAdapter = {
  // `isConnected` is null while the state is unknown.
  watchConnection: (listener) => NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
};
