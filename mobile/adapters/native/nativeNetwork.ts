import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { NetworkAdapter } from '../network';

// By default NetInfo polls a Google URL to test reachability.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const nativeNetwork: NetworkAdapter = {
  watchConnection(listener) {
    // `isConnected` is null while the state is unknown.
    const unsubscribe = NetInfo.addEventListener((state) => listener(state.isConnected !== false));
    // iOS reports no change that happened while the app was in the background.
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') {
        void NetInfo.refresh();
      }
    });
    return () => {
      unsubscribe();
      appStateSubscription.remove();
    };
  },
};
