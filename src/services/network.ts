import { addNetworkStateListener } from 'expo-network';

export interface Network {
  /** Calls `listener` when the device regains a connection. Returns an unsubscriber. */
  subscribeToReconnection(listener: () => void): () => void;
}

export function createNetwork(): Network {
  return {
    subscribeToReconnection(listener) {
      // Android repeats the event on every capability change, so only a transition counts. The
      // initial value covers an app that starts offline.
      let wasOnline = false;
      const subscription = addNetworkStateListener(({ isConnected, isInternetReachable }) => {
        const isOnline = isConnected === true && isInternetReachable !== false;
        if (isOnline && !wasOnline) listener();
        wasOnline = isOnline;
      });
      return () => subscription.remove();
    },
  };
}
