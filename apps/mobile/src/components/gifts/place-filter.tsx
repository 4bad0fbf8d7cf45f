import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/controls/icon-button';
import { ListRow } from '@/components/controls/list-row';
import { useNow } from '@/hooks/use-now';
import { usePlace } from '@/hooks/use-place';
import { useLanguage } from '@/i18n/i18n';
import { placeName } from '@/i18n/place-words';

/** Says that the lists hold one place's gifts only, and lifts that filter. */
export function PlaceFilter({ providerId }: { providerId: string }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { place } = usePlace(providerId, useNow());
  return (
    <ListRow
      icon="place"
      label={t('gifts.acceptedAt', { place: place ? placeName(language, place.pin) : t('gifts.thisPlace') })}
      trailing={
        <IconButton
          icon="close"
          color="textSecondary"
          label={t('gifts.showAll')}
          onPress={() => router.setParams({ providerId: undefined })}
        />
      }
    />
  );
}
