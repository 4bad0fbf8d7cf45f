import { dialLink } from '@petcare/domain/directory/phone-number';
import type { Pin } from '@petcare/domain/directory/pin';
import { openURL } from 'expo-linking';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/controls/button';
import { Sheet } from '@/components/controls/sheet';
import { Text } from '@/components/controls/text';
import { SPACE } from '@/design/metrics';
import { useLanguage } from '@/i18n/i18n';
import { describePhone, placeName } from '@/i18n/place-words';
import { openDirections } from '@/services/hand-offs';
import { showToast } from '@/stores/toast-store';

/** Call and Directions. A place without a phone has no Call, and a sample's buttons say that it is fictional. */
export function PlaceActions({ pin }: { pin: Pin }): ReactElement {
  const { t } = useTranslation();
  const name = placeName(useLanguage(), pin);
  const [explaining, setExplaining] = useState(false);
  const { phone, sample } = pin;
  const canCall = !!phone || !!sample;

  function call(): void {
    if (sample || !phone) return setExplaining(true);
    openURL(dialLink(phone)).catch(() =>
      showToast(t('places.callFailed', { phone: describePhone(t, phone) })),
    );
  }

  function go(): void {
    if (sample) return setExplaining(true);
    openDirections(pin).catch(() => showToast(t('places.directionsFailed')));
  }

  return (
    <View style={styles.actions}>
      {canCall && (
        <Button
          icon="call"
          label={t('places.call')}
          aria-label={t('places.callPlace', { name })}
          accessibilityHint={t('places.callHint')}
          onPress={call}
          style={styles.call}
        />
      )}
      <Button
        look={canCall ? 'tinted' : 'filled'}
        icon="directions"
        label={t('places.directions')}
        aria-label={t('places.directionsTo', { name })}
        accessibilityHint={t('places.directionsHint')}
        onPress={go}
        style={styles.directions}
      />
      {explaining && (
        <Sheet title={t('places.sampleTitle')} onClose={() => setExplaining(false)}>
          <Text>{t('places.sampleMessage')}</Text>
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  call: { flexGrow: 6 },
  directions: { flexGrow: 1, maxWidth: '100%' },
});
