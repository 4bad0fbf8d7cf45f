import type { Position } from '@petcare/domain/geo/position';
import { openURL } from 'expo-linking';
import { Platform, Share } from 'react-native';

import { API_ADDRESS } from './api-address';

/** Coordinates, never a name, which a maps app could match to another branch. */
export async function openDirections({ lat, lng }: Position): Promise<void> {
  await openURL(
    Platform.OS === 'ios'
      ? `https://maps.apple.com/?daddr=${lat},${lng}`
      : `geo:${lat},${lng}?q=${lat},${lng}`,
  );
}

export async function openWebPage(address: string): Promise<void> {
  await openURL(address);
}

/** The API's server also serves the browser app, so the link opens for someone who has not installed it. */
export async function sharePage(title: string, path: string): Promise<'shared' | 'copied'> {
  await Share.share({ title, message: `${title}\n${API_ADDRESS}${path}` });
  return 'shared';
}
