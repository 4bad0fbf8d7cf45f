import { useNetworkState } from 'expo-network';

/** A hint only: a device can claim a connection that carries nothing. */
export function useOnline(): boolean {
  return useNetworkState().isConnected !== false;
}
