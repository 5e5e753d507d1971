import NetInfo from '@react-native-community/netinfo';

import type { ConnectivityAdapter } from './types';

export function createNativeConnectivity(): ConnectivityAdapter {
  // NetInfo polls a third-party URL by default. The live connection already tests our server.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    subscribe(listener) {
      let previousNetwork: string | undefined;
      // NetInfo delivers the first state asynchronously, even after the listener is removed.
      let isSubscribed = true;
      const unsubscribe = NetInfo.addEventListener(({ type, isConnected }) => {
        // NetInfo also reports changes of signal strength, which must not cause a reconnection.
        const network = `${type}:${isConnected}`;
        if (isSubscribed && network !== previousNetwork) {
          previousNetwork = network;
          listener(isConnected !== false);
        }
      });
      return () => {
        isSubscribed = false;
        unsubscribe();
      };
    },
  };
}
