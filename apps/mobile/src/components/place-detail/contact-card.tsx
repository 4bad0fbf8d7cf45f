import type { SavedPlace } from '@petcare/domain/directory/saved-places';
import { metresBetween } from '@petcare/domain/geo/position';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/controls/card';
import { ListRow } from '@/components/controls/list-row';
import { useLanguage } from '@/i18n/i18n';
import { describeDistance, describeLocality, describePhone } from '@/i18n/place-words';
import { useWhereabouts } from '@/stores/whereabouts-store';

export function ContactCard({ place: { pin, details } }: { place: SavedPlace }): ReactElement {
  const { t } = useTranslation();
  const locality = describeLocality(t, useLanguage(), pin);
  const user = useWhereabouts(({ state, position }) => (state === 'found' ? position : undefined));
  const [address, area] = [details?.address, locality].filter(Boolean);
  return (
    <Card>
      {!!address && <ListRow icon="place" label={address} detail={area} />}
      {!!pin.phone && <ListRow icon="call" label={describePhone(t, pin.phone)} />}
      <ListRow
        icon="map"
        label={t('places.detail.showOnMap')}
        detail={
          user && t('places.detail.fromYou', { distance: describeDistance(t, metresBetween(user, pin)) })
        }
        onPress={() => router.dismissTo({ pathname: '/', params: { place: pin.id } })}
      />
    </Card>
  );
}
