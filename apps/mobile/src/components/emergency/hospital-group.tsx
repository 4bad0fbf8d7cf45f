import type { NearbyPin } from '@petcare/domain/directory/pin';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/controls/button';
import { Card } from '@/components/controls/card';
import { Tappable } from '@/components/controls/tappable';
import { Text } from '@/components/controls/text';
import { openPlace } from '@/components/places/open-place';
import { PlaceActions } from '@/components/places/place-actions';
import { PlaceFacts } from '@/components/places/place-facts';
import { SPACE } from '@/design/metrics';
import type { StatusClock } from '@/i18n/describe-status';

// Few at first, so that the next group is not far down the page.
const FIRST_SHOWN = 3;
const MORE_SHOWN = 10;

interface Props {
  title: string;
  pins: readonly NearbyPin[];
  clock: StatusClock;
}

export function HospitalGroup({ title, pins, clock }: Props): ReactElement | null {
  const { t } = useTranslation();
  const [shown, setShown] = useState(FIRST_SHOWN);
  if (pins.length === 0) return null;
  // Open data often lacks phones, and one that can be called must not hide behind "Show more".
  const callable = pins.find(({ phone }) => phone);
  const listed = pins.filter((pin, index) => index < shown || pin === callable);
  return (
    <View style={styles.group}>
      <Text role="heading" aria-level={2} variant="subheading">
        {title}
      </Text>
      {listed.map((pin) => (
        <Card key={pin.id} testID="hospital-card">
          <Tappable onPress={() => openPlace(pin.id)}>
            <PlaceFacts pin={pin} clock={clock} asked={['emergency']} />
          </Tappable>
          {!pin.phone && !pin.sample && <Text variant="secondary">{t('map.emergency.noPhone')}</Text>}
          <PlaceActions pin={pin} />
        </Card>
      ))}
      {pins.length > listed.length && (
        <Button
          look="text"
          label={t('map.emergency.more')}
          aria-label={`${t('map.emergency.more')}: ${title}`}
          onPress={() => setShown(shown + MORE_SHOWN)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ group: { gap: SPACE.md } });
