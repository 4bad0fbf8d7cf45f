import { openSettings } from 'expo-linking';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { ListRow } from '@/components/controls/list-row';
import { onReturnToApp } from '@/services/app-events';
import { askLocationAccess, readLocationAccess, type LocationAccess } from '@/services/location';

export function LocationRow(): ReactElement {
  const { t } = useTranslation();
  const [access, setAccess] = useState<LocationAccess>();

  // The map and the system settings can both change it.
  useFocusEffect(
    useCallback(() => {
      const read = (): void => void readLocationAccess().then(setAccess);
      read();
      return onReturnToApp(read);
    }, []),
  );

  const canAsk = access === 'not-asked' || access === 'denied';
  const ask = (): Promise<void> => askLocationAccess().then(setAccess);
  // A page cannot open the browser's settings.
  const change = Platform.OS === 'web' ? undefined : openSettings;
  return (
    <ListRow
      icon={access === 'granted' ? 'locate' : 'locationOff'}
      label={t('profile.location')}
      detail={access && t(`profile.locationAccess.${access}`)}
      onPress={canAsk ? ask : change}
    />
  );
}
