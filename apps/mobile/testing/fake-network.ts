import { useSyncExternalStore } from 'react';

type State = { isConnected: boolean; isInternetReachable: boolean };

const stateOf = (online: boolean): State => ({ isConnected: online, isInternetReachable: online });
const listeners = new Set<(state: State) => void>();
let state = stateOf(true);

export const isOnline = () => state.isConnected;

/** Airplane mode: tells the app, and makes the fake API unreachable. */
export function setOnline(online: boolean) {
  state = stateOf(online);
  listeners.forEach((listener) => listener(state));
}

export function resetNetwork() {
  state = stateOf(true);
}

export const getNetworkStateAsync = async () => state;

export function addNetworkStateListener(listener: (state: State) => void) {
  listeners.add(listener);
  return { remove: () => void listeners.delete(listener) };
}

const subscribe = (listener: () => void) => addNetworkStateListener(listener).remove;

export const useNetworkState = () => useSyncExternalStore(subscribe, () => state);
