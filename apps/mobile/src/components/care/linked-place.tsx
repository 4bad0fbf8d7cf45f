import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/controls/list-row';
import { openPlace } from '@/components/places/open-place';
import { useNow } from '@/hooks/use-now';
import { usePlace } from '@/hooks/use-place';
import { useLanguage } from '@/i18n/i18n';
import { placeName } from '@/i18n/place-words';

export function LinkedPlace({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { place, gone } = usePlace(id, useNow());
  if (gone) return <ListRow icon="place" label={t('careItems.providerGone')} />;
  return (
    <ListRow
      icon="place"
      label={place ? placeName(language, place.pin) : t('careItems.providerLinked')}
      onPress={() => openPlace(id)}
    />
  );
}
