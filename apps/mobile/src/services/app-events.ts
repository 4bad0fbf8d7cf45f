import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

/** Calls back when the device says that it has a connection again. It can be wrong, so treat it as a hint. */
export function onReconnect(listener: () => void): () => void {
  const subscription = addNetworkStateListener(({ isConnected }) => isConnected && listener());
  return () => subscription.remove();
}

export function onReturnToApp(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => state === 'active' && listener());
  return () => subscription.remove();
}
