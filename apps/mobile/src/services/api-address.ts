import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { requireReleaseAddress } from '../../config/release-address';

function defaultAddress(): string {
  if (Platform.OS === 'web') return '';
  // A development build looks for the API on the computer that serves its code.
  return `http://${Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost'}:8080`;
}

const configured: string | undefined = Constants.expoConfig?.extra?.apiUrl || process.env.EXPO_PUBLIC_API_URL;

if (!__DEV__ && Platform.OS !== 'web') requireReleaseAddress(configured);

/** Where the API is, without a trailing slash. Empty in a browser that the API itself serves. */
export const API_ADDRESS = configured ? configured.replace(/\/+$/, '') : defaultAddress();
