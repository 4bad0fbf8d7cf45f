import type { Claim } from '@petcare/domain/gifts/claim';
import type { Gift } from '@petcare/domain/gifts/gift';
import { offeredGifts } from '@petcare/domain/gifts/gift-rules';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/controls/chip';
import { TabHeader } from '@/components/controls/headers';
import { Page } from '@/components/controls/page';
import { RetryNotice } from '@/components/controls/retry-notice';
import { FailurePanel, LoadingPanel, StatePanel } from '@/components/controls/state-panel';
import { ClaimCard } from '@/components/gifts/claim-card';
import { GiftRow } from '@/components/gifts/gift-row';
import { GiftsSignedIn } from '@/components/gifts/gifts-signed-in';
import { PlaceFilter } from '@/components/gifts/place-filter';
import { SPACE } from '@/design/metrics';
import { useClaims } from '@/hooks/use-claims';
import { useGuardedPress } from '@/hooks/use-guarded-press';
import { type Loader, useLoader } from '@/hooks/use-loader';
import { useOnRefocus } from '@/hooks/use-on-refocus';
import { fetchGifts } from '@/services/gift-api';
import { refreshClaims } from '@/stores/claim-store';

const LISTS = ['available', 'mine'] as const;

function AvailableGifts({ gifts, claims }: { gifts: Loader<Gift[]>; claims: Claim[] }): ReactElement {
  const { t } = useTranslation();
  const { data, failure, reload } = gifts;
  if (!data) return failure ? <FailurePanel failure={failure} onRetry={reload} /> : <LoadingPanel />;
  const offered = offeredGifts(data, claims);
  if (offered.length === 0 && !failure)
    return (
      <StatePanel
        icon="gift"
        title={t('gifts.noneAvailableTitle')}
        message={t('gifts.noneAvailableMessage')}
      />
    );
  return (
    <View style={styles.rows}>
      {!!failure && <RetryNotice failure={failure} onRetry={reload} />}
      {offered.map((gift) => (
        <GiftRow key={gift.id} gift={gift} claimed={claims.some(({ giftId }) => giftId === gift.id)} />
      ))}
    </View>
  );
}

function MyGifts({ claims, failure }: { claims: Claim[] | undefined; failure: unknown }): ReactElement {
  const { t } = useTranslation();
  if (failure && !claims?.length) return <FailurePanel failure={failure} onRetry={refreshClaims} />;
  if (!claims) return <LoadingPanel />;
  if (claims.length === 0)
    return (
      <StatePanel
        icon="ticket"
        title={t('gifts.noneMineTitle')}
        message={t('gifts.noneMineMessage')}
        action={{ label: t('gifts.seeAvailable'), onPress: () => router.setParams({ list: 'available' }) }}
      />
    );
  const usableFirst = [
    ...claims.filter(({ status }) => status === 'claimed'),
    ...claims.filter(({ status }) => status !== 'claimed'),
  ];
  return (
    <View style={styles.rows}>
      {!!failure && (
        <RetryNotice failure={failure} message={t('gifts.savedClaims')} onRetry={refreshClaims} />
      )}
      {usableFirst.map((claim) => (
        <ClaimCard key={claim.id} claim={claim} />
      ))}
    </View>
  );
}

export default function GiftsScreen(): ReactElement {
  const { t } = useTranslation();
  const { providerId, list } = useLocalSearchParams<{ providerId?: string; list?: string }>();
  const shown = list === 'mine' ? list : 'available';
  const gifts = useLoader(providerId ?? '', (signal) => fetchGifts(providerId || undefined, signal));
  const { claims, failure } = useClaims();
  useOnRefocus(gifts.reload);
  const pull = useGuardedPress(() => {
    gifts.reload();
    return refreshClaims();
  });

  // Until the place's gifts are known, every saved code stays within reach.
  const giftsHere = providerId ? gifts.data : undefined;
  const claimsHere = claims?.filter(({ giftId }) => giftsHere?.some(({ id }) => id === giftId) ?? true);
  return (
    <Page
      inTab
      header={<TabHeader title={t('common.tabs.gifts')} />}
      refresh={{ refreshing: pull.pending, onRefresh: pull.press }}
    >
      <GiftsSignedIn>
        <View style={styles.rows}>
          <View role="radiogroup" aria-label={t('common.tabs.gifts')} style={styles.lists}>
            {LISTS.map((name) => (
              <Chip
                key={name}
                role="radio"
                label={t(`gifts.${name}`)}
                selected={name === shown}
                onPress={() => router.setParams({ list: name })}
              />
            ))}
          </View>
          {!!providerId && (shown === 'available' || !!giftsHere) && <PlaceFilter providerId={providerId} />}
        </View>
        {shown === 'mine' ? (
          <MyGifts claims={claimsHere} failure={failure} />
        ) : (
          <AvailableGifts gifts={gifts} claims={claims ?? []} />
        )}
      </GiftsSignedIn>
    </Page>
  );
}

const styles = StyleSheet.create({
  lists: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  rows: { gap: SPACE.md },
});
