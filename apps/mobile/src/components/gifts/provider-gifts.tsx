import { offeredGifts } from '@petcare/domain/gifts/gift-rules';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/controls/button';
import { SectionTitle } from '@/components/controls/headers';
import { RetryNotice } from '@/components/controls/retry-notice';
import { Text } from '@/components/controls/text';
import { SPACE } from '@/design/metrics';
import { useClaims } from '@/hooks/use-claims';
import { useLoader } from '@/hooks/use-loader';
import { withSignIn } from '@/navigation/with-sign-in';
import { fetchGifts } from '@/services/gift-api';

import { GiftRow } from './gift-row';

/** The gifts section of Provider detail. */
export function ProviderGifts({ providerId }: { providerId: string }): ReactElement | null {
  const { t } = useTranslation();
  const { claims = [] } = useClaims();
  const { data, failure, reload } = useLoader(providerId, (signal) => fetchGifts(providerId, signal));
  if (!data && !failure) return null;

  const gifts = offeredGifts(data ?? [], claims);
  const claimsOf = (id: string): typeof claims => claims.filter(({ giftId }) => giftId === id);
  const hasCode = gifts.some(({ id }) => claimsOf(id).some(({ status }) => status === 'claimed'));
  const params = { providerId, list: hasCode || !data ? 'mine' : 'available' };
  return (
    <View style={styles.section}>
      <SectionTitle title={t('gifts.acceptedHere')} />
      {!!failure && <RetryNotice failure={failure} onRetry={reload} />}
      {gifts.map((gift) => (
        <GiftRow key={gift.id} gift={gift} claimed={claimsOf(gift.id).length > 0} />
      ))}
      {data && gifts.length === 0 ? (
        <Text variant="secondary">{t('gifts.noneAvailableTitle')}</Text>
      ) : (
        <Button
          look="tinted"
          icon="ticket"
          label={t('gifts.redeemGift')}
          onPress={() => withSignIn(() => router.dismissTo({ pathname: '/gifts', params }))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACE.md } });
