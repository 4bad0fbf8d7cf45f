import type { Gift } from '@petcare/domain/gifts/gift';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SectionTitle } from '@/components/controls/headers';
import { Text } from '@/components/controls/text';
import { ConnectionNotice } from '@/components/places/connection-notice';
import { describeOrigin } from '@/components/places/describe-origin';
import { openPlace } from '@/components/places/open-place';
import { PlaceRow } from '@/components/places/place-row';
import { SPACE } from '@/design/metrics';
import { useNow } from '@/hooks/use-now';
import { useLocating, useOrigin } from '@/hooks/use-origin';
import { useHolidays, usePlaces } from '@/hooks/use-places';
import { useLanguage } from '@/i18n/i18n';

const ROWS_SHOWN = 5;

/** The nearest places that accept a gift, and the way to all of them on the map. */
export function GiftPlaces({ gift }: { gift: Gift }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const now = useNow();
  const clock = { now, at: now, holidayOn: useHolidays() };
  useLocating('never');
  const origin = useOrigin();
  const { lat, lng } = origin.position;
  const results = usePlaces({ lat, lng, radiusKm: 'any', at: now, giftId: gift.id }, now);
  const shown = results.pins.slice(0, ROWS_SHOWN);
  const total = gift.providerIds.length;
  const showOnMap = (): void => router.dismissTo({ pathname: '/', params: { giftId: gift.id } });
  return (
    <View style={styles.section}>
      <SectionTitle
        title={t('gifts.places')}
        action={total > 0 ? { label: t('gifts.showOnMap'), onPress: showOnMap } : undefined}
      />
      <ConnectionNotice renewal={results} shown={shown} />
      <Text variant="secondary">{total > 0 ? describeOrigin(t, language, origin) : t('gifts.noPlaces')}</Text>
      {shown.map((pin) => (
        <PlaceRow key={pin.id} pin={pin} clock={clock} onPress={() => openPlace(pin.id)} />
      ))}
      {total > ROWS_SHOWN && (
        <Text variant="secondary">{t('gifts.morePlaces', { total: total - shown.length })}</Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACE.md } });
