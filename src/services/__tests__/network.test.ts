import { addNetworkStateListener } from 'expo-network';

import { createNetwork } from '../network';

jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn() }));

const ONLINE = { isConnected: true, isInternetReachable: true };
const OFFLINE = { isConnected: false, isInternetReachable: false };
const CAPTIVE_PORTAL = { isConnected: true, isInternetReachable: false };

function subscribeListener() {
  const remove = jest.fn();
  const addListener = jest.mocked(addNetworkStateListener).mockReturnValue({ remove });
  const listener = jest.fn();
  const unsubscribe = createNetwork().subscribeToReconnection(listener);
  return { listener, remove, unsubscribe, emitState: addListener.mock.lastCall![0] };
}

test.each([
  ['going offline', [OFFLINE], 0],
  ['a network without internet', [OFFLINE, CAPTIVE_PORTAL], 0],
  ['repeated online events', [ONLINE, ONLINE, ONLINE], 1],
  ['two outages', [OFFLINE, ONLINE, CAPTIVE_PORTAL, ONLINE], 2],
])('counts the reconnections of %s', (_, states, expectedCount) => {
  const { listener, emitState } = subscribeListener();
  states.forEach((state) => emitState(state));
  expect(listener).toHaveBeenCalledTimes(expectedCount);
});

test('unsubscribing removes the native listener', () => {
  const { remove, unsubscribe } = subscribeListener();
  unsubscribe();
  expect(remove).toHaveBeenCalledTimes(1);
});
